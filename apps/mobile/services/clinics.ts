// The signed-in user's clinics on this device: which there are, which is open, and that each keeps syncing.
import { filterKeys } from "@equine/domain/common/lists";
import type { MembershipSummary } from "@equine/domain/team/requests";
import type { DeviceState } from "@equine/sync/deviceState";
import { eraseEverything, eraseOnRemoval, eraseOnSignOut, handInAndErase } from "@equine/sync/erasing";
import { repeat, type Repeater } from "@equine/sync/repeater";
import type { Transport } from "@equine/sync/transport";
import { dequal } from "dequal";
import pLimit from "p-limit";
import { accountCalls } from "@/api/accountCalls";
import { transportFor } from "@/api/transport";
import { usePreferences } from "@/context/preferences";
import { type OpenClinic, type SyncStatus, useSession } from "@/context/session";
import { type ClinicSync, startClinicSync } from "./clinicSync";
import { onChanceToSync } from "./connectivity";

const MEMBERSHIPS_PAUSE_MS = 60_000;

interface Running {
  userId: string;
  token: string;
  syncs: Map<string, Promise<ClinicSync>>;
  memberships?: Repeater;
  stopListening(): void;
}

let running: Running | undefined;

/** Keeps the objects that have not changed, so that a quiet round of sync redraws nothing. */
function publish(open: OpenClinic, status: SyncStatus): void {
  const id = open.store.clinicId;
  const { clinics, statuses } = useSession.getState();
  const known = clinics[id];
  const isSame = known?.store === open.store && dequal(known.clinic, open.clinic) && dequal(known.viewer, open.viewer);
  if (!isSame) useSession.setState({ clinics: { ...clinics, [id]: open } });
  if (!dequal(statuses[id], status)) useSession.setState({ statuses: { ...statuses, [id]: status } });
  if (status.revoked && status.toReview === 0 && !dequal(statuses[id], status)) running?.memberships?.nudge();
}

function syncOf({ userId, token, syncs }: Running, membership: MembershipSummary): Promise<ClinicSync> {
  const { clinicId } = membership;
  const isOpen = () => usePreferences.getState().activeClinicId === clinicId;
  const started = syncs.get(clinicId);
  if (started) return started;
  const starting = startClinicSync({ userId, token, membership, isOpen, publish }).catch((error: unknown) => {
    // The next attempt opens the store afresh.
    syncs.delete(clinicId);
    throw error;
  });
  syncs.set(clinicId, starting);
  return starting;
}

/** A clinic that the server no longer lists stays until it holds nothing of the user's. */
async function letGo(session: Running, membership: MembershipSummary): Promise<boolean> {
  const { clinicId } = membership;
  const sync = await syncOf(session, membership);
  const { state } = sync.store;
  const isEmpty = state.meta.revoked && state.review.size + state.uploads.size === 0;
  if (!membership.sample && !isEmpty) return false;
  await sync.stop();
  await eraseOnRemoval(state);
  if (!membership.sample) usePreferences.setState({ removedFrom: membership.clinicName });
  session.syncs.delete(clinicId);
  const { clinics, statuses } = useSession.getState();
  useSession.setState({
    clinics: filterKeys(clinics, (id) => id !== clinicId),
    statuses: filterKeys(statuses, (id) => id !== clinicId),
  });
  return true;
}

async function adopt(session: Running, listed: MembershipSummary[], open?: string): Promise<void> {
  const clinics = [...listed];
  for (const known of usePreferences.getState().clinics) {
    if (!listed.some(({ clinicId }) => clinicId === known.clinicId) && !(await letGo(session, known)))
      clinics.push(known);
  }
  await Promise.all(clinics.map((membership) => syncOf(session, membership)));
  if (running !== session) return;
  const wanted = open ?? usePreferences.getState().activeClinicId;
  const activeClinicId = (clinics.find(({ clinicId }) => clinicId === wanted) ?? clinics[0])?.clinicId;
  const isBack = listed.some(({ clinicName }) => clinicName === usePreferences.getState().removedFrom);
  usePreferences.setState({ clinics, activeClinicId, ...(isBack && { removedFrom: undefined }) });
}

/** An older answer must not be adopted after a newer one. */
const inTurn = pLimit(1);

/** Asks the server for the user's name, email and clinics, and opens `open` if it is one of them. */
export const refreshClinics = (open?: string): Promise<void> =>
  inTurn(async () => {
    const session = running;
    if (!session) return;
    const [account, listed] = await Promise.all([accountCalls.account(session), accountCalls.memberships(session)]);
    if (running !== session) return;
    if (!dequal(account, usePreferences.getState().account)) usePreferences.setState({ account });
    await adopt(session, listed, open);
  });

export function switchClinic(clinicId: string): void {
  usePreferences.setState({ activeClinicId: clinicId });
  useSession.getState().clinics[clinicId]?.syncNow();
}

/** Resolves once the stores are open. It waits for no network. */
export async function openClinics(userId: string, token: string, listed: MembershipSummary[]): Promise<void> {
  const nudgeAll = () => {
    session.memberships?.nudge();
    for (const clinic of Object.values(useSession.getState().clinics)) clinic.syncNow();
  };
  const session: Running = { userId, token, syncs: new Map(), stopListening: onChanceToSync(nudgeAll) };
  running = session;
  await adopt(session, listed);
  if (running === session) session.memberships = repeat("listing clinics", refreshClinics, () => MEMBERSHIPS_PAUSE_MS);
}

/** What closing a clinic erases from the device. */
const ERASING = {
  nothing: () => Promise.resolve(),
  /** Everything that the server also has. Unsent work stays. */
  copy: eraseOnSignOut,
  copyAndHandIn: handInAndErase,
  everything: eraseEverything,
} satisfies Record<string, (state: DeviceState, transport: Transport) => Promise<void>>;
export type Erasing = keyof typeof ERASING;

export async function closeClinics({ erase }: { erase: Erasing }): Promise<void> {
  const session = running;
  if (!session) return;
  running = undefined;
  session.stopListening();
  void session.memberships?.stop();
  const syncs = await Promise.all(session.syncs.values());
  // A round under way may hang on a poor signal. Its late reply is not stored.
  for (const sync of syncs) void sync.stop();
  await Promise.all(
    syncs.map(({ store: { state, clinicId } }) =>
      ERASING[erase](state, transportFor({ token: session.token, clinicId })),
    ),
  );
}
