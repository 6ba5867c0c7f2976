// Reads what was typed on a breeding form, so that each problem lands on its own field.
import { z } from "zod";
import * as field from "../../common/fields";
import { filterKeys } from "../../common/lists";
import { parseOrRefuse } from "../../common/refusal";
import { type Instant, instantAt } from "../../common/time";
import { isBlank } from "../../model/writes";

/** What is empty or unticked is left out. */
export const parseBreedingForm = <Schema extends z.ZodObject>(schema: Schema, values: Record<string, unknown>) =>
  parseOrRefuse(
    schema,
    filterKeys(values, (name, value) => name in schema.shape && !isBlank(value) && value !== false),
  );

export function readMoment(values: { day: string; time: string }, timeZone: string): Instant {
  const { day, time } = parseBreedingForm(z.object({ day: field.day, time: field.time }), values);
  return instantAt(day, time, timeZone);
}
