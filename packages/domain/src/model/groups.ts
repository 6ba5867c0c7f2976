// The names of the groups that records belong to. See `groups` in a declaration.
import { monthOf } from "../common/time";

/** One horse's whole history. */
export const horseGroup = (horseId: string) => `horse:${horseId}` as const;
/** One client's charges, invoices and payments. */
export const accountGroup = (clientId: string) => `account:${clientId}` as const;
/** What is one client's to keep whoever has the horse: signed documents, their files and pre-purchase reports. */
export const keptPapersGroup = (clientId: string) => `kept:${clientId}` as const;
/** The appointments and visits that start in one UTC month. */
export const agendaGroup = (at: string) => `agenda:${monthOf(at)}` as const;
/** One month's invoices and payments. */
export const booksGroup = (at: string) => `books:${monthOf(at)}` as const;
/** The treatments that run during one month. */
export const treatingGroup = (day: string) => `treating:${monthOf(day)}` as const;
export const auditGroup = (at: string) => `audit:${monthOf(at)}` as const;

/** Charges on no invoice yet. */
export const UNBILLED = "unbilled";
/** Invoices with something owed, and drafts waiting for their number. */
export const UNPAID = "unpaid";
/** Open lab alerts and severe body marks. */
export const ALERTS = "alerts";
