import { type Instant, wallClock } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import { useClinic } from "@/context/clinic";
import { useRecords } from "@/hooks/useRecords";
import { useWords } from "@/hooks/useWords";

/** "24 abr 10:30 · Lucía". The name is left out for someone who may not see the team. */
export function useSignature(): (at: Instant, userId: string | undefined) => string {
  const { format } = useWords();
  const { timeZone } = useClinic().clinic;
  const members = useRecords((read) => read.list("membership"));
  return (at, userId) => {
    const { day, time } = wallClock(at, timeZone);
    return dotted(`${format.day(day)} ${time}`, members?.find((member) => member.userId === userId)?.displayName);
  };
}
