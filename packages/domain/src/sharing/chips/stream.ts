import { readChip, tidyFrame } from "./frames";

/** A reader that ends its lines with nothing has finished after this much silence. */
export const SILENCE_MS = 300;
/** A reader held against a neck sends the same chip over and over. */
const REPEAT_MS = 3000;
const END_OF_TEXT = "\x03";

/** `chipNo` is absent for a line that is not a chip. */
export type ChipRead = { chipNo?: string };

/** Joins a reader's notifications, which split anywhere, into reads. */
export class ChipStream {
  private unfinished = "";
  private last?: { chipNo: string; at: number };

  receive(text: string, now: number): ChipRead[] {
    const lines = (this.unfinished + text).replaceAll(END_OF_TEXT, "\n").split(/[\r\n]/);
    this.unfinished = lines.pop()!;
    return lines.filter(tidyFrame).flatMap((line) => this.read(line, now));
  }

  /** Call it after `SILENCE_MS` with nothing received. */
  fallSilent(now: number): ChipRead[] {
    return this.receive("\n", now);
  }

  private read(line: string, now: number): ChipRead[] {
    const chipNo = readChip(line);
    if (!chipNo) return [{}];
    const isRepeat = this.last?.chipNo === chipNo && now - this.last.at < REPEAT_MS;
    this.last = { chipNo, at: now };
    return isRepeat ? [] : [{ chipNo }];
  }
}
