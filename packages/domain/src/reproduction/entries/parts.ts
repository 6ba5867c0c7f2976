// The doses and the service lines that belong to a breeding record, and are shown, corrected and undone with it.
import { impliedBy } from "../../kit/giving/treatmentRules";
import { consequence, type Transition } from "../../model/consequences";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { remove, update } from "../../model/writes";
import type { ReproEvent } from "../mares/cycles";
import { lineIdsOf } from "./charging";

export const dosesOfEvent = async (read: Reader, { id, mareId, stallionId }: ReproEvent) =>
  (await read.list("treatment", horseGroup(mareId ?? stallionId ?? ""))).filter(({ eventId }) => eventId === id);

/** The breeding record that a line charges for, if there is one. */
export const eventChargedBy = async (read: Reader, line: Stored<"serviceLine">) =>
  (await read.list("reproEvent", horseGroup(line.horseId))).find((event) => lineIdsOf(event).includes(line.id));

export const moveBreedingDoses = consequence({
  writes: ["treatment"],
  async run({ previous, next }: Transition<"reproEvent">, context) {
    if (!previous || previous.at === next?.at) return [];
    const writes = (await dosesOfEvent(context.read, previous)).map(async (dose) => {
      if (!next) return remove("treatment", dose);
      const { at } = next;
      return update("treatment", dose, { ...(await impliedBy(dose, { ...dose, at }, context)), at });
    });
    return Promise.all(writes);
  },
});
