import { MEDIA_PATH } from "@equine/domain/common/fields";
import { SCHEMA_VERSION } from "@equine/domain/registry/entities";
import type { Verdict } from "@equine/sync/protocol";
import type { Transport } from "@equine/sync/transport";
import { addressOf, formPartOf } from "@/services/files/localFiles";
import { type Caller, respond, send } from "./http";

const PATIENT = { timeout: 120_000 };
const FOR_FILES = { timeout: 600_000 };

export const transportFor = (caller: Caller): Transport => ({
  push: async (ops, cursor) =>
    (await send<{ results: Verdict[] }>("POST", "/sync/push", caller, { ops, cursor }, PATIENT)).results,
  pull: (since) =>
    send("GET", "/sync/pull", caller, undefined, { ...PATIENT, params: { since, schema: SCHEMA_VERSION } }),
  verify: (cursor, checksums) => send("POST", "/sync/verify", caller, { cursor, shelves: checksums }),
  async upload(uri, file) {
    const id = uri.slice(MEDIA_PATH.length);
    const address = addressOf(file, `upload-${id}`);
    const form = new FormData();
    form.append("file", formPartOf(file, address));
    const options = { ...FOR_FILES, params: { id }, headers: { "Content-Type": "multipart/form-data" } };
    await send("POST", "/media", caller, form, options).finally(address.release);
  },
  async download(url) {
    const { data, headers } = await respond<ArrayBuffer>({ url, caller, responseType: "arraybuffer", timeout: 60_000 });
    return { bytes: new Uint8Array(data), type: String(headers["content-type"]) };
  },
});
