import fc from "fast-check";
import { beforeEach, describe, expect, test } from "vitest";
import { outcomeOf, Practice } from "../../testing/practice";
import { newId } from "../common/ids";
import { create, remove, update } from "../model/writes";
import { paperHtml } from "../paper/paperHtml";
import { isRealSignature, signatureField, signatureFrom } from "../paper/signature";
import { scribble } from "../sample/documents";
import { compose } from "./composing";
import { documentPaper } from "./documentPaper";
import { prefill } from "./prefill";
import { finalise as finaliseAs, mayFinalise, revoke, sendToOwner, withdrawFromOwner } from "./signing";
import { BUILT_IN_TEMPLATES, templatesOf } from "./templates";
import { vaccinationsOf } from "./vaccinations";
import { newVerifyCode } from "./verifyCode";

const SIGNING = {
  signerName: "Marta Ruiz",
  signerTaxId: "12345678Z",
  signerCapacity: "owner",
  signature: scribble(6),
  vetSignature: [],
};
const TYPED = { procedure: "Sutura", grounds: "Fractura", attendingVet: "Lucía" };

let practice, horse, vet, owner;
beforeEach(async () => {
  practice = new Practice();
  const client = await practice.add("client", { name: "Marta Ruiz" });
  horse = await practice.add("horse", { name: "Faraón", clientId: client.id });
  vet = practice.viewer;
  owner = { userId: newId(), role: "owner", permissions: [], horseIds: [horse.id], clientId: client.id };
});

async function composed(key, typed = TYPED) {
  const template = (await templatesOf(practice)).find((each) => each.key === key);
  const clinic = await practice.get("clinic", practice.clinicId);
  return compose(practice, { clinic, template, horse, language: "es" }, typed);
}
const draftOf = async (key = "sedation", typed) => practice.add("document", await composed(key, typed));
const finalise = (document, signing) => finaliseAs(document, signing, newId());
const attempt = (writes) => outcomeOf(practice.save([writes].flat()));
async function after(given) {
  const writes = [given].flat();
  await practice.save(writes);
  return practice.findAnywhere("document", writes[0].payload.id);
}

describe("a signature", () => {
  const point = (most) =>
    fc.record({ x: fc.double({ min: 0, max: most, noNaN: true }), y: fc.double({ min: 0, max: most, noNaN: true }) });

  test("is never a scribble on one spot, nor any number of taps", () => {
    fc.assert(fc.property(fc.array(point(20)), (points) => !isRealSignature(signatureFrom([{ points }]))));
    fc.assert(
      fc.property(
        fc.array(point(400)),
        (taps) => !isRealSignature(signatureFrom(taps.map((tap) => ({ points: [tap] })))),
      ),
    );
  });

  test("fits its field however long the scribble, and wherever the finger strays", () => {
    const stroke = (length) => ({ points: Array.from({ length }, (_, at) => ({ x: at - 50, y: (at * 7) % 300 })) });
    const lengths = fc.array(fc.integer({ min: 1, max: 400 }), { maxLength: 250, size: "max" });
    fc.assert(
      fc.property(
        lengths,
        (each) => signatureField.safeParse(signatureFrom([stroke(9000), ...each.map(stroke)])).success,
      ),
      { numRuns: 15 },
    );
  });
});

test("codes have 16 characters, none that looks like another, and do not repeat", () => {
  const codes = Array.from({ length: 2000 }, newVerifyCode);
  expect(new Set(codes).size).toBe(2000);
  expect(codes.filter((code) => !/^[2-9A-HJKMNP-TV-Z]{16}$/.test(code))).toEqual([]);
});

test("both languages of a template have the same clauses and placeholders", () => {
  const shape = (text) => text.split("\n").map((line) => [line.startsWith("# "), line.split("{").length]);
  for (const { key, wording } of BUILT_IN_TEMPLATES) expect(shape(wording[1]), key).toEqual(shape(wording[0]));
});

test("what is missing is named before there is anything to sign", async () => {
  const fieldsOf = (work) => work.catch(({ problems }) => problems.map(({ field }) => field));
  expect(await fieldsOf(composed("sedation", { procedure: " " }))).toEqual(["procedure", "attendingVet"]);
  expect(await fieldsOf(composed("tme", { ...TYPED, use: "Ocio", licence: "1" }))).toEqual([
    "chipNo",
    "ueln",
    "yardId",
  ]);
});

test("finalising needs a signature, a name and an id, and gives the code on the device", async () => {
  const draft = await draftOf();
  expect(mayFinalise(draft, { ...SIGNING, signature: [[5, 5]] })).toBe(false);
  expect(await attempt(finalise(draft, { ...SIGNING, signature: [] }))).toBe("signature_required");
  expect(await attempt(finalise(draft, { ...SIGNING, signerTaxId: "" }))).toBe("required");
  expect(await after(finalise(draft, SIGNING))).toMatchObject({
    status: "signed",
    signedAt: practice.now,
    verifyCode: expect.stringMatching(/^\w{16}$/),
  });
});

test("a signed document keeps its wording and letterhead, and can only be revoked, once, with a reason", async () => {
  const own = await practice.add("documentTemplate", {
    templateKey: "sedation",
    name: "Mío",
    wordingEs: "Sedar a {Caballo}.",
  });
  const signed = await after(finalise(await draftOf(), SIGNING));
  await practice.save([
    update("documentTemplate", own, { wordingEs: "Otro texto." }),
    update("horse", horse, { name: "Renombrado" }),
    update("clinic", await practice.get("clinic", practice.clinicId), { name: "Otra clínica" }),
  ]);
  const printing = { clinic: await practice.get("clinic", practice.clinicId), address: { url: "http://localhost" } };
  expect(paperHtml(documentPaper(await practice.findAnywhere("document", signed.id), printing))).toMatch(
    /Equinos de Prueba.*Sedar a Faraón\./s,
  );

  for (const patch of [
    { name: "Otro" },
    { status: "draft" },
    { signature: scribble(4) },
    { verifyCode: newVerifyCode() },
  ]) {
    expect(await attempt(update("document", signed, patch))).toBe("document_frozen");
  }
  expect(await attempt(remove("document", signed))).toBe("document_frozen");
  expect(await attempt(revoke(signed, " "))).toBe("required");
  const revoked = await after(revoke(signed, "Caballo equivocado"));
  expect(revoked.revokedAt).toBe(practice.now);
  expect(await attempt(update("document", revoked, { status: "signed" }))).toBe("document_frozen");
});

test("an owner may sign what was sent to them, and nothing more", async () => {
  const [draft, sent] = [await draftOf(), await after(sendToOwner(await draftOf(), SIGNING))];
  practice.viewer = owner;
  const [signing] = finalise(sent, SIGNING);
  for (const write of [
    finalise(draft, SIGNING),
    create("document", { ...(await composed("sedation")), ...SIGNING, vetSignature: undefined }),
    { ...signing, payload: { ...signing.payload, name: "Otro título" } },
    remove("document", sent),
  ]) {
    expect(await attempt(write)).toBe("forbidden");
  }
  expect(await attempt(revoke(await after(signing), "Me arrepiento"))).toBe("document_frozen");
});

test("a signature given with no signal never lands on a text that changed meanwhile", async () => {
  const sent = await after(sendToOwner(await draftOf(), SIGNING));
  const late = finalise(sent, SIGNING);
  const reworded = await composed("sedation", { ...TYPED, procedure: "Castración" });
  expect(await attempt(update("document", sent, reworded))).toBe("document_out_for_signing");
  const edited = await after(update("document", await after(withdrawFromOwner(sent)), reworded));
  await practice.save([sendToOwner(edited, SIGNING)]);
  practice.viewer = owner;
  expect(await attempt(late)).toBe("wording_changed");
});

test.each([
  ["reworded", async (draft) => update("document", draft, await composed("sedation", { ...TYPED, procedure: "Otro" }))],
  ["deleted", (draft) => remove("document", draft)],
  ["signed", (draft) => finalise(draft, { ...SIGNING, signerName: "Otra" })],
])("a draft signed with no signal stands as it was read, though a colleague %s it meanwhile", async (_, meddle) => {
  const draft = await draftOf();
  const late = finalise(draft, SIGNING);
  await after(await meddle(draft));
  expect(await after(late)).toMatchObject({ status: "signed", signerName: "Marta Ruiz", wording: draft.wording });
  expect(await practice.findAnywhere("document", draft.id)).toBeUndefined();
});

test("only a vet gives the vet's signature, and withdrawing the document drops it", async () => {
  const draft = await draftOf("euthanasia");
  const both = { ...SIGNING, vetSignature: scribble(4) };
  expect(await attempt(finalise(draft, SIGNING))).toBe("signature_required");
  practice.viewer = { ...vet, role: "staff", permissions: ["documents"] };
  expect(await attempt(finalise(draft, both))).toBe("only_a_vet_signs");
  practice.viewer = vet;
  expect((await after(withdrawFromOwner(await after(sendToOwner(draft, both))))).vetSignature).toBeUndefined();
});

test("a certificate carries the licence number of the vet who makes it", async () => {
  const clinic = { ...(await practice.get("clinic", practice.clinicId)), licenceNo: "4100000", authorId: "first" };
  const put = (entity, next) => practice.stage({ entity, id: next.userId, next: { id: next.userId, ...next } });
  put("membership", { userId: "first", role: "vet", displayName: "Lucía" });
  put("membership", { userId: "second", role: "vet", displayName: "Andrés" });
  put("membership", { userId: "third", role: "vet", displayName: "Rocío" });
  put("prescriber", { userId: "second", licenceNo: "1100001" });
  const valuesFor = (userId) =>
    prefill(practice, { kind: "health_cert" }, horse.id, { clinic, userId, today: "2027-04-24", language: "es" });
  expect(await valuesFor("first")).toMatchObject({ attendingVet: "Lucía", licence: "4100000" });
  expect(await valuesFor("second")).toMatchObject({ attendingVet: "Andrés", licence: "1100001" });
  expect(await valuesFor("third")).toMatchObject({ attendingVet: "Rocío", licence: undefined });
});

test("a template with a misspelt placeholder is refused", async () => {
  expect(await attempt(create("documentTemplate", { name: "Mía", wordingEs: "De {cabayo}" }))).toBe(
    "unknown_placeholder",
  );
});

test("the printed copy holds no element that a user typed", async () => {
  const markup = '"><img src=x onerror=alert(1)>';
  const draft = await draftOf("sedation", { procedure: markup, remarks: markup, attendingVet: markup });
  const signed = await after(finalise(draft, { ...SIGNING, signerName: markup }));
  const clinic = await practice.get("clinic", practice.clinicId);
  expect(paperHtml(documentPaper(signed, { clinic, address: { url: markup }, logo: markup }))).not.toContain("<img");
});

test("the vaccination history holds what was given and what was entered, but not a course that has not begun", async () => {
  const horseId = horse.id;
  const protocol = { horseId, kind: "vaccination", intervalDays: 365 };
  await practice.add("protocol", { ...protocol, disease: "tetanus", lastDone: "2026-03-01" });
  await practice.add("protocol", { ...protocol, disease: "westNile", lastDone: "2026-04-01", unstarted: true });
  for (const name of ["Vacuna de la rabia", "Sutura", "Certificado de vacunación", "Reacción a la vacuna"]) {
    const item = await practice.add("catalogItem", { name, prices: ["10"], otherVaccination: name.endsWith("rabia") });
    await practice.add("serviceLine", { horseId, catalogItemId: item.id });
  }
  expect(await vaccinationsOf(practice, horseId, "Europe/Madrid", "es")).toEqual([
    { day: "2027-04-24", name: "Vacuna de la rabia" },
    { day: "2026-03-01", name: "Tétanos · según su ficha" },
  ]);
});
