import { starterCatalog } from "@equine/domain/clinic/starterCatalog";
import { newId } from "@equine/domain/common/ids";
import { refuse } from "@equine/domain/common/refusal";
import { dayOf } from "@equine/domain/common/time";
import type { Language } from "@equine/domain/language/phrases";
import type { Input } from "@equine/domain/model/entities";
import { tidyRights } from "@equine/domain/model/roles";
import { parseRecord } from "@equine/domain/model/validation";
import { declarationOf, SCHEMA_VERSION } from "@equine/domain/registry/entities";
import { sampleClinicFields, type SampleSize, sampleSteps } from "@equine/domain/sample/sampleClinic";
import type { Account } from "@equine/domain/team/requests";
import { type Caller, readerFor } from "../data/clinicReader";
import { changeClinic, ClinicTransaction } from "../data/clinicTransaction";
import { nowOf, type Services } from "../services";
import { startTrial } from "../sharing/subscriptions";
import { addMember } from "../team/memberships";
import { storeSamplePictures } from "./samplePictures";

const MOST_CLINICS = 200;
const SAMPLE_STEPS_PER_TRANSACTION = 600;

export function createClinic(
  services: Services,
  user: Account,
  fields: Input<"clinic">,
  language: Language,
  sample = false,
): Promise<string> {
  const [id, now] = [newId(), nowOf(services)];
  const rights = tidyRights({ role: "vet", permissions: [], horseIds: [] });
  return services.db.transaction().execute(async (db) => {
    const counter = {
      id,
      version: 0,
      epoch: newId(),
      filed_under: SCHEMA_VERSION,
      refresh_at: now,
      created_by: user.id,
    };
    await db.insertInto("clinics").values(counter).execute();
    const owned = await db.selectFrom("clinics").select("id").where("created_by", "=", user.id).execute();
    if (owned.length > MOST_CLINICS) refuse("too_many_clinics", undefined, { limit: MOST_CLINICS });
    if (!sample) await startTrial(db, user.id, now);

    const transaction = new ClinicTransaction(
      db,
      services.subjects,
      counter,
      user,
      { userId: user.id, ...rights },
      now,
    );
    const clinic = parseRecord(declarationOf("clinic"), {
      ...fields,
      id,
      clinicId: id,
      authorId: user.id,
      createdAt: now,
      sample,
    });
    transaction.read.stage({ entity: "clinic", id, previous: undefined, next: clinic });
    await addMember(transaction, user, rights);
    await transaction.writeTrusted(starterCatalog(id, language));
    await transaction.finish();
    return id;
  });
}

export async function createSampleClinic(
  services: Services,
  user: Account,
  language: Language,
  size: SampleSize,
): Promise<string> {
  const clinicId = await createClinic(services, user, sampleClinicFields(language), language, true);
  const timeZone = "Europe/Madrid";
  const steps = sampleSteps({ ...size, clinicId, language, timeZone, today: dayOf(nowOf(services), timeZone) })[
    Symbol.iterator
  ]();
  await storeSamplePictures(services, clinicId, user.id);
  for (let finished = false; !finished;) {
    finished = await changeClinic(services, { clinicId, user }, async (transaction) => {
      for (let count = 0; count < SAMPLE_STEPS_PER_TRANSACTION; count++) {
        const step = steps.next();
        if (step.done) return true;
        await transaction.writeTrusted(await step.value.act(transaction.read), step.value.at, step.value.by);
      }
      return false;
    });
  }
  return clinicId;
}

/** A real clinic holds invoices that the law makes its owner keep, so only a sample can go. */
export async function deleteSampleClinic({ db, files }: Services, caller: Caller): Promise<void> {
  const { clinicId } = caller;
  if (!(await readerFor({ db }, caller).clinic()).sample) refuse("not_a_sample");
  await db.deleteFrom("clinics").where("id", "=", clinicId).execute();
  await files.removeFolder(clinicId);
}
