import { z } from "zod";

export const kitSettings = {
  PRESCRIPTION_SERVICE_URL: z.url({ protocol: /^https?$/ }).optional(),
  PRESCRIPTION_SERVICE_TOKEN: z.string().optional(),
  PRESCRIPTION_SERVICE_TIMEOUT_MS: z.coerce.number().int().min(1).default(10_000),
};
