import { wallClock } from "../common/time";
import type { Wording } from "../documents/composing";
import { dotted, formats } from "../language/formats";
import { inLanguage, type Language } from "../language/phrases";
import type { Reader } from "../model/rules";
import { breedingWords } from "../reproduction/describe";
import { type Cycle, cyclesOf, dayZero, eventsOfMare, seasonOf } from "../reproduction/mares/cycles";
import { foalingWindow } from "../reproduction/mares/timings";

const PHRASES = {
  due: ["Parto previsto", "Foaling due"],
  window: ["Ventana de parto", "Foaling window"],
  when: ["Fecha", "Date"],
  what: ["Registro", "Record"],
  found: ["Hallazgos", "Findings"],
  nothing: ["No consta ningún registro de cría en ese periodo.", "No breeding record is held for that period."],
} as const;

/** The body of a mare's breeding report: her foaling date if she is in foal, then each cycle since a season. */
export async function reportWording(
  read: Reader,
  mareId: string,
  { fromSeason, language, timeZone }: { fromSeason: number; language: Language; timeZone: string },
): Promise<Wording> {
  const [phrases, words, format] = [inLanguage(PHRASES, language), breedingWords(language), formats(language)];
  const all = cyclesOf(await eventsOfMare(read, mareId));
  const latest = all.at(-1);
  const zero = latest?.outcome === "pregnant" ? dayZero(latest, timeZone) : undefined;
  const due = zero && foalingWindow(zero.day);
  const facts = due && [
    { label: phrases.due, lines: [dotted(format.day(due.expected), zero.estimated && words.t("estimated"))] },
    { label: phrases.window, lines: [`${format.day(due.from)} – ${format.day(due.to)}`] },
  ];
  const blocksOf = (cycle: Cycle): Wording => {
    const rows = cycle.events.map((event) => {
      const { day, time } = wallClock(event.at, timeZone);
      return [`${format.day(day)} ${time}`, words.kind(event), dotted(words.findings(event), event.result)];
    });
    const columns = [{ title: phrases.when }, { title: phrases.what }, { title: phrases.found, grow: true }];
    return [
      { type: "heading", text: `${seasonOf(cycle)}: ${words.outcome(cycle, timeZone)}` },
      { type: "table", columns, sections: [{ rows }] },
    ];
  };
  const cycles = all.filter((cycle) => seasonOf(cycle) >= fromSeason).flatMap(blocksOf);
  return [
    ...(facts ? [{ type: "facts" as const, facts }] : []),
    ...(cycles.length > 0 ? cycles : [{ type: "paragraph" as const, text: phrases.nothing }]),
  ];
}
