// The key that encrypts clinics' certificates is a setting, so it travels beside the tables and comes back as a file.
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Database } from "../database/tables";
import type { Settings } from "../settings";
import { tablesOf } from "./catalogue";

export const holdsCertificates = async (db: Database): Promise<boolean> =>
  (await tablesOf(db)).includes("tax_senders") &&
  (await db.selectFrom("tax_senders").select("clinic_id").limit(1).execute()).length > 0;

/** The file in which the operator finds the backup's key, unless the settings have it already. */
export async function handOverKey({ CERTIFICATE_KEY, DATA_DIR }: Settings, key?: string): Promise<string | undefined> {
  if (!key || key === CERTIFICATE_KEY) return undefined;
  const path = join(DATA_DIR, "certificate-key.txt");
  await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
  await writeFile(path, key, { mode: 0o600 });
  return path;
}
