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
  password_resets: { code_hash: string; user_id: string; expires_at: string };
  attempts: { key: string; count: number; expires_at: string };
  clinics: {
    id: string;
    /** The counter that orders the clinic's changes. Raising it is also the clinic's write lock. */
    version: number;
    /** Changes when the database is restored, which voids every cursor. */
    epoch: string;
    /** The `SCHEMA_VERSION` under which its records are filed. */
    filed_under: number;
    /** When what is worked out from today's date goes stale. */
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
    stamps: string | null;
    past: string | null;
    /** The order of a full download: urgent records first, then group by group. */
    place: string;
    /** Narrows a free user's pull. The declarations still decide. */
    reach: string;
  };
  record_groups: { clinic_id: string; name: string; entity: string; id: string };
  ops: { clinic_id: string; user_id: string; id: string; verdict: string };
  media: { clinic_id: string; id: string; type: string; size: number; uploaded_by: string; created_at: string };
}

export type Database = Kysely<Tables>;
