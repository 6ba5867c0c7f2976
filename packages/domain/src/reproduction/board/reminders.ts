// What cannot wait until the vet next looks at the phone.
import { addMinutes, type Instant, wallClock } from "../../common/time";
import { type Language, say } from "../../language/phrases";
import { fill } from "../../language/wording";
import type { Reader } from "../../model/rules";
import type { Reminder } from "../../schedule/reminders";
import { isHourCheck } from "../foals/firstHours";
import { OPEN_ORDERS } from "../groups";
import { TERMS } from "../terms";

const PHRASES = {
  channel: ["Partos y semen", "Foalings and semen"],
  order: [
    "Pide el semen de {{stallionName}} a {{semenCentre}} antes de las {{time}}",
    "Order {{stallionName}}'s semen from {{semenCentre}} by {{time}}",
  ],
} as const;

const ORDER_NOTICE_MINUTES = 60;

/** Each 1-2-3 hour check that is still unticked, at its hour, and each semen order an hour before its deadline. */
export async function breedingReminders(
  read: Reader,
  now: Instant,
  timeZone: string,
  language: Language,
): Promise<Reminder[]> {
  const checks = (await read.list("mareStatus")).flatMap(({ summary }) =>
    summary.steps.flatMap(({ task, horseId, at }) =>
      isHourCheck(task)
        ? { horseId, at, what: say(TERMS[task], language), body: say(TERMS[`late_${task}`], language) }
        : [],
    ),
  );
  const orders = (await read.list("semenOrder", OPEN_ORDERS))
    .filter(({ status }) => status === "to_order")
    .map(({ horseId, orderBy, stallionName, semenCentre }) => ({
      horseId,
      at: addMinutes(orderBy, -ORDER_NOTICE_MINUTES),
      what: say(TERMS.orderSemen, language),
      body: fill(PHRASES.order, language, { stallionName, semenCentre, time: wallClock(orderBy, timeZone).time }),
    }));
  const reminders: Reminder[] = [];
  for (const { horseId, at, what, body } of [...checks, ...orders].filter((each) => each.at > now)) {
    const mare = await read.get("horse", horseId);
    if (mare) reminders.push({ at, title: `${mare.name} · ${what}`, body, channel: say(PHRASES.channel, language) });
  }
  return reminders;
}
