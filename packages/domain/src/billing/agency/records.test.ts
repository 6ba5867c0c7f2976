import { expect, test } from "vitest";
import { agencyTime, checkUrlOf, recordHash } from "./records";

// The examples in the tax agency's specifications of the hash (0.1.2, section 6) and of the QR code (0.5.0, section 4).
test("the agency's three hashes", () => {
  const shared = {
    issuerTaxId: "89890001K",
    date: "2024-01-01",
    invoiceType: "F1",
    taxTotal: "12.35",
    total: "123.45",
  };
  let previousLink;
  const hashes = [
    ["alta", "12345678/G33", "30"],
    ["alta", "12345679/G34", "35"],
    ["anulacion", "12345679/G34", "40"],
  ].map(([kind, number, second]) => {
    const generatedAt = `2024-01-01T19:20:${second}+01:00`;
    previousLink = { hash: recordHash({ ...shared, kind, number, generatedAt, previousLink }) };
    return previousLink.hash;
  });
  expect(hashes).toEqual([
    "3C464DAF61ACB827C65FDA19F352A4E3BDC2C640E9E9FC4CC058073F38F12F60",
    "F7B94CFD8924EDFF273501B01EE5153E4CE8F259766F88CF6ACB8935802A2B97",
    "177547C0D57AC74748561D054A9CEC14B4C4EA23D1BEFD6F2E69E3A388F90C68",
  ]);
});

test("the agency's QR address", () => {
  expect(checkUrlOf("", { issuerTaxId: "89890001K", number: "12345678&G33", date: "2024-01-01", total: "241.4" })).toBe(
    "?nif=89890001K&numserie=12345678%26G33&fecha=01-01-2024&importe=241.4",
  );
});

test("a record's time is in whole seconds, on the clock of the place of issue", () => {
  expect(agencyTime("2027-07-31T22:30:59.999Z", "Europe/Madrid")).toBe("2027-08-01T00:30:59+02:00");
  expect(agencyTime("2027-01-06T10:00:30.000Z", "Atlantic/Canary")).toBe("2027-01-06T10:00:30+00:00");
});
