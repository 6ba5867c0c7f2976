// Release 2 stored what today's rules prevent: a horse's second protocol or board, and bookings of a horse that has gone.
import { groupBy, sortBy } from "@equine/domain/common/lists";
import type { Stored } from "@equine/domain/model/entities";
import { joinedTwins, type Twinned, type Twins } from "@equine/domain/model/merging";
import { clearAgenda } from "@equine/domain/schedule/appointmentRules";
import { protocolTwins } from "@equine/domain/schedule/protocols/protocols";
import { boardTwins } from "@equine/domain/sharing/feeding/merging";
import type { ClinicTransaction } from "../data/clinicTransaction";

/** The first of each set of twins is kept. Each of the others stays whole in the record of its merge. */
async function joinTwins<E extends Twinned>(
  transaction: ClinicTransaction,
  entity: E,
  twins: Twins<E>,
  records: readonly Stored<E>[],
): Promise<void> {
  const { read, now } = transaction;
  for (const [first, ...others] of groupBy(records, twins.keyOf).values()) {
    for (const { id } of others) {
      // Both are read again, because joining one twin changes the kept record and may join the next.
      const [kept, twin] = [await read.findAnywhere(entity, first!.id), await read.findAnywhere(entity, id)];
      if (kept && twin)
        await transaction.writeTrusted(await joinedTwins(entity, twins, [kept, twin], { read, now, flag: () => {} }));
    }
  }
}

export async function mendHorses(transaction: ClinicTransaction): Promise<void> {
  const { read } = transaction;
  await joinTwins(transaction, "protocol", protocolTwins, await read.list("protocol"));
  // Where two boards give one feed in different amounts, that of the board changed last stands.
  const boards = sortBy(await read.list("feedingBoard"), ({ updatedAt }) => updatedAt).reverse();
  await joinTwins(transaction, "feedingBoard", boardTwins, boards);
  for (const { id, status } of await read.list("horse"))
    if (status === "dead" || status === "sold") await transaction.writeTrusted(await clearAgenda(read, id));
}
