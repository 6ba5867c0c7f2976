import { createHash } from "node:crypto";
import { buffer, json, text } from "node:stream/consumers";
import { MIGRATION_NAMES } from "../database/migrate";
import { StartupError } from "../settings";
import { openZip, type OpenZip } from "../transfer/zipFiles";
import type { AnyRow } from "./catalogue";
import { CERTIFICATE_KEY, FILES, MANIFEST, type Manifest, manifestSchema, TABLES } from "./format";

const LARGEST_MANIFEST = 256 * 1024 * 1024;

export interface BackupFile {
  manifest: Manifest;
  certificateKey: string | undefined;
  rows(table: string): AsyncGenerator<AnyRow>;
  files(): AsyncGenerator<[key: string, bytes: Buffer]>;
  close(): void;
}

async function checkedManifest(zip: OpenZip): Promise<Manifest> {
  const listing = zip.entries.find(({ fileName }) => fileName === MANIFEST);
  if (!listing || listing.uncompressedSize > LARGEST_MANIFEST) throw new Error("it has no manifest");
  const { data: manifest } = manifestSchema.safeParse(await json(await zip.read(listing)));
  if (!manifest) throw new Error("its manifest is not one that this version knows");
  const unseen = new Set(Object.keys(manifest.sha256));
  for (const entry of zip.entries.filter((other) => other !== listing)) {
    if (!unseen.delete(entry.fileName)) throw new Error(`${entry.fileName} does not belong in it`);
    const hash = createHash("sha256");
    for await (const chunk of await zip.read(entry)) hash.update(chunk as Buffer);
    if (hash.digest("hex") !== manifest.sha256[entry.fileName]) throw new Error(`${entry.fileName} fails its checksum`);
  }
  if (unseen.size > 0) throw new Error(`${[...unseen][0]} is missing`);
  return manifest;
}

/** Reads the whole backup once against its checksums, before anything is restored from it. */
export async function openBackup(path: string): Promise<BackupFile> {
  const damaged = (error: NodeJS.ErrnoException) => {
    throw new StartupError(
      error.syscall
        ? `Cannot read ${path} (${error.code}).`
        : `${path} is damaged or is not a backup: ${error.message.replace(/\.$/, "")}. Nothing was changed.`,
    );
  };
  const zip = await openZip(path).catch(damaged);
  const manifest = await checkedManifest(zip).catch(damaged);
  if (!MIGRATION_NAMES.includes(manifest.migration))
    throw new StartupError(`${path} was made by a newer version. Upgrade this one first. Nothing was changed.`);
  const named = (name: string) => zip.entries.find(({ fileName }) => fileName === name);
  const key = named(CERTIFICATE_KEY);
  return {
    manifest,
    certificateKey: key && (await text(await zip.read(key))),
    async *rows(table) {
      const entry = named(TABLES + table);
      if (!entry) throw new Error(`the backup lacks the table ${table}`);
      // Lines end only at \n: some versions of readline also split at separators that JSON leaves unescaped.
      let rest = "";
      for await (const chunk of (await zip.read(entry)).setEncoding("utf8")) {
        const lines = (rest + (chunk as string)).split("\n");
        rest = lines.pop()!;
        for (const line of lines) yield JSON.parse(line) as AnyRow;
      }
    },
    async *files() {
      for (const entry of zip.entries.filter(({ fileName }) => fileName.startsWith(FILES)))
        yield [entry.fileName.slice(FILES.length), await buffer(await zip.read(entry))];
    },
    close: () => zip.close(),
  };
}
