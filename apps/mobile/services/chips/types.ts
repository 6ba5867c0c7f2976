export interface ReaderDevice {
  id: string;
  name: string;
}

/** A way to reach Bluetooth readers. Its calls reject with a `Refusal`. */
export interface ChipLink {
  isAvailable(): boolean;
  /** A phone lists what it finds through `onFound`. A browser shows its own list, and resolves with the choice. */
  search(onFound: (device: ReaderDevice) => void, signal: AbortSignal): Promise<ReaderDevice | undefined>;
  /** Resolves with the way to hang up. */
  connect(
    device: ReaderDevice,
    listeners: { onText(text: string): void; onLost(): void },
  ): Promise<() => Promise<void>>;
}
