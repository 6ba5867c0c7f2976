import { createHash, randomUUID } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import { inFours } from "@equine/domain/common/codes";
import { BUILT_IN_TEMPLATES } from "@equine/domain/documents/templates";
import { signatureSvg } from "@equine/domain/paper/signature";
import { scribble } from "@equine/domain/sample/documents";
import sharp from "sharp";
import { afterEach, expect, test } from "vitest";
import { Caller, newVet, sampleVet } from "../../testing/client";
import { pdfText } from "../../testing/pdf";
import { ON_POSTGRES } from "../../testing/server";
import { useServer } from "../../testing/useServer";
import { qrInPdf } from "./testing/pages";
import { draftFields, OWNER_SIGNS, signDocument } from "./testing/papers";
import { MOST_WRONG_CODES } from "./verifyRoutes";

const server = useServer();
const anyone = new Caller(server);
const get = (url) => anyone.call("GET", url);
const sha256 = (bytes) => createHash("sha256").update(bytes).digest("hex");
afterEach(() => void (server.services.settings.PUBLIC_URL = undefined));

async function clinicWithHorse(fields) {
  const vet = await newVet(server);
  return { vet, ...(await vet.treatHorse(fields)) };
}

test("a signed document is sealed unasked, audited, and verifiable in any letter case", async () => {
  const { vet, horseId } = await clinicWithHorse();
  const { id, verifyCode } = await signDocument(vet, horseId);
  await expect.poll(async () => (await vet.find("document", id)).pdfSha256, { timeout: 20_000 }).toBeTruthy();
  const { pdfSha256, pdfUri } = await vet.find("document", id);

  const page = await get(`/verify/${inFours(verifyCode).toLowerCase()}`);
  const html = page.bytes.toString();
  expect(html).toMatch(new RegExp(`Documento válido.*Equinos de Prueba.*${pdfSha256}`, "s"));
  expect(html.match(/(?<=(href|src|action)=")[^"]*/g)).toEqual([`${verifyCode}/pdf`, `${verifyCode}/pdf`]);
  expect(page.headers.get("x-robots-tag")).toContain("noindex");
  expect((await get(`/verify?code=${verifyCode.toLowerCase()}`)).bytes.toString()).toBe(html);
  expect(sha256((await get(`/verify/${verifyCode}/pdf`)).bytes)).toBe(pdfSha256);
  expect(sha256((await vet.call("GET", pdfUri)).bytes)).toBe(pdfSha256);
  const audited = (await vet.all("auditLog")).filter(({ entityId }) => entityId === id).map(({ after }) => after);
  expect(audited).toContainEqual(expect.objectContaining({ signerName: "Marta Ruiz", status: "signed" }));
  expect(audited).toContainEqual(expect.objectContaining({ pdfSha256 }));
});

test("the server refuses a blank canvas and a dot, and any change to what is signed", async () => {
  const { vet, horseId } = await clinicWithHorse();
  const draft = await draftFields(vet, horseId);
  for (const signature of [undefined, [], [[50, 50, 51, 51]]]) {
    expect(await vet.attempt("create", "document", { ...draft, ...OWNER_SIGNS, signature })).toBe("signature_required");
  }
  const { id, verifyCode } = await signDocument(vet, horseId);
  expect(await vet.attempt("update", "document", { id, signerName: "Otra" })).toBe("document_frozen");
  expect(await vet.attempt("delete", "document", { id })).toBe("document_frozen");
  expect(await vet.attempt("create", "document", { ...draft, ...OWNER_SIGNS, verifyCode })).toBe("verify_code_taken");
});

test("a revoked document says so, keeps its reason private, and its original stays as it was", async () => {
  const { vet, horseId } = await clinicWithHorse();
  const { id, verifyCode } = await signDocument(vet, horseId);
  const original = (await get(`/verify/${verifyCode}/pdf`)).bytes;
  await vet.update("document", id, { status: "revoked", revocationReason: "Caballo equivocado" });
  const html = (await get(`/verify/${verifyCode}`)).bytes.toString();
  expect(html).toContain("Documento revocado");
  expect(html).not.toMatch(/válido|equivocado/);
  expect(await pdfText((await get(`/verify/${verifyCode}/pdf`)).bytes)).toContain("REVOCADO");
  expect((await vet.call("GET", `/documents/${id}/pdf?copy=original`)).bytes.equals(original)).toBe(true);
});

test("with no public address the QR is local; with one, a fresh copy has the same code", async () => {
  const { vet, horseId } = await clinicWithHorse();
  const { id, verifyCode } = await signDocument(vet, horseId);
  const local = (await vet.call("GET", `/documents/${id}/pdf`)).bytes;
  expect(await qrInPdf(local)).toBe(`${server.url}/verify/${verifyCode}`);
  expect(await pdfText(local)).toContain("Solo local");

  server.services.settings.PUBLIC_URL = "https://clinica.example.com";
  const fresh = (await vet.call("GET", `/documents/${id}/pdf`)).bytes;
  expect(await qrInPdf(fresh)).toBe(`https://clinica.example.com/verify/${verifyCode}`);
  expect(await pdfText(fresh)).not.toContain("Solo local");
  expect((await get(`/verify/${verifyCode}/pdf`)).bytes.equals(local)).toBe(true);
});

test("the clinic's logo is on the PDF, and changing it leaves the stored one alone", async () => {
  const { vet, horseId } = await clinicWithHorse();
  const logo = await sharp({ create: { width: 90, height: 70, channels: 3, background: "#36c" } })
    .png()
    .toBuffer();
  await vet.ok("PUT", "/billing/logo", { logo: logo.toString("base64") });
  const { id } = await signDocument(vet, horseId);
  const { bytes } = await vet.call("GET", `/documents/${id}/pdf`);
  expect(bytes.toString("latin1")).toContain("/Subtype /Image");
  keep("logo", bytes);
  await vet.ok("PUT", "/billing/logo", { logo: null });
  expect((await vet.call("GET", `/documents/${id}/pdf`)).bytes.equals(bytes)).toBe(true);
});

test("a second clinic cannot take over a code", async () => {
  const [first, second] = [await clinicWithHorse(), await clinicWithHorse({ horse: { name: "Impostor" } })];
  const { verifyCode } = await signDocument(first.vet, first.horseId);
  const copy = await signDocument(second.vet, second.horseId, { fields: { verifyCode } });
  await second.vet.call("GET", `/documents/${copy.id}/pdf`);
  expect(await pdfText((await get(`/verify/${verifyCode}/pdf`)).bytes)).not.toContain("Impostor");
  const recoded = (await second.vet.find("document", copy.id)).verifyCode;
  expect(await pdfText((await get(`/verify/${recoded}/pdf`)).bytes)).toContain("Impostor");
});

test("a stored PDF that was altered is never served", async () => {
  const { vet, horseId } = await clinicWithHorse();
  const { verifyCode } = await signDocument(vet, horseId);
  const { bytes } = await get(`/verify/${verifyCode}/pdf`);
  await server.services.files.put(`${vet.clinicId}/document-${sha256(bytes)}.pdf`, Buffer.from("%PDF altered"));
  expect((await get(`/verify/${verifyCode}/pdf`)).status).toBe(500);
});

test("an API client signs with the specification's fields and a picture, unless the picture is blank", async () => {
  const { vet, horseId } = await clinicWithHorse();
  const blank = sharp({ create: { width: 300, height: 120, channels: 3, background: "#fff" } });
  const send = async (picture, verifyCode) => {
    const uri = picture ? (await vet.upload(await picture.png().toBuffer())).body.uri : `/media/${randomUUID()}`;
    const fields = { procedure: "Sedación", extra: { riesgo: 2 } };
    const signed = { signatureUri: uri, pdfUri: uri, verifyCode, signedAt: new Date().toISOString() };
    return vet.attempt("create", "document", { horseId, template: "consent", fields, ...signed });
  };
  const dot = '<svg xmlns="http://www.w3.org/2000/svg" width="300" height="120"><circle cx="50" cy="50" r="4"/></svg>';
  for (const picture of [blank, sharp(Buffer.from(dot)), undefined]) {
    expect(await send(picture, "BBBB0123EFGH4567")).toBe("blank_signature_picture");
  }
  expect(await vet.all("document")).toEqual([]);
  expect(await send(sharp(Buffer.from(signatureSvg(scribble(6)))), "abcd0123efgh4567")).toBe("sent");
  expect(await pdfText((await get("/verify/ABCD0123EFGH4567/pdf")).bytes)).toMatch(/Faraón.*Sedación/);
});

test("the template says who signs, so staff cannot sign for a vet by naming other signers", async () => {
  const { vet, horseId } = await clinicWithHorse();
  const staff = await vet.invite({ role: "staff", permissions: ["documents"], horseIds: [] });
  const picture = await sharp(Buffer.from(signatureSvg(scribble(6))))
    .png()
    .toBuffer();
  const send = async (caller, fields) =>
    caller.attempt("create", "document", { horseId, signatureUri: (await caller.upload(picture)).body.uri, ...fields });
  for (const fields of [
    { template: "die" },
    { template: "health_cert", signers: "owner" },
    { template: "consent", templateKey: "euthanasia", signers: "owner" },
  ])
    expect(await send(staff, fields)).toBe("only_a_vet_signs");
  const byOwner = { horseId, template: "health_cert", signers: "owner", ...OWNER_SIGNS };
  expect(await staff.attempt("create", "document", byOwner)).toBe("signature_required");
  expect(await vet.all("document")).toEqual([]);
  expect(await send(vet, { template: "die", signers: "owner" })).toBe("sent");
  expect(await vet.all("document")).toMatchObject([{ signers: "owner_and_vet", status: "signed" }]);
});

test.skipIf(ON_POSTGRES)("markup, emoji, foreign names and very long text stay text", async () => {
  const markup = "<script>alert(1)</script>";
  const vet = await newVet(server, { name: `${markup} 🐴` });
  const { horseId } = await vet.treatHorse({ horse: { name: "Ζέφυρος Дружок Łódź 馬 {owner}" } });
  const remarks = `${"palabra ".repeat(2000)}${"x".repeat(3000)} e\u0301\u0327 👩🏽‍⚕️ 🇪🇸 ❤️ مرحبا بكم في العيادة البيطرية للخيول العربية الأصيلة FINAL`;
  const fields = { name: markup, signerName: "Nguyễn Þór 🐎 محمد العلوي" };
  const { verifyCode } = await signDocument(vet, horseId, { typed: { procedure: markup, remarks }, fields });
  expect((await get(`/verify/${verifyCode}`)).bytes.toString()).not.toContain("<script");
  const { bytes } = await get(`/verify/${verifyCode}/pdf`);
  const text = await pdfText(bytes);
  for (const part of [markup, "Ζέφυρος", "Дружок", "Łódź", "{owner}", "FINAL", "Þór", "🐎", "🐴"])
    expect(text).toContain(part);
  // The horse's one Chinese character is all that no font draws.
  expect(text).toMatch(/\p{sc=Arabic}/u);
  expect(text.replaceAll(/Łódź ?�/g, "")).not.toContain("�");
  expect(await qrInPdf(bytes)).toContain(verifyCode);
  keep("awkward", bytes);
});

/** With SCREENSHOTS set to a folder, saves the PDF there to be looked at. */
function keep(name, bytes) {
  if (!process.env.SCREENSHOTS) return;
  mkdirSync(process.env.SCREENSHOTS, { recursive: true });
  writeFileSync(`${process.env.SCREENSHOTS}/${name}.pdf`, bytes);
}

test.skipIf(ON_POSTGRES).each(["es", "en"])(
  "every template is drawn in %s, and those of an authority say that they are not",
  async (language) => {
    const vet = await sampleVet(server);
    const horse = (await vet.all("horse")).find(({ name }) => name === "Duquesa");
    await vet.update("horse", horse.id, { ueln: "724015000000001" });
    await vet.create("serviceLine", {
      horseId: horse.id,
      catalogItemId: await vet.create("catalogItem", { name: "Vacuna de prueba", otherVaccination: true }),
      unitPrice: "1.00",
      vatRate: "0.21",
    });
    for (const { key, kind } of BUILT_IN_TEMPLATES) {
      const { id, verifyCode } = await signDocument(vet, horse.id, { key, language });
      const { bytes } = await vet.call("GET", `/documents/${id}/pdf`);
      const text = await pdfText(bytes);
      for (const part of ["Duquesa", "4100000", inFours(verifyCode), "1 / "]) expect(text, key).toContain(part);
      expect(text, key).not.toMatch(/[{}�]|undefined/);
      expect(/No es un documento oficial|not an official document/.test(text), key).toBe(kind !== "consent");
      expect(text.includes("Vacuna de prueba"), key).toBe(kind === "health_cert");
      keep(`${language}-${key}`, bytes);
    }
  },
  60_000,
);

test("an unknown code gets a plain page, and guessing is cut off for a while", async () => {
  const { vet, horseId } = await clinicWithHorse();
  const { verifyCode } = await signDocument(vet, horseId);
  server.clock.offset += 16 * 60_000;
  const unknown = await get("/verify/%3Cb%3Enope");
  expect([unknown.status, unknown.headers.get("content-type")]).toEqual([404, "text/html; charset=utf-8"]);
  expect(unknown.bytes.toString()).not.toMatch(/nope|href/);
  for (let guess = 1; guess < MOST_WRONG_CODES; guess++)
    expect((await get(`/verify/${randomUUID()}`)).status).toBe(404);
  expect((await get(`/verify/${verifyCode}`)).status).toBe(429);
  server.clock.offset += 16 * 60_000;
  expect((await get(`/verify/${verifyCode}`)).status).toBe(200);
});
