import { z } from "zod";
import * as field from "../common/fields";

export const invoiceRequest = z.object({
  id: field.id,
  /** A request gives either `clientId` with `serviceLineIds`, or `quoteId` alone. */
  clientId: field.id.optional(),
  serviceLineIds: z.array(field.id).min(1, "nothing_to_invoice").max(2000).optional(),
  quoteId: field.id.optional(),
});

const serial = field.integer(0, 99_999_999);

/** The last serial on paper in the clinic's series; 0 where there is none. */
export const numberingConfirmation = z.object({
  lastFull: serial,
  lastSimplified: serial,
  lastCorrective: serial.optional(),
});
export type NumberingConfirmation = z.output<typeof numberingConfirmation>;
