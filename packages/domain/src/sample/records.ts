// Every finding and value here is invented.
import { create } from "../model/writes";
import { findingWrites } from "../records/dental/dental";
import { measuredValues, rangesOf } from "../records/lab/lab";
import { vetOf } from "./team";
import type { SampleStep, World } from "./world";

const BLOOD_TAKEN_DAYS_AGO = [150, 60, 21, 1];
/** Each analyte on those days. The last count shows an inflammation, and the white cells are the sum of their kinds. */
const BLOOD_COUNTS = {
  hct: [39, 41, 40, 38],
  hgb: [13.4, 14, 13.7, 13.1],
  rbc: [8.5, 8.8, 8.7, 8.3],
  mcv: [45.9, 46.6, 46, 45.8],
  mch: [15.8, 15.9, 15.7, 15.8],
  mchc: [34.4, 34.1, 34.3, 34.5],
  wbc: [7.8, 8.9, 9.6, 14.2],
  neutrophils: [4.3, 5.1, 5.8, 10.7],
  bands: [0, 0, 0, 0.1],
  lymphocytes: [2.9, 3.1, 3.1, 2.7],
  monocytes: [0.3, 0.4, 0.4, 0.5],
  eosinophils: [0.2, 0.2, 0.2, 0.1],
  basophils: [0.1, 0.1, 0.1, 0.1],
  platelets: [182, 175, 190, 214],
  fibrinogen: [220, 240, 260, 380],
};

export function* recordsChapter(world: World): Iterable<SampleStep> {
  const horseId = world.id("horse", 0);
  const on = (daysAgo: number) => ({ horseId, at: world.at(-daysAgo, "10:30") });
  const bloodCount = (daysAgo: number, index: number) => {
    const typed = Object.fromEntries(Object.entries(BLOOD_COUNTS).map(([key, values]) => [key, String(values[index])]));
    return create("labResult", { ...on(daysAgo), panel: "cbc", values: measuredValues(rangesOf("cbc", []), typed) });
  };
  yield { at: world.at(-1, "11:00"), by: vetOf(world, 0), act: () => BLOOD_TAKEN_DAYS_AGO.map(bloodCount) };
  const dentalExam = { id: world.id("dentalExam", 0), ...on(40) };
  const tooth = (finding: "hook" | "sharpPoints" | "extracted" | "ramp") => ({ findings: [finding], note: "" });
  yield {
    at: world.at(-3, "10:30"),
    act: () => [
      create("dentalExam", { ...dentalExam, mouthFindings: ["cheekUlcers"] }),
      ...findingWrites(dentalExam, [], {
        105: tooth("extracted"),
        106: tooth("hook"),
        108: tooth("sharpPoints"),
        206: tooth("hook"),
        411: tooth("ramp"),
      }),
      create("examination", {
        ...on(3),
        kind: "lamenessExam",
        limbs: ["leftFore"],
        lamenessGrade: 2,
        flexions: { flexDistal: "flexMarked" },
        nerveBlocks: { blockPalmarDigital: "blockNoChange", blockLow: "blockAbolished" },
      }),
      create("bodyMark", {
        ...on(3),
        view: "left",
        zone: "fetlock.LF",
        severity: 2,
        note: world.say(["Calor y leve inflamación.", "Heat and slight swelling."]),
      }),
      create("lifeEvent", {
        horseId: world.id("horse", 1),
        kind: "horseMoved",
        date: world.day(-120),
        yardId: world.id("yard", 0),
      }),
    ],
  };
}
