import type { DeviceState } from "./deviceState";
import { clearFileCache } from "./files";
import { clearFormDrafts } from "./formDrafts";
import { reviewItemFor } from "./queuedOp";
import { clearSentLog } from "./sentLog";
import type { Step } from "./storage";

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

/** Leaves only the user's unsent work, as refused, for them to read before they discard it. */
export const eraseOnRemoval = (state: DeviceState): Promise<void> =>
  state.inTurn(async () => {
    if (state.meta.revoked && state.queue.size === 0) return;
    const add = state.unsent
      .filter(({ op }) => op.entity !== "refusedAct")
      .map((queued) => reviewItemFor(queued, { state: "conflict", problems: [{ code: "not_a_member" }] }));
    await eraseCopies(state, [state.queue.change({ drop: state.queue.items }), state.review.change({ add })], true);
  });
