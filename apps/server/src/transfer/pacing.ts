// A large import or backup runs for many seconds on the thread that answers every clinic, so it goes in slices.
import { setImmediate as nextTurn } from "node:timers/promises";

const SLICE_MS = 10;
let sliceBegan = 0;

/** Lets other requests run, if this work has held the thread for a while. Cheap enough to call for each row. */
export async function giveWay(): Promise<void> {
  if (performance.now() - sliceBegan < SLICE_MS) return;
  await nextTurn();
  sliceBegan = performance.now();
}
