import { workingHoursOf } from "../clinic/workingHours";
import { groupBy, sortBy } from "../common/lists";
import { addDays, dayOf, type Instant, instantAt } from "../common/time";
import { formats } from "../language/formats";
import { type Language, say } from "../language/phrases";
import { fill } from "../language/wording";
import type { Stored } from "../model/entities";
import type { Reader } from "../model/rules";
import { type DueProtocol, dueProtocols, protocolName } from "./protocols/protocols";

export interface Reminder {
  at: Instant;
  title: string;
  body: string;
  /** The name under which the phone's settings list these. */
  channel: string;
}

const PHRASES = {
  channel: ["Prevención", "Preventive care"],
  title: ["Prevención para hoy", "Preventive care due today"],
  more: ["y {{count}} más", "and {{count}} more"],
  toOwner: [
    "Hola. {{horse}} tiene pendiente: {{what}}, con fecha {{day}}. ¿Cuándo te viene bien? {{clinic}}",
    "Hello. {{horse}} is due for: {{what}}, on {{day}}. When would suit you? {{clinic}}",
  ],
} as const;

/** An iPhone keeps 64 pending notifications, and there is one for each day. */
const DAYS_AHEAD = 30;
const MOST_NAMED = 4;

const whatOf = ({ protocol }: DueProtocol, language: Language) => protocolName(protocol, language);

/** One reminder at the start of work on each coming day on which something falls due. */
export async function upcomingReminders(
  read: Reader,
  clinic: Stored<"clinic">,
  now: Instant,
  language: Language,
): Promise<Reminder[]> {
  const today = dayOf(now, clinic.timeZone);
  const last = addDays(today, DAYS_AHEAD);
  const coming = (await dueProtocols(read, last)).filter(({ due }) => today <= due && due <= last);
  const byDay = groupBy(
    sortBy(coming, ({ due, horse }) => due + horse.name),
    ({ due }) => due,
  );
  return Array.from(byDay, ([day, due]) => {
    const named = due.slice(0, MOST_NAMED).map((each) => `${each.horse.name}: ${whatOf(each, language)}`);
    const more = due.length > MOST_NAMED ? [fill(PHRASES.more, language, { count: due.length - MOST_NAMED })] : [];
    return {
      at: instantAt(day, workingHoursOf(clinic).workStart, clinic.timeZone),
      title: say(PHRASES.title, language),
      body: [...named, ...more].join(", "),
      channel: say(PHRASES.channel, language),
    };
  }).filter(({ at }) => at > now);
}

export const reminderForOwner = (due: DueProtocol, clinic: Stored<"clinic">, language: Language): string =>
  fill(PHRASES.toOwner, language, {
    horse: due.horse.name,
    what: whatOf(due, language),
    day: formats(language).dayAndMonth(due.due),
    clinic: clinic.name,
  });
