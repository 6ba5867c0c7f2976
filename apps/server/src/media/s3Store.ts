import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from "@aws-sdk/client-s3";
import type { Settings } from "../settings";
import type { FileStore } from "./fileStore";

export function s3Store({
  S3_BUCKET: Bucket,
  S3_ENDPOINT,
  S3_REGION,
  S3_ACCESS_KEY_ID = "",
  S3_SECRET_ACCESS_KEY = "",
}: Settings): FileStore {
  // The pinned SDK runs on Node 20. Its warning is about later releases, and there is nothing for an operator to do.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = "true";
  const client = new S3Client({
    region: S3_REGION,
    endpoint: S3_ENDPOINT,
    // Given outright, so that the SDK never goes looking for credentials elsewhere.
    credentials: { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY },
    defaultsMode: "standard",
    // Many compatible stores have neither bucket subdomains nor the newer checksum headers.
    forcePathStyle: Boolean(S3_ENDPOINT),
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
  });
  async function* keysUnder(Prefix: string): AsyncGenerator<string> {
    for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket, Prefix }))
      yield* Contents.flatMap(({ Key }) => Key ?? []);
  }
  const remove = async (Key: string) => void (await client.send(new DeleteObjectCommand({ Bucket, Key })));
  return {
    async put(Key, Body) {
      await client.send(new PutObjectCommand({ Bucket, Key, Body }));
    },
    async get(Key) {
      try {
        const { Body } = await client.send(new GetObjectCommand({ Bucket, Key }));
        return Body && Buffer.from(await Body.transformToByteArray());
      } catch (error) {
        if (error instanceof NoSuchKey) return undefined;
        throw error;
      }
    },
    list: () => keysUnder(""),
    remove,
    async removeFolder(folder) {
      for await (const Key of keysUnder(`${folder}/`)) await remove(Key);
    },
  };
}
