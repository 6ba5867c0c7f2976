// The ISO 20022 files exchanged with the bank: pain.008 out, pain.002 back.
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

/** Text in the characters that every SEPA bank must accept. */
export const bankText = (text: string, most: number): string =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replaceAll("&", "+")
    .replaceAll("ß", "ss")
    .replace(/[^a-zA-Z0-9/?:().,'+-]+/g, " ")
    .trim()
    .slice(0, most)
    .trim() || "-";

export const batchFileName = ({ id, collectionDate }: Batch): string => `SEPA-${collectionDate}-${id.slice(0, 6)}.xml`;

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
            Dbtr: { Nm: bankText(debit.debtorName, 70) },
            DbtrAcct: { Id: { IBAN: debit.iban } },
            RmtInf: { Ustrd: bankText(`Factura ${debit.number}`, 140) },
          })),
        },
      },
    },
  });
}

const reasonIn = (node: XmlNode) => textOf(node, "StsRsnInf", "Rsn", "Cd")?.slice(0, 35) ?? "MS03";

/** Fails the debits that the bank's report rejects: single ones, or the whole file. Reading it twice changes nothing. */
export async function applyReturns(read: Reader, batch: Batch, xml: string): Promise<Write[]> {
  const [report] = childrenOf(readXml(xml), "Document", "CstmrPmtStsRpt");
  if (!report) refuse("unreadable_bank_file");
  const payments = await paymentsOfBatch(read, batch);
  const transactions = childrenOf(report, "OrgnlPmtInfAndSts", "TxInfAndSts");
  const listed = new Map(transactions.map((node) => [textOf(node, "OrgnlEndToEndId"), node]));
  const isAboutBatch = textOf(report, "OrgnlGrpInfAndSts", "OrgnlMsgId") === bankReference(batch.id);
  if (!isAboutBatch && !payments.some(({ id }) => listed.has(bankReference(id)))) refuse("other_batch_file");

  const rejection = [...childrenOf(report, "OrgnlGrpInfAndSts"), ...childrenOf(report, "OrgnlPmtInfAndSts")].find(
    (node) => (textOf(node, "GrpSts") ?? textOf(node, "PmtInfSts")) === "RJCT",
  );
  return payments.flatMap((payment) => {
    const own = listed.get(bankReference(payment.id));
    const isRejected = own && (textOf(own, "TxSts") ?? (rejection && "RJCT")) === "RJCT";
    const cause = isRejected ? own : listed.size === 0 ? rejection : undefined;
    return cause && payment.status !== "failed" ? [markFailed(payment, reasonIn(cause))] : [];
  });
}
