import { wallClock } from "@equine/domain/common/time";
import type { MedicineUse } from "@equine/domain/kit/giving/giving";
import type { PapersOfAct } from "@equine/domain/kit/giving/papers";
import type { Stored } from "@equine/domain/model/entities";
import type { BankedEmbryo } from "@equine/domain/reproduction/bank/embryos";
import { breedingBoard, nextInRound } from "@equine/domain/reproduction/board/board";
import { otherPayerOf, type usualCharge } from "@equine/domain/reproduction/entries/charging";
import { readMoment } from "@equine/domain/reproduction/entries/parseBreedingForm";
import { type Entry, recordEvent } from "@equine/domain/reproduction/entries/recording";
import type { ReproEvent } from "@equine/domain/reproduction/mares/cycles";
import { useClinic } from "@/context/clinic";
import { type Destination, useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { rightNow } from "@/hooks/useToday";
import { useLanguage } from "@/hooks/useWords";
import { nextEntry } from "./nextEntry";

export interface EntryProps {
  kind: ReproEvent["kind"];
  horse: Stored<"horse">;
  /** The event being corrected. */
  existing?: ReproEvent;
  /** The mare's events before this one, in order. */
  earlier: ReproEvent[];
  usual: Awaited<ReturnType<typeof usualCharge>>;
  /** Who took on this pregnancy's bills at its transfer. */
  payerId?: string;
  /** The chilled semen that is waiting for her. */
  order?: Stored<"semenOrder">;
  /** The embryos that can be transferred, and the one already chosen. */
  bank: BankedEmbryo[];
  embryoId?: string;
  /** The words that a script sent in place of an outcome. */
  unreadResult?: string;
  /** The parts of the event being corrected. */
  found: Stored<"embryo">[];
  charged: Stored<"serviceLine">[];
  doses: Stored<"treatment">[];
  papers: PapersOfAct;
}

export const NO_CHARGE = 0;

export type SharedValues = {
  day: string;
  time: string;
  result: string;
  tier: number;
  unitPrice: string;
  payerId: string;
  medicines: MedicineUse[];
  confirmed: boolean;
};

interface Options<Own> {
  initial: Own & Partial<SharedValues>;
  read(values: Own): Details;
  /** Where to go after saving, in place of the next mare. */
  then?(values: Own, eventId: string): Destination | undefined;
}

type Details = Partial<ReproEvent> & Pick<Entry, "embryos" | "mistakenEmbryoIds">;

/** A breeding form. Its one save records the event, charges it and gives the medicines, then moves on in the round. */
export function useEntryForm<Own extends object>(entry: EntryProps, options: Options<Own>) {
  const { kind, horse, existing, usual } = entry;
  const { timeZone } = useClinic().clinic;
  const language = useLanguage();
  const { back, replace } = useNavigate();
  const inRound = !existing && ["cycle", "insemination", "pregnancyCheck"].includes(kind);
  const next = useRecords(
    async (read) =>
      inRound ? nextInRound(await breedingBoard(read, rightNow(), timeZone), horse, rightNow()) : undefined,
    [horse.id, inRound],
    [horse],
  );
  const [line] = entry.charged;
  const shared: SharedValues = {
    ...wallClock(existing?.at ?? rightNow(), timeZone),
    result: existing?.result ?? "",
    tier: existing
      ? (line?.tier ?? NO_CHARGE)
      : usual && !usual.item.archived && kind !== "loss"
        ? usual.tier
        : NO_CHARGE,
    unitPrice: "",
    payerId: (line ? otherPayerOf(line, horse) : entry.payerId) ?? "",
    medicines: [],
    confirmed: false,
  };
  let savedId = "";
  const form = useRecordForm<Own & SharedValues>({
    draft: `breeding/${kind}/${existing?.id ?? horse.id}${entry.embryoId ?? ""}`,
    initial: { ...options.initial, ...shared, payerId: options.initial.payerId ?? shared.payerId },
    act: (values, changed) => async (read) => {
      const { tier, unitPrice, payerId, confirmed, medicines } = values;
      const at = existing && !changed.day && !changed.time ? existing.at : readMoment(values, timeZone);
      const { embryos, mistakenEmbryoIds, ...details } = options.read(values);
      const fields = { ...details, kind, at, result: values.result, language: existing?.language ?? language };
      const chosen = tier === NO_CHARGE ? null : { tier, unitPrice, payerId: line ? changed.payerId : payerId };
      const charge = existing && changed.tier === undefined && changed.payerId === undefined ? undefined : chosen;
      const parts = { charge, medicines, embryos, mistakenEmbryoIds };
      const writes = await recordEvent(read, { horse, existing, fields, confirmed, ...parts }, timeZone);
      savedId = existing?.id ?? writes[0]?.payload.id ?? "";
      return writes;
    },
    onSaved(values) {
      const to = options.then?.(values, savedId) ?? (next && nextEntry(next));
      if (to) replace(...to);
      else back();
    },
  });
  return { form, next };
}
