import type { Problem } from "@equine/domain/common/refusal";
import { tidyRights } from "@equine/domain/model/roles";
import type { MembershipSummary } from "@equine/domain/team/requests";
import { ClinicStore } from "@equine/sync/clinicStore";
import { CLOCK_TOLERANCE_MS } from "@equine/sync/clock";
import { sendUploads } from "@equine/sync/files";
import { repeat } from "@equine/sync/repeater";
import { problemOf, reporting } from "@equine/sync/reporting";
import { reviewActs } from "@equine/sync/reviewList";
import { syncOnce } from "@equine/sync/syncOnce";
import { transportFor } from "@/api/transport";
import type { OpenClinic, SyncStatus } from "@/context/session";
import { isInForeground } from "./connectivity";
import { openStorage } from "./deviceStorage";
import { otherTabsOf } from "./otherTabs";

const OPEN_CLINIC_PAUSE_MS = 3000;
const BACKGROUND_PAUSE_MS = 60_000;

export interface ClinicSync {
  store: ClinicStore;
  nudge(): void;
  /** Resolves once no round is under way. Nothing is published from the moment it is called. */
  stop(): Promise<unknown>;
}

interface Options {
  userId: string;
  token: string;
  membership: MembershipSummary;
  isOpen(): boolean;
  publish(clinic: OpenClinic, status: SyncStatus): void;
}

/** Opens a clinic's store and keeps it in step with the server, whether or not it is the one on screen. */
export async function startClinicSync({ userId, token, membership, isOpen, publish }: Options): Promise<ClinicSync> {
  const { clinicId } = membership;
  const name = `equine-${userId}-${clinicId}`;
  const viewer = { userId, ...tidyRights(membership) };
  const store = await ClinicStore.open({
    clinicId,
    viewer,
    storage: await openStorage(name),
    siblings: otherTabsOf(name),
  });
  const { state } = store;
  const caller = { token, clinicId };
  const transport = transportFor(caller);
  const checked = new Set<string>();
  let problem: Problem | undefined;
  let stopped = false;

  const waitingFiles = () => state.uploads.items.filter((upload) => !upload.problem).length;

  async function publishStatus() {
    const clinic = await store.get("clinic", clinicId);
    const toReview = await reviewActs(store);
    if (stopped) return;
    publish(
      { store, transport, caller, viewer: store.viewer, clinic, syncNow: nudge },
      {
        unsent: state.unsent.length + waitingFiles(),
        toReview: toReview.length + state.uploads.size - waitingFiles(),
        problem,
        progress: state.meta.progress,
        clockIsWrong: Math.abs(state.meta.clockOffset ?? 0) > CLOCK_TOLERANCE_MS,
        revoked: Boolean(state.meta.revoked),
        lapsed: Boolean(state.meta.lapsed),
      },
    );
  }

  async function round() {
    try {
      const wasLapsed = state.meta.lapsed;
      await syncOnce(store, transport, { checked });
      if (wasLapsed && !state.meta.lapsed) files.nudge();
      problem = undefined;
    } catch (error) {
      problem = problemOf(error, "sync");
      throw error;
    } finally {
      await publishStatus();
    }
  }

  const records = repeat("sync", round, () =>
    isOpen() && isInForeground() ? OPEN_CLINIC_PAUSE_MS : BACKGROUND_PAUSE_MS,
  );
  // Files go on their own, so that a large photo never holds up the records.
  const files = repeat(
    "sending files",
    async () => (state.meta.lapsed ? undefined : sendUploads(state, transport)),
    () => undefined,
  );
  function nudge() {
    records.nudge();
    files.nudge();
  }

  let waiting = 0;
  const unsubscribe = state.subscribe(() => {
    const before = waiting;
    waiting = state.unsent.length + waitingFiles();
    if (waiting > before) nudge();
    publishStatus().catch(reporting("sync status"));
  });
  await publishStatus();

  return {
    store,
    nudge,
    stop() {
      stopped = true;
      unsubscribe();
      state.close();
      return Promise.all([records.stop(), files.stop()]);
    },
  };
}
