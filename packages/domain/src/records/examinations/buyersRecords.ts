// Everything that a pre-purchase examination produces is its buyer's: the report, its priced row and its images.
import { prePurchasePayer } from "../../billing/fields";
import { filterKeys, sortBy } from "../../common/lists";
import { dayOf, daysBetween, type Instant } from "../../common/time";
import { consequence, type Transition } from "../../model/consequences";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import type { Reader, Rules } from "../../model/rules";
import { update } from "../../model/writes";

/** Radiographs are often filed some days after they were taken. */
const FILING_DAYS = 7;

const IDENTITY = ["name", "chipNo", "ueln", "sex", "breed", "coat", "birthDate", "foodChain"];

/** What a passport shows of a horse, with nothing of its owner, yard or health. */
export const identityOfHorse = (horse: Stored<"horse">) =>
  filterKeys<unknown>(horse, (name) => IDENTITY.includes(name));

/** The horse, or for a buyer who has not been given it, what their examination says of it. */
export async function horseOrExamined(read: Reader, id: string): Promise<Stored<"horse"> | undefined> {
  const horse = await read.get("horse", id);
  const exam = horse ? undefined : (await read.list("examination", horseGroup(id))).find(({ clientId }) => clientId);
  if (!exam) return horse;
  const { clinicId, authorId, examined } = exam;
  const unknown = {
    name: "—",
    competition: false,
    foodChain: "unknown",
    status: "active",
    statusRing: "green",
  } as const;
  return { id, clinicId, authorId, ...unknown, ...examined };
}

function isFiledWith(exam: { at: Instant }, at: Instant, timeZone: string): boolean {
  const days = daysBetween(dayOf(exam.at, timeZone), dayOf(at, timeZone));
  return days >= 0 && days <= FILING_DAYS;
}

/** The buyer of the latest pre-purchase examination that work of this moment may be part of, until they own the horse. */
export async function buyerAround(read: Reader, horseId: string, at: Instant, timeZone: string) {
  const exams = sortBy(await read.list("examination", horseGroup(horseId)), (exam) => exam.at);
  const buyerId = exams.findLast((exam) => exam.clientId && isFiledWith(exam, at, timeZone))?.clientId;
  return buyerId && buyerId !== (await read.get("horse", horseId))?.clientId ? buyerId : undefined;
}

export const checkStudysBuyer: Rules<"imagingStudy">["check"] = async (next, previous, context) => {
  if (next.forOwners) return { clientId: null };
  const isPlacedAnew = next.horseId !== previous?.horseId || next.at !== previous.at || previous.forOwners;
  if (!isPlacedAnew || context.isRestoring) return undefined;
  return {
    clientId: (await buyerAround(context.read, next.horseId, next.at, context.clinic.timeZone)) ?? next.clientId,
  };
};

/** The catalogue's pre-purchase service is its payer's. If it is charged to the seller, it is still the buyer's. */
export const checkServicesBuyer: Rules<"serviceLine">["check"] = async (next, previous, { read, clinic }) => {
  const payerId = prePurchasePayer(next);
  if (!payerId || (next.clientId && payerId === previous?.payers[0]?.clientId)) return undefined;
  const isSellers = payerId === (await read.get("horse", next.horseId))?.clientId;
  return { clientId: (isSellers && (await buyerAround(read, next.horseId, next.at, clinic.timeZone))) || payerId };
};

/** Images that were filed before the examination was written up are the buyer's too, and follow a change of buyer. */
export const keepStudiesForBuyer = consequence({
  writes: ["imagingStudy"],
  async run({ previous, next }: Transition<"examination">, { read, clinic }) {
    const isSame = previous?.clientId === next?.clientId && previous?.at === next?.at;
    if (!next?.clientId || (isSame && previous?.horseId === next.horseId)) return [];
    return (await read.list("imagingStudy", horseGroup(next.horseId)))
      .filter(({ forOwners, clientId }) => !forOwners && (!clientId || clientId === previous?.clientId))
      .filter(({ at }) => isFiledWith(next, at, clinic.timeZone))
      .map((study) => update("imagingStudy", study, { clientId: next.clientId }));
  },
});
