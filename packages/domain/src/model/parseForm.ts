import type { z } from "zod";
import { filterKeys } from "../common/lists";
import { parseOrRefuse } from "../common/refusal";
import { isBlank } from "../model/writes";

/** Reads a form's values, in which an empty text means that there is no value. */
export const parseForm = <Schema extends z.ZodType>(schema: Schema, typed: object): z.output<Schema> =>
  parseOrRefuse(
    schema,
    filterKeys<unknown>({ ...typed }, (_, value) => !isBlank(value)),
  );
