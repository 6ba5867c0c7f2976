// The mare's calendar: how long things take, and what to expect when.
import { addDays, addMinutes, type Day, daysBetween, type Instant } from "../../common/time";

export const GESTATION = { earliest: 320, expected: 340, latest: 370, viable: 300, embryonic: 40 };
export const INDUCIBLE_MM = 35;
export const FIRST_CHECK_DAY = 14;
/** The embryos stop moving after this day, and a twin is then much harder to remove. */
export const LAST_DAY_TO_FIND_TWINS = 16;
export const USUAL_EMBRYO_AGE_DAYS = 8;
const AFTER_OVULATION = { heat: 15, ovulation: 21 };
const AFTER_PROSTAGLANDIN = { heat: 4, ovulation: 10 };
/** A younger corpus luteum does not answer to prostaglandin. */
const MATURE_LUTEUM_DAYS = 5;

export const foalingWindow = (zero: Day) => ({
  from: addDays(zero, GESTATION.earliest),
  expected: addDays(zero, GESTATION.expected),
  to: addDays(zero, GESTATION.latest),
});

/** Prostaglandin brings it forward, unless it was given too early to work or too late to matter. */
export function nextHeat(ovulation: Day, prostaglandin?: Day) {
  const days = prostaglandin ? daysBetween(ovulation, prostaglandin) : 0;
  const works = days >= MATURE_LUTEUM_DAYS && days + AFTER_PROSTAGLANDIN.heat < AFTER_OVULATION.heat;
  const [from, after] = works ? [addDays(ovulation, days), AFTER_PROSTAGLANDIN] : [ovulation, AFTER_OVULATION];
  return { heat: addDays(from, after.heat), ovulation: addDays(from, after.ovulation) };
}

/** In elapsed hours, which is not the same as on the clock when it changes in March. */
export const ovulationWindow = (inducedAt: Instant) => ({
  from: addMinutes(inducedAt, 36 * 60),
  to: addMinutes(inducedAt, 48 * 60),
});

/** Days by which the recipient ovulated after the donor. */
export function synchronyOf(recipientOvulation: Day, embryoDayZero: Day) {
  const days = daysBetween(embryoDayZero, recipientOvulation);
  return { days, fit: days >= 0 && days <= 2 ? "ideal" : days === -1 || days === 3 ? "usable" : "unfit" } as const;
}

export type Synchrony = ReturnType<typeof synchronyOf>;
