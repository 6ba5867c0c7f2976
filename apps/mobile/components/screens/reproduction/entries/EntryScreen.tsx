import type { ReproEvent } from "@equine/domain/reproduction/mares/cycles";
import { breedingFormContext } from "@equine/domain/reproduction/queries";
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
      const context = Object.hasOwn(FORMS, kind)
        ? await breedingFormContext(read, { horseId, kind, eventId }, today)
        : undefined;
      return { entry: context && { ...context, embryoId } };
    },
    [horseId, kind, eventId, embryoId],
    [today],
  );
  if (!found?.entry) return <Missing loaded={found} />;
  const Form = FORMS[kind];
  return <Form {...found.entry} />;
};
