import type { Content } from "pdfmake/interfaces";

/** What Raleway and Afacad Flux both draw. */
const HOUSE_LETTERS = "\\n\\x20-\\x7e\\u00a0-\\u017e\\u2013\\u2014\\u2018-\\u201e\\u2022\\u2026\\u20ac";
const FOREIGN_RUN = new RegExp(`([^${HOUSE_LETTERS}]+)`, "u");
const INVISIBLE = /[\p{M}\p{Cf}\p{Emoji_Modifier}]|[^\P{Cc}\n]/gu;
/** Outside what Noto Sans draws. */
const UNDRAWABLE = /[^\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\u2000-\u2138\u2212]/gu;

/** pdfmake widens a column to fit its longest word, which would push the amounts off the page. */
const breakable = (text: string, longest: number) => text.replace(new RegExp(`\\S{${longest}}(?=\\S)`, "gu"), "$& ");

/** A user's text as runs. Other alphabets fall back to Noto Sans, and what no font holds shows as �, never as nothing. */
export function printable(text: string, longestWord = 28): Content {
  const plain = breakable(text.normalize("NFC").replaceAll("\t", " ").replace(INVISIBLE, ""), longestWord);
  const runs = plain.split(FOREIGN_RUN);
  if (runs.length === 1) return plain;
  return runs.map((run, at) => (at % 2 ? { text: run.replace(UNDRAWABLE, "\ufffd"), font: "Noto" } : run));
}
