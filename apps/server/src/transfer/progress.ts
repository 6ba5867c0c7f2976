import { PassThrough, type Readable } from "node:stream";

/**
 * A JSON reply that begins with one space for each percent of the work, sent as it is done. It stays valid JSON, a
 * caller need only count the bytes, and a proxy never finds the connection idle. If the work fails, it is cut off.
 */
export function replyWithProgress(work: (onProgress: (done: number) => void) => Promise<unknown>): Readable {
  const reply = new PassThrough();
  let sent = 0;
  work((done) => {
    const percent = Math.floor(done * 100);
    if (percent > sent) reply.write(" ".repeat(percent - sent));
    sent = percent;
  }).then(
    (result) => reply.end(JSON.stringify(result)),
    (error: Error) => reply.destroy(error),
  );
  return reply;
}
