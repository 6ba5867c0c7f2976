// What a clinic may put between braces in a template, in either language.
import { fold } from "../common/search";
import type { Phrase } from "../language/phrases";

export const PLACEHOLDERS = {
  horse: ["caballo", "horse"],
  owner: ["propietario", "owner"],
  vet: ["veterinario", "vet"],
  clinic: ["clinica", "clinic"],
} as const satisfies Record<string, Phrase>;

type Placeholder = keyof typeof PLACEHOLDERS;

const BRACED = /\{(\p{L}+)\}/gu;

function meaningOf(word: string): Placeholder | undefined {
  const plain = fold(word);
  return (Object.keys(PLACEHOLDERS) as Placeholder[]).find((key) => PLACEHOLDERS[key].some((name) => name === plain));
}

export const unknownPlaceholderIn = (text: string): string | undefined =>
  [...text.matchAll(BRACED)].find(([, word = ""]) => !meaningOf(word))?.[0];

/** Fills all placeholders in one pass, so a horse that is really called "{owner}" keeps its name. */
export const fillPlaceholders = (text: string, values: Record<Placeholder, string>): string =>
  text.replace(BRACED, (whole, word: string) => {
    const meaning = meaningOf(word);
    return meaning ? values[meaning] : whole;
  });
