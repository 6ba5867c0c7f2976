import type { Stored } from "@equine/domain/model/entities";
import { Pill } from "@/components/commons/Pill";
import { useBreedingWords, useMareRow } from "../useBreeding";

/** Anyone about to treat a mare needs to know that she may be in foal. */
export const MareBadge = ({ horse }: { horse: Stored<"horse"> }) => {
  const breeding = useBreedingWords();
  const row = useMareRow(horse);
  return row?.phase === "pregnant" || row?.phase === "bred" ? <Pill tone="dark" label={breeding.state(row)} /> : null;
};
