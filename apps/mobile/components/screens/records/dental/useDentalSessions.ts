import { dentalSessions } from "@equine/domain/records/dental/dental";
import { useClinic } from "@/context/clinic";
import { useRecords } from "@/hooks/useRecords";

export function useDentalSessions(horseId: string) {
  const { timeZone } = useClinic().clinic;
  return useRecords((read) => dentalSessions(read, horseId, timeZone), [horseId]);
}
