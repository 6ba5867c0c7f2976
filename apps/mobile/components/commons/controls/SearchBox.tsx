import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../Icon";
import { Input } from "./Input";

export interface SearchBoxProps {
  label: string;
  /** A shorter text than the label, for a narrow box. */
  placeholder?: string;
  autoFocus?: boolean;
  onSubmit?(): void;
  value: string;
  onChange(text: string): void;
  after?: ReactNode;
}

export const SearchBox = ({
  label,
  placeholder = label,
  autoFocus,
  value,
  onChange,
  onSubmit,
  after,
}: SearchBoxProps) => (
  <Input
    quiet
    className="pr-0"
    role="searchbox"
    label={label}
    placeholder={placeholder}
    autoFocus={autoFocus}
    onSubmitEditing={onSubmit}
    value={value}
    onChangeText={onChange}
    autoCorrect={false}
    enterKeyHint="search"
    after={after}
    before={
      <View className="-mr-1.5 pl-3">
        <Icon name="magnify" />
      </View>
    }
  />
);
