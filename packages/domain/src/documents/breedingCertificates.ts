// What a mare's records give for the blanks of her certificates and her report.
import { unique } from "../common/lists";
import { dayOf } from "../common/time";
import type { BlankValues } from "../documents/blanks";
import { dotted, formats } from "../language/formats";
import type { Language } from "../language/phrases";
import type { Reader } from "../model/rules";
import { breedingWords } from "../reproduction/describe";
import { foalRecordsOf } from "../reproduction/foals/foals";
import { cyclesOf, eventsOfMare, type ReproEvent, seasonOf } from "../reproduction/mares/cycles";

interface Wanted {
  templateKey: string;
  /** The mare's latest event of the certificate's kind, when absent. */
  refId?: string | undefined;
  language: Language;
  timeZone: string;
}

const KINDS: Record<string, ReproEvent["kind"] | undefined> = {
  insemination_cert: "insemination",
  foaling_cert: "foaling",
};

export async function certificateValues(read: Reader, mareId: string, wanted: Wanted): Promise<BlankValues> {
  const { templateKey, refId, language, timeZone } = wanted;
  const cycles = cyclesOf(await eventsOfMare(read, mareId));
  const latest = cycles.at(-1);
  if (templateKey === "breeding_report") return { fromSeason: latest && String(seasonOf(latest)) };
  const isWanted = ({ kind, id }: ReproEvent) => kind === KINDS[templateKey] && id === (refId ?? id);
  const cycle = cycles.findLast(({ events }) => events.some(isWanted));
  if (!cycle) return {};

  const words = breedingWords(language);
  const dayIn = ({ at }: ReproEvent) => formats(language).day(dayOf(at, timeZone));
  const { breedings, end } = cycle;
  if (templateKey === "insemination_cert" || !end) {
    // Any insemination of the cycle may be the one that held, so the certificate leaves none out.
    return {
      servedOn: unique(breedings.map(dayIn)).join(", "),
      stallion: words.sire(cycle),
      technique: unique(breedings.map(({ method, semen }) => words.findings({ method, semen }))).join("; "),
    };
  }
  const foals = (await foalRecordsOf(read, end)).map(({ name, sex, coat }) =>
    dotted(name, sex && words.t(sex === "mare" ? "filly" : "colt"), coat),
  );
  const transfer = breedings.findLast(({ kind }) => kind === "transfer");
  const { donorId = "", donorName } = transfer?.embryoTransfer ?? {};
  return {
    foaledOn: dayIn(end),
    foal: foals.join("; ") || words.t("stillbirth"),
    stallion: end.stallionName ?? words.sire(cycle),
    geneticDam: transfer && ((await read.get("horse", donorId))?.name ?? donorName ?? words.t("unknownDonor")),
  };
}
