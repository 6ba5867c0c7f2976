// What a dose shares with the service or the breeding record that it is part of.
import { dequal } from "dequal";
import { payersOf } from "../billing/charges/serviceLines";
import { refuse } from "../common/refusal";
import { doseOfLine, dosesOfService, lineOfDose, type Treatment } from "../kit/giving/dose";
import { consequence, type Transition } from "../model/consequences";
import type { Stored } from "../model/entities";
import { horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import { update } from "../model/writes";
import { dosesOfEvent, eventChargedBy } from "../reproduction/entries/parts";
import { chargeLineId } from "../reproduction/ids";

type Line = Stored<"serviceLine">;

const serviceOf = (read: Reader, { serviceLineId, eventId, horseId }: Treatment) =>
  read.get("serviceLine", serviceLineId ?? (eventId ? chargeLineId(eventId) : ""), horseGroup(horseId));

async function dosesPaidWith(read: Reader, service: Line): Promise<Treatment[]> {
  const event = await eventChargedBy(read, service);
  const isEventsOwn = event && chargeLineId(event.id) === service.id;
  return [...(await dosesOfService(read, service)), ...(isEventsOwn ? await dosesOfEvent(read, event) : [])];
}

const paidAs = (service: Line | undefined, line: Line | undefined) =>
  service && line && !line.invoiceId ? [update("serviceLine", line, { payers: service.payers })] : [];

/** Whoever pays for a service, such as a buyer or the owner of an embryo, also pays for its medicines. */
export const chargeDosesWithService = consequence({
  writes: ["serviceLine"],
  async run({ previous, next }: Transition<"serviceLine">, { read }) {
    if (!next || next.fee || dequal(previous?.payers, next.payers)) return [];
    const dose = await doseOfLine(read, next);
    if (dose) return previous ? [] : paidAs(await serviceOf(read, dose), next);
    const lines = await Promise.all((await dosesPaidWith(read, next)).map((each) => lineOfDose(read, each)));
    return lines.flatMap((line) => paidAs(next, line));
  },
});

/**
 * A vaccine or a wormer is the whole point of its service. When it turns out to have been given to another horse or on
 * another day, the service goes too, or the due date and the health certificate would be wrong.
 */
export const moveServiceWithDose = consequence({
  writes: ["serviceLine", "treatment"],
  async run({ previous, next }: Transition<"treatment">, context) {
    const { read } = context;
    if (!previous || !next) return [];
    const [isMoved, isRedated] = [previous.horseId !== next.horseId, previous.startDate !== next.startDate];
    const service = (isMoved || isRedated) && previous.serviceLineId && (await serviceOf(read, previous));
    if (!service || !(await read.get("catalogItem", service.catalogItemId ?? ""))?.fulfils?.length) return [];
    const at = (isRedated && next.at) || service.at;
    if (!isMoved && at === service.at) return [];
    if (service.invoiceId) refuse("already_invoiced");
    const payers = isMoved ? await payersOf(next.horseId, at, context) : service.payers;
    return [
      update("treatment", next, { serviceLineId: service.id }),
      update("serviceLine", service, { horseId: next.horseId, at, payers }),
    ];
  },
});
