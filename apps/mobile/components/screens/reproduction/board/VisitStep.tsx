import type { Stored } from "@equine/domain/model/entities";
import { boardClock, eventKindOf, rowOf } from "@equine/domain/reproduction/board/board";
import { findStep } from "@equine/domain/reproduction/board/bookings";
import { AddRow } from "@/components/commons/lists/AddRow";
import { useClinic } from "@/context/clinic";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { rightNow } from "@/hooks/useToday";
import { entryFor } from "../entries/nextEntry";
import { EVENT_ICONS } from "../mares/EventRow";
import { useBreedingWords } from "../useBreeding";

/** Inside a visit, the way to the scan, check or flush that a mare was booked for. Vaccines are the visit's own work. */
export const VisitStep = ({ appointment: { id, horseId } }: { appointment: Stored<"appointment"> }) => {
  const breeding = useBreedingWords();
  const { timeZone } = useClinic().clinic;
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const found = useRecords(
    async (read) => {
      const { status, step } = (await findStep(read, horseId, (each) => each.id === id && each.open)) ?? {};
      const mare = status && (await read.get("horse", status.horseId));
      return status && step && mare && { step, row: rowOf(mare, status.summary, boardClock(rightNow(), timeZone)) };
    },
    [id, horseId],
  );
  if (!found || !mayOpen("BreedingEntry")) return null;
  const { step, row } = found;
  const kind = step.task === "newborn" ? "foaling" : eventKindOf(step.task, row.phase);
  return (
    kind && (
      <AddRow icon={EVENT_ICONS[kind]} label={breeding.t(step.task)} onPress={() => open(...entryFor(row, step))} />
    )
  );
};
