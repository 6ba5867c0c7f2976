import { tidied } from "./typedText";

/** Lower case without accents, so that "Faraón" sorts and compares as "faraon". */
export const fold = (text: string): string =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();

/** Folded, and only its letters and digits. */
export const compact = (text: string): string => fold(text).replace(/[^\p{L}\p{N}]/gu, "");

/** One spelling for a query and for what it looks through. Each keyboard has its own apostrophe, so none is kept. */
export const searchWords = (text: string): string =>
  fold(tidied(text))
    .replace(/['‘’ʼ´`′]/g, "")
    .replace(/\bm\.?ª\.? ?/g, "maria ")
    .replaceAll("ª", "a")
    .replaceAll("º", "o")
    .trim();

type Codes = readonly (string | undefined)[];

/** Chips, phones, tax ids and the like, which are found however they are spaced. */
export const searchCodes = (codes: Codes): string => codes.map((code) => compact(code ?? "")).join(" ");

/** Spain's prefix to a phone or a tax id, which a record may lack. */
const SPAIN = /^\(?(\+ ?34|00 ?34|es)/;

/** Tells whether something already put through `searchWords` and `searchCodes` holds the query as a code, or every word of it in any order. */
export function indexMatcher(query: string): (words: string, codes: string) => boolean {
  const typed = searchWords(query);
  // Only what has a digit is sought among codes. Otherwise a name's initial would match a tax id's letter.
  const asCodes = (text: string) => [text, text.replace(SPAIN, "")].map(compact).filter((code) => /\d/.test(code));
  const whole = asCodes(typed);
  const parts = typed.split(" ").map((word) => ({ pieces: word.split(/[,;-]/), sought: asCodes(word) }));
  return (words, codes) => {
    const isCode = (code: string) => codes.includes(code);
    const isWord = (piece: string) => words.includes(piece);
    return whole.some(isCode) || parts.every(({ pieces, sought }) => pieces.every(isWord) || sought.some(isCode));
  };
}

/** The same test, for a list that is short enough to need no index. */
export function matcher(query: string): (text: string, codes?: Codes) => boolean {
  if (searchWords(query) === "") return () => true;
  const matches = indexMatcher(query);
  const hasDigit = /\d/.test(query);
  return (text, codes = []) => matches(searchWords(text), hasDigit ? searchCodes(codes) : "");
}
