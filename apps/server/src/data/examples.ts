// Invented records that try each field of a declaration in turn. Running `groups` or `audience` on them shows whether
// the function's behaviour has changed, which comparing its source would not: the source changes with every bundler.
import { createHash } from "node:crypto";
import type { Declaration } from "@equine/domain/model/declaration";
import { z } from "zod";

type Fields = Record<string, unknown>;

export interface Example {
  /** The one field in which it differs from the first example. */
  varied?: string;
  record: Fields;
}

/** Each field gets an id of its own, so that reading another field gives another result. */
const idFor = (field: string) =>
  createHash("sha256")
    .update(field)
    .digest("hex")
    .replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, "$1-$2-$3-$4-$5");

const PLAIN_VALUES = ["2020-01-15", "2020-02-15T10:00:00.000Z", false, true, 1, 0, "1.00", "0.00"];

/** Some values that the type accepts, in their stored spelling. */
export function valuesOf(type: z.ZodType, field: string): unknown[] {
  if (type instanceof z.ZodOptional) return [...valuesOf(type.unwrap() as z.ZodType, field), undefined];
  if (type instanceof z.ZodDefault || type instanceof z.ZodNullable) return valuesOf(type.unwrap() as z.ZodType, field);
  if (type instanceof z.ZodEnum) return type.options;
  if (type instanceof z.ZodArray) return [...valuesOf(type.element as z.ZodType, field).map((one) => [one]), []];
  if (type instanceof z.ZodObject) return vary(type.shape).map(({ record }) => record);
  return [idFor(field), ...PLAIN_VALUES].flatMap((value) => {
    const { success, data } = type.safeParse(value);
    return success ? [data] : [];
  });
}

function vary(shape: Record<string, z.ZodType>): Example[] {
  const choices = Object.entries(shape).map(([field, type]) => [field, valuesOf(type, field)] as const);
  const first = Object.fromEntries(choices.map(([field, values]) => [field, values[0]]));
  const others = choices.flatMap(([varied, values]) =>
    values.slice(1).map((value) => ({ varied, record: { ...first, [varied]: value } })),
  );
  return [{ record: first }, ...others];
}

const bySchema = new WeakMap<z.ZodObject, Example[]>();

export function examplesOf({ schema, derived }: Declaration): Example[] {
  let examples = bySchema.get(schema);
  if (!examples) bySchema.set(schema, (examples = vary({ authorId: z.string(), ...schema.shape, ...derived })));
  return examples;
}
