import { type Problem, refuse } from "@equine/domain/common/refusal";
import type { Stored } from "@equine/domain/model/entities";
import type { Viewer } from "@equine/domain/model/roles";
import type { ClinicStore } from "@equine/sync/clinicStore";
import type { Transport } from "@equine/sync/transport";
import { create } from "zustand";
import type { Caller } from "@/api/http";
import type { StartFailure } from "@/services/diagnostics/startFailure";

export interface SyncStatus {
  /** Ops and files that the server does not have yet. */
  unsent: number;
  toReview: number;
  /** Why the last round failed. */
  problem?: Problem;
  /** From 0 to 1 during a full download. */
  progress?: number;
  clockIsWrong: boolean;
  revoked: boolean;
  /** The subscription has lapsed, so nothing can be saved or sent. */
  lapsed: boolean;
}

export interface OpenClinic {
  store: ClinicStore;
  transport: Transport;
  caller: Caller;
  viewer: Viewer;
  /** Absent until the first page has arrived, and after a removal. */
  clinic?: Stored<"clinic">;
  syncNow(): void;
}

interface Session {
  phase: "starting" | "signedOut" | "signedIn";
  /** Set when the server ended the session, and not the user. */
  expired?: boolean;
  /** Set when the user disconnected this device from another, and it has erased its copy. */
  disconnected?: boolean;
  startFailure?: StartFailure;
  caller?: Caller;
  /** An invitation that was opened before signing in. */
  invitationCode?: string;
  clinics: Record<string, OpenClinic>;
  statuses: Record<string, SyncStatus>;
}

export const useSession = create<Session>(() => ({ phase: "starting", clinics: {}, statuses: {} }));

export const signedInCaller = (): Caller => useSession.getState().caller ?? refuse("signed_out");
