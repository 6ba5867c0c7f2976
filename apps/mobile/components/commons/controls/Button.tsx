import { ActivityIndicator } from "react-native";
import { type Colour, COLOURS } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";
import { Tappable } from "./Tappable";

const KINDS = {
  filled: ["border-2 border-brand bg-brand", "white"],
  outline: ["border-2 border-brand bg-white", "brand"],
  danger: ["bg-alarm-wash", "alarm-deep"],
  plain: ["", "brand-deep"],
  /** Beside the main action on a tinted card. */
  quiet: ["bg-white", "brand-deep"],
  /** Part of a field or a row, such as a stepper's or a shortcut, which must not compete with the screen's actions. */
  field: ["border border-edge bg-white", "ink"],
  disabled: ["bg-rule", "muted"],
} as const satisfies Record<string, [string, Colour]>;

/** Buttons share rows, where a word that grew any more would break in two. */
const LARGEST_LABEL = 1.15;

interface ButtonProps {
  label: string;
  /** A longer name for screen readers. */
  name?: string;
  /** While a returned promise is pending the button spins and takes no taps. If it fails, the reason is shown. */
  onPress(): unknown;
  kind?: Exclude<keyof typeof KINDS, "disabled">;
  icon?: IconName;
  /** Shows the icon alone. The label remains its accessible name. */
  iconOnly?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  /** Every tap counts, however quick, as on a stepper. */
  repeats?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export const Button = ({
  label,
  name = label,
  onPress,
  kind = "filled",
  icon,
  iconOnly,
  grow,
  repeats,
  busy,
  disabled,
}: ButtonProps) => {
  const action = useAction();
  const isBusy = Boolean(busy) || action.busy;
  const [look, colour] = KINDS[disabled ? "disabled" : kind];
  return (
    <Tappable
      aria-label={name}
      aria-busy={isBusy}
      disabled={disabled}
      repeats={repeats}
      onPress={() => isBusy || void action.run(onPress)}
      className={`flex-row items-center justify-center gap-2 rounded-2xl ${look} ${iconOnly ? "" : kind === "field" && grow ? "px-1 py-1" : "px-3 py-1"} ${grow ? "flex-1" : ""}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={COLOURS[colour]} />
      ) : (
        icon && <Icon name={icon} colour={colour} size={iconOnly ? 26 : 22} />
      )}
      {!iconOnly && (
        <Text variant="strong" colour={colour} maxFontSizeMultiplier={LARGEST_LABEL} className="text-center">
          {label}
        </Text>
      )}
    </Tappable>
  );
};
