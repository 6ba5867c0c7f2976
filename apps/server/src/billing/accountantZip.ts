import { Readable } from "node:stream";
import { accountantSheets } from "@equine/domain/billing/books/accountantSheets";
import { booksOf, type Period } from "@equine/domain/billing/books/books";
import { readInvoicePaper } from "@equine/domain/billing/papers/invoicePaper";
import { type Language, say } from "@equine/domain/language/phrases";
import type { Stored } from "@equine/domain/model/entities";
import type { Reader } from "@equine/domain/model/rules";
import { fileNameOf } from "@equine/domain/paper/paper";
import { workbookOf } from "@equine/domain/paper/spreadsheet";
import { ZipFile } from "yazl";
import { renderPdf } from "../paper/pdf";

/** A period's spreadsheet and PDFs. Each PDF is drawn as the stream reaches it, so a year of them is never in memory. */
export async function accountantZip(
  read: Reader,
  clinic: Stored<"clinic">,
  period: Period,
  language: Language,
): Promise<Readable> {
  const books = await booksOf(read, period, clinic.timeZone, "operation");
  const workbook = await workbookOf(await accountantSheets(read, books, language));
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  zip.on("error", (error: Error) => output.destroy(error));
  zip.addBuffer(Buffer.from(workbook), `${say(["Libro", "Books"], language)}-${period.from}-${period.to}.xlsx`);
  for (const invoice of books.invoices) {
    const paper = await readInvoicePaper(read, invoice, clinic);
    zip.addReadStreamLazy(`PDF/${fileNameOf(paper)}`, { compress: false }, (done) => {
      renderPdf(paper).then(
        (pdf) => done(null, Readable.from(pdf)),
        (error: Error) => output.destroy(error),
      );
    });
  }
  zip.end();
  return output;
}
