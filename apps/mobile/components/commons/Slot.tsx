import { useFeatures } from "@/context/features";
import type { Slots } from "@/types/feature";
import type { LazyScreen } from "@/utils/route";

/** Draws what every subject has for this place. */
export const Slot = <Name extends keyof Slots>({ name, ...props }: { name: Name } & Slots[Name]) =>
  useFeatures().map(({ slots }, at) => {
    const part = slots?.[name] as LazyScreen<object> | undefined;
    return part && <part.Screen key={at} {...props} />;
  });
