import { upcomingStops } from "@equine/domain/schedule/queries";
import { useClinic } from "@/context/clinic";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";

/** The vet's visits that are still to come, from today. */
export function useUpcoming() {
  const { timeZone } = useClinic().clinic;
  const today = useToday();
  return useRecords((read) => upcomingStops(read, today, timeZone), [today, timeZone]);
}
