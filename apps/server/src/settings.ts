import { join, resolve } from "node:path";
import { z } from "zod";
import { billingSettings } from "./billing/settings";
import { kitSettings } from "./kit/settings";

/** A failure that the operator can fix. It is printed as one line, with no stack. */
export class StartupError extends Error {}

export const reasonOf = (error: unknown) => (error as Error).message || (error as NodeJS.ErrnoException).code;

const webAddress = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ""));
const commaList = z.string().transform((list) => list.split(",").map((item) => item.trim()));

const schema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z
    .string()
    .prefault("data")
    .transform((folder) => resolve(folder)),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  PUBLIC_URL: webAddress.optional(),
  TRUST_PROXY: commaList.optional(),
  CORS_ORIGINS: commaList.optional(),
  SIGN_UPS: z.enum(["open", "closed"]).default("open"),
  BACKUP_DAYS: z.coerce.number().int().min(0).max(3650).default(14),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("warn"),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: webAddress.optional(),
  S3_REGION: z.string().default("eu-west-1"),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  ...kitSettings,
  ...billingSettings,
});

export type Settings = z.output<typeof schema>;

export const embeddedPathOf = ({ DATA_DIR }: Settings): string => join(DATA_DIR, "clinic.sqlite");

const NEEDS = { SMTP_URL: ["MAIL_FROM"], S3_BUCKET: ["S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"] };

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new StartupError(`The setting ${String(issue?.path[0])} is not valid: ${issue?.message}`);
  }
  for (const [setting, others] of Object.entries(NEEDS)) {
    const missing = environment[setting] && others.find((other) => !environment[other]);
    if (missing) throw new StartupError(`The setting ${setting} also needs ${missing}.`);
  }
  return result.data;
}
