import { billingWords } from "../billing/words";
import { clinicWords } from "../clinic/words";
import { directoryWords } from "../directory/words";
import { kitWords } from "../kit/words";
import { commonWords } from "../language/commonWords";
import { type Language, lookUpIn } from "../language/phrases";
import { recordsWords } from "./words";

const wordFor = lookUpIn(recordsWords, kitWords, billingWords, directoryWords, clinicWords, commonWords);

/** The words of a horse's clinical record in one language, for papers and summaries. A text with no name stays as it is. */
export function clinicalWords(language: Language) {
  const part = (name: Parameters<typeof wordFor>[0]) => (key: string) => wordFor(name, key, language) ?? key;
  return { entity: part("entity"), field: part("field"), value: part("value") };
}
