// The ISO 20022 files exchanged with the bank: pain.008 out, pain.002 back.
import transliterate from "@sindresorhus/transliterate";
import { refuse } from "../../common/refusal";
import { wallClock } from "../../common/time";
import type { Reader } from "../../model/rules";
import type { Write } from "../../model/writes";
import { markFailed } from "../payments/payments";
import { childrenOf, readXml, textOf, writeXml, type XmlNode } from "../xml";
import { type Batch, paymentsOfBatch } from "./batches";
import { bankReference } from "./mandates";

const NAMESPACES = {
  pain08: "urn:iso:std:iso:20022:tech:xsd:pain.008.001.08",
  pain02: "urn:iso:std:iso:20022:tech:xsd:pain.008.001.02",
};

/** Text in the characters that every SEPA bank must accept. Accents go first, or "Agüero" would become "Agueero". */
export const bankText = (text: string, most: number): string =>
  transliterate(text.normalize("NFKD").replace(/[\u0300-\u036f]/g, ""))
    .replaceAll("&", "+")
    .replace(/[^a-zA-Z0-9/?:().,'+-]+/g, " ")
    .trim()
    .slice(0, most)
    .trim() || "-";

export const batchFileName = ({ id, collectionDate }: Batch): string => `SEPA-${collectionDate}-${id.slice(0, 6)}.xml`;

/** Only the .08 format lets a town stand beside lines of free text, of which there may be two. */
function postalAddress(
  { text, town, country }: NonNullable<Batch["debits"][number]["address"]>,
  version: Batch["sepaVersion"],
) {
  const hasTown = town && version === "pain08";
  const lines = bankText(!town || hasTown || text.includes(town) ? text : `${text}, ${town}`, 140).match(/\S.{0,69}/g);
  return { TwnNm: hasTown ? bankText(town, 35) : undefined, Ctry: country, AdrLine: lines };
}

export function debitFile(batch: Batch, timeZone: string): string {
  const { creditor, debits } = batch;
  const { day, time } = wallClock(batch.at, timeZone);
  const sums = { NbOfTxs: debits.length, CtrlSum: batch.total };
  const name = bankText(creditor.name, 70);
  const scheme = { Othr: { Id: creditor.creditorId, SchmeNm: { Prtry: "SEPA" } } };
  const anyBank = { FinInstnId: { Othr: { Id: "NOTPROVIDED" } } };
  return writeXml({
    Document: {
      "@xmlns": NAMESPACES[batch.sepaVersion],
      CstmrDrctDbtInitn: {
        GrpHdr: {
          MsgId: bankReference(batch.id),
          // Some Spanish banks refuse a time zone here.
          CreDtTm: `${day}T${time}:${batch.at.slice(17, 19)}`,
          ...sums,
          InitgPty: { Nm: name, Id: { OrgId: scheme } },
        },
        PmtInf: {
          PmtInfId: bankReference(batch.id),
          PmtMtd: "DD",
          ...sums,
          PmtTpInf: { SvcLvl: { Cd: "SEPA" }, LclInstrm: { Cd: "CORE" }, SeqTp: "RCUR" },
          ReqdColltnDt: batch.collectionDate,
          Cdtr: { Nm: name },
          CdtrAcct: { Id: { IBAN: creditor.iban } },
          CdtrAgt: anyBank,
          ChrgBr: "SLEV",
          CdtrSchmeId: { Id: { PrvtId: scheme } },
          DrctDbtTxInf: debits.map((debit) => ({
            PmtId: { EndToEndId: bankReference(debit.paymentId) },
            InstdAmt: { "@Ccy": "EUR", "#text": debit.amount },
            DrctDbtTx: { MndtRltdInf: { MndtId: debit.mandateReference, DtOfSgntr: debit.signedOn } },
            DbtrAgt: anyBank,
            Dbtr: {
              Nm: bankText(debit.debtorName, 70),
              PstlAdr: debit.address && postalAddress(debit.address, batch.sepaVersion),
            },
            DbtrAcct: { Id: { IBAN: debit.iban } },
            RmtInf: { Ustrd: bankText(`Factura ${debit.number}`, 140) },
          })),
        },
      },
    },
  });
}

const reasonIn = (node: XmlNode) => textOf(node, "StsRsnInf", "Rsn", "Cd")?.slice(0, 35);

const isRejectedWhole = (node: XmlNode) => (textOf(node, "GrpSts") ?? textOf(node, "PmtInfSts")) === "RJCT";

/** Fails the debits that the bank's report rejects: single ones, or the whole file. Reading it twice changes nothing. */
export async function applyReturns(read: Reader, batch: Batch, xml: string): Promise<Write[]> {
  const [report] = childrenOf(readXml(xml), "Document", "CstmrPmtStsRpt");
  if (!report) refuse("unreadable_bank_file");
  const payments = await paymentsOfBatch(read, batch);
  const transactions = childrenOf(report, "OrgnlPmtInfAndSts", "TxInfAndSts");
  const listed = new Map(transactions.map((node) => [textOf(node, "OrgnlEndToEndId"), node]));
  const parts = [...childrenOf(report, "OrgnlGrpInfAndSts"), ...childrenOf(report, "OrgnlPmtInfAndSts")];
  // One report may cover several batches, so only a part that names this one can reject all of it.
  const ours = parts.filter(
    (node) => (textOf(node, "OrgnlMsgId") ?? textOf(node, "OrgnlPmtInfId")) === bankReference(batch.id),
  );
  if (ours.length === 0 && !payments.some(({ id }) => listed.has(bankReference(id)))) refuse("other_batch_file");

  const rejection = ours.find(isRejectedWhole);
  // A debit's status is optional, and some banks report a return by its reason alone.
  function isReturned(node: XmlNode): boolean {
    const status = textOf(node, "TxSts");
    return status ? status === "RJCT" : childrenOf(node, "StsRsnInf").length > 0 || parts.some(isRejectedWhole);
  }
  return payments.flatMap((payment) => {
    const own = listed.get(bankReference(payment.id));
    if (payment.status === "failed" || !(rejection ?? (own && isReturned(own)))) return [];
    return [markFailed(payment, (own && reasonIn(own)) ?? (rejection && reasonIn(rejection)) ?? "MS03")];
  });
}
