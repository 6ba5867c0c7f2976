import { kitWords } from "../kit/words";
import { documentsWords } from "../documents/words";
import { reproductionWords } from "../reproduction/words";
import { sharingWords } from "../sharing/words";
import { transferWords } from "../transfer/words";
import { billingWords } from "../billing/words";
import { clinicWords } from "../clinic/words";
import { commonWords } from "../common/words";
import { recordsWords } from "../records/words";
import { scheduleWords } from "../schedule/words";
import { teamWords } from "../team/words";
import type { Words } from "./phrases";

const subjects = [
  commonWords,
  clinicWords,
  teamWords,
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

export type RefusalCode = keyof typeof vocabulary.refusal;
export type FieldName = keyof typeof vocabulary.field;
export type ListedValue = keyof typeof vocabulary.value;
