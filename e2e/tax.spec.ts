import { randomUUID } from "node:crypto";
import { bankDayAfter } from "@equine/domain/billing/sepa/batches";
import { settingsId } from "@equine/domain/billing/taxes";
import { monthOf } from "@equine/domain/common/time";
import { CLINIC_IBAN, MANDATE } from "../apps/server/src/billing/testing/fixtures";
import { newVet } from "../apps/server/testing/client";
import { test } from "./support/fixtures";

test("a rate that does not exist is explained, and a company in Tenerife is in another tax zone", async ({
  server,
  newDevice,
}) => {
  const account = await newVet(server);
  await account.treatHorse({ line: { vatRate: "0.021" } });
  const client = { name: "Hípica Inventada SL", taxId: "B85626240", address: "Calle 1, 38001 Tenerife" };
  const { clientId } = await account.treatHorse({ client });
  const vet = await newDevice(account);
  await vet.tap("Cobros", "Facturar a todos");
  await vet.sees(/2,1\s%, que no existe/, /160,00/);
  await vet.inspect("no-such-rate");
  await vet.page.goto(`/app/clients/${clientId}/taxes`);
  await vet.sees("Empresa de otra zona fiscal");
  await vet.inspect("tax-zone");
});

test("a batch warns of a revoked mandate, a closed account is left out, and a British one needs a town", async ({
  server,
  newDevice,
}) => {
  const account = await newVet(server);
  await account.update("clinic", account.clinicId, { iban: CLINIC_IBAN });
  await account.create("billingSettings", { id: settingsId(account.clinicId), creditorId: "ES11000B12345674" });
  async function debtor() {
    const { clientId, request } = await account.treatHorse();
    const mandateId = await account.create("mandate", { ...MANDATE, clientId });
    return { ...(await account.ok("POST", "/invoices", request)), mandateId };
  }
  const [revoked, closed] = [await debtor(), await debtor()];
  const request = {
    id: randomUUID(),
    invoiceIds: [revoked.id, closed.id],
    collectionDate: bankDayAfter(closed.date, 3),
  };
  const { id, at, debits } = await account.ok("POST", "/sepa/batches", request);
  await account.update("mandate", revoked.mandateId, { revoked: true });
  await account.update("payment", debits[1].paymentId, { status: "failed", failureReason: "AC04" });

  const vet = await newDevice(account);
  await vet.page.goto(`/app/billing/debits/${monthOf(at)}/${id}`);
  await vet.sees(/Se ha revocado la orden de: .*A-0001/);
  await vet.inspect("revoked-mandate");
  await vet.page.goto("/app/billing/debit-form");
  await vet.sees("Quedan fuera hasta que firmen otra orden");
  await vet.inspect("closed-account");
  await vet.page.goto(`/app/clients/${closed.clientId}/mandate`);
  await vet.fill({ IBAN: "GB82 WEST 1234 5698 7654 32" });
  await vet.sees("Localidad del titular", "País del titular");
  await vet.inspect("british-mandate");
});
