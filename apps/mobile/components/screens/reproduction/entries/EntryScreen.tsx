import { embryoBank } from "@equine/domain/reproduction/bank/embryos";
import { ordersAtHand } from "@equine/domain/reproduction/bank/orders";
import { usualCharge } from "@equine/domain/reproduction/entries/charging";
import { cyclesOf, eventsOfMare, payerOf, type ReproEvent } from "@equine/domain/reproduction/mares/cycles";
import { findBreedingEvent } from "@equine/domain/reproduction/queries";
import type { ComponentType } from "react";
import { Missing } from "@/components/commons/Missing";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import type { BreedingEntryParams } from "../routes";
import { CheckForm } from "./CheckForm";
import { CollectionForm } from "./CollectionForm";
import { FlushForm } from "./FlushForm";
import { FoalingForm } from "./FoalingForm";
import { InseminationForm } from "./InseminationForm";
import { LossForm } from "./LossForm";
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

export const EntryScreen = ({ horseId, kind, eventId, embryoId }: BreedingEntryParams) => {
  const today = useToday();
  const found = useRecords(
    async (read) => {
      const horse = await read.get("horse", horseId);
      const existing = eventId ? await findBreedingEvent(read, horseId, eventId) : undefined;
      if (!horse || !Object.hasOwn(FORMS, kind) || (eventId && existing?.kind !== kind)) return {};
      const earlier = (await eventsOfMare(read, horseId)).filter(({ at }) => !existing || at < existing.at);
      const entry: EntryProps = {
        ...{ kind, horse, existing, earlier, embryoId },
        usual: await usualCharge(read, horse, kind),
        payerId: payerOf(cyclesOf(earlier).at(-1)),
        order: (await ordersAtHand(read, horseId, today))[0],
        bank: kind === "transfer" ? await embryoBank(read) : [],
      };
      return { entry };
    },
    [horseId, kind, eventId],
  );
  if (!found?.entry) return <Missing loaded={found} />;
  const Form = FORMS[kind];
  return <Form {...found.entry} />;
};
