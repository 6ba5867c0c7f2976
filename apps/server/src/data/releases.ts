// What each release declared. A pull compares it with today's declarations to find what a device has to be sent again.
import { createHash } from "node:crypto";
import { unique } from "@equine/domain/common/lists";
import { audienceOf } from "@equine/domain/engine/access";
import type { Row } from "@equine/domain/model/declaration";
import { declarationOf, ENTITY_NAMES } from "@equine/domain/registry/entities";
import type { EntityName } from "@equine/domain/model/entities";
import type { Grant } from "@equine/domain/model/roles";
import { z } from "zod";
import { examplesOf, valuesOf } from "./examples";
import { downloadOrderOf, indexNamesOf } from "./filing";
import released from "./releases.json" with { type: "json" };

/** A declaration as plain data. Types and functions are reduced to fingerprints. */
export interface Summary {
  fields: Record<string, string>;
  groups: string;
  audience: string;
  read: readonly Grant[];
  restricted: Partial<Record<string, readonly Grant[]>>;
  write: readonly Grant[] | "server";
  editable?: readonly string[];
  deletable?: true;
}

export type Release = Partial<Record<string, Summary>>;

/** By `SCHEMA_VERSION`. Only `testing/saveFormat.ts` adds to it, at a release, and an entry is never edited. */
export const RELEASES = released as Partial<Record<number, Release>>;

const fingerprint = (value: unknown) => createHash("sha256").update(JSON.stringify(value)).digest("hex").slice(0, 10);

/** Only the examples that change the function's answer count, so a new field that it ignores leaves this as it was. */
function behaviourOf(entity: EntityName, answer: (record: Row) => unknown): string {
  const tried = examplesOf(declarationOf(entity)).map(({ varied = "", record }) => {
    const value = record[varied];
    return {
      cause: `${varied}=${typeof value === "object" ? "" : value}`,
      result: JSON.stringify(answer(record as Row)),
    };
  });
  const usual = tried[0]?.result;
  const exceptions = tried.filter(({ result }) => result !== usual).map(({ cause, result }) => `${cause} ${result}`);
  return fingerprint([usual, unique(exceptions).sort()]);
}

export const audienceFingerprintOf = (entity: EntityName): string =>
  behaviourOf(entity, (record) => audienceOf(entity, record));

const sorted = <T extends string>(names: readonly T[]) => unique(names).sort();

export function summaryOf(entity: EntityName): Summary {
  const { schema, derived, read, restricted = {}, write, editable, deletable } = declarationOf(entity);
  const fields = Object.entries<z.ZodType>({ ...schema.shape, ...derived }).map(([field, type]) => [
    field,
    fingerprint([
      z.toJSONSchema(type, { io: "input", unrepresentable: "any" }),
      valuesOf(type, field),
      field in derived,
    ]),
  ]);
  return {
    fields: Object.fromEntries(fields) as Summary["fields"],
    groups: behaviourOf(entity, (record) => [indexNamesOf(entity, record), downloadOrderOf(entity, record)]),
    audience: audienceFingerprintOf(entity),
    read: sorted(read),
    restricted: Object.fromEntries(Object.entries(restricted).map(([field, grants = []]) => [field, sorted(grants)])),
    write: write === "server" ? write : sorted(write),
    editable: editable && sorted(editable),
    deletable,
  };
}

export const summariseDeclarations = (): Release =>
  Object.fromEntries(sorted(ENTITY_NAMES).map((entity) => [entity, summaryOf(entity)]));
