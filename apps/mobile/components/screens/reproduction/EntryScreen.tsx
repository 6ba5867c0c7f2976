import { horseGroup } from "@equine/domain/model/groups";
import { eventsOfMare, type ReproEvent } from "@equine/domain/reproduction/cycles";
import { usualCharge } from "@equine/domain/reproduction/recording";
import type { ComponentType } from "react";
import { Missing } from "@/components/commons/Missing";
import { useRecords } from "@/hooks/useRecords";
import { CheckForm, LossForm } from "./CheckForm";
import { CollectionForm } from "./CollectionForm";
import { FlushForm } from "./FlushForm";
import { FoalingForm } from "./FoalingForm";
import { InseminationForm } from "./InseminationForm";
import { ScanForm } from "./ScanForm";
import { TransferForm } from "./TransferForm";
import type { EntryProps } from "./useEntryForm";

const FORMS: Record<ReproEvent["kind"], ComponentType<EntryProps>> = {
  cycle: ScanForm,
  insemination: InseminationForm,
  flush: FlushForm,
  transfer: TransferForm,
  pregnancyCheck: CheckForm,
  loss: LossForm,
  foaling: FoalingForm,
  stallionCollection: CollectionForm,
};

export const EntryScreen = ({
  horseId,
  kind,
  eventId,
}: {
  horseId: string;
  kind: ReproEvent["kind"];
  eventId?: string;
}) => {
  const found = useRecords(
    async (read) => {
      const horse = await read.get("horse", horseId);
      const existing = eventId ? await read.get("reproEvent", eventId, horseGroup(horseId)) : undefined;
      if (!horse || !Object.hasOwn(FORMS, kind) || (eventId && existing?.kind !== kind)) return {};
      const earlier = (await eventsOfMare(read, horseId)).filter(({ at }) => !existing || at < existing.at);
      return { entry: { kind, horse, existing, earlier, usual: await usualCharge(read, horse, kind) } };
    },
    [horseId, kind, eventId],
  );
  if (!found?.entry) return <Missing loaded={found} />;
  const Form = FORMS[kind];
  return <Form {...found.entry} />;
};
