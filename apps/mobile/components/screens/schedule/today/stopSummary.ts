import { sortBy, unique } from "@equine/domain/common/lists";
import { fold } from "@equine/domain/common/search";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import type { Reader } from "@equine/domain/model/rules";
import { subjectOf } from "@equine/domain/schedule/protocols/protocols";
import { findProtocol } from "@equine/domain/schedule/queries";
import { membersOf, type Stop, visitOf } from "@equine/domain/schedule/stops";
import type { Words } from "@/hooks/useWords";

export interface StopSummary extends Stop {
  horses: Stored<"horse">[];
  /** The horse's name, or the yard's when there are several horses. */
  title: string;
  /** Why the vet is going. */
  reason: string;
  yard?: Stored<"yard">;
  owner?: Stored<"client">;
  visit?: Stored<"visit">;
}

async function reasonOf(read: Reader, appointment: Stored<"appointment">, words: Words): Promise<string[]> {
  const { protocolId, dueOn, type, plannedItemIds = [], isRecheck } = appointment;
  const protocol = protocolId && (dueOn || !type) ? await findProtocol(read, protocolId) : undefined;
  if (protocol) return [words.value(subjectOf(protocol))];
  if (type) return [type];
  if (isRecheck) return [words.field("isRecheck")];
  const items = await Promise.all(plannedItemIds.map((id) => read.get("catalogItem", id)));
  return items.flatMap((item) => item?.name ?? []);
}

export async function summarise(read: Reader, stop: Stop, words: Words): Promise<StopSummary> {
  const members = membersOf(stop);
  const found = await Promise.all(unique(members.map(({ horseId }) => horseId)).map((id) => read.get("horse", id)));
  const horses = sortBy(
    found.filter((horse) => horse !== undefined),
    ({ name }) => fold(name),
  );
  const shared = (ids: (string | undefined)[]) => (unique(ids).length === 1 && ids[0]) || "";
  const yard = await read.get("yard", shared(horses.map(({ yardId }) => yardId)));
  const visit = await visitOf(read, stop);
  const reasons = await Promise.all(members.map((member) => reasonOf(read, member, words)));
  return {
    ...stop,
    horses,
    yard,
    visit,
    owner: await read.get("client", shared(horses.map(({ clientId }) => clientId))),
    title: (horses.length > 1 && yard?.name) || horses.map(({ name }) => name).join(", "),
    reason: dotted(visit?.isEmergency && words.field("isEmergency"), unique(reasons.flat()).join(", ")),
  };
}
