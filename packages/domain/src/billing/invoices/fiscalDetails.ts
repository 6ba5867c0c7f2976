// The details that an invoice needs, typed beside it and saved with it.
import { z } from "zod";
import { clinicFields } from "../../clinic/requests";
import { filterKeys } from "../../common/lists";
import { parseOrRefuse, type Problem, refuse } from "../../common/refusal";
import type { Stored } from "../../model/entities";
import { isBlank, update, type Write } from "../../model/writes";

/** As typed. The names differ from the records' own, because both parties have a tax id and an address. */
export type FiscalDetails = Record<
  "issuerName" | "issuerTaxId" | "issuerAddress" | "invoiceSeries" | "nextInvoiceNo" | "taxId" | "address",
  string
>;

const typedIssuer = z
  .object({ issuerName: clinicFields.name, issuerTaxId: clinicFields.taxId, issuerAddress: clinicFields.address })
  .partial();

export const isAboutIssuer = (problem: Problem | undefined): boolean =>
  problem?.code === "clinic_tax_id_missing" || problem?.code === "clinic_address_missing";

export const isAboutCustomer = (problem: Problem | undefined): problem is Problem =>
  problem?.code === "fiscal_data_missing" || problem?.code === "untaxed_needs_details";

/** Only what was `changed` is written. The invoice's own rules then say whether it is enough. */
export function saveFiscalDetails(
  clinic: Stored<"clinic">,
  client: Stored<"client">,
  changed: Partial<FiscalDetails>,
): Write[] {
  const { issuerName, issuerTaxId, issuerAddress, invoiceSeries, nextInvoiceNo, taxId, address } = changed;
  const issuer = parseOrRefuse(
    typedIssuer,
    filterKeys({ issuerName, issuerTaxId, issuerAddress }, (_, typed) => !isBlank(typed)),
  );
  if (!(clinic.taxId ?? issuer.issuerTaxId)) refuse("required", "issuerTaxId");
  const isFull = !isBlank(taxId ?? client.taxId) && !isBlank(address ?? client.address);
  if (isFull && !(clinic.address ?? issuer.issuerAddress)) refuse("required", "issuerAddress");
  // Half of a customer's details would quietly give a simplified invoice to someone who wanted a full one.
  if (!isBlank(taxId) && isBlank(address ?? client.address)) refuse("required", "address");
  if (!isBlank(address) && isBlank(taxId ?? client.taxId)) refuse("required", "taxId");
  const given = (fields: Record<string, unknown>) => filterKeys(fields, (_, value) => value !== undefined);
  const ofClinic = {
    name: issuer.issuerName,
    taxId: issuer.issuerTaxId,
    address: issuer.issuerAddress,
    invoiceSeries,
    nextInvoiceNo,
  };
  return [update("clinic", clinic, given(ofClinic)), update("client", client, given({ taxId, address }))].filter(
    ({ payload }) => Object.keys(payload).some((field) => field !== "id"),
  );
}
