import { sortBy } from "../common/lists";
import { type Day, dayOf } from "../common/time";
import { horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";

const STARTER_VACCINES = ["fluTetanus", "herpesvirus", "westNile"];
const VACCINE_NAME = /vacun|vaccin/i;
const MOST_SHOWN = 40;

export interface Vaccination {
  day: Day;
  name: string;
}

/** The vaccinations that the clinic recorded, newest first. */
export async function vaccinationsOf(read: Reader, horseId: string, timeZone: string): Promise<Vaccination[]> {
  const items = (await read.list("catalogItem")).filter(({ starterKey }) =>
    STARTER_VACCINES.includes(starterKey ?? ""),
  );
  const given = (await read.list("serviceLine", horseGroup(horseId))).filter(
    ({ name, catalogItemId }) => VACCINE_NAME.test(name) || items.some(({ id }) => id === catalogItemId),
  );
  return sortBy(given, ({ at }) => at, "desc")
    .slice(0, MOST_SHOWN)
    .map(({ at, name }) => ({ day: dayOf(at, timeZone), name }));
}
