import Big from "big.js";
import { z } from "zod";
import { countryOf, SPAIN_OUTSIDE_VAT } from "../common/countries";
import { number } from "../common/fields";
import { derivedId } from "../common/ids";
import { type Money, subtractMoney } from "../common/money";
import { parseOrRefuse, refuse } from "../common/refusal";
import type { Stored } from "../model/entities";
import type { Reader, Rules } from "../model/rules";
import { createOrUpdate, type Patch, update, type Write } from "../model/writes";
import { ORDINARY_RATE, type taxTerms } from "./fields";
import { type Taxable, taxOn, type Totals, totalsOf } from "./totals";

export type Terms = z.output<typeof taxTerms>;
export type Amounts = Totals & { withheld?: Money };
export type BillingSettings = Omit<Stored<"billingSettings">, "id" | "clinicId" | "authorId">;

const FARM_RATE = "0.1";

export const settingsId = (clinicId: string): string => derivedId("billingSettings", clinicId);
export const taxProfileId = (clientId: string): string => derivedId("taxProfile", clientId);

export const settingsOf = async (read: Reader): Promise<BillingSettings> =>
  (await read.list("billingSettings"))[0] ?? { taxName: "iva", paymentDays: 30, sepaVersion: "pain08" };

/** The postcodes of Las Palmas, Santa Cruz de Tenerife, Ceuta and Melilla. */
const OUTSIDE_VAT_POSTCODE = /^(35|38|51|52)/;
/** The first letter of the tax id of a trading company or a cooperative. */
const COMPANY = /^[ABCDF]/;

function isCompanyOutsideVat({ taxId = "", address = "", country = "ES" }: Partial<Stored<"client">>): boolean {
  const postcode = address.match(/\b\d{5}\b/g)?.at(-1) ?? "";
  return COMPANY.test(taxId) && (SPAIN_OUTSIDE_VAT.includes(country) || OUTSIDE_VAT_POSTCODE.test(postcode));
}

/** The treatment that was chosen for a client, as far as their card still bears it out, or else what their card implies. */
export async function treatmentOf(read: Reader, clientId: string): Promise<Stored<"taxProfile">["taxTreatment"]> {
  const client: Partial<Stored<"client">> = (await read.get("client", clientId)) ?? {};
  const chosen = (await read.get("taxProfile", taxProfileId(clientId)))?.taxTreatment;
  if (countryOf(client) !== "ES") return chosen === "otherTerritory" ? "abroad" : (chosen ?? "ordinary");
  if (chosen === "abroad") return SPAIN_OUTSIDE_VAT.includes(client.country ?? "") ? "otherTerritory" : "ordinary";
  return (
    chosen ??
    (isCompanyOutsideVat(client) && (await settingsOf(read)).taxName === "iva" ? "otherTerritory" : "ordinary")
  );
}

export async function termsFor(read: Reader, clientId: string): Promise<Terms> {
  const { taxName, localRate, withholdingRate } = await settingsOf(read);
  const profile = await read.get("taxProfile", taxProfileId(clientId));
  const treatment = await treatmentOf(read, clientId);
  const untaxed = { taxName, topRate: "0", notSubject: true };
  if (treatment === "abroad") return untaxed;
  // Income tax is the same throughout Spain, so a business in another of its territories still withholds.
  const withholding = profile?.withholds && withholdingRate ? { withholdingRate } : {};
  if (treatment === "otherTerritory") return { ...untaxed, ...withholding };
  const topRate = taxName === "iva" ? treatment === "farm" && FARM_RATE : localRate;
  return { taxName, ...(topRate && { topRate }), ...withholding };
}

/** The lines at the rates that this customer pays. */
export const underTerms = <Line extends { vatRate: string }>(lines: readonly Line[], terms?: Terms): Line[] =>
  lines.map((line) =>
    terms?.topRate && new Big(line.vatRate).gt(terms.topRate) ? { ...line, vatRate: terms.topRate } : line,
  );

export function amountsOf(lines: readonly Taxable[], terms?: Terms): Amounts {
  const totals = totalsOf(underTerms(lines, terms));
  const rate = terms?.withholdingRate;
  return rate ? { ...totals, withheld: taxOn(totals.base, rate) } : totals;
}

/** What the customer hands over. */
export const dueOf = ({ total, withheld = "0" }: Pick<Amounts, "total" | "withheld">): Money =>
  subtractMoney(total, withheld);

const typedRate = z.object({ localRate: number(2, 0, 21) });

/** Saves the settings form, whose `localRate` is a percentage. The catalogue follows a change of tax. */
export async function saveSettings(
  read: Reader,
  clinicId: string,
  values: Patch<"billingSettings"> & Pick<BillingSettings, "taxName">,
): Promise<Write[]> {
  const id = settingsId(clinicId);
  const stored = await read.get("billingSettings", id);
  const localRate =
    values.taxName === "iva" ? null : new Big(parseOrRefuse(typedRate, values).localRate).div(100).toFixed();
  const [was, vatRate] = [stored?.localRate ?? ORDINARY_RATE, localRate ?? ORDINARY_RATE];
  const items = (await read.list("catalogItem")).filter((item) => item.vatRate === was && was !== vatRate);
  return [
    createOrUpdate("billingSettings", stored, { ...values, id, localRate }),
    ...items.map((item) => update("catalogItem", item, { vatRate })),
  ];
}

export const billingSettingsRules: Rules<"billingSettings"> = {
  check({ id, taxName, localRate }, _, { clinic }) {
    if (id !== settingsId(clinic.id)) refuse("invalid_value", "id");
    if (taxName !== "iva" && !localRate) refuse("required", "localRate");
  },
};

export const taxProfileRules: Rules<"taxProfile"> = {
  async check({ id, clientId, taxTreatment, withholds }, _, { read }) {
    if (id !== taxProfileId(clientId)) refuse("invalid_value", "id");
    const { country = "ES", taxId } = (await read.get("client", clientId)) ?? refuse("missing_reference", "clientId");
    if (taxTreatment === "abroad" && country === "ES") refuse("abroad_needs_country", "taxTreatment");
    if (taxTreatment !== "ordinary" && !taxId) refuse("treatment_needs_tax_id", "taxTreatment");
    if (withholds && !taxId) refuse("treatment_needs_tax_id", "withholds");
  },
};
