import { z } from "zod";
import * as field from "../common/fields";
import { clientAudience, declareEntity } from "../model/declaration";
import { accountGroup, booksGroup } from "../model/groups";

/** Proof that a person's data was erased, under that client's or user's id. It holds nothing about them. */
export const erasure = declareEntity(
  {
    fields: {
      clientId: field.id.optional(),
      at: field.instant,
      /** The groups that devices rewrite, so that earlier copies leave their disks. */
      rewrittenGroups: z.array(z.string()),
    },
    derived: {
      /** The clinical entries whose text names the client, for a vet to reword. `textId` tells whether it still does. */
      namedIn: z.array(z.object({ entity: z.string(), id: field.id, horseId: field.id, textId: field.id })).optional(),
    },
  },
  { read: ["staff"], write: "server", editable: [], audience: clientAudience },
);

/** The server's signature of the invoice or tax record with the same id, as it now stands. */
export const invoiceSeal = declareEntity(
  { fields: { date: field.day, seal: field.text(200) } },
  { read: ["billing"], write: "server", groups: ({ date }) => [booksGroup(date)] },
);

/** The server was put back from a backup. */
export const restoration = declareEntity(
  { fields: { at: field.instant, /** The public key that checks seals. */ sealKey: field.text(200) } },
  { read: ["vet"], write: "server", editable: [] },
);

/** A sealed invoice that a device gives back to a restored server. It stays only while some charge of it is missing. */
export const invoiceCopy = declareEntity(
  {
    fields: {
      invoiceJson: z.string().max(1_900_000),
      seal: field.text(200),
      taxRecords: z
        .array(z.object({ json: z.string().max(20_000), seal: field.text(200) }))
        .max(100)
        .optional(),
    },
    derived: { invoiceId: field.id.optional(), chargeIds: z.array(field.id).optional() },
  },
  { read: ["billing"], write: ["billing"], editable: [] },
);

/** What a client owed when the clinic moved in. The earlier program invoiced it, so it is never invoiced or taxed here. */
export const openingDebt = declareEntity(
  {
    fields: {
      clientId: field.id,
      amount: field.positiveMoney,
      paid: field.money.default("0.00"),
      /** The earlier program's invoice number. */
      reference: field.text().optional(),
      date: field.day.optional(),
    },
  },
  {
    read: ["billing", "owner"],
    write: ["billing"],
    deletable: true,
    audited: true,
    references: { clientId: "client" },
    audience: clientAudience,
    groups: ({ clientId }) => ["openingDebt" as const, accountGroup(clientId)],
  },
);
