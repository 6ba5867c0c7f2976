import { type ReactNode, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { COLOURS } from "@/constants/theme";
import { useEchoedText } from "@/hooks/useEchoedText";

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  /** Large equal-width digits. */
  figures?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  /** No border until it has the focus, for search boxes. */
  quiet?: boolean;
}

export const Input = ({
  label,
  invalid,
  figures,
  before,
  after,
  quiet,
  className = "",
  onBlur,
  ...rest
}: InputProps) => {
  const [focused, setFocused] = useState(false);
  const typed = useEchoedText(rest);
  const border = invalid ? "border-alarm" : focused ? "border-ink" : quiet ? "border-white" : "border-edge";
  return (
    <View className={`flex-row items-center rounded-xl border bg-white ${border}`}>
      {before}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={COLOURS.muted}
        textAlignVertical={rest.multiline ? "top" : "center"}
        style={{ fontVariant: ["lining-nums"] }}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        className={`w-0 min-w-target flex-1 px-3.5 text-ink placeholder:text-muted ${figures ? "font-figure text-[22px]" : "font-body text-[17px]"} ${rest.multiline ? "min-h-32 py-3" : "min-h-target"} ${className}`}
        {...rest}
        {...typed}
      />
      {after}
    </View>
  );
};
