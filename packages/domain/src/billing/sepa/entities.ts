import { z } from "zod";
import * as field from "../../common/fields";
import { clientAudience, declareEntity } from "../../model/declaration";
import { accountGroup, booksGroup } from "../../model/groups";
import { signatureField } from "../../paper/signature";
import { MONEY_READERS, SEPA_VERSIONS } from "../fields";

const creditor = z.object({ name: z.string(), creditorId: z.string(), address: z.string().optional() });

/** A client's signed permission to debit their account. A new account takes a new mandate. */
export const mandate = declareEntity(
  {
    fields: {
      clientId: field.id,
      debtorName: field.text(70),
      iban: field.iban,
      address: field.text(300),
      /** Asked for when the account is outside the EEA, whose debits must carry the holder's address. */
      debtorTown: field.text(35).optional(),
      debtorCountry: field.listedCountry.optional(),
      signedPlace: field.text(60),
      signature: signatureField,
      at: field.instant,
      revoked: z.boolean().optional(),
    },
    derived: { creditor },
  },
  {
    read: MONEY_READERS,
    write: MONEY_READERS,
    editable: ["revoked"],
    audited: true,
    references: { clientId: "client" },
    audience: clientAudience,
    groups: ({ clientId }) => [accountGroup(clientId)],
  },
);

/** One file for the bank, frozen so that it downloads the same every time. Each debit's fate is in its payment. */
export const sepaBatch = declareEntity(
  {
    fields: {
      at: field.instant,
      collectionDate: field.day,
      sepaVersion: z.enum(SEPA_VERSIONS),
      creditor: creditor.extend({ iban: z.string() }),
      debits: z.array(
        z.object({
          paymentId: field.id,
          invoiceId: field.id,
          clientId: field.id,
          number: z.string(),
          amount: z.string(),
          debtorName: z.string(),
          iban: z.string(),
          address: z.object({ text: z.string(), town: z.string().optional(), country: z.string() }).optional(),
          mandateReference: z.string(),
          signedOn: field.day,
        }),
      ),
      total: z.string(),
    },
  },
  {
    read: ["billing"],
    write: "server",
    mentions: { "debits.clientId": "client" },
    groups: ({ at }) => [booksGroup(at)],
  },
);
