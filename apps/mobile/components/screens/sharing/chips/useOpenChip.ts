import { useClinic } from "@/context/clinic";
import { type Destination, navigationRef, useNavigate } from "@/hooks/useNavigate";
import { scannedHorseTaker } from "@/hooks/useScannedHorse";
import { haptic } from "@/services/haptics";

/** Scanning down a row of boxes must not pile up a screen for each horse. */
const REPLACED: readonly (string | undefined)[] = ["Horse", "ChipReader", "ChipNotFound"];

/** Does what a chip calls for: ticks its horse in a visit, opens it, or offers to create it. */
export function useOpenChip(): (chipNo: string) => Promise<void> {
  const { store } = useClinic();
  const { open, replace } = useNavigate();
  return async (chipNo) => {
    haptic("scan");
    const horse = (await store.list("horse")).find((candidate) => candidate.chipNo === chipNo);
    const take = scannedHorseTaker();
    if (horse && take) return void (await take(horse));
    const to: Destination = horse ? ["Horse", { horseId: horse.id }] : ["ChipNotFound", { chipNo }];
    (REPLACED.includes(navigationRef.getCurrentRoute()?.name) ? replace : open)(...to);
  };
}
