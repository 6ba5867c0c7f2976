import type { z } from "zod";

/** The words of every refusal, by its code. `registry/vocabulary.ts` fills it in, so the kernel imports no subject. */
export interface Refusals {}

export type RefusalCode = keyof Refusals;

export interface Problem {
  code: RefusalCode;
  /** The field at fault, so that a form can show the message beside it. */
  field?: string;
  params?: Record<string, string | number>;
}

/** The only error that rules throw. It carries codes, which the app and the server put into the user's language. */
export class Refusal extends Error {
  readonly problems: [Problem, ...Problem[]];

  constructor(...problems: [Problem, ...Problem[]]) {
    super(problems[0].code);
    this.name = "Refusal";
    this.problems = problems;
  }
}

export function refuse(code: RefusalCode, field?: string, params?: Problem["params"]): never {
  throw new Refusal({ code, field, params });
}

function codeOfIssue(issue: z.core.$ZodRawIssue): RefusalCode {
  if (issue.code === "unrecognized_keys") return "unknown_field";
  if (issue.input === undefined || issue.input === "") return "required";
  if (issue.code === "too_big") return issue.origin === "number" ? "too_large" : "too_long";
  if (issue.code === "too_small") return issue.origin === "number" ? "too_small" : "required";
  return "invalid_value";
}

function problemOfIssue(issue: z.core.$ZodIssue): Problem {
  const path = issue.code === "unrecognized_keys" ? [...issue.path, issue.keys[0]?.slice(0, 60)] : issue.path;
  const limit = issue.code === "too_big" ? issue.maximum : issue.code === "too_small" ? issue.minimum : undefined;
  // Schemas in this package give a refusal code as their message, and `codeOfIssue` gives one to the rest.
  const code = issue.message as RefusalCode;
  return {
    code,
    field: path.join(".") || undefined,
    params: limit === undefined ? undefined : { limit: Number(limit) },
  };
}

const MOST_PROBLEMS = 20;

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input, { error: codeOfIssue });
  if (result.success) return result.data;
  const [first = { code: "invalid_value" }, ...rest] = result.error.issues.slice(0, MOST_PROBLEMS).map(problemOfIssue);
  throw new Refusal(first, ...rest);
}
