import { billingWords } from "../billing/words";
import { clinicWords } from "../clinic/words";
import { directoryWords } from "../directory/words";
import { documentsWords } from "../documents/words";
import { kitWords } from "../kit/words";
import { commonWords } from "../language/commonWords";
import { lookUpIn, type Words } from "../language/phrases";
import { recordsWords } from "../records/words";
import { reproductionWords } from "../reproduction/words";
import { scheduleWords } from "../schedule/words";
import { sharingWords } from "../sharing/words";
import { teamWords } from "../team/words";
import { transferWords } from "../transfer/words";

const subjects = [
  commonWords,
  clinicWords,
  teamWords,
  directoryWords,
  recordsWords,
  scheduleWords,
  billingWords,
  kitWords,
  documentsWords,
  reproductionWords,
  sharingWords,
  transferWords,
] as const;

type Intersection<Union> = (Union extends unknown ? (member: Union) => void : never) extends (all: infer All) => void
  ? All
  : never;

const merged = <Part extends keyof Words>(part: Part) =>
  Object.assign({}, ...subjects.map((words) => words[part])) as Intersection<(typeof subjects)[number][Part]>;

export const vocabulary = {
  entity: merged("entity"),
  field: merged("field"),
  value: merged("value"),
  refusal: merged("refusal"),
};

type WordedRefusals = typeof vocabulary.refusal;

declare module "../common/refusal" {
  interface Refusals extends WordedRefusals {}
}

export type FieldName = keyof typeof vocabulary.field;
export type ListedValue = keyof typeof vocabulary.value;

/** The name of an entity, field or listed value of any subject. */
export const wordFor = lookUpIn(vocabulary);
