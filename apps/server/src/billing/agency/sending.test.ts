import { randomUUID } from "node:crypto";
import { settingsId, taxProfileId } from "@equine/domain/billing/taxes";
import { update } from "@equine/domain/model/writes";
import { afterAll, beforeEach, expect, test } from "vitest";
import { CLIENT, newVet, sampleVet } from "../../../testing/client";
import { pdfText } from "../../../testing/pdf";
import { useServer } from "../../../testing/useServer";
import { changeClinic } from "../../data/clinicTransaction";
import { selfSigned, startAgencyStandIn } from "../testing/agencyStandIn";
import { schemaErrors, SCHEMAS_DIR } from "../testing/fixtures";
import { sendDueRecords } from "./queue";

let agency;
// The tests turn the queue themselves.
const server = useServer(async () => ({
  settings: { ...(agency = await startAgencyStandIn()).settings, TAX_POLL_SECONDS: "3600" },
}));
afterAll(() => agency.stop());
beforeEach(() => void (agency.messages = []));

const issue = async (vet, client = CLIENT) => vet.ok("POST", "/invoices", (await vet.treatHorse({ client })).request);
const cancel = (vet, { id, clientId }) => vet.create("correction", { invoiceId: id, clientId, reason: "Error" });
const deliveries = async (vet) =>
  (await vet.all("taxRecord")).sort((a, b) => a.serial - b.serial).map(({ delivery }) => delivery);
const turnOn = (vet, fiscalPostcode = "41001") => vet.call("POST", "/billing/agency/sending", { fiscalPostcode });
const upload = (vet, body = agency.upload) => vet.call("PUT", "/billing/agency/certificate", body);

function after(seconds) {
  server.clock.offset += seconds * 1000;
  return sendDueRecords(server.services);
}

async function sendingVet() {
  const vet = await newVet(server);
  await upload(vet);
  await turnOn(vet);
  return vet;
}

test("nothing is sent or printed until it is turned on, and then only later invoices, on a new chain", async () => {
  const vet = await newVet(server);
  const printed = async ({ id }) => pdfText((await vet.call("GET", `/invoices/${id}/pdf`)).bytes);
  const earlier = await issue(vet);
  expect((await turnOn(vet)).body.problems).toMatchObject([{ field: "certificate" }]);
  expect((await upload(vet, { ...agency.upload, certificatePassword: "no" })).body.code).toBe("unreadable_certificate");
  expect((await upload(vet, selfSigned("old", -2).upload)).body.code).toBe("certificate_expired");
  expect((await upload(vet)).body.holder).toBe("Equinos de Prueba");
  const { certificate } = await server.services.db.selectFrom("tax_senders").selectAll().executeTakeFirst();
  expect(Buffer.from(certificate, "base64").toString()).not.toContain("PRIVATE KEY");
  for (const foral of ["01001", "20001", "31001", "48001"])
    expect((await turnOn(vet, foral)).body.code).toBe("foral_territory");
  await turnOn(vet);
  const later = await issue(vet);
  await after(0);

  const [kept] = (await vet.all("taxRecord")).filter(({ invoiceId }) => invoiceId === earlier.id);
  expect(agency.messages).toMatchObject([
    { records: [{ IDFactura: { NumSerieFactura: "A-0002" }, Encadenamiento: { PrimerRegistro: "S" } }] },
  ]);
  expect(agency.messages[0].records[0].SistemaInformatico.NumeroInstalacion).not.toBe(kept.installation);
  expect(await printed(earlier)).not.toMatch(/VERI|QR/);
  expect(await printed(later)).toMatch(/QR tributario.*VERI\*FACTU/);
  expect(await vet.attempt("update", "clinic", { id: vet.clinicId, taxId: "12345678Z" })).toBe("tax_id_in_use");
  expect(await vet.ok("GET", "/billing/verification")).toMatchObject({ invoices: 2, records: 2, faults: [] });
  expect((await upload(await sampleVet(server))).body.code).toBe("sample_never_sends");
});

test("one refused line does not hold up the rest, and an amendment replaces it after the agency's wait", async () => {
  const vet = await sendingVet();
  const unknown = (await issue(vet), await issue(vet, { ...CLIENT, name: "Desconocido" }));
  await issue(vet, { ...CLIENT, name: "Conocido & <Hijos>" });
  await after(0);
  expect(agency.messages[0].records[2].Destinatarios.IDDestinatario.NombreRazon).toBe("Conocido & <Hijos>");
  expect(await deliveries(vet)).toEqual(["accepted", "refused", "accepted"]);
  const amend = (body) => vet.call("POST", `/invoices/${unknown.id}/amendment`, body);
  for (const other of [{ name: "Otro" }, { taxId: "X1234567L" }, { country: "FR" }])
    expect((await amend(other)).body.code).toBe("customer_needs_reissue");
  expect((await amend({ name: "Desconocido", unlisted: true })).status).toBe(200);
  await after(1);
  expect(agency.messages).toHaveLength(1);
  await after(60);
  expect(agency.messages[1].records).toMatchObject([
    {
      Subsanacion: "S",
      RechazoPrevio: "X",
      Destinatarios: { IDDestinatario: { NombreRazon: "Desconocido", IDOtro: { IDType: "07" } } },
    },
  ]);
  expect(await deliveries(vet)).toEqual(["accepted", "refused", "accepted", "accepted"]);
});

test("a lost reply is sent again as an incident and makes no duplicate; a fault of ours stops the queue", async () => {
  const vet = await sendingVet();
  await issue(vet);
  agency.next = "drop";
  await Promise.all([after(0), after(0)]);
  expect([await deliveries(vet), agency.messages.length]).toEqual([["queued"], 1]);
  await after(61);
  expect(agency.messages[1].header.RemisionVoluntaria).toEqual({ Incidencia: "S" });
  expect(await deliveries(vet)).toEqual(["accepted"]);

  await issue(vet);
  agency.next = "Client";
  await after(61);
  await after(7200);
  expect(await vet.all("taxLedger")).toMatchObject([{ sendFault: { text: "Codigo[4112]", stopped: true } }]);
  await vet.ok("POST", "/billing/agency/retry", {});
  await after(0);
  expect(await deliveries(vet)).toEqual(["accepted", "accepted"]);
});

test("an advance, the invoice that deducts it and a corrective that raises that are accepted", async () => {
  const vet = await sendingVet();
  const { request, clientId } = await vet.treatHorse();
  await vet.create("invoiceDraft", { clientId, advance: "100.00", chargeIds: [], total: "0.00" });
  const { id: invoiceId, lines } = await vet.ok("POST", "/invoices", request);
  const increases = [{ chargeId: lines[0].chargeId, amount: "10" }];
  await vet.create("correction", { clientId, invoiceId, reason: "Precio", increases });
  await after(0);
  expect(await deliveries(vet)).toEqual(Array(3).fill("accepted"));
  expect(agency.messages[0].records.map(({ ImporteTotal }) => ImporteTotal)).toEqual(["100.00", "93.60", "12.10"]);
});

test("every kind of invoice and record is accepted", async () => {
  const vet = await sendingVet();
  await vet.create("billingSettings", { id: settingsId(vet.clinicId), taxName: "igic", localRate: "0.03" });
  const { request, clientId } = await vet.treatHorse({ client: { ...CLIENT, country: "FR", taxId: "11 123456782" } });
  await vet.create("taxProfile", { id: taxProfileId(clientId), clientId, taxTreatment: "abroad" });
  const invoices = [
    await issue(vet),
    await issue(vet, { name: "Sin NIF" }),
    await vet.ok("POST", "/invoices", request),
  ];
  expect((await vet.call("POST", `/invoices/${invoices[0].id}/annulment`, {})).body.code).toBe("cancel_first");
  for (const invoice of invoices.slice(0, 2)) await cancel(vet, invoice);
  await after(0);
  await vet.ok("POST", `/invoices/${invoices[0].id}/annulment`, {});
  await after(61);
  expect(await deliveries(vet)).toEqual(Array(7).fill("accepted"));
  const { records } = agency.messages[0];
  expect(records.map(({ TipoFactura }) => TipoFactura)).toEqual(["F1", "F2", "F1", "R1", "R5"]);
  expect(records[2].Destinatarios.IDDestinatario.IDOtro).toEqual({
    CodigoPais: "FR",
    IDType: "02",
    ID: "FR11123456782",
  });
  expect((await vet.ok("GET", "/billing/verification")).faults).toEqual([]);
  expect((await vet.call("POST", `/invoices/${randomUUID()}/annulment`, {})).status).toBe(404);
});

/** Stores what the first release let through, and today's rules do not. */
function storeCountry(vet, { id, authorId }, country) {
  const as = { userId: authorId, role: "vet", permissions: [], horseIds: [] };
  return changeClinic(server.services, { clinicId: vet.clinicId, user: { id: authorId }, as }, async (transaction) => {
    const invoice = await transaction.read.findAnywhere("invoice", id);
    await transaction.writeTrusted([update("invoice", invoice, { customer: { ...invoice.customer, country } })]);
  });
}

const recipients = () =>
  agency.messages.flatMap(({ records }) => records.map((one) => one.Destinatarios.IDDestinatario));

test("a client in UK is sent as GB and one in Canarias as Spanish, on invoices already issued too", async () => {
  const vet = await sendingVet();
  expect((await issue(vet, { ...CLIENT, country: "uk" })).customer.country).toBe("GB");
  await storeCountry(vet, await issue(vet), "UK");
  await storeCountry(vet, await issue(vet), "IC");
  await after(0);
  expect(await deliveries(vet)).toEqual(Array(3).fill("accepted"));
  expect(recipients().map(({ IDOtro, NIF }) => IDOtro?.CodigoPais ?? NIF)).toEqual(["GB", "GB", CLIENT.taxId]);
});

test("a record that breaks the whole message is set aside and amended, while the rest go on", async () => {
  const vet = await sendingVet();
  const [, broken] = [await issue(vet), await issue(vet), await issue(vet), await issue(vet)];
  await storeCountry(vet, broken, "ZZ");
  for (let minute = 0; minute < 8; minute++) await after(61);
  expect(await deliveries(vet)).toEqual(["accepted", "refused", "accepted", "accepted"]);
  expect((await vet.all("taxLedger"))[0].sendFault).toBeFalsy();
  const amend = (body) => vet.call("POST", `/invoices/${broken.id}/amendment`, body);
  expect((await amend({})).body.problems).toMatchObject([{ code: "required", field: "country" }]);
  await amend({ country: "CH" });
  await after(61);
  expect((await deliveries(vet)).at(-1)).toBe("accepted");
  expect(recipients().at(-1).IDOtro.CodigoPais).toBe("CH");
});

test("a business in Tenerife is sent under regime 08, and a Greek one with the prefix EL", async () => {
  const vet = await sendingVet();
  await issue(vet, { name: "Hípica Inventada SL", taxId: "B85626240", address: "Calle 1, 38001 Tenerife" });
  const { request, clientId } = await vet.treatHorse({ client: { ...CLIENT, country: "GR", taxId: "GR999415390" } });
  await vet.create("taxProfile", { id: taxProfileId(clientId), clientId, taxTreatment: "abroad" });
  await vet.ok("POST", "/invoices", request);
  await after(0);
  expect(await deliveries(vet)).toEqual(["accepted", "accepted"]);
  expect(agency.messages[0].records.map(({ Desglose }) => Desglose.DetalleDesglose)).toEqual(
    ["08", "01"].map((ClaveRegimen) => ({
      Impuesto: "01",
      ClaveRegimen,
      CalificacionOperacion: "N2",
      BaseImponibleOimporteNoSujeto: "160.00",
    })),
  );
  expect(recipients()[1].IDOtro).toEqual({ IDType: "02", ID: "EL999415390" });
});

test("after months of silence, sending is still tried within the hour", async () => {
  const vet = await sendingVet();
  await issue(vet);
  await server.services.db
    .updateTable("tax_senders")
    .set({ failures: 5000 })
    .where("clinic_id", "=", vet.clinicId)
    .execute();
  agency.next = "Server";
  await after(0);
  expect(await vet.all("taxLedger")).toMatchObject([{ sendFault: { stopped: false } }]);
  await after(3500);
  expect(await deliveries(vet)).toEqual(["accepted"]);
});

test.skipIf(!SCHEMAS_DIR)("the stand-in's schema check does refuse (needs SCHEMAS_DIR)", async () => {
  const imports = ["SuministroInformacion.xsd", "xmldsig-core-schema.xsd"];
  expect(await schemaErrors("<Otro/>", "verifactu", "SuministroLR.xsd", imports)).not.toEqual([]);
});
