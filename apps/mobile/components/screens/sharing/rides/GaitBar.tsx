import { type ByGait, GAITS } from "@equine/domain/sharing/rides/gaits";
import { StackedBar } from "@/components/commons/figures/StackedBar";
import { GAIT_COLOURS } from "./trackStyle";

/** Each gait's share of the time. */
export const GaitBar = ({ seconds }: { seconds: ByGait }) => (
  <StackedBar parts={GAITS.map((gait) => ({ value: seconds[gait], colour: GAIT_COLOURS[gait] }))} />
);
