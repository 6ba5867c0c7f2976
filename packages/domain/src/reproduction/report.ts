import { groupBy } from "../common/lists";
import { type Day, wallClock } from "../common/time";
import { type Block, letterheadOf, type Paper } from "../documents/paper";
import { dotted, formats } from "../language/formats";
import { inLanguage, type Language } from "../language/phrases";
import type { Stored } from "../model/entities";
import { type Cycle, dayZero, foalingWindow, seasonOf } from "./cycles";
import { breedingWords } from "./describe";

const PHRASES = {
  title: ["Informe reproductivo", "Breeding report"],
  mare: ["Yegua", "Mare"],
  issued: ["Emitido", "Issued"],
  due: ["Parto previsto", "Foaling due"],
  season: ["Temporada", "Season"],
  when: ["Fecha", "Date"],
  what: ["Registro", "Record"],
  found: ["Hallazgos", "Findings"],
} as const;

export function breedingReport(
  clinic: Stored<"clinic">,
  mare: Stored<"horse">,
  cycles: readonly Cycle[],
  today: Day,
  language: Language,
): Paper {
  const { timeZone } = clinic;
  const [phrases, words, format] = [inLanguage(PHRASES, language), breedingWords(language), formats(language)];
  const latest = cycles.at(-1);
  const zero = latest?.outcome === "pregnant" ? dayZero(latest, timeZone) : undefined;
  const due = zero && foalingWindow(zero.day);
  const seasons = [...groupBy(cycles, seasonOf)].reverse().flatMap(([season, own]): Block[] => [
    { type: "heading", text: `${phrases.season} ${season}` },
    {
      type: "table",
      columns: [{ title: phrases.when }, { title: phrases.what }, { title: phrases.found, grow: true }],
      sections: own.map((cycle) => ({
        heading: words.outcome(cycle, timeZone),
        rows: cycle.events.map((event) => {
          const { day, time } = wallClock(event.at, timeZone);
          return [`${format.day(day)} ${time}`, words.kind(event), dotted(words.findings(event), event.result)];
        }),
      })),
    },
  ]);
  const facts = [
    { label: phrases.mare, lines: [mare.name, mare.chipNo && format.chip(mare.chipNo), mare.ueln] },
    ...(due
      ? [{ label: phrases.due, lines: [format.day(due.expected), `${format.day(due.from)} – ${format.day(due.to)}`] }]
      : []),
    { label: phrases.issued, lines: [format.day(today)] },
  ];
  return {
    language,
    letterhead: letterheadOf(clinic, language),
    title: phrases.title,
    reference: mare.name,
    blocks: [{ type: "facts", facts }, ...seasons],
  };
}
