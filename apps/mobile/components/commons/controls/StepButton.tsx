import { haptic } from "@/services/haptics";
import { Button } from "./Button";

/** A stepper's minus or plus, which is felt as well as seen. */
export const StepButton = ({ icon, label, onPress }: { icon: "minus" | "plus"; label: string; onPress(): void }) => (
  <Button iconOnly kind="field" repeats icon={icon} label={label} onPress={() => (haptic("step"), onPress())} />
);
