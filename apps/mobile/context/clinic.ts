import type { Stored } from "@equine/domain/model/entities";
import { createContext, useContext } from "react";
import { usePreferences } from "./preferences";
import { type OpenClinic, type SyncStatus, useSession } from "./session";

export type ReadyClinic = OpenClinic & { clinic: Stored<"clinic"> };

/** Holds the open clinic for the screens below it, so that none of them sees it vanish during a switch. */
export const ClinicContext = createContext<OpenClinic | undefined>(undefined);

export function useActiveClinic(): OpenClinic | undefined {
  const id = usePreferences((preferences) => preferences.activeClinicId);
  return useSession((session) => (id ? session.clinics[id] : undefined));
}

/** The open clinic. Only the screens of `clinicRoutes` may ask, since only they wait for its first page. */
export function useClinic(): ReadyClinic {
  const open = useContext(ClinicContext);
  if (!open) throw new Error("No clinic is open");
  return open as ReadyClinic;
}

export function useSyncStatus(): SyncStatus | undefined {
  const id = usePreferences((preferences) => preferences.activeClinicId);
  return useSession((session) => (id ? session.statuses[id] : undefined));
}
