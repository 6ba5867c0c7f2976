import { chargesOfLine } from "../../billing/charges/serviceLines";
import { byId } from "../../common/lists";
import type { Stored } from "../../model/entities";
import type { Reader } from "../../model/rules";
import { isClosed, prescriptionOf } from "../prescriptions/prescriptions";
import { lineOfDose, type Treatment } from "./dose";

/**
 * The lawful papers that hold some part of an act. While it has any, the act cannot be undone or moved. `invoices`
 * lists only those that the reader may see.
 */
export async function papersOfAct(
  read: Reader,
  doses: readonly Treatment[],
  ...services: (Stored<"serviceLine"> | undefined)[]
) {
  const lines = [...services, ...(await Promise.all(doses.map((dose) => lineOfDose(read, dose))))];
  const invoiced = lines.flatMap((line) => (line?.invoiceId ? line : []));
  const charges = (await Promise.all(invoiced.map((line) => chargesOfLine(read, line)))).flat();
  const invoices = charges.flatMap(({ invoiceId, clientId }) => (invoiceId ? { id: invoiceId, clientId } : []));
  const prescriptions = await Promise.all(doses.map((dose) => prescriptionOf(read, dose)));
  const closed = prescriptions.flatMap((prescription) => (prescription && isClosed(prescription) ? prescription : []));
  return {
    isInvoiced: invoiced.length > 0,
    invoices: [...byId(invoices).values()],
    prescriptions: [...byId(closed).values()],
    isOnPaper: invoiced.length + closed.length > 0,
  };
}

export type PapersOfAct = Awaited<ReturnType<typeof papersOfAct>>;
