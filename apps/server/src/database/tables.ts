import type { Kysely } from "kysely";

// Both databases get the same plain types: text for ids, instants and JSON, and integers for flags.
export interface Tables {
  users: {
    id: string;
    email: string;
    display_name: string;
    phone: string | null;
    password_hash: string;
    created_at: string;
  };
  sessions: { id: string; token_hash: string; user_id: string; label: string; last_seen_at: string };
  /** The tokens of devices that must erase their copy when they next call. The user is null once the account is deleted. */
  disconnections: { token_hash: string; user_id: string | null };
  password_resets: { code_hash: string; user_id: string; expires_at: string };
  attempts: { key: string; count: number; expires_at: string };
  clinics: {
    id: string;
    /** The counter that orders the clinic's changes. Raising it is also the clinic's write lock. */
    version: number;
    /** Changes when the database is restored, which voids every cursor. */
    epoch: string;
    /** The `SCHEMA_VERSION` whose declarations gave its records their shape, groups, reach and download order. */
    filed_under: number;
    /** When the stored values that depend on today's date must next be worked out. */
    refresh_at: string;
    created_by: string;
  };
  /** Every set of rights that a user has held, so that a pull can withdraw what an earlier one showed. */
  grants: {
    clinic_id: string;
    user_id: string;
    version: number;
    membership_id: string;
    rights: string;
    current: number;
  };
  invitations: {
    id: string;
    clinic_id: string;
    code_hash: string;
    rights: string;
    created_by: string;
    expires_at: string;
  };
  records: {
    clinic_id: string;
    entity: string;
    id: string;
    version: number;
    /** Null once deleted. The row stays for ever, so a device of any age learns of it. */
    data: string | null;
    size: number;
    /** As JSON, when each field was last edited. */
    stamps: string | null;
    /** As JSON, the groups and audiences that the record has had and no longer has. */
    past: string | null;
    /** The record's download order, from `downloadOrderOf`. */
    place: string;
    /** From `reachOf`. It only narrows the rows read for a guest: the declarations still decide what they may see. */
    reach: string;
  };
  record_groups: { clinic_id: string; name: string; entity: string; id: string };
  /** What each recent delete took, as the JSON of a `Deletion`, so that it can be restored. */
  deletions: { clinic_id: string; record_key: string; records: string; deleted_at: string };
  ops: { clinic_id: string; user_id: string; id: string; verdict: string };
  media: { clinic_id: string; id: string; type: string; size: number; uploaded_by: string; created_at: string };
}

export type Database = Kysely<Tables>;
