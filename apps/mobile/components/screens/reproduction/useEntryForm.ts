import { wallClock } from "@equine/domain/common/time";
import { giveMedicines, type MedicineUse } from "@equine/domain/kit/giving";
import type { Stored } from "@equine/domain/model/entities";
import type { Reader } from "@equine/domain/model/rules";
import { breedingBoard, nextInRound } from "@equine/domain/reproduction/board";
import type { ReproEvent } from "@equine/domain/reproduction/cycles";
import {
  type Entry,
  openVisitOf,
  readMoment,
  recordEvent,
  type usualCharge,
} from "@equine/domain/reproduction/recording";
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
  read(values: Own, read: Reader): Details | Promise<Details>;
  /** Where to go after saving, in place of the next mare. */
  then?(values: Own, eventId: string): Destination | undefined;
}

type Details = Partial<ReproEvent> & Pick<Entry, "embryos">;

/** A breeding form. Its one save records the event, charges it and gives the medicines, then moves on in the round. */
export function useEntryForm<Own extends object>({ kind, horse, existing, usual }: EntryProps, options: Options<Own>) {
  const { timeZone } = useClinic().clinic;
  const language = useLanguage();
  const { back, replace } = useNavigate();
  const inRound = !existing && (kind === "cycle" || kind === "pregnancyCheck");
  const next = useRecords(
    async (read) =>
      inRound ? nextInRound(await breedingBoard(read, rightNow(), timeZone), horse, rightNow()) : undefined,
    [horse.id, inRound],
  );
  const shared: SharedValues = {
    ...wallClock(existing?.at ?? rightNow(), timeZone),
    result: existing?.result ?? "",
    tier: usual && !usual.item.archived && kind !== "loss" ? usual.tier : NO_CHARGE,
    unitPrice: "",
    payerId: "",
    medicines: [],
    confirmed: false,
  };
  let savedId = "";
  const form = useRecordForm<Own & SharedValues>({
    draft: `breeding/${kind}/${existing?.id ?? horse.id}`,
    initial: { ...options.initial, ...shared },
    act: (values, changed) => async (read) => {
      const { tier, unitPrice, payerId, confirmed, medicines: uses } = values;
      const at = existing && !changed.day && !changed.time ? existing.at : readMoment(values, timeZone);
      const { embryos, ...details } = await options.read(values, read);
      const fields = { ...details, kind, at, result: values.result, language: existing?.language ?? language };
      const charge = tier === NO_CHARGE ? undefined : { tier, unitPrice, payerId };
      const writes = await recordEvent(read, { horse, existing, fields, charge, confirmed, embryos }, timeZone);
      savedId = writes[0]?.payload.id ?? "";
      const visitId = await openVisitOf(read, horse.id);
      return [...writes, ...(await giveMedicines(read, { horseIds: [horse.id], visitId, at, uses }))];
    },
    onSaved(values) {
      const to = options.then?.(values, savedId) ?? (next && nextEntry(next));
      if (to) replace(...to);
      else back();
    },
  });
  return { form, next };
}
