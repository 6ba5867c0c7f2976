// eslint-disable-next-line no-restricted-syntax -- this is the one place that may use it
import { Pressable, type PressableProps } from "react-native";
import { usePressGuard } from "@/hooks/usePressGuard";

interface TappableProps extends PressableProps {
  /** For a control that is meant to be tapped several times in a row, such as a stepper's. */
  repeats?: boolean;
}

/**
 * The base of everything that can be tapped: never smaller than a gloved thumb, and visibly pressed. A double tap is
 * one press, so its second half cannot reach whatever the first put under the finger.
 */
export const Tappable = ({ className = "", role = "button", repeats, onPress, ...rest }: TappableProps) => {
  const counts = usePressGuard(repeats);
  return (
    <Pressable
      role={role}
      className={`min-h-target min-w-target active:opacity-70 ${className}`}
      onPress={onPress && ((event) => counts(event) && onPress(event))}
      {...rest}
    />
  );
};
