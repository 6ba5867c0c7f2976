import { periodRequest } from "@equine/domain/billing/books/books";
import { CLIENT_PAPERS, clientPaper } from "@equine/domain/billing/papers/clientPapers";
import { readInvoicePaper } from "@equine/domain/billing/papers/invoicePaper";
import { stationeryOf } from "@equine/domain/billing/papers/paperParts";
import { settingsId } from "@equine/domain/billing/taxes";
import * as field from "@equine/domain/common/fields";
import { refuse } from "@equine/domain/common/refusal";
import { LANGUAGES } from "@equine/domain/language/phrases";
import { fill } from "@equine/domain/language/wording";
import { createOrUpdate } from "@equine/domain/model/writes";
import { fileNameOf } from "@equine/domain/paper/paper";
import { z } from "zod";
import { readerFor } from "../data/clinicReader";
import { changeClinic } from "../data/clinicTransaction";
import { UnrestrictedReader } from "../data/unrestrictedReader";
import { describe, idParams, type Member, memberOf, type Routes } from "../http/guards";
import { cleanFile } from "../media/cleaning";
import { renderPdf, sendPdf } from "../paper/pdf";
import { nowOf } from "../services";
import { accountantZip } from "./accountantZip";

const about = (summary: string) => describe("Billing", summary);
const LARGEST_LOGO = 16 * 1024 * 1024;
const MAIL_TEXT = [
  "Hola, {{name}}:\n\nLe adjuntamos la factura {{number}}.\n\nUn saludo,\n{{clinic}}",
  "Hello, {{name}},\n\nPlease find invoice {{number}} attached.\n\nKind regards,\n{{clinic}}",
] as const;

async function shrunkLogo(base64: string): Promise<string> {
  const picture = (await cleanFile(Buffer.from(base64, "base64"))).thumbnail ?? refuse("unsupported_file");
  const { default: sharp } = await import("sharp");
  const png = await sharp(picture)
    .resize(288, 224, { fit: "inside", withoutEnlargement: true })
    .png({ palette: true })
    .toBuffer();
  return `data:image/png;base64,${png.toString("base64")}`;
}

export const paperRoutes: Routes = (app, services) => {
  const deskOf = async (member: Member) => {
    const read = readerFor(services, member);
    return { read, clinic: await read.clinic() };
  };

  async function invoiceWithPaper(member: Member, id: string) {
    const { read, clinic } = await deskOf(member);
    const invoice = await read.require("invoice", id);
    return { invoice, clinic, paper: await readInvoicePaper(read, invoice, clinic) };
  }

  app.get(
    "/invoices/:id/pdf",
    { config: { access: ["billing", "owner"] }, schema: { ...about("An invoice as a PDF"), params: idParams } },
    async (request, reply) => sendPdf(reply, (await invoiceWithPaper(memberOf(request), request.params.id)).paper),
  );

  app.post(
    "/invoices/:id/mail",
    { config: { access: ["billing"] }, schema: { ...about("Mail an invoice to its client"), params: idParams } },
    async (request) => {
      const member = memberOf(request);
      const { invoice, clinic, paper } = await invoiceWithPaper(member, request.params.id);
      if (clinic.sample) refuse("sample_never_sends");
      const mailer = services.mailer ?? refuse("mail_not_set_up");
      const { name, email } = await readerFor(services, member).require("client", invoice.clientId);
      const message = {
        to: email ?? refuse("client_has_no_email", "email"),
        replyTo: clinic.email,
        subject: `${paper.title} ${invoice.number} · ${clinic.name}`,
        text: fill(MAIL_TEXT, invoice.language, { name, number: invoice.number, clinic: clinic.name }),
        attachments: [{ filename: fileNameOf(paper), content: await renderPdf(paper) }],
      };
      await mailer.send(message).catch((error: unknown) => {
        request.log.warn({ err: error });
        refuse("mail_failed");
      });
      return { to: email };
    },
  );

  app.get(
    "/billing/clients/:clientId/:kind/:id/pdf",
    {
      config: { access: ["billing", "owner"] },
      schema: {
        ...about("A client's quote, receipt, mandate or statement as a PDF; a statement's id is the client's"),
        params: idParams.extend({ clientId: field.id, kind: z.enum(CLIENT_PAPERS) }),
      },
    },
    async (request, reply) => {
      const member = memberOf(request);
      const { clientId, kind, id } = request.params;
      const { read, clinic } = await deskOf(member);
      const client = await read.require("client", clientId);
      const desk = { ...(await stationeryOf(read, clinic)), read, client, now: nowOf(services) };
      if (kind !== "quote") return sendPdf(reply, await clientPaper(kind, desk, id));

      // An owner does not see their quote while it is a draft.
      await read.require("quote", id);
      const reason = "A buyer's quote names horses that are not shared with them";
      const unrestricted = new UnrestrictedReader(services.db, member.clinicId, reason);
      return sendPdf(reply, await clientPaper(kind, { ...desk, read: unrestricted }, id));
    },
  );

  app.get(
    "/billing/books.zip",
    {
      config: { access: ["billing"] },
      schema: {
        ...about("For the accountant: a period's spreadsheet and every invoice's PDF"),
        querystring: periodRequest.safeExtend({ language: z.enum(LANGUAGES).default("es") }),
      },
    },
    async (request, reply) => {
      const { from, to, language } = request.query;
      const { read, clinic } = await deskOf(memberOf(request));
      const zip = await accountantZip(read, clinic, { from, to }, language);
      return reply
        .type("application/zip")
        .header("content-disposition", `attachment; filename="${from}-${to}.zip"`)
        .send(zip);
    },
  );

  app.put(
    "/billing/logo",
    {
      config: { access: ["settings"] },
      bodyLimit: LARGEST_LOGO,
      schema: {
        ...about("Set the clinic's logo from a picture in base64, or remove it with null"),
        body: z.object({ logo: z.string().nullable() }),
      },
    },
    async (request) => {
      const member = memberOf(request);
      const logo = request.body.logo && (await shrunkLogo(request.body.logo));
      const id = settingsId(member.clinicId);
      await changeClinic(services, member, async (transaction) => {
        const settings = await transaction.read.get("billingSettings", id);
        await transaction.writeTrusted([createOrUpdate("billingSettings", settings, { id, logo })]);
      });
      return {};
    },
  );
};
