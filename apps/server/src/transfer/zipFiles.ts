import { PassThrough, Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { promisify } from "node:util";
import yauzl from "yauzl";
import yazl from "yazl";

type Content = Uint8Array | Iterable<string> | AsyncIterable<string>;

/** Resolves once the entry has been written, so that only one is in memory at a time. */
export type AddToZip = (name: string, content: Content) => Promise<void>;

/** A zip that is made as fast as it is read. The stream fails if `fill` does, and `fill` stops if the reader leaves. */
export function zipStream(fill: (add: AddToZip) => Promise<void>): Readable {
  const zip = new yazl.ZipFile();
  const output = new PassThrough();
  const fail = (error: unknown) => void output.destroy(error as Error);
  zip.on("error", fail).outputStream.pipe(output);

  // yazl keeps what it is given until the zip ends, which for a stream or a closure would be every file's bytes.
  const waiting: Readable[] = [];
  const handOver = (take: (error: null, source: Readable) => void) => take(null, waiting.shift()!);

  const add: AddToZip = (name, content) =>
    new Promise((resolve, reject) => {
      const isFile = content instanceof Uint8Array;
      const source = Readable.from(isFile ? [content] : content, { objectMode: false });
      const abandon = () => source.destroy(new Error("The archive is no longer being read"));
      source.once("error", reject).once("end", () => resolve(void output.off("close", abandon)));
      if (output.destroyed) return void abandon();
      output.once("close", abandon);
      waiting.push(source);
      // Pictures, PDFs and workbooks are compressed already.
      zip.addReadStreamLazy(name, { compress: !isFile }, handOver);
    });

  fill(add).then(() => zip.end(), fail);
  return output;
}

export interface OpenZip {
  entries: yauzl.Entry[];
  read(entry: yauzl.Entry): Promise<Readable>;
  close(): void;
}

/** Opens a zip file or its bytes. Names that would leave a folder are refused, as are entries that belie their size. */
export async function openZip(source: string | Buffer): Promise<OpenZip> {
  const zip = await new Promise<yauzl.ZipFile>((resolve, reject) => {
    const opened = (error: Error | null, file: yauzl.ZipFile) => (error ? reject(error) : resolve(file));
    if (typeof source === "string") yauzl.open(source, { autoClose: false }, opened);
    else yauzl.fromBuffer(source, opened);
  });
  const entries: yauzl.Entry[] = [];
  await new Promise((resolve, reject) =>
    zip
      .on("entry", (entry: yauzl.Entry) => entries.push(entry))
      .on("end", resolve)
      .on("error", reject),
  );
  const open = promisify<yauzl.Entry, Readable>(zip.openReadStream.bind(zip));
  async function read(entry: yauzl.Entry) {
    // yauzl's own streams cannot be iterated reliably.
    const content = new PassThrough();
    pipeline(await open(entry), content).catch(() => undefined);
    return content;
  }
  return { entries, read, close: () => zip.close() };
}
