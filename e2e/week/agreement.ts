// The week's figures, worked out by hand from the price list. None of the product's arithmetic or hashing is used here.
import { createHash } from "node:crypto";
import { fromMenu } from "../support/device";
import { expect } from "../support/fixtures";

// At the yard each owner pays 38.00 a horse, and a sixth of the 42.00 call-out and of 30 km at 0.45: 7.00 + 2.25.
const TWO_HORSES = { base: "85.25", tax: "17.90", total: "103.15", paid: "0.00" };
const ACCOUNTS = {
  // Three horses, paid in cash.
  "Marta Ruiz": { base: "123.25", tax: "25.88", total: "149.13", paid: "149.13" },
  // Three horses, then 120.00 + 42.00 for Zafiro. His debit came back.
  "Pablo Serrano": { base: "285.25", tax: "59.90", total: "345.15", paid: "0.00" },
  "Ana Vidal": TWO_HORSES,
  "Íñigo Lara": TWO_HORSES,
  "Elena Campos": TWO_HORSES,
  "Rocío Prieto": TWO_HORSES,
  // 110 + 42 + 60 + 90 + 25 = 327.00 at 21 % (68.67), and 0.8 × 4.80 + 25 × 0.35 = 12.59 at 10 % (1.26).
  "Luis Mena": { base: "339.59", tax: "69.93", total: "409.52", paid: "0.00" },
  // 9 × 35 + 70 + 42 + 180, paid by debit.
  "Carmen Soto": { base: "607.00", tax: "127.47", total: "734.47", paid: "734.47" },
  // 250 + 42.
  "Sofía Blanco": { base: "292.00", tax: "61.32", total: "353.32", paid: "0.00" },
};
const BOOKS = { "Base imponible": 1988.09, Total: 2404.19, "Cobrado en el periodo": 883.6 };
const STILL_OWED = "1520,59";

const sha256 = (text) => createHash("sha256").update(text).digest("hex");

export async function stockAgrees({ api }) {
  const stock = Object.fromEntries((await api.all("kitItem")).map(({ batch, qty }) => [batch, qty]));
  expect(stock).toEqual({ V2741: 20 - 14, D77: 9.2, P310: 100 - 25 });
  const treated = (await api.all("treatment")).map(({ batch }) => batch).sort();
  expect(treated).toEqual(["D77", "P310", ...Array(14).fill("V2741")]);
  const boosted = (await api.all("protocol")).filter(({ doses }) => doses?.includes("2027-04-27"));
  expect(new Set(boosted.map(({ horseId }) => horseId)).size).toBe(14);
}

export async function horsesAgree({ api }) {
  const idOf = Object.fromEntries((await api.all("client")).map(({ name, id }) => [name, id]));
  const horses = Object.fromEntries((await api.all("horse")).map((horse) => [horse.name, horse]));
  expect(Object.keys(horses)).toHaveLength(25 + 2);
  expect(horses).toMatchObject({
    Tormenta: { clientId: idOf["Luis Mena"] },
    Zarzuela: { damId: horses.Zambra.id, sireId: horses.Hechicero.id, clientId: idOf["Carmen Soto"] },
    Bandolero: { clientId: idOf["Sofía Blanco"], status: "active" },
    Zafiro: { status: "dead" },
  });
  expect(await api.all("document")).toMatchObject([{ signerName: "Luis Mena", verifyCode: expect.any(String) }]);
}

export async function booksAgree({ phone, api, workbook }) {
  const invoices = await api.all("invoice");
  const records = (await api.all("taxRecord")).sort((one, other) => one.serial - other.serial);
  expect(invoices.map(({ customer }) => customer.name).sort()).toEqual(Object.keys(ACCOUNTS).sort());
  expect(records.map(({ number }) => number).filter((number) => number !== "A.S-0001")).toEqual(
    [1, 2, 3, 4, 5, 6, 7, 8].map((serial) => `A-000${serial}`),
  );
  expect((await api.all("charge")).filter(({ invoiceId }) => !invoiceId)).toEqual([]);

  let [chain, huella] = ["", ""];
  for (const { number, generatedAt, hash } of records) {
    const invoice = invoices.find((each) => each.number === number);
    const { base, tax, total, paid } = ACCOUNTS[invoice.customer.name];
    chain = sha256(`${chain}${number}2027-04-30${total}`);
    expect(invoice, invoice.customer.name).toMatchObject({ base, total, paid, hashChain: chain });
    huella = sha256(
      `IDEmisorFactura=B12345674&NumSerieFactura=${number}&FechaExpedicionFactura=30-04-2027` +
        `&TipoFactura=${invoice.customer.name === "Sofía Blanco" ? "F2" : "F1"}&CuotaTotal=${tax}&ImporteTotal=${total}` +
        `&Huella=${huella}&FechaHoraHusoGenRegistro=${generatedAt}`,
    ).toUpperCase();
    expect(hash, number).toBe(huella);
  }

  expect(Object.fromEntries(workbook.find(({ sheet }) => sheet === "Resumen").data)).toMatchObject(BOOKS);
  await phone.tap(fromMenu("Tesorería"));
  await phone.sees(STILL_OWED);
}

export async function ownerSeesHerOwn(week) {
  const { owner } = week;
  await week.load(owner);
  await owner.sees("Alondra", "149,13");
  await owner.doesNotSee("Bandolero", "345,15");
  await owner.inspect("week-owner");
}
