import { batchRequest, createBatch } from "@equine/domain/billing/sepa/batches";
import { batchFileName, debitFile } from "@equine/domain/billing/sepa/files";
import { changeClinic } from "../data/clinicTransaction";
import { readerFor } from "../data/clinicReader";
import { describe, idParams, memberOf, type Routes } from "../http/guards";

export const sepaRoutes: Routes = (app, services) => {
  const config = { access: ["billing"] } as const;

  // Made here and not on a device, so that no file for the bank holds an invoice that another batch has taken.
  app.post(
    "/sepa/batches",
    {
      config,
      schema: {
        ...describe("Billing", "Collect invoices by direct debit; the same id again returns the same batch"),
        body: batchRequest,
      },
    },
    (request) =>
      changeClinic(services, memberOf(request), async (transaction) => {
        const { read, now } = transaction;
        if (!(await read.findAnywhere("sepaBatch", request.body.id))) {
          await transaction.writeTrusted(await createBatch(read, request.body, await transaction.clinic(), now));
        }
        return transaction.visible.require("sepaBatch", request.body.id);
      }),
  );

  app.get(
    "/sepa/batches/:id/file",
    { config, schema: { ...describe("Billing", "A batch's pain.008 file for the bank"), params: idParams } },
    async (request, reply) => {
      const member = memberOf(request);
      const batch = await readerFor(services, member).require("sepaBatch", request.params.id);
      const { timeZone } = await readerFor(services, member).clinic();
      return reply
        .type("application/xml")
        .header("content-disposition", `attachment; filename="${batchFileName(batch)}"`)
        .send(debitFile(batch, timeZone));
    },
  );
};
