import { z } from "zod";
import * as field from "../../common/fields";
import { declareEntity } from "../../model/declaration";
import { accountGroup } from "../../model/groups";

export const TAX_QUEUE = "tax:queue";
/** Records that the agency refused, or stored with errors, and that nothing has replaced yet. */
export const TAX_FAULTS = "tax:faults";

const link = z.object({ issuerTaxId: z.string(), number: z.string(), date: field.day, hash: z.string() });

/** One per clinic: the head of its chain of tax records, and whether they are sent. */
export const taxLedger = declareEntity(
  {
    fields: {
      installation: z.string(),
      head: link.optional(),
      serial: z.number(),
      sendingSince: field.instant.optional(),
      /** Where the QR code on an invoice leads. */
      checkUrl: z.string().optional(),
      certificateHolder: z.string().optional(),
      certificateUntil: field.day.optional(),
      /** Why the last attempt to send failed as a whole. */
      sendFault: z
        .object({
          text: z.string(),
          stopped: z.boolean(),
          /** How many records the next message may hold, while the one that breaks it is being looked for. */
          nextSize: z.number().optional(),
        })
        .optional(),
    },
  },
  { read: ["billing", "settings"], write: "server" },
);

/** A record for the tax agency. Only its delivery state ever changes. */
export const taxRecord = declareEntity(
  {
    fields: {
      invoiceId: field.id,
      clientId: field.id,
      kind: z.enum(["alta", "subsanacion", "anulacion"]),
      installation: z.string(),
      serial: z.number(),
      issuerTaxId: z.string(),
      number: z.string(),
      date: field.day,
      invoiceType: z.string(),
      taxTotal: z.string(),
      total: z.string(),
      /** With the offset of the place of issue, exactly as it is hashed. */
      generatedAt: z.string(),
      previousLink: link.optional(),
      hash: z.string(),
      /** Whether the agency stores this invoice already, and whether it refused the last record about it. */
      priorState: z.object({ held: z.boolean(), refused: z.boolean() }).optional(),
      /** In an amendment, how the agency is to identify the customer. */
      customer: z
        .object({
          name: z.string(),
          taxId: z.string().optional(),
          unlisted: z.boolean(),
          country: z.string().optional(),
        })
        .optional(),
      delivery: z.enum(["notSent", "queued", "accepted", "acceptedWithErrors", "refused"]),
      agencyReply: z.object({ code: z.string(), text: z.string(), receipt: z.string() }).partial().optional(),
      replaced: z.boolean().optional(),
    },
  },
  {
    read: ["billing"],
    write: "server",
    groups: ({ clientId, delivery, replaced }) => [
      accountGroup(clientId),
      delivery === "queued" && TAX_QUEUE,
      (delivery === "refused" || delivery === "acceptedWithErrors") && !replaced && TAX_FAULTS,
    ],
  },
);
