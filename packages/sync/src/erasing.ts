import { dequal } from "dequal";
import type { DeviceState } from "./deviceState";
import { clearFileCache, sendUploads } from "./files";
import { clearFormDrafts } from "./formDrafts";
import { pushQueue } from "./pushing";
import { type KnownOp, reviewItemFor } from "./queuedOp";
import { ignoring } from "./reporting";
import { clearSentLog } from "./sentLog";
import type { Step } from "./storage";
import type { Transport } from "./transport";

async function eraseCopies(state: DeviceState, steps: Step[], revoked?: true): Promise<void> {
  const { schema, sequence, viewer } = state.meta;
  const copies = [
    await state.replica.sweep(),
    await clearSentLog(state),
    await clearFileCache(state),
    await clearFormDrafts(state),
  ];
  await state.commit([...copies, ...steps], { schema, sequence: sequence + 1, viewer, revoked });
}

/** Leaves only the user's unsent work, which is sent when they next sign in. */
export async function eraseOnSignOut(state: DeviceState): Promise<void> {
  await state.reload();
  await state.inTurn(() => eraseCopies(state, []));
}

/** For a device that its user has disconnected. What the server takes for review leaves the device too. */
export async function handInAndErase(state: DeviceState, transport: Transport): Promise<void> {
  await eraseOnSignOut(state);
  await pushQueue(state, transport)
    .then(() => sendUploads(state, transport))
    .catch(ignoring("What cannot be handed in waits for its user's next sign-in."));
  await state.inTurn(async () => {
    const landed = state.queue.items.filter(({ op }) => state.acknowledged.has(op.id));
    const handedIn = state.review.items.filter(({ keptAs, applied }) => keptAs ?? applied);
    await eraseCopies(state, [state.queue.change({ drop: landed }), state.review.change({ drop: handedIn })]);
  });
}

/** With the account gone, nobody can ever send or read its unsent work. */
export async function eraseEverything(state: DeviceState): Promise<void> {
  await state.reload();
  const { queue, review, uploads } = state;
  await state.inTurn(async () => {
    await state.commit([uploads.change({ drop: uploads.items })]);
    await eraseCopies(state, [queue.change({ drop: queue.items }), review.change({ drop: review.items })]);
  });
}

/** An edit sends a list whole, such as a feeding board's rows. The entries that were there already are other people's. */
function ownPartOf({ payload, was }: KnownOp): KnownOp["payload"] {
  const fields = Object.entries(payload).map(([field, value]) => {
    const before: unknown = was?.[field];
    if (!Array.isArray(value) || !Array.isArray(before)) return [field, value];
    return [field, value.filter((entry) => !before.some((earlier) => dequal(earlier, entry)))];
  });
  return Object.fromEntries(fields) as KnownOp["payload"];
}

/**
 * Leaves only what the user entered and had not sent, as refused, for them to read before they discard it. Earlier
 * review cards go, since they show colleagues' values.
 */
export const eraseOnRemoval = (state: DeviceState): Promise<void> =>
  state.inTurn(async () => {
    if (state.meta.revoked && state.queue.size === 0) return;
    // A restore's payload is a whole record, which anyone may have written.
    const add = state.unsent
      .filter(({ op }) => op.entity !== "refusedAct" && op.op !== "restore")
      .map((queued) => ({ ...queued, op: { ...queued.op, payload: ownPartOf(queued.op) } }))
      .map((queued) => reviewItemFor(queued, { state: "conflict", problems: [{ code: "not_a_member" }] }));
    const drop = state.meta.revoked ? [] : state.review.items;
    await eraseCopies(
      state,
      [state.queue.change({ drop: state.queue.items }), state.review.change({ drop, add })],
      true,
    );
  });
