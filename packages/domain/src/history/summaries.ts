// An entry in words. The timeline, its search and the printed history all say the same.
import { dotted, formats } from "../language/formats";
import type { Language } from "../language/phrases";
import { fill } from "../language/wording";
import type { Stored } from "../model/entities";
import { outOfRange } from "../records/alerts";
import { examinationFacts } from "../records/examinations/examinations";
import { analyteName } from "../records/lab/analytes";
import { type Measured, writtenValue } from "../records/lab/lab";
import { clinicalWords } from "../records/naming";
import { markName } from "../records/zones";
import type { TimelineItem } from "./timeline";

export interface EntrySummary {
  title: string;
  facts?: string | undefined;
  text?: string | undefined;
  /** The doses that a service brought, one to a line. */
  doses?: string[];
  /** What is out of range. */
  alert?: string;
}

const PHRASES = {
  until: ["hasta el {{day}}", "until {{day}}"],
  severity: ["gravedad {{severity}} de 3", "severity {{severity}} of 3"],
  batch: ["lote {{batch}}", "batch {{batch}}"],
  resolved: ["resuelta", "resolved"],
  inRange: ["todo dentro de rango", "all within range"],
} as const;

export const measuredInWords = (values: readonly Measured[], language: Language): string =>
  dotted(...values.map((value) => `${analyteName(value.analyte, language)} ${writtenValue(value, language)}`));

const asGiven = ({ dose, route, frequency, batch }: Stored<"treatment">, language: Language) =>
  dotted(
    dose,
    route && clinicalWords(language).value(route),
    frequency,
    batch && fill(PHRASES.batch, language, { batch }),
  );

/** A dose as one line under the act that it is part of. */
export const doseInWords = (dose: Stored<"treatment">, language: Language): string =>
  dotted(dose.drug, asGiven(dose, language));

export function entrySummaryOf({ entity, record, doses = [] }: TimelineItem, language: Language): EntrySummary {
  const words = clinicalWords(language);
  const format = formats(language);
  const phrase = (key: keyof typeof PHRASES, params?: Record<string, unknown>) => fill(PHRASES[key], language, params);
  if (entity === "timelineEntry") {
    return { title: words.value(record.kind), facts: record.vetOnly ? words.field("vetOnly") : "", text: record.text };
  }
  if (entity === "treatment") {
    const until = record.endDate !== record.startDate && phrase("until", { day: format.dayAndYear(record.endDate) });
    return { title: record.drug, facts: dotted(asGiven(record, language), until) };
  }
  const text = record.note;
  switch (entity) {
    case "serviceLine":
      return {
        title: record.qty === 1 ? record.name : `${record.name} × ${format.number(record.qty)}`,
        doses: doses.map((dose) => doseInWords(dose, language)),
        text,
      };
    case "labResult": {
      const alert = measuredInWords(record.values.filter(outOfRange), language);
      return { title: words.value(record.panel), facts: alert ? "" : phrase("inRange"), alert, text };
    }
    case "bodyMark":
      return {
        title: dotted(words.entity(entity), markName(record, language)),
        facts: dotted(phrase("severity", record), record.closedAt && phrase("resolved")),
        text,
      };
    case "dentalExam":
      return { title: words.entity(entity), facts: dotted(...record.mouthFindings.map(words.value)), text };
    case "imagingStudy":
      return { title: dotted(words.value(record.modality), record.region), text };
    case "examination": {
      const facts = examinationFacts(record, language).map(([label, value]) => `${label}: ${value}`);
      return { title: words.value(record.kind), facts: dotted(...facts), text };
    }
    case "lifeEvent":
      return { title: words.value(record.kind), text };
  }
}
