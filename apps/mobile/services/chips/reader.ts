// The paired reader: remembered on this device, and kept connected while a clinic is open.
import type { Problem } from "@equine/domain/common/refusal";
import { type ChipRead, ChipStream, SILENCE_MS } from "@equine/domain/sharing/chips/stream";
import { repeat } from "@equine/sync/repeater";
import { problemOf } from "@equine/sync/reporting";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { keptOnDevice } from "@/context/keptOnDevice";
import { chipLink } from "./link";
import type { ReaderDevice } from "./types";

/** A reader switches itself off between horses, so it is looked for at a steady pace and not with backoff. */
const RETRY_MS = 3000;

interface ReaderState {
  paired?: ReaderDevice;
  isConnected?: boolean;
  /** Why the last attempt to connect failed. */
  problem?: Problem;
}

export const useReader = create<ReaderState>()(
  persist((): ReaderState => ({}), {
    ...keptOnDevice("equine-chip-reader"),
    partialize: ({ paired }) => ({ paired }),
  }),
);

export const pairReader = (paired: ReaderDevice | undefined): void =>
  void useReader.setState({ paired, isConnected: false, problem: undefined });

/** The last connection's end, which the next one waits for: hanging up late would cut it too. */
let released: Promise<unknown> = Promise.resolve();

/** Connects, and again whenever the link drops. Returns the way to stop. */
export function listenTo(device: ReaderDevice, onRead: (read: ChipRead) => void): () => void {
  const previous = released;
  const stream = new ChipStream();
  let silence: ReturnType<typeof setTimeout> | undefined;
  let hangUp: (() => Promise<void>) | undefined;
  let isLive = false;
  let stopped = false;
  const report = (state: ReaderState) => stopped || useReader.setState(state);

  function onText(text: string) {
    if (stopped) return;
    clearTimeout(silence);
    silence = setTimeout(() => stream.fallSilent(Date.now()).forEach(onRead), SILENCE_MS);
    stream.receive(text, Date.now()).forEach(onRead);
  }

  function onLost() {
    isLive = false;
    report({ isConnected: false });
  }

  async function connectIfLost() {
    if (isLive) return;
    await previous;
    await hangUp?.();
    hangUp = undefined;
    try {
      isLive = true;
      hangUp = await chipLink.connect(device, { onText, onLost });
      report({ isConnected: isLive, problem: undefined });
    } catch (error) {
      isLive = false;
      report({ isConnected: false, problem: problemOf(error, "chip reader") });
    }
  }

  const attempts = repeat("chip reader", connectIfLost, () => RETRY_MS);
  return () => {
    onLost();
    stopped = true;
    clearTimeout(silence);
    released = attempts.stop().then(() => hangUp?.());
  };
}
