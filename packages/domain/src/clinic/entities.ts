import { z } from "zod";
import * as field from "../common/fields";
import { TIME_ZONES } from "../common/time";
import { declareEntity } from "../model/declaration";
import { EVERY_ROLE } from "../model/roles";
import { CATEGORIES } from "./categories";
import { PROTOCOL_KEYS, protocolTiming } from "./protocolKinds";
import { clinicFields, tierLabel } from "./requests";

export const clinic = declareEntity(
  {
    fields: {
      ...clinicFields,
      timeZone: z.enum(TIME_ZONES).default("Europe/Madrid"),
      phone: field.phone.optional(),
      email: field.email.optional(),
      licenceNo: field.text(40).optional(),
      iban: field.iban.optional(),
      /** Where automatic bookings may fall. `workingHoursOf` gives the defaults. */
      workStart: field.time.optional(),
      workEnd: field.time.optional(),
      workDays: z.array(field.integer(1, 7)).min(1).max(7).optional(),
      /** What the clinic calls each price tier. `tierName` names those that it has not. */
      tierNames: z.array(tierLabel.nullable()).max(3).optional(),
      /** Only the timings that the clinic has changed are stored. The rest take the standard ones. */
      protocolDefaults: z.partialRecord(z.enum(PROTOCOL_KEYS), protocolTiming).optional(),
    },
    derived: {
      createdAt: field.instant,
      /** Invented data, marked as such everywhere. */
      sample: z.boolean(),
      /** The last serial issued in each series. */
      lastSerials: z.record(z.string(), z.number()).optional(),
      lastInvoiceHash: z.string().optional(),
      lastInvoiceDate: field.day.optional(),
      /** Set by a restore, until the vet confirms the last number that was issued. */
      invoicingHeld: z.boolean().optional(),
    },
  },
  {
    read: EVERY_ROLE,
    restricted: {
      taxId: ["staff", "owner"],
      tierNames: ["staff"],
      iban: ["billing", "settings", "owner"],
      nextInvoiceNo: ["billing", "settings"],
      lastSerials: ["billing", "settings"],
      lastInvoiceHash: ["billing", "settings"],
      lastInvoiceDate: ["billing", "settings"],
    },
    write: ["settings"],
    audience: () => ({ everyone: true }),
  },
);

export const catalogItem = declareEntity(
  {
    fields: {
      name: field.text(),
      category: z.enum(CATEGORIES).default("other"),
      /** The price of each tier. A tier with no price yet is null, or lies past the end of the list. */
      prices: z.array(field.money.nullable()).max(3).default([]),
      vatRate: field.fraction.default("0.21"),
      /** Which starter item this is, so that features find it whatever it has been renamed to. */
      starterKey: field.text(40).optional(),
      /** The protocols for which this service counts as a dose. */
      fulfils: z.array(z.enum(PROTOCOL_KEYS)).max(PROTOCOL_KEYS.length).optional(),
      /** It is a vaccination against a disease that has no protocol, such as rabies. */
      otherVaccination: z.boolean().optional(),
      /** What it takes from the kit for each horse. */
      usualMedicines: z
        .array(z.strictObject({ productId: field.id, qty: field.quantity }))
        .max(10)
        .optional(),
      archived: z.boolean().optional(),
    },
  },
  // Clinicians write too: an item with no price takes the one typed at its first use.
  { read: ["staff"], write: ["settings", "billing", "records", "prescribing", "breeding"] },
);
