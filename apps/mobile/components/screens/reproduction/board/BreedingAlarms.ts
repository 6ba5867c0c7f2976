import { holds } from "@equine/domain/model/roles";
import { breedingReminders } from "@equine/domain/reproduction/board/reminders";
import { useClinic } from "@/context/clinic";
import { useReminders } from "@/hooks/useReminders";

/** Rings the phones of those who do the breeding work. */
export const BreedingAlarms = () => {
  const { viewer, clinic } = useClinic();
  useReminders({ id: "breeding", urgent: true }, async (read, now, language) =>
    holds(viewer, ["breeding"]) ? breedingReminders(read, now, clinic.timeZone, language) : [],
  );
  return null;
};
