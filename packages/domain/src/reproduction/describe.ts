// Breeding records in a line of words, for screens and papers alike.
import { unique } from "../common/lists";
import { dotted, formats } from "../language/formats";
import { type Language, say } from "../language/phrases";
import { translator } from "../language/wording";
import type { Stored } from "../model/entities";
import { DOSE_TARGETS, dosesOf } from "./bank/semen";
import type { BoardRow } from "./board/board";
import { SIDES } from "./details";
import { iggVerdict } from "./foals/foals";
import { lacksOutcome } from "./groups";
import { type Cycle, lengthOf, type ReproEvent, siringOf } from "./mares/cycles";
import { GESTATION } from "./mares/timings";
import { TERMS } from "./terms";
import { reproductionWords } from "./words";

export function breedingWords(language: Language) {
  const t = translator(TERMS, language);
  const { number } = formats(language);
  const listed = (value: keyof typeof reproductionWords.value | undefined) =>
    value && say(reproductionWords.value[value], language);
  const amount = (value: number | undefined, unit: string) => value !== undefined && `${number(value)} ${unit}`;
  /** Kept on one line, since "1 / 3 / 2" means nothing in pieces. */
  const place = (tankPlace: string | undefined) => tankPlace && t("inTank", { tankPlace }).replaceAll(" ", "\u00a0");
  const iggOf = (igg: number) => `${t(iggVerdict(igg))} (${igg} mg/dL)`;

  function ovaries(scan: NonNullable<ReproEvent["scan"]>) {
    return SIDES.map((side) => {
      const { follicles = [], soft, structure } = scan[side] ?? {};
      const parts = [follicles.join("+"), soft && t("soft"), structure && t(structure).toLowerCase()].filter(Boolean);
      return parts.length > 0 && `${t(side)} ${parts.join(" ")}`;
    });
  }

  /** `brief` keeps to what decides the next step. */
  function findings(event: Partial<ReproEvent>, brief = false): string {
    const { scan, semen, embryoTransfer, pregnancyCheck: check, birth, ejaculate, embryosFound } = event;
    const graded = (["tone", "cervix", "teasing"] as const).map(
      (name) => scan?.[name] && `${t(name)} ${t(scan[name])}`.toLowerCase(),
    );
    return dotted(
      listed(event.method),
      event.kind !== "stallionCollection" && event.stallionName,
      ...(scan ? ovaries(scan) : []),
      scan?.oedema !== undefined && t("oedemaOf", scan),
      Boolean(scan?.fluidMm) && t("fluidOf", scan),
      scan?.cloudy && t("cloudy").toLowerCase(),
      ...(brief ? [] : [...graded, scan?.cysts && `${t("cysts")}: ${scan.cysts}`]),
      ...(scan?.actions.map((action) => t(action)) ?? []),
      semen?.batch && t("batchOf", semen),
      semen?.straws !== undefined && t("straws", { count: semen.straws }),
      amount(semen?.volumeMl, "mL"),
      amount(semen?.progressive, "%"),
      semen?.deepHorn && t("deepHorn"),
      embryosFound !== undefined && t("embryos", { count: embryosFound }),
      embryoTransfer?.donorName && t("donorOf", embryoTransfer),
      embryoTransfer && t("embryoOfDays", { days: embryoTransfer.ageDays }),
      event.kind && lacksOutcome({ ...event, kind: event.kind }) && t("outcomeUnsaid"),
      check && t(check.finding),
      amount(check?.vesicleMm, "mm"),
      check?.heartbeat && t("heartbeat"),
      check?.reduced && t("reduced"),
      birth?.ease && t(birth.ease),
      ...(birth?.foals ?? []).flatMap(({ alive, sex, igg }) => [
        t(!alive ? "stillbirth" : sex === "mare" ? "filly" : sex ? "colt" : "liveborn"),
        igg !== undefined && iggOf(igg),
      ]),
      amount(ejaculate?.volumeMl, "mL"),
      ejaculate &&
        t("doses", {
          fresh: dosesOf(ejaculate, DOSE_TARGETS.ai_fresh).doses,
          chilled: dosesOf(ejaculate, DOSE_TARGETS.ai_chilled).doses,
        }),
    );
  }

  function sire(cycle: Cycle): string | undefined {
    const names = unique(cycle.breedings.map(({ stallionName }) => stallionName ?? "?"));
    return names.length === 0 || siringOf(cycle)
      ? siringOf(cycle)?.stallionName
      : `${names.join(" / ")} (${t("sireUncertain")})`;
  }

  function outcome(cycle: Cycle, timeZone: string): string {
    const days = lengthOf(cycle, timeZone);
    const reached = (day: number) => days !== undefined && days >= day;
    const loss = reached(GESTATION.viable) ? "stillbirth" : reached(GESTATION.embryonic) ? "abortion" : "embryoLoss";
    return dotted(
      t(cycle.outcome === "lost" ? loss : `outcome_${cycle.outcome}`),
      sire(cycle),
      days !== undefined && ["lost", "foaled"].includes(cycle.outcome) && t("gestation", { days }),
    );
  }

  return {
    t,
    findings,
    outcome,
    sire,
    place,
    igg: iggOf,
    kind: ({ kind }: Pick<ReproEvent, "kind">) =>
      kind === "transfer"
        ? say(reproductionWords.field.embryoTransfer, language)
        : say(reproductionWords.value[kind], language),
    state: ({ phase, day, summary }: BoardRow) =>
      dotted(t(`phase_${phase}`, { day }), phase === "pregnant" && summary.estimated && t("estimated")),
    embryo: (embryo: Stored<"embryo">) =>
      dotted(
        embryo.stallionName,
        t("embryoOfDays", { days: embryo.embryoAgeDays }),
        listed(embryo.embryoStage),
        embryo.embryoGrade !== undefined && t("gradeOf", { grade: embryo.embryoGrade }),
        embryo.embryoOrigin === "icsi" && listed("icsi"),
        place(embryo.tankPlace),
      ),
  };
}
