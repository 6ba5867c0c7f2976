import type { Content } from "pdfmake/interfaces";

/** What Raleway and Afacad Flux both draw. */
const HOUSE_LETTERS = "\\n\\x20-\\x7e\\u00a0-\\u017e\\u2013\\u2014\\u2018-\\u201e\\u2022\\u2026\\u20ac";
const ARABIC_WORD = "[\\p{sc=Arabic}\\u060c\\u061b\\u061f\\u0640]+";
const INVISIBLE = /[\p{M}\p{Cf}\p{Emoji_Modifier}]|[^\P{Cc}\n]/gu;

/** Each alternative is named after the font that draws it. */
const RUN = new RegExp(
  [
    `(?<house>[${HOUSE_LETTERS}]+)`,
    `(?<Arabic>${ARABIC_WORD}(?: ${ARABIC_WORD})*)`,
    "(?<Emoji>[\\p{Extended_Pictographic}\\p{Regional_Indicator}]+)",
    "(?<Noto>[\\p{sc=Latin}\\p{sc=Greek}\\p{sc=Cyrillic}\\u2000-\\u2138\\u2212]+)",
    ".",
  ].join("|"),
  "gsu",
);

/** pdfmake widens a column to fit its longest word, which would push the amounts off the page. */
const breakable = (text: string, longest: number) => text.replace(new RegExp(`\\S{${longest}}(?=\\S)`, "gu"), "$& ");

/** pdfmake sets words from left to right. Joined into one word, a whole line is shaped from the right by its font. */
const rightToLeft = (text: string, longest: number) =>
  text
    .replace(new RegExp(`(.{1,${longest}})(?: |$)`, "gu"), "$1\n")
    .trimEnd()
    .replaceAll(" ", "\u00a0");

/** A user's text as runs, each in a font that has its letters. What no font holds shows as �, never as nothing. */
export function printable(text: string, longestWord = 28): Content {
  const plain = breakable(text.normalize("NFC").replaceAll("\t", " ").replace(INVISIBLE, ""), longestWord);
  const runs = Array.from(plain.matchAll(RUN), ({ 0: run, groups = {} }) => {
    if (groups.house) return run;
    if (groups.Arabic) return { text: rightToLeft(run, longestWord), font: "Arabic" };
    return groups.Emoji ? { text: run, font: "Emoji" } : { text: groups.Noto ?? "\ufffd", font: "Noto" };
  });
  return runs.every((run) => typeof run === "string") ? plain : runs;
}
