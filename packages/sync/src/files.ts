// Photos and attachments: a durable upload queue, and a cache so that what was seen once shows with no signal.
import { MEDIA_PATH } from "@equine/domain/common/fields";
import { newId } from "@equine/domain/common/ids";
import { refuse } from "@equine/domain/common/refusal";
import type { DeviceState, Upload } from "./deviceState";
import { FILE_TYPES, LARGEST_FILE_MB } from "./protocol";
import { reporting } from "./reporting";
import type { Step } from "./storage";
import { ApiError, type FileContent, type Transport } from "./transport";

const PREFIX = "f/";
const bytesKey = (path: string) => `${PREFIX}${path}#bytes`;
const typeKey = (path: string) => `${PREFIX}${path}#type`;
const keysOf = (path: string) => [bytesKey(path), typeKey(path)];

const keeping = (path: string, { bytes, type }: FileContent): Step => ({
  put: [
    [bytesKey(path), bytes],
    [typeKey(path), type],
  ],
});

async function kept({ storage }: DeviceState, path: string): Promise<FileContent | undefined> {
  const [bytes, type] = await Promise.all(keysOf(path).map((key) => storage.read(key)));
  return bytes && type ? { bytes: bytes as Uint8Array, type: type as string } : undefined;
}

/** Names a new file. Put the URI in a record and pass the steps to that record's save, so both are stored or neither. */
export function attachFile(state: DeviceState, file: FileContent): { uri: string; steps: Step[] } {
  if (!FILE_TYPES.includes(file.type)) refuse("unsupported_file");
  if (file.bytes.byteLength > LARGEST_FILE_MB * 1024 * 1024)
    refuse("file_too_large", undefined, { limit: LARGEST_FILE_MB });
  const uri = MEDIA_PATH + newId();
  return { uri, steps: [keeping(uri, file), state.uploads.change({ add: [{ uri, type: file.type }] })] };
}

export const isUploadPending = (state: DeviceState, uri: string): boolean => state.uploads.has(uri);

/** A file from this device if it is here, and otherwise from the server, to be kept for next time. */
export async function readFile(
  state: DeviceState,
  transport: Transport,
  uri: string,
  size: "thumbnail" | "full",
): Promise<FileContent> {
  const path = size === "full" ? uri : `${uri}?size=thumbnail`;
  const local = (await kept(state, path)) ?? (await kept(state, uri));
  if (local) return local;
  const file = await transport.download(path);
  // A failure to cache the file is ignored, so that a device with no free space can still show it.
  await state.storage.write(keeping(path, file)).catch(reporting("caching a file"));
  return file;
}

export async function sendUploads(state: DeviceState, transport: Transport): Promise<void> {
  for (const upload of state.uploads.items.filter(({ problem }) => !problem)) {
    const add: Upload[] = [];
    try {
      const file = await kept(state, upload.uri);
      if (file) await transport.upload(upload.uri, file);
    } catch (error) {
      if (!(error instanceof ApiError) || error.temporary || error.status === 401) throw error;
      add.push({ ...upload, problem: error.problems[0] });
    }
    await state.inTurn(() => state.commit([state.uploads.change({ drop: [upload], add })]));
  }
}

export const retryUpload = (state: DeviceState, upload: Upload): Promise<void> =>
  state.inTurn(() =>
    state.commit([state.uploads.change({ drop: [upload], add: [{ uri: upload.uri, type: upload.type }] })]),
  );

/** Returns a function that puts the file back, still refused. */
export async function discardUpload(state: DeviceState, upload: Upload): Promise<() => Promise<void>> {
  const file = await kept(state, upload.uri);
  await state.inTurn(() => state.commit([state.uploads.change({ drop: [upload] }), { remove: keysOf(upload.uri) }]));
  return () =>
    state.inTurn(() => state.commit([state.uploads.change({ add: [upload] }), file ? keeping(upload.uri, file) : {}]));
}

/** Removes every file that the server also has. */
export async function clearFileCache(state: DeviceState): Promise<Step> {
  const unsent = new Set(state.uploads.items.flatMap(({ uri }) => keysOf(uri)));
  return { remove: (await state.storage.keys(PREFIX)).filter((key) => !unsent.has(key)) };
}
