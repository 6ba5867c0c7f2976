import { fileNameOf, type Paper } from "@equine/domain/paper/paper";
import { paperHtml } from "@equine/domain/paper/paperHtml";
import { ApiError, type Transport } from "@equine/sync/transport";
import { shareFile, sharePage } from "./localFiles";

/** Shares the server's PDF at `path`. With no signal, or no path, the device draws the same paper itself. */
export async function sharePaper(paper: Paper, transport: Transport, path?: string): Promise<void> {
  const name = fileNameOf(paper);
  const pdf = path
    ? await transport.download(path).catch((error: unknown) => {
        if (!(error instanceof ApiError && error.temporary)) throw error;
      })
    : undefined;
  await (pdf ? shareFile(pdf, name) : sharePage(paperHtml(paper), name));
}
