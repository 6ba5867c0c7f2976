/**
 * Typed or pasted text without what cannot be seen in it. A phone's contacts wrap a number in direction marks, and web
 * pages and documents have their own spaces and dashes.
 */
export const tidied = (typed: string): string =>
  typed
    .replace(/\p{Cf}/gu, "")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/\s+/g, " ")
    .trim();

/** A chip, a tax id or another code, however it was spaced. */
export const withoutSeparators = (typed: string): string => tidied(typed).replace(/[ .-]/g, "").toUpperCase();
