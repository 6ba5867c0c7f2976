import { isVaccination } from "../clinic/catalog";
import { sortBy } from "../common/lists";
import { type Day, dayOf } from "../common/time";
import { dotted } from "../language/formats";
import { type Language, say } from "../language/phrases";
import { horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import { protocolName } from "../schedule/protocols/protocols";

const MOST_SHOWN = 40;
const FROM_PROTOCOL = ["según su ficha", "according to its record"] as const;

export interface Vaccination {
  day: Day;
  name: string;
}

/**
 * The vaccinations that the clinic gave, and those entered on a protocol from elsewhere. Newest first. The catalogue
 * says which services are vaccinations, because a vet signs this list and a name such as "Vaccine reaction" proves nothing.
 */
export async function vaccinationsOf(
  read: Reader,
  horseId: string,
  timeZone: string,
  language: Language,
): Promise<Vaccination[]> {
  const group = horseGroup(horseId);
  const items = (await read.list("catalogItem")).filter(isVaccination);
  const given = (await read.list("serviceLine", group))
    .filter(({ catalogItemId, twinOfId }) => !twinOfId && items.some(({ id }) => id === catalogItemId))
    .map(({ at, name }) => ({ day: dayOf(at, timeZone), name }));
  const entered = (await read.list("protocol", group))
    .filter(
      ({ kind, unstarted, lastDone }) =>
        kind === "vaccination" && !unstarted && !given.some(({ day }) => day === lastDone),
    )
    .map(({ kind, disease, lastDone }) => ({
      day: lastDone,
      name: dotted(protocolName({ kind, disease }, language), say(FROM_PROTOCOL, language)),
    }));
  return sortBy([...given, ...entered], ({ day }) => day, "desc").slice(0, MOST_SHOWN);
}
