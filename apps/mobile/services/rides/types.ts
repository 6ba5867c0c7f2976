import type { Jolt } from "@equine/domain/sharing/rides/motion";

/** The GPS. It writes its fixes to the journal itself, since on a phone they can arrive with no screen open. */
export interface Positions {
  /** Rejects with a `Refusal` when the location is denied or off. */
  askPermission(): Promise<void>;
  /** `notice` is what Android shows for as long as the recording lasts. */
  start(notice: { title: string; body: string }): Promise<void>;
  stop(): Promise<void>;
}

/** Resolves with the way to stop. Where there is no sensor, or it is denied, nothing ever comes. */
export type WatchJolts = (onJolt: (jolt: Jolt) => void) => Promise<() => void>;
