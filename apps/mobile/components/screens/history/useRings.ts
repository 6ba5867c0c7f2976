import { mayReadEntity } from "@equine/domain/engine/access";
import { type Ring, ringOf, ringReasons } from "@equine/domain/history/ring";
import type { Stored } from "@equine/domain/model/entities";
import { useCallback } from "react";
import { useClinic } from "@/context/clinic";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";

export function useRingReasons() {
  const today = useToday();
  return useRecords((read) => ringReasons(read, today), [today]);
}

/** Gives each horse's ring. Someone who may not read its sources gets the server's word for it. */
export function useRings(): (horse: Stored<"horse">) => Ring {
  const reasons = useRingReasons();
  const seesSources = mayReadEntity(useClinic().viewer, "labResult");
  return useCallback(
    (horse) => (reasons && seesSources ? ringOf(reasons.get(horse.id)) : horse.statusRing),
    [reasons, seesSources],
  );
}
