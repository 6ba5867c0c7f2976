import { sortBy } from "@equine/domain/common/lists";
import { type ClinicDocument, isFinalised } from "@equine/domain/documents/signing";
import { documentCodeId } from "@equine/domain/documents/verifyCode";
import type { Stored } from "@equine/domain/model/entities";
import { sql } from "kysely";
import { UnrestrictedReader } from "../data/unrestrictedReader";
import type { Database } from "../database/tables";

/** The one read that crosses clinics. If a second clinic copies a code from someone's paper, the first keeps it. */
export async function documentWithCode(db: Database, code: string): Promise<ClinicDocument | undefined> {
  const rows = await db
    .selectFrom("records")
    .select("data")
    // The entity is written as a literal, because the database does not use a partial index for a bound parameter.
    .where("entity", "=", sql.lit("documentCode"))
    .where("id", "=", documentCodeId(code))
    .execute();
  const claims = rows.flatMap(({ data }) => (data ? [JSON.parse(data) as Stored<"documentCode">] : []));
  const [first] = sortBy(claims, ({ at }) => at);
  const document =
    first &&
    (await new UnrestrictedReader(db, first.clinicId, "Whoever holds the code may verify the document").findAnywhere(
      "document",
      first.documentId,
    ));
  return document && isFinalised(document) && document.verifyCode === code ? document : undefined;
}
