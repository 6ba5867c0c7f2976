// What the tax agency would refuse in an invoice. It is found before numbering, since an issued invoice never changes.
import { rateOfPercent } from "../../clinic/catalogEntry";
import { countryOf, hasListedCountry } from "../../common/countries";
import { readSpanishTaxId } from "../../common/fields";
import { type Problem, refuse } from "../../common/refusal";
import type { Stored } from "../../model/entities";
import type { Reader } from "../../model/rules";
import { VAT_RATES } from "../fields";
import { settingsOf, type Terms, termsFor, underTerms } from "../taxes";
import { isOtherEuCountry, isVatNumber, vatNumber } from "./vatNumbers";

type Client = Stored<"client">;
type Line = Pick<Stored<"charge">, "name" | "vatRate">;

const IGIC_RATES = ["0", "0.03", "0.05", "0.07", "0.095", "0.15", "0.2"];

/** Ceuta and Melilla set their own rates of IPSI, and the rate of IGIC in Settings is taken on trust. */
function rateExists(rate: string, { taxName, topRate }: Terms): boolean {
  if (taxName === "iva") return VAT_RATES.includes(rate);
  return taxName === "ipsi" || rate === topRate || IGIC_RATES.includes(rate);
}

export function rateProblem(lines: readonly Line[], terms: Terms): Problem | undefined {
  const odd = underTerms(lines, terms).find(({ vatRate }) => !rateExists(vatRate, terms));
  return odd && { code: "no_such_rate", params: { name: odd.name, taxRate: odd.vatRate } };
}

/** Refuses a typed percentage that no invoice of this clinic could carry. */
export async function requireRate(read: Reader, vatPercent: string): Promise<void> {
  const vatRate = rateOfPercent(vatPercent);
  const { taxName, localRate } = await settingsOf(read);
  const terms = { taxName, ...(taxName !== "iva" && localRate && { topRate: localRate }) };
  if (rateProblem([{ name: "", vatRate }], terms)) refuse("rate_unknown", "vatPercent", { taxRate: vatRate });
}

function customerProblem(client: Client, { notSubject }: Terms): Problem | undefined {
  const { taxId, address } = client;
  const country = countryOf(client);
  const params = { client: client.name };
  // A simplified invoice names no customer, so it cannot show why it carries no tax.
  if (notSubject && !(taxId && address))
    return { code: "untaxed_needs_details", field: taxId ? "address" : "taxId", params };
  if (!taxId || !address) return undefined;
  if (!hasListedCountry(client)) return { code: "client_country_unlisted", params: { ...params, country } };
  const isWrong =
    country === "ES"
      ? !readSpanishTaxId(taxId)
      : notSubject && isOtherEuCountry(country) && !isVatNumber(country, taxId);
  return isWrong ? { code: "client_tax_id_wrong", params: { ...params, taxId, country } } : undefined;
}

/** Why these lines cannot be invoiced to this client on the terms `seen`, which are today's unless given. */
export async function taxProblem(read: Reader, client: Client, lines: readonly Line[], seen?: Terms) {
  const today = await termsFor(read, client.id);
  const terms = seen ?? today;
  const lapsed: Problem | undefined =
    terms.notSubject && !today.notSubject ? { code: "client_now_taxed", params: { client: client.name } } : undefined;
  return lapsed ?? customerProblem(client, terms) ?? rateProblem(lines, terms);
}

/** The customer as an invoice prints them and as the agency is told. */
export function customerOf(client: Client, terms: Terms | undefined): Stored<"invoice">["customer"] {
  const { name, taxId, address } = client;
  const country = countryOf(client);
  const isEuBusiness = terms?.notSubject && isOtherEuCountry(country);
  return {
    name,
    taxId: taxId && isEuBusiness ? vatNumber(country, taxId) : taxId,
    address,
    country: client.country && country,
  };
}
