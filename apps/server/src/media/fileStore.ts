import { mkdir, readdir, readFile, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import writeFileAtomic from "write-file-atomic";
import type { Settings } from "../settings";

/** Where uploaded files live. A key is `clinicId/name`. */
export interface FileStore {
  /** Resolves once the file is durable. */
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | undefined>;
  /** Every key. */
  list(): AsyncIterable<string>;
  remove(key: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
}

function ifMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== "ENOENT") throw error;
}

async function* keysUnder(root: string, prefix: string): AsyncGenerator<string> {
  for (const entry of (await readdir(join(root, prefix), { withFileTypes: true }).catch(ifMissing)) ?? []) {
    if (entry.isDirectory()) yield* keysUnder(root, `${prefix}${entry.name}/`);
    else yield prefix + entry.name;
  }
}

export function folderStore(root: string): FileStore {
  return {
    async put(key, bytes) {
      await mkdir(dirname(join(root, key)), { recursive: true, mode: 0o700 });
      await writeFileAtomic(join(root, key), bytes);
    },
    get: (key) => readFile(join(root, key)).catch(ifMissing),
    list: () => keysUnder(root, ""),
    remove: (key) => rm(join(root, key), { force: true }),
    removeFolder: (folder) => rm(join(root, folder), { recursive: true, force: true }),
  };
}

export const fileStoreFor = async (settings: Settings): Promise<FileStore> =>
  // Loaded only when used: the SDK takes longer to load than the rest of the server.
  settings.S3_BUCKET ? (await import("./s3Store")).s3Store(settings) : folderStore(join(settings.DATA_DIR, "media"));
