// What must hold at the end of every story. Each check returns its faults in words.
import { screensShowOneBalance } from "@equine/domain/agreement/balances";
import { explainFault } from "@equine/domain/agreement/faults";
import { faultsInClinic } from "@equine/domain/agreement/rules";
import { ERASED } from "@equine/domain/transfer/retention";
import { readClinic } from "../../src/agreement/check";
import { verifyClinic } from "../../src/billing/verify";
import { faultsInStorage } from "../books";

const fromEach = async (items, faultsOf) => (await Promise.all(items.map(faultsOf))).flat();

const CLINICAL = ["treatment", "serviceLine", "timelineEntry", "attachment", "reproEvent"];

/** The ops of a member who lost a permission while offline are rightly refused, and so are those that built on them. */
const hadRights = (story, phone) =>
  !story.saved.some((each) => each.phone === phone && story.verdicts.get(each.op.id)?.codes.includes("forbidden"));

/** The ids of the records that somebody deleted, with their parts, which the server keeps for an undo. */
async function deletedIds({ server, saved, verdicts }) {
  const kept = await server.services.db.selectFrom("deletions").select("records").execute();
  const landed = saved.filter(({ op }) => verdicts.get(op.id).landed);
  return new Set([
    ...kept.flatMap(({ records }) => JSON.parse(records).map(({ record }) => record.id)),
    ...landed.flatMap(({ changes }) => changes.flatMap(({ id, next }) => (next ? [] : id))),
  ]);
}

export const ENDINGS = {
  async oneBalanceWithNoSignal({ phones }) {
    const settled = phones.filter(({ isMidPull }) => !isMidPull);
    return (await fromEach(settled, ({ store }) => screensShowOneBalance(store))).map(({ text }) => text);
  },

  /** The checks after this one read the server's records from `books`. */
  async everythingIsSent(story) {
    await story.syncEveryone("ending", 4000);
    Object.assign(story, await readClinic(story.server.services.db, story.clinicId));
    return story.phones.flatMap(({ store, caller }) =>
      store.state.queue.size > 0 ? `${caller.name} has a queue.` : [],
    );
  },

  noRuleCrashed: ({ verdicts }) =>
    [...verdicts.values()].flatMap(({ codes }) => (codes.includes("unexpected") ? "A rule threw on the server." : [])),

  theBooksAgree: async ({ books, grants }) => (await faultsInClinic(books, grants)).map(explainFault),

  theBooksAgreeOnDevices: ({ phones }) => fromEach(phones, ({ storage }) => faultsInStorage(storage)),

  devicesEqualTheServer: ({ phones }) => fromEach(phones, (phone) => phone.differencesFromServer()),

  /** A vet may share any horse by hand, and a merge gives one to whoever had either record. Those are not checked. */
  sellersHaveLostTheHorse({ books, grants, lines }) {
    if (lines.some((line) => line.includes("Olga is given"))) return [];
    const isMerged = (id) => books.all("recordMerge").some(({ keptId }) => keptId === id);
    const owns = (clientId, horse) =>
      horse.clientId === clientId ||
      books
        .all("ownershipShare")
        .some((share) => share.horseId === horse.id && share.clientId === clientId && !share.to);
    return grants.flatMap(({ clientId, horseIds }) =>
      horseIds
        .flatMap((id) => books.find("horse", id) ?? [])
        .flatMap((horse) =>
          !clientId || isMerged(horse.id) || owns(clientId, horse) ? [] : `A seller still has ${horse.name}.`,
        ),
    );
  },

  erasedClientsStayErased: ({ books }) =>
    books.all("erasure").flatMap(({ clientId }) => {
      const { name, taxId, address } = books.find("client", clientId) ?? { name: ERASED.es };
      return name === ERASED.es && !taxId && !address ? [] : `${name} was erased, and is back.`;
    }),

  async nothingThatHappenedIsLost(story) {
    const { books } = story;
    const deleted = await deletedIds(story);
    return story.saved.flatMap(({ op: { id, op, entity, payload }, phone }) => {
      if (!story.happened.has(id) || op === "delete" || !CLINICAL.includes(entity)) return [];
      // A visit's fees are shared out again by rule, and are not clinical history.
      if (payload.fee) return [];
      const whose = `${phone.caller.name}'s ${entity} ${payload.id}`;
      // A colleague who records the same planned work makes the same record, and then either copy will do.
      if (books.find(entity, payload.id) || deleted.has(payload.id) || deleted.has(payload.entryId)) return [];
      if (story.verdicts.get(id).landed) return `${whose} has gone, and nobody deleted it.`;
      return hadRights(story, phone) ? `${whose} was refused.` : [];
    });
  },

  /** Rule 1 lets a dose lack its movement. Here the verdicts show whether that really went to review. */
  everyDoseLeftTheKit({ books, saved, verdicts }) {
    const inReview = saved.flatMap(({ op }) => (verdicts.get(op.id).landed ? [] : op.payload));
    const accountedFor = new Set([...books.all("kitMovement"), ...inReview].map(({ treatmentId }) => treatmentId));
    return books
      .all("treatment")
      .flatMap(({ id, drug }) => (accountedFor.has(id) ? [] : `The dose ${id} of ${drug} never left the kit.`));
  },

  /** What was typed is on the server or in a review list, unless somebody who saw it gave it up. */
  noTextIsLost({ books, phones, saved, givenUp }) {
    const kept = JSON.stringify([[...books], phones.map(({ review }) => review), givenUp]);
    const typed = saved.flatMap(({ op }) => JSON.stringify(op.payload).match(/text \d+/g) ?? []);
    return typed.flatMap((text) => (new RegExp(`${text}\\b`).test(kept) ? [] : `"${text}" is nowhere.`));
  },

  async moneyIsKept({ server, clinicId, books, saved, verdicts }) {
    const standing = { payment: "payment", invoiceDraft: "invoice" };
    const lost = saved.filter(
      ({ op }) => standing[op.entity] && verdicts.get(op.id).landed && !books.find(standing[op.entity], op.payload.id),
    );
    const overpaid = books.all("invoice").filter((one) => !one.reducedBy && Number(one.paid) > Math.abs(one.total));
    return [
      ...lost.map(({ op }) => `The ${op.entity} ${op.payload.id} was accepted, and has gone.`),
      ...overpaid.map(({ number }) => `${number} was paid beyond its total.`),
      ...(await verifyClinic(server.services.db, clinicId)).faults.map(({ fault, number }) => `${number}: ${fault}`),
    ];
  },
};
