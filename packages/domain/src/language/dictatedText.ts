/** Adds a dictated phrase to a text, which is never shortened or changed. */
export function withPhrase(text: string, spoken: string): string {
  const phrase = spoken.trim();
  if (phrase === "") return text;
  const startsSentence = /(^|[.!?\n])\s*$/.test(text);
  const gap = text === "" || /\s$/.test(text) ? "" : " ";
  return text + gap + (startsSentence ? phrase.charAt(0).toUpperCase() + phrase.slice(1) : phrase);
}
