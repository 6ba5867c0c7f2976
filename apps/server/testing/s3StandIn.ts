import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";

/** The four S3 calls that the server makes, path-style. It does not check signatures. */
export async function startS3StandIn() {
  const objects = new Map();
  const http = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, "http://127.0.0.1");
    const key = pathname.split("/").slice(2).join("/");
    if (request.method === "PUT") objects.set(key, await buffer(request));
    else if (request.method === "DELETE") objects.delete(key);
    else if (objects.has(key)) response.write(objects.get(key));
    else if (key) response.writeHead(404).write("<Error><Code>NoSuchKey</Code></Error>");
    else {
      const listed = [...objects.keys()].filter((name) => name.startsWith(searchParams.get("prefix")));
      response.write(
        `<ListBucketResult>${listed.map((name) => `<Contents><Key>${name}</Key></Contents>`).join("")}</ListBucketResult>`,
      );
    }
    response.end();
  });
  await once(http.listen(0, "127.0.0.1").unref(), "listening");
  const S3_ENDPOINT = `http://127.0.0.1:${http.address().port}`;
  return {
    objects,
    settings: { S3_ENDPOINT, S3_BUCKET: "media", S3_ACCESS_KEY_ID: "test", S3_SECRET_ACCESS_KEY: "test" },
  };
}
