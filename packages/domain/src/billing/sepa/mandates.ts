import { isSEPACountry } from "ibantools";
import { sortBy } from "../../common/lists";
import { refuse } from "../../common/refusal";
import { addMonths, type Day, dayOf } from "../../common/time";
import { withoutSeparators } from "../../common/typedText";
import { formats } from "../../language/formats";
import { inLanguage, type Language } from "../../language/phrases";
import { consequence, type Transition } from "../../model/consequences";
import type { Stored } from "../../model/entities";
import { accountGroup } from "../../model/groups";
import type { Reader, Rules } from "../../model/rules";
import { update } from "../../model/writes";
import { letterheadOf, type Paper } from "../../paper/paper";
import { settingsOf } from "../taxes";

type Mandate = Stored<"mandate">;

const LAPSES_AFTER_MONTHS = 36;

/** An id as banks take it: at most 35 plain characters. */
export const bankReference = (id: string): string => id.replaceAll("-", "").toUpperCase();

/** The returns after which no debit on that mandate can succeed: a wrong or closed account, no mandate, or a death. */
const FINAL_RETURNS = ["AC01", "AC04", "MD01", "MD07"];
const SEPA_OUTSIDE_EEA = ["AD", "CH", "GB", "GI", "MC", "SM", "VA"];

const isInSepa = (iban: string) => isSEPACountry(iban.slice(0, 2));

export const needsAddress = (iban: string): boolean => SEPA_OUTSIDE_EEA.includes(withoutSeparators(iban).slice(0, 2));

/** The three characters after the check digits are the bank's choice, and do not change who the creditor is. */
const withoutSuffix = (creditorId = "") => creditorId.slice(0, 4) + creditorId.slice(7);

/** Debits of the first release name no mandate, and are taken to be under the one that was signed before them. */
const isUnder = (mandate: Mandate, { mandateReference, at }: Stored<"payment">) =>
  mandateReference ? mandateReference === bankReference(mandate.id) : at >= mandate.at;

/**
 * The newest one, unless it was revoked, names another creditor, is for an account that cannot be debited, or has gone
 * unused for three years.
 */
export async function mandateInForce(read: Reader, clientId: string, today: Day): Promise<Mandate | undefined> {
  // The client's record says whether there is a mandate, so the accounts of clients without one are never loaded.
  if (!(await read.get("client", clientId))?.sepaMandateId) return undefined;
  const [newest] = sortBy(await read.list("mandate", accountGroup(clientId)), ({ at }) => at, "desc");
  if (!newest || newest.revoked || !isInSepa(newest.iban)) return undefined;
  if (withoutSuffix(newest.creditor.creditorId) !== withoutSuffix((await settingsOf(read)).creditorId))
    return undefined;
  const debits = (await read.list("payment", accountGroup(clientId))).filter(({ method }) => method === "sepa");
  const returned = debits.filter(
    ({ status, failureReason = "" }) => status === "failed" && FINAL_RETURNS.includes(failureReason),
  );
  if (returned.some((debit) => isUnder(newest, debit))) return undefined;
  const since = addMonths(today, -LAPSES_AFTER_MONTHS);
  return [newest, ...debits].some(({ at }) => at >= since) ? newest : undefined;
}

/** The client's record names their newest mandate, until that is revoked. */
const noteMandateOnClient = consequence({
  writes: ["client"],
  async run({ previous, next }: Transition<"mandate">, { read }) {
    const client = next && (await read.get("client", next.clientId));
    if (!next || !client) return [];
    const sepaMandateId = bankReference(next.id);
    if (!previous && !next.revoked) return [update("client", client, { sepaMandateId, iban: next.iban })];
    return client.sepaMandateId === sepaMandateId ? [update("client", client, { sepaMandateId: null })] : [];
  },
});

export const mandateRules: Rules<"mandate"> = {
  async defaults(_, { read, clinic, now }) {
    const creditorId = (await settingsOf(read)).creditorId ?? refuse("sepa_not_set_up", "creditorId");
    return { at: now, creditor: { name: clinic.name, creditorId, ...(clinic.address && { address: clinic.address }) } };
  },

  check(next, previous, { moment }) {
    if (previous?.revoked && !next.revoked) refuse("unchangeable", "revoked");
    if (previous) return;
    if (!isInSepa(next.iban)) refuse("iban_outside_sepa", "iban");
    // A mandate that is already signed is kept without these, and its debits carry the address as it was typed.
    if (moment === "sync" || !needsAddress(next.iban)) return;
    if (!next.debtorTown) refuse("required", "debtorTown");
    if (!next.debtorCountry) refuse("required", "debtorCountry");
  },

  consequences: { noteMandateOnClient },
};

export const MANDATE_PHRASES = {
  title: ["Orden de domiciliación de adeudo directo SEPA", "SEPA Direct Debit Mandate"],
  wording: [
    "Mediante la firma de esta orden de domiciliación, el deudor autoriza (A) al acreedor a enviar instrucciones a la entidad del deudor para adeudar su cuenta y (B) a la entidad para efectuar los adeudos en su cuenta siguiendo las instrucciones del acreedor. Como parte de sus derechos, el deudor está legitimado al reembolso por su entidad en los términos y condiciones del contrato suscrito con la misma. La solicitud de reembolso deberá efectuarse dentro de las ocho semanas que siguen a la fecha de adeudo en cuenta. Puede obtener información adicional sobre sus derechos en su entidad financiera.",
    "By signing this mandate form, you authorise (A) the creditor to send instructions to your bank to debit your account and (B) your bank to debit your account in accordance with the instructions from the creditor. As part of your rights, you are entitled to a refund from your bank under the terms and conditions of your agreement with your bank. A refund must be claimed within eight weeks starting from the date on which your account was debited. Your rights are explained in a statement that you can obtain from your bank.",
  ],
  creditor: ["Acreedor", "Creditor"],
  debtor: ["Deudor", "Debtor"],
  reference: ["Referencia de la orden", "Mandate reference"],
  kind: ["Tipo de pago", "Type of payment"],
  recurrent: ["Recurrente", "Recurrent"],
  signature: ["Firma del deudor", "Debtor's signature"],
  revoked: ["REVOCADA", "REVOKED"],
} as const;

export function mandatePaper(mandate: Mandate, clinic: Stored<"clinic">, language: Language): Paper {
  const words = inLanguage(MANDATE_PHRASES, language);
  const format = formats(language);
  const { creditor, debtorName, address, iban, signedPlace, signature, at } = mandate;
  return {
    language,
    letterhead: letterheadOf(clinic, language),
    title: words.title,
    watermark: mandate.revoked ? words.revoked : undefined,
    blocks: [
      {
        type: "facts",
        facts: [
          { label: words.creditor, lines: [creditor.name, creditor.creditorId, creditor.address] },
          { label: words.debtor, lines: [debtorName, format.iban(iban), address] },
        ],
      },
      {
        type: "facts",
        facts: [
          { label: words.reference, lines: [bankReference(mandate.id)] },
          { label: words.kind, lines: [words.recurrent] },
        ],
      },
      { type: "paragraph", text: words.wording },
      {
        type: "signatures",
        signatures: [
          {
            label: words.signature,
            lines: [debtorName, `${signedPlace}, ${format.day(dayOf(at, clinic.timeZone))}`],
            signature,
          },
        ],
      },
    ],
  };
}
