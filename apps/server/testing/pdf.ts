import { extractText } from "unpdf";

/** A PDF's text, with every run of white space as one space. */
export async function pdfText(bytes) {
  const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  return text.replace(/\s+/g, " ");
}
