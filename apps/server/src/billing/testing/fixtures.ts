import { readFileSync } from "node:fs";
import { join } from "node:path";
import { validateXML } from "xmllint-wasm";

export const MANDATE = {
  debtorName: "Íñigo Muñoz & Hijos",
  iban: "ES1099990001410000000002",
  address: "Calle Inventada 2, Sevilla",
  signedPlace: "Sevilla",
  signature: [[10, 60, 30, 15, 45, 62, 62, 25, 80, 58, 110, 35]],
};
export const CLINIC_IBAN = "ES3899990000100000000000";

/** The folder of official schemas, which are not ours to ship. Tests that need them skip without it. */
export const SCHEMAS_DIR = process.env.SCHEMAS_DIR;

/** What a schema finds wrong in a document. `imports` are the files that it refers to, in the same folder. */
export async function schemaErrors(xml, folder, schema, imports = []) {
  const load = (fileName) => ({
    fileName,
    contents: readFileSync(join(SCHEMAS_DIR, folder, fileName), "utf8").replace(
      /schemaLocation="http[^"]*\/([^/"]+)"/g,
      'schemaLocation="$1"',
    ),
  });
  const { errors } = await validateXML({
    xml: [{ fileName: "document.xml", contents: xml }],
    schema: [load(schema)],
    preload: imports.map(load),
  });
  return errors.map(({ message }) => message);
}
