// The scan form's values. It opens on what the last scan predicts, so that a routine scan needs few corrections.
import { DAY_MS, type Instant } from "../../common/time";
import { numberOrZero } from "../../common/typedNumbers";
import { scanDetails, type STRUCTURES } from "../details";
import { type Cycle, cyclesOf, largestFollicle, type ReproEvent, type Side } from "../mares/cycles";
import { INDUCIBLE_MM } from "../mares/timings";
import { parseBreedingForm } from "./parseBreedingForm";

const GROWTH_MM_A_DAY = 3;
const RECENT_DAYS = 5;
const OVULATES_BY_MM = 50;
const FLUID_IN_HEAT_MM = 20;

export interface OvaryValues {
  follicles: string[];
  soft: boolean;
  structure: (typeof STRUCTURES)[number] | "";
}

function ovaryValues(event: ReproEvent | undefined, side: Side, growth: number): OvaryValues {
  const { follicles = [], soft = false, structure = "" } = event?.scan?.[side] ?? {};
  const grown = (size: number) =>
    event && size === largestFollicle(event) ? Math.max(size, Math.min(OVULATES_BY_MM, size + growth)) : size;
  return { follicles: follicles.length > 0 ? follicles.map((size) => String(grown(size))) : [""], soft, structure };
}

export function scanValues(existing: ReproEvent | undefined, earlier: readonly ReproEvent[], now: Instant) {
  const cycle = cyclesOf(earlier).at(-1);
  const previous = earlier.findLast(({ scan }) => scan);
  const days = previous ? (Date.parse(now) - Date.parse(previous.at)) / DAY_MS : Infinity;
  const growing = days <= RECENT_DAYS && cycle?.ovulations.length === 0 && !cycle.end;
  const ovary = (side: Side): OvaryValues =>
    existing
      ? ovaryValues(existing, side, 0)
      : {
          ...ovaryValues(growing ? previous : undefined, side, Math.round(days * GROWTH_MM_A_DAY)),
          soft: false,
          structure: "",
        };
  const { scan } = existing ?? {};
  return {
    left: ovary("left"),
    right: ovary("right"),
    oedema: (scan?.oedema ?? "") as number | "",
    oedemaScale: scan?.oedemaScale ?? previous?.scan?.oedemaScale ?? 5,
    actions: scan?.actions ?? [],
    fluidMm: String(scan?.fluidMm ?? ""),
    cloudy: scan?.cloudy ?? false,
    tone: scan?.tone ?? "",
    cervix: scan?.cervix ?? "",
    teasing: scan?.teasing ?? "",
    // Cysts stay from scan to scan, and are later mistaken for embryos if forgotten.
    cysts: (existing ?? previous)?.scan?.cysts ?? "",
    /** Empty until the vet chooses, and 0 for no next scan. */
    nextScanHours: (existing ? (existing.nextScanHours ?? 0) : "") as number | "",
  };
}

export type ScanValues = ReturnType<typeof scanValues>;

const sizes = (ovary: OvaryValues) => ovary.follicles.filter((size) => size.trim() !== "" && size !== "0");
const hasOvulated = ({ left, right }: ScanValues) => [left, right].some(({ structure }) => /^ovulated/.test(structure));

export const leadingFollicle = ({ left, right }: ScanValues): number =>
  Math.max(0, ...[...sizes(left), ...sizes(right)].map(numberOrZero));

/** Hours to the next scan: the vet's choice, or else what the findings call for. */
export function nextScanHours(values: ScanValues, cycle: Cycle | undefined): number {
  if (values.nextScanHours !== "") return values.nextScanHours;
  const bred = cycle?.outcome === "bred" || cycle?.outcome === "pregnant";
  if (values.actions.includes("prostaglandin")) return 96;
  // A bred mare who has ovulated needs no scan before her pregnancy check. An open one is seen at her next heat.
  if (hasOvulated(values) || (bred && cycle.ovulations.length > 0) || cycle?.outcome === "pregnant")
    return bred ? 0 : 16 * 24;
  if (cycle?.inducedAt && cycle.ovulations.length === 0 && !cycle.end) return 12;
  const size = leadingFollicle(values);
  return values.actions.includes("induction") || size >= INDUCIBLE_MM ? 24 : size >= 25 ? 48 : 96;
}

export function isFluidWorrying(values: ScanValues): boolean {
  const inDioestrus = [values.left, values.right].some(({ structure }) => structure === "corpusLuteum");
  return numberOrZero(values.fluidMm) > (inDioestrus ? 0 : FLUID_IN_HEAT_MM);
}

export function readScan(values: ScanValues, cycle: Cycle | undefined) {
  const ovary = (side: Side) => {
    const { soft, structure } = values[side];
    return { follicles: sizes(values[side]), ...(soft && { soft }), ...(structure && { structure }) };
  };
  return {
    scan: parseBreedingForm(scanDetails, { ...values, left: ovary("left"), right: ovary("right") }),
    nextScanHours: nextScanHours(values, cycle) || undefined,
  };
}
