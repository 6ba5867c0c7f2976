/** The breeding events of one UTC year. */
export const seasonGroup = (year: number | string) => `breeding:${String(year).slice(0, 4)}` as const;
export const strawGroup = (lotId: string) => `straws:${lotId}` as const;
/** Embryos neither transferred nor discarded. */
export const EMBRYO_BANK = "embryo-bank";
/** Chilled semen not yet used or cancelled. */
export const OPEN_ORDERS = "semen-orders";
export const isOpenOrder = ({ status }: { status: string }) => status !== "semen_used" && status !== "cancelled";
/** Checks and foalings that came through the API with their result only in words, which the vet has yet to say. */
export const LACKING_OUTCOME = "breeding-without-outcome";

export const lacksOutcome = (event: {
  kind: string;
  pregnancyCheck?: object;
  birth?: object;
  enteredInError?: boolean;
}): boolean =>
  !event.enteredInError &&
  ((event.kind === "pregnancyCheck" && !event.pregnancyCheck) || (event.kind === "foaling" && !event.birth));
