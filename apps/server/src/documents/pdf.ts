import { createRequire } from "node:module";
import { fileNameOf, type Paper } from "@equine/domain/documents/paper";
import type { FastifyReply } from "fastify";
import pdfmake from "pdfmake";
import { pdfLayout } from "./pdfLayout";

const { resolve } = createRequire(import.meta.url);

function family(pack: string, name: string) {
  const [normal, bold] = ["400Regular", "600SemiBold"].map((weight) =>
    resolve(`@expo-google-fonts/${pack}/${weight}/${name}_${weight}.ttf`),
  );
  return { normal: normal!, bold: bold! };
}

const fonts = { Raleway: family("raleway", "Raleway"), Afacad: family("afacad-flux", "AfacadFlux") };
const fontFiles = Object.values(fonts).flatMap(({ normal, bold }) => [normal, bold]);

pdfmake.setFonts(fonts);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => fontFiles.includes(path));

export const renderPdf = (paper: Paper): Promise<Buffer> => pdfmake.createPdf(pdfLayout(paper)).getBuffer();

export async function sendPdf(reply: FastifyReply, paper: Paper): Promise<FastifyReply> {
  const pdf = await renderPdf(paper);
  return reply
    .type("application/pdf")
    .header("content-disposition", `inline; filename="${fileNameOf(paper)}"`)
    .send(pdf);
}
