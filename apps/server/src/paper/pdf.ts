import { fileNameOf, type Paper } from "@equine/domain/paper/paper";
import type { FastifyReply } from "fastify";
import { pdfLayout } from "./pdfLayout";

export async function renderPdf(paper: Paper): Promise<Buffer> {
  // Imported on demand, which in the bundle also puts it in the same folder as its worker.
  const { pdfPool } = await import("./pdfPool");
  return Buffer.from(await pdfPool.run(pdfLayout(paper)));
}

export const sendPdfBytes = (reply: FastifyReply, pdf: Uint8Array, paper: Paper): FastifyReply =>
  reply
    .type("application/pdf")
    .header("content-disposition", `inline; filename="${fileNameOf(paper)}"`)
    .send(pdf);

export const sendPdf = async (reply: FastifyReply, paper: Paper): Promise<FastifyReply> =>
  sendPdfBytes(reply, await renderPdf(paper), paper);
