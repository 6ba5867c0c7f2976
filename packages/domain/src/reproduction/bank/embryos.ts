// An embryo takes its sire and its date from the flush that found it, and hands its sire on to its transfer.
import { dequal } from "dequal";
import { byId, sortBy } from "../../common/lists";
import { refuse } from "../../common/refusal";
import { consequence, type Transition } from "../../model/consequences";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import type { Reader, RuleContext } from "../../model/rules";
import { remove, update, type Write } from "../../model/writes";
import { EMBRYO_BANK } from "../groups";
import { type Cycle, patientOf, type ReproEvent, siringOf } from "../mares/cycles";

export interface BankedEmbryo {
  embryo: Stored<"embryo">;
  donor: Stored<"horse"> | undefined;
}

export async function embryoBank(read: Reader): Promise<BankedEmbryo[]> {
  const embryos = await read.list("embryo", EMBRYO_BANK);
  return Promise.all(embryos.map(async (embryo) => ({ embryo, donor: await read.get("horse", embryo.horseId) })));
}

/** What each flush says about its embryos. */
export const flushesOf = (cycles: readonly Cycle[]) =>
  cycles.flatMap((cycle) => {
    const { stallionId, stallionName } = siringOf(cycle) ?? {};
    const { end } = cycle;
    return end?.kind === "flush" ? [{ id: end.id, horseId: patientOf(end), at: end.at, stallionId, stallionName }] : [];
  });

type Flushes = ReturnType<typeof flushesOf>;

export async function embryoWrites(read: Reader, [before, after]: readonly [Flushes, Flushes]) {
  const later = byId(after);
  const writes: Write<"embryo">[] = [];
  for (const flush of before.filter((each) => !dequal(each, later.get(each.id)))) {
    const now = later.get(flush.id);
    for (const embryo of await read.list("embryo", horseGroup(flush.horseId))) {
      if (embryo.flushId !== flush.id) continue;
      if (embryo.transferId && now?.horseId !== flush.horseId) refuse("embryo_transferred");
      // A sire that someone chose on the embryo itself stays.
      const { stallionId, stallionName } = now && embryo.stallionName === flush.stallionName ? now : embryo;
      writes.push(
        now
          ? update("embryo", embryo, { horseId: now.horseId, at: now.at, stallionId, stallionName })
          : remove("embryo", embryo),
      );
    }
  }
  return writes;
}

/** In the order in which they are kept when a count is lowered: transferred ones first. */
export const embryosOfFlush = async (read: Reader, { id, kind, mareId }: ReproEvent) =>
  kind === "flush" && mareId
    ? sortBy(
        (await read.list("embryo", horseGroup(mareId))).filter(({ flushId }) => flushId === id),
        (embryo) => `${embryo.transferId ? 0 : 1}${embryo.id}`,
      )
    : [];

/** The embryos that go when a flush's count is lowered. They differ, so the vet chooses, unless none is left. */
export function mistakenEmbryos(held: readonly Stored<"embryo">[], count: number, chosen: readonly string[]): string[] {
  const surplus = held.length - count;
  if (surplus <= 0 || count === 0) return [];
  return chosen.length === surplus ? [...chosen] : refuse("choose_embryos", "mistakenIds", { surplus });
}

/** A flush never has more embryos on record than it found. */
export const dropSurplusEmbryos = consequence({
  writes: ["embryo"],
  async run({ previous, next }: Transition<"reproEvent">, { read }) {
    if (!previous || next?.embryosFound === undefined || next.embryosFound === previous.embryosFound) return [];
    return (await embryosOfFlush(read, next))
      .slice(next.embryosFound)
      .map((embryo) => (embryo.transferId ? refuse("embryo_transferred", "embryosFound") : remove("embryo", embryo)));
  },
});

/** A transfer that was made with no signal stands though a colleague used its embryo. It is unlinked and flagged. */
export async function checkEmbryoIsFree(next: ReproEvent, previous: ReproEvent | undefined, context: RuleContext) {
  const embryo = await embryoOf(context.read, next);
  if (!embryo || (!embryo.embryoDiscarded && (embryo.transferId ?? next.id) === next.id)) return undefined;
  if (previous || context.moment === "entry") refuse("embryo_gone", "embryoId");
  context.flag({ code: "embryo_gone", field: "embryoTransfer" });
  const { embryoId: _, ...embryoTransfer } = next.embryoTransfer!;
  return { embryoTransfer };
}

function embryoOf(read: Reader, transfer: ReproEvent | undefined) {
  const { embryoId, donorId } = transfer?.embryoTransfer ?? {};
  return embryoId && donorId ? read.get("embryo", embryoId, horseGroup(donorId)) : undefined;
}

/** A transfer takes its embryo out of the bank, and deleting it puts the embryo back. */
export const takeEmbryoFromBank = consequence({
  writes: ["embryo"],
  async run({ id, previous, next }: Transition<"reproEvent">, { read }) {
    const [released, taken] = [await embryoOf(read, previous), await embryoOf(read, next)];
    return [
      ...(released && released.id !== taken?.id
        ? [update("embryo", released, { transferId: null, recipientId: null })]
        : []),
      ...(taken ? [update("embryo", taken, { transferId: id, recipientId: next?.mareId })] : []),
    ];
  },
});

/** When an embryo's sire is corrected, so is the sire of its transfer. */
export const copySireToTransfer = consequence({
  writes: ["reproEvent"],
  async run({ previous, next }: Transition<"embryo">, { read }) {
    if (!next?.transferId || !next.recipientId) return [];
    const { transferId, recipientId, stallionId, stallionName } = next;
    if (stallionId === previous?.stallionId && stallionName === previous?.stallionName) return [];
    const transfer = await read.get("reproEvent", transferId, horseGroup(recipientId));
    return transfer ? [update("reproEvent", transfer, { stallionId, stallionName })] : [];
  },
});
