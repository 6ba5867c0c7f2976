import { unzipSync } from "fflate";
import readXlsxFile from "read-excel-file/node";
import { CLINIC_IBAN } from "../../apps/server/src/billing/testing/fixtures";
import { pdfText } from "../../apps/server/testing/pdf";
import { fromMenu } from "../support/device";
import { expect } from "../support/fixtures";
import { sign } from "../support/signing";

/** The colic comes to over 400.00, so its invoice waits for the owner's address. */
export async function invoiceEveryone({ phone, api }) {
  await expect.poll(() => api.all("lifeEvent")).toHaveLength(2);
  await phone.allSent();
  await phone.tap("Cobros", "Facturar a todos");
  await phone.sees("Emitir 7 facturas");
  await phone.inspect("week-run");
  await phone.tap(/Luis Mena/);
  await phone.fill({ Dirección: "Camino Inventado 9, Carmona" });
  await phone.tap("Guardar", /Emitir 8 facturas/);
  await phone.sees("Hecho.");
  await phone.tap("Volver");
}

export async function collectByDebit(week) {
  const { phone } = week;
  await phone.tap(fromMenu("Remesas"), "Nueva remesa");
  await phone.tap("Ajustes");
  await phone.fill({ "Identificador de acreedor SEPA": "ES11000B12345674" });
  await phone.tap("Guardar", "Ajustes");
  await phone.fill({ IBAN: CLINIC_IBAN });
  await phone.tap("Guardar", "Volver", "Volver", "Por cobrar");
  for (const debtor of [/Carmen Soto/, /Pablo Serrano/]) {
    await phone.tap(debtor, /Domiciliar/);
    await phone.fill({ "Lugar de la firma": "Sevilla" });
    await sign(phone);
    await phone.tap("Firmar la orden");
    await phone.sees("Domiciliar");
    await phone.tap("Volver");
  }
  await phone.allSent();
  await phone.tap(fromMenu("Remesas"), "Nueva remesa", /Crear la remesa · 1079,62/);
  const file = (await phone.download("Fichero para el banco")).bytes.toString();
  expect(file).toContain("<CtrlSum>1079.62</CtrlSum>");
}

export async function returnedDebit({ phone }) {
  await phone.tap("Cobros", fromMenu("Remesas"), /1079,62/, "Marcar como cobrada");
  await expect(phone.control("Marcar como cobrada")).toHaveCount(0);
  await phone.tap(/Pablo Serrano/, "Sin fondos", "Marcar como devuelto");
  await phone.sees("Devuelto · Sin fondos");
  await phone.inspect("week-returned");
  await phone.tap("Volver", "Volver");
  await phone.allSent();
}

export async function antibioticReport({ phone }) {
  await phone.tap("Botiquín", fromMenu("Informes"));
  await phone.sees("Bencilpenicilina");
  const report = await pdfText((await phone.download("PDF")).bytes);
  for (const part of ["Bencilpenicilina", "Tormenta", "28/04/2027"]) expect(report).toContain(part);
  expect(report).not.toMatch(/Detomidina|Equivac/);
  await phone.tap("Volver");
}

export async function accountantsExport(week) {
  const { phone } = week;
  await phone.tap("Cobros", fromMenu("Gestoría"));
  const files = Object.entries(unzipSync((await phone.download("Descargar el zip")).bytes));
  expect(files.filter(([name]) => name.endsWith(".pdf"))).toHaveLength(9);
  week.workbook = await readXlsxFile(Buffer.from(files.find(([name]) => name.endsWith(".xlsx"))[1]));
  await phone.tap("Volver");
}
