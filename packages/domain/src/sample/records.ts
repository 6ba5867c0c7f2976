// Every finding and value here is invented.
import { create } from "../model/writes";
import { findingWrites } from "../records/dental/dental";
import { measuredValues, rangesOf } from "../records/lab/lab";
import type { SampleStep, World } from "./world";

export function* recordsChapter(world: World): Iterable<SampleStep> {
  const horseId = world.id("horse", 0);
  const on = (daysAgo: number) => ({ horseId, at: world.at(-daysAgo, "10:30") });
  const bloodCount = (daysAgo: number, wbc: string, hct: string) =>
    create("labResult", {
      ...on(daysAgo),
      panel: "cbc",
      values: measuredValues(rangesOf("cbc", []), { wbc, hct, fibrinogen: "240" }),
    });
  const dentalExam = { id: world.id("dentalExam", 0), ...on(40) };
  const tooth = (finding: "hook" | "sharpPoints" | "extracted" | "ramp") => ({ findings: [finding], note: "" });
  yield {
    at: world.at(-3, "10:30"),
    act: () => [
      bloodCount(150, "7.8", "39"),
      bloodCount(60, "8.9", "41"),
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
