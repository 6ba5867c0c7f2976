import { z } from "zod";
import * as field from "../common/fields";
import { declareEntity } from "../model/declaration";
import { auditGroup } from "../model/groups";
import { EVERY_ROLE } from "../model/roles";
import { rightsFields } from "./requests";

export const membership = declareEntity(
  {
    fields: {
      userId: field.id,
      displayName: field.text(),
      email: field.email,
      ...rightsFields,
      /** A colleague in a sample clinic. No account and no grant stand behind the record, so nobody can sign in as one. */
      invented: z.boolean().optional(),
    },
  },
  {
    read: EVERY_ROLE,
    restricted: { email: ["team"] },
    write: "server",
    audited: true,
    audience: ({ userId }) => ({ userId }),
  },
);

const snapshot = z.record(z.string(), z.unknown()).optional();

export const auditLog = declareEntity(
  {
    fields: {
      userId: field.id,
      userName: field.text(),
      entity: field.text(),
      entityId: field.id,
      /** What the record was called, since an update's snapshots hold only the fields that changed. */
      title: field.text(300).optional(),
      action: z.enum(["create", "update", "delete"]),
      before: snapshot,
      after: snapshot,
      at: field.instant,
    },
  },
  // Snapshots hold every field of every audited entity, so no staff permission is enough to read them.
  { read: ["vet"], write: "server", editable: [], groups: ({ at }) => [auditGroup(at)] },
);

/**
 * The ops of one act that the server did not store, kept so that they outlive the device that sent them. It holds only
 * what its sender wrote. Deleting it resolves it for everyone.
 */
export const refusedAct = declareEntity(
  {
    fields: { userId: field.id, userName: field.text(), at: field.instant },
    /** Each op with its verdict, in the shape of the sync protocol. */
    derived: { items: z.array(z.record(z.string(), z.unknown())) },
  },
  {
    read: EVERY_ROLE,
    write: EVERY_ROLE,
    editable: [],
    deletable: true,
    audience: ({ userId }) => ({ userId, vetOnly: true }),
  },
);
