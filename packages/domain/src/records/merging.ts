import { FOLLOWS, type LateContext, type MergeBook } from "../model/merging";
import { findEntryAnywhere } from "./entries";

type Part = { entryId?: string | null | undefined };

/** A part that was added with no signal goes to the horse that its entry is with by now. */
const staysWithEntry = {
  async settle({ current, values }: { current: unknown; values: Part }, { read }: LateContext) {
    const entry = !current && values.entryId ? await findEntryAnywhere(read, values.entryId) : undefined;
    return entry && { prevail: { horseId: entry.horseId } };
  },
};

export const recordsMerging: MergeBook = {
  timelineEntry: FOLLOWS,
  labResult: FOLLOWS,
  bodyMark: FOLLOWS,
  dentalExam: FOLLOWS,
  imagingStudy: FOLLOWS,
  examination: FOLLOWS,
  vitalSigns: FOLLOWS,
  textRevision: FOLLOWS,
  attachment: staysWithEntry,
  dentalFinding: staysWithEntry,
};
