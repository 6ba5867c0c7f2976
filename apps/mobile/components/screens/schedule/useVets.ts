import { CLINICIANS, holds } from "@equine/domain/model/roles";
import { useRecords } from "@/hooks/useRecords";

/** The members who see horses, when there is more than one to choose from. */
export function useVets(): { value: string; label: string }[] {
  const members = useRecords((read) => read.list("membership")) ?? [];
  const vets = members.filter((member) => holds(member, CLINICIANS));
  return vets.length > 1 ? vets.map(({ userId, displayName }) => ({ value: userId, label: displayName })) : [];
}
