import { SCHEMA_VERSION } from "@equine/domain/registry/entities";
import type { ClinicStore } from "./clinicStore";
import { Overtaken } from "./deviceState";
import { eraseOnRemoval } from "./erasing";
import { healDrift } from "./healing";
import { pullChanges } from "./pulling";
import { pushQueue } from "./pushing";
import { requeueSent } from "./sentLog";
import { failedWith, type Transport } from "./transport";

export interface SyncOptions {
  /** The groups compared with the server so far, by entity. When it is absent, nothing is compared. */
  checked?: Set<string>;
}

function unlessLapsed(error: unknown): void {
  if (!failedWith(error, "subscription_lapsed")) throw error;
}

/** One round: send the queue, then fetch what changed. A failure leaves the queue as it was, to be tried again. */
export async function syncOnce(store: ClinicStore, transport: Transport, options: SyncOptions = {}): Promise<void> {
  const { state } = store;
  await state.reload();
  try {
    // While the subscription has lapsed the queue waits, and reading goes on.
    const wasLapsed = state.meta.lapsed;
    if (!wasLapsed) await pushQueue(state, transport).catch(unlessLapsed);
    const serverSchema = await pullChanges(state, transport);
    if (wasLapsed && !state.meta.lapsed) return await syncOnce(store, transport, options);
    // Checksums are compared only with a server of the same schema, since another may group records differently.
    if (options.checked && serverSchema === SCHEMA_VERSION) await healDrift(store, transport, options.checked);
  } catch (error) {
    if (error instanceof Overtaken) return state.reload();
    if (failedWith(error, "not_a_member")) return eraseOnRemoval(state);
    if (!failedWith(error, "server_restored")) throw error;
    await state.inTurn(async () => state.commit(await requeueSent(state), { ...state.meta, cursor: undefined }));
    await syncOnce(store, transport, options);
  }
}
