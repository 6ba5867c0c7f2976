import { dayOf } from "../common/time";
import { dotted, formats } from "../language/formats";
import type { Language } from "../language/phrases";
import type { Reader } from "../model/rules";
import { cyclesOf, eventsOfMare, siringOf } from "./cycles";
import { breedingWords } from "./describe";
import { liveFoalsOf } from "./foals";

interface Wanted {
  templateKey: string;
  /** The mare's latest event of the certificate's kind, when absent. */
  refId?: string | undefined;
  language: Language;
  timeZone: string;
}

/** What a mare's records give for the blanks of an insemination or a foaling certificate. */
export async function certificateValues(
  read: Reader,
  mareId: string,
  { templateKey, refId, language, timeZone }: Wanted,
) {
  const kind = templateKey === "insemination_cert" ? "insemination" : templateKey === "foaling_cert" && "foaling";
  const events = kind ? await eventsOfMare(read, mareId) : [];
  const event = events.findLast((each) => each.kind === kind && each.id === (refId ?? each.id));
  if (!event) return {};
  const words = breedingWords(language);
  const day = formats(language).day(dayOf(event.at, timeZone));
  if (kind === "insemination") {
    const technique = words.findings({ method: event.method, semen: event.semen });
    return { servedOn: day, stallion: event.stallionName, technique };
  }
  const cycle = cyclesOf(events).find(({ end }) => end === event);
  const foals = (await Promise.all(liveFoalsOf(event).map(({ id }) => read.get("horse", id)))).filter((foal) => !!foal);
  const described = foals.map(({ name, sex, coat }) =>
    dotted(name, sex && words.t(sex === "mare" ? "filly" : "colt"), coat),
  );
  const donor = await read.get("horse", cycle?.breedings.at(-1)?.embryoTransfer?.donorId ?? mareId);
  return {
    foaledOn: day,
    foal: described.join("; ") || words.t("stillbirth"),
    stallion: event.stallionName ?? (cycle && siringOf(cycle)?.stallionName),
    geneticDam: donor?.id === mareId ? undefined : donor?.name,
  };
}
