// A course is one treatment: so much, every so many hours, for so many days.
import Big from "big.js";
import { addMinutes, type Day, dayOf, type Instant, instantAt, type Time } from "../../common/time";
import type { UNITS } from "../choices";
import { amountInWords } from "../products/label";

export interface Course {
  doseQty: number;
  everyHours: number;
  courseDays: number;
  firstDoseTime: Time;
}

export const isCourse = <Given extends Partial<Course>>(given: Given): given is Given & Course =>
  Boolean(given.doseQty && given.everyHours && given.courseDays && given.firstDoseTime);

export const doseCountOf = ({ everyHours, courseDays }: Course): number => Math.ceil((courseDays * 24) / everyHours);

export const totalOf = (course: Course): number => new Big(course.doseQty).times(doseCountOf(course)).toNumber();

/** The part of what was handed over that the vet gave on the spot. */
export const givenNowOf = ({ doseQty = 0, firstDoseGiven }: Partial<Course> & { firstDoseGiven?: boolean }): number =>
  firstDoseGiven ? doseQty : 0;

export function doseTimesOf(course: Course, startDate: Day, timeZone: string): Instant[] {
  const first = instantAt(startDate, course.firstDoseTime, timeZone);
  return Array.from({ length: doseCountOf(course) }, (_, index) => addMinutes(first, index * course.everyHours * 60));
}

/** The treatment's values that follow from its course. The regimen is in Spanish, as the prescription must be. */
export const workedOut = (course: Course, unit: (typeof UNITS)[number], startDate: Day, timeZone: string) => ({
  qty: totalOf(course),
  dose: `${amountInWords(course.doseQty, unit)} cada ${course.everyHours === 1 ? "hora" : `${course.everyHours} horas`}`,
  endDate: dayOf(doseTimesOf(course, startDate, timeZone).at(-1)!, timeZone),
});
