// Decides how many labels share a row before they are drawn, so that a control is never seen to rearrange itself.
import { TARGET } from "@/constants/theme";

const sum = (widths: readonly number[]) => widths.reduce((total, width) => total + width, 0);

const letterWidth = (letter: string) =>
  /[ijlíI .,:·'()]/.test(letter)
    ? 4.6
    : /[ftr-]/.test(letter)
      ? 6.4
      : /[mwMW%]/.test(letter)
        ? 15
        : /\p{Lu}/u.test(letter)
          ? 11.4
          : 9.8;

/** A little more than the width of a text in the bold body type, in points. */
export const labelWidth = (label: string, fontScale = 1): number => sum([...label].map(letterWidth)) * fontScale;

/** The least width in which a label takes two lines at most, with no word broken. */
function twoLineWidth(label: string, fontScale: number): number {
  const words = label.split(" ");
  const widthOf = (part: string[]) => labelWidth(part.join(" "), fontScale);
  return Math.min(...words.map((_, at) => Math.max(widthOf(words.slice(0, at)), widthOf(words.slice(at)))));
}

/** An answer's padding, its border and its tick. */
const AROUND_ANSWER = 28;

/**
 * How many answers go in a row, and each one's share of it. They are equal in width, unless only unequal ones fit in a
 * single row. Several rows come out even, as 3 + 3 and not 5 + 1.
 */
export function fitAnswers(labels: readonly string[], room: number, fontScale = 1) {
  const widths = labels.map((label) => Math.max(TARGET + 1, twoLineWidth(label, fontScale) + AROUND_ANSWER));
  const rows = Math.ceil(labels.length / Math.max(1, Math.floor((room - 1) / Math.max(1, ...widths))));
  if (rows > 1 && sum(widths) <= room - 2)
    return { columns: labels.length, shares: widths.map((width) => width / sum(widths)) };
  const columns = Math.ceil(labels.length / rows) || 1;
  return { columns, shares: labels.map(() => 1 / columns) };
}

/** The places of the tabs that stay in view. The chosen one always does, and `moreWidth` is kept for the others' menu. */
export function tabsInView(widths: readonly number[], chosen: number, room: number, moreWidth: number): number[] {
  const all = widths.map((_, at) => at);
  if (sum(widths) <= room) return all;
  let left = room - moreWidth - (widths[chosen] ?? 0);
  return all.filter((at) => at === chosen || (left -= widths[at] ?? 0) >= 0);
}
