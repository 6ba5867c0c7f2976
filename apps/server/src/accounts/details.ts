import { refuse } from "@equine/domain/common/refusal";
import { update } from "@equine/domain/model/writes";
import type { Account } from "@equine/domain/team/requests";
import { asServer } from "../data/asServer";
import type { Services } from "../services";
import { clinicsEverOf } from "../data/grants";

/** Corrects a user's name and email, in each of their clinics too. Papers that were signed keep the name they had. */
export const correctDetails = (services: Services, user: Account): Promise<void> =>
  services.db.transaction().execute(async (db) => {
    const { id, displayName, email } = user;
    const others = db.selectFrom("users").select("id").where("id", "!=", id);
    if (await others.where("email", "=", email).executeTakeFirst()) refuse("email_taken", "email");
    await db.updateTable("users").set({ display_name: displayName, email }).where("id", "=", id).execute();
    // Recovery links are voided, because one may have gone to the old, mistyped address.
    await db.deleteFrom("password_resets").where("user_id", "=", id).execute();
    for (const clinicId of await clinicsEverOf(db, id)) {
      await asServer(services, db, { clinicId, user }, async (transaction) => {
        const own = (await transaction.read.list("membership")).find(({ userId }) => userId === id);
        if (own) await transaction.writeTrusted([update("membership", own, { displayName, email })]);
      });
    }
  });
