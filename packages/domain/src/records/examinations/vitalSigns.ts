import { dotted, formats } from "../../language/formats";
import { type Language, type Phrase, say } from "../../language/phrases";
import type { Stored } from "../../model/entities";
import { recordsWords } from "../words";
import { RESTING } from "./examinations";

/** `resting` is an adult's range. `usual` is where a stepper starts. */
export const VITAL_SIGNS = [
  { name: "heartRate", short: ["FC", "HR"], unit: "", resting: RESTING.pulse, usual: 40, step: 4 },
  { name: "breathRate", short: ["FR", "RR"], unit: "", resting: RESTING.breaths, usual: 12, step: 2 },
  { name: "temperatureC", short: ["T", "T"], unit: " °C", resting: RESTING.temperature, usual: 37.8, step: 0.1 },
  { name: "refillSeconds", short: ["TRC", "CRT"], unit: " s", resting: [0, 2], usual: 2, step: 0.5 },
] as const satisfies ({ short: Phrase } & Record<string, unknown>)[];

/** "FC 60 ▲ · T 38 °C · Mucosas: Pálidas". */
export function describeVitalSigns(signs: Stored<"vitalSigns">, language: Language): string {
  const measured = VITAL_SIGNS.map(({ name, short, unit, resting: [low, high] }) => {
    const value = signs[name];
    if (value === undefined) return undefined;
    const arrow = value > high ? " ▲" : value < low ? " ▼" : "";
    return `${say(short, language)} ${formats(language).number(value)}${unit}${arrow}`;
  });
  const observed = (["mucosa", "gutSounds"] as const).map((name) => {
    const value = signs[name];
    return (
      value && `${say(recordsWords.field[name], language)}: ${say(recordsWords.value[value], language).toLowerCase()}`
    );
  });
  return dotted(...measured, ...observed);
}
