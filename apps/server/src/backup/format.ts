// A backup is a zip: `tables/NAME` with a row of JSON per line, `files/KEY`, a key, and a manifest of checksums.
import { z } from "zod";

export const MANIFEST = "manifest.json";
export const TABLES = "tables/";
export const FILES = "files/";
export const CERTIFICATE_KEY = "certificate-key.txt";

export const manifestSchema = z.object({
  format: z.literal("equine-clinic-backup-1"),
  createdAt: z.string(),
  /** The last migration that had run, and so the shape of the tables. */
  migration: z.string(),
  /** By entry name. */
  sha256: z.record(z.string(), z.string()),
});

export type Manifest = z.output<typeof manifestSchema>;
