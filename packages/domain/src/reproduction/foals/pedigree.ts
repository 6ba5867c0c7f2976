import { refuse } from "../../common/refusal";
import type { Stored } from "../../model/entities";
import type { Reader, Rules } from "../../model/rules";
import { cyclesOf, eventsOfMare, siringOf } from "../mares/cycles";
import { liveFoalsOf, outsideDonorOf } from "./foals";

type Horse = Stored<"horse">;
export const PARENTS = ["sireId", "damId", "carrierId"] as const;

export const offspringOf = (horses: readonly Horse[], id: string): Horse[] =>
  horses.filter((horse) => PARENTS.some((field) => horse[field] === id));

/** A parent who is not a patient is known only by name, in the records of the mare who gave birth. */
export async function outsideParentsOf(read: Reader, foal: Horse): Promise<{ sireId?: string; damId?: string }> {
  const mareId = foal.carrierId ?? foal.damId;
  const cycle = cyclesOf(mareId ? await eventsOfMare(read, mareId) : []).find(
    ({ end }) => end && liveFoalsOf(end).some(({ id }) => id === foal.id),
  );
  if (!cycle) return {};
  return {
    sireId: foal.sireId ? undefined : (cycle.end?.stallionName ?? siringOf(cycle)?.stallionName),
    damId: foal.damId ? undefined : outsideDonorOf(cycle),
  };
}

async function descendsFrom(read: Reader, horse: Horse, ancestorId: string): Promise<boolean> {
  // Iterating a Set also visits the items added during the loop, so this walks every ancestor, and each only once.
  const line = new Set([horse.id]);
  for (const id of line) {
    const member = await read.get("horse", id);
    for (const field of PARENTS) if (member?.[field]) line.add(member[field]);
  }
  return line.has(ancestorId);
}

function requireOlder(parent: Horse, foal: Horse, field: string) {
  if (parent.birthDate && foal.birthDate && foal.birthDate <= parent.birthDate) {
    refuse("born_before_parent", field, { foal: foal.name, parent: parent.name });
  }
}

export function requireMare(horse: Horse, field: string) {
  if (horse.sex && horse.sex !== "mare") refuse("not_a_mare", field, { horse: horse.name });
}

/** A gelding may have sired foals, or left frozen semen, before he was cut. */
export function requireMale(horse: Horse, field: string) {
  if (horse.sex === "mare") refuse("not_a_stallion", field, { horse: horse.name });
}

export const pedigreeRules: Rules<"horse"> = {
  async check(next, previous, { read }) {
    const reborn = next.birthDate !== previous?.birthDate;
    for (const field of PARENTS) {
      const parentId = next[field];
      if (!parentId || (parentId === previous?.[field] && !reborn)) continue;
      const parent = parentId === next.id ? next : await read.get("horse", parentId);
      if (!parent) continue;
      if (await descendsFrom(read, parent, next.id)) refuse("ancestor_of_itself", field);
      (field === "sireId" ? requireMale : requireMare)(parent, field);
      requireOlder(parent, next, reborn ? "birthDate" : field);
    }
    if (!previous || (!reborn && next.sex === previous.sex)) return;
    const offspring = offspringOf(await read.list("horse"), next.id);
    if (reborn) for (const foal of offspring) requireOlder(next, foal, "birthDate");
    if (!next.sex || next.sex === previous.sex) return;
    const sired = offspring.some(({ sireId }) => sireId === next.id);
    const bore = offspring.some(({ sireId }) => sireId !== next.id) || (await eventsOfMare(read, next.id)).length > 0;
    if (next.sex === "mare" ? sired : bore) refuse("has_breeding_records", "sex");
  },
};
