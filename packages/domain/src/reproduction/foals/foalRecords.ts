// Keeps the foals' own records in step with what their foalings say.
import { dequal } from "dequal";
import { byId } from "../../common/lists";
import { refuse } from "../../common/refusal";
import type { Language } from "../../language/phrases";
import { fill } from "../../language/wording";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import type { RuleContext } from "../../model/rules";
import { changedFields, create, remove, update, type Write } from "../../model/writes";
import { firstProtocols, protocolsOf } from "../../schedule/protocols/protocols";
import { TERMS } from "../terms";
import type { FoalFacts } from "./foals";

/** Takes back a foal that was recorded by mistake, unless someone has since recorded anything about it. */
async function withdrawFoal({ read, referencesTo }: RuleContext, foal: Stored<"horse">) {
  const automatic = [
    ...(await read.list("appointment", horseGroup(foal.id)))
      .filter(({ status }) => status !== "in_progress")
      .map((record) => ["appointment", record] as const),
    ...(await protocolsOf(read, foal.id)).map((record) => ["protocol", record] as const),
  ];
  const references = await referencesTo("horse", foal.id);
  if (references.some(({ id }) => !automatic.some(([, record]) => record.id === id)))
    refuse("foal_has_records", undefined, { horse: foal.name });
  return [...automatic.map(([entity, record]) => remove(entity, record)), remove("horse", foal)];
}

export async function foalWrites(
  context: RuleContext,
  [before, after]: readonly [FoalFacts[], FoalFacts[]],
  language: Language,
) {
  const { read } = context;
  const [earlier, later] = [byId(before), byId(after)];
  const complete = async ({ outsideDam, ...facts }: FoalFacts) => {
    const mare =
      (await read.get("horse", facts.carrierId ?? facts.damId ?? "")) ?? refuse("missing_reference", "mareId");
    const dam = (facts.damId && (await read.get("horse", facts.damId))) || mare;
    const name = fill(facts.sex === "mare" ? TERMS.fillyOf : TERMS.foalOf, language, {
      dam: (outsideDam ?? dam.name).slice(0, 90),
      year: facts.birthDate.slice(0, 4),
    });
    const isSecond = after.some(({ id, birthDate }, at) => id === facts.id && after[at - 1]?.birthDate === birthDate);
    return {
      ...facts,
      name: facts.name ?? (isSecond ? `${name} (2)` : name),
      clientId: facts.clientId ?? dam.clientId,
      yardId: mare.yardId,
    };
  };
  const writes: Write<"horse" | "protocol" | "appointment">[] = [];
  for (const { id } of before.filter((facts) => !later.has(facts.id))) {
    const foal = await read.get("horse", id);
    if (foal) writes.push(...(await withdrawFoal(context, foal)));
  }
  for (const facts of after) {
    const known = earlier.get(facts.id);
    if (dequal(known, facts)) continue;
    const [foal, wanted] = [await read.get("horse", facts.id), await complete(facts)];
    if (!known && !foal) {
      writes.push(create("horse", wanted), ...firstProtocols(facts.id, facts.birthDate));
    } else if (known && foal) {
      // Only what the correction changes, and never over what someone has since typed on the foal's own record.
      const implied: Record<string, unknown> = await complete(known);
      const corrected = Object.entries(changedFields(implied, wanted)).filter(
        ([field]) => field === "birthDate" || (foal as Record<string, unknown>)[field] === implied[field],
      );
      writes.push(update("horse", foal, Object.fromEntries(corrected)));
    }
  }
  return writes;
}
