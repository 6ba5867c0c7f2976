import { toggled } from "@equine/domain/common/lists";
import { dayOf, instantAt, readDay, readTime } from "@equine/domain/common/time";
import { numberOrZero } from "@equine/domain/common/typedNumbers";
import { CERVIX_STATES, SCAN_ACTIONS, SIDES, TEASING, TONES } from "@equine/domain/reproduction/details";
import { extrasOf } from "@equine/domain/reproduction/entries/charging";
import {
  isFluidWorrying,
  leadingFollicle,
  nextScanHours,
  readScan,
  scanValues,
} from "@equine/domain/reproduction/entries/scanEntry";
import { cyclesOf, largestFollicle } from "@equine/domain/reproduction/mares/cycles";
import { INDUCIBLE_MM } from "@equine/domain/reproduction/mares/timings";
import { useState } from "react";
import { Answers } from "@/components/commons/controls/Answers";
import { Trend } from "@/components/commons/figures/Trend";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { StepperField } from "@/components/commons/forms/StepperField";
import { TextField } from "@/components/commons/forms/TextField";
import { TickField } from "@/components/commons/forms/TickField";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { rightNow } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { OvulationNotice } from "../mares/OvulationNotice";
import { useBreedingWords } from "../useBreeding";
import { EntryFrame } from "./EntryFrame";
import { NextScanField } from "./NextScanField";
import { numberOptions } from "./numberOptions";
import { OvaryDetails, OvaryRow } from "./OvaryFields";
import { type EntryProps, useEntryForm } from "./useEntryForm";

const TEXTS = {
  leading: ["Folículo dominante, mm", "Leading follicle, mm"],
  now: ["Ahora", "Now"],
  oedema: ["Edema uterino", "Uterine oedema"],
  before: ["antes {{oedema}}", "before: {{oedema}}"],
  scale: ["Escala de edema: de 0 a", "Oedema scale: from 0 to"],
  done: ["Hecho hoy", "Done today"],
  previous: ["Anterior, {{when}}: {{findings}}", "Previous, {{when}}: {{findings}}"],
  fluid: ["Líquido uterino, mm", "Uterine fluid, mm"],
  fluidWarning: ["Hay más líquido del normal en esta fase.", "There is more fluid than is normal at this stage."],
} as const;

/** The forms that a scan can lead straight on to. */
const AFTERWARDS = ["inseminate", "orderSemen"] as const;

const GRADED = [
  ["tone", TONES],
  ["cervix", CERVIX_STATES],
  ["teasing", TEASING],
] as const;

export const ScanForm = (entry: EntryProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const breeding = useBreedingWords();
  const dayName = useDayName();
  const { timeZone } = useClinic().clinic;
  const horseId = entry.horse.id;
  const cycle = cyclesOf(entry.earlier).at(-1);
  const [opening] = useState(() => scanValues(entry.existing, entry.earlier, rightNow()));
  const { form, next } = useEntryForm(entry, {
    initial: { ...opening, afterwards: "" as (typeof AFTERWARDS)[number] | "" },
    read: (values) => readScan(values, cycle),
    then({ afterwards }) {
      if (afterwards === "inseminate") return ["BreedingEntry", { horseId, kind: "insemination" }];
      if (afterwards === "orderSemen") return ["SemenOrderForm", { horseId }];
    },
  });
  const { values } = form;
  const scans = cycle && !cycle.end && cycle.ovulations.length === 0 ? cycle.events.filter(({ scan }) => scan) : [];
  const previous = entry.earlier.findLast(({ scan }) => scan);
  const [day, time] = [readDay(values.day), readTime(values.time)];
  const inducing = values.actions.includes("induction");
  const inducedAt =
    (scans.length > 0 && cycle?.inducedAt) || (inducing && day && time && instantAt(day, time, timeZone));
  const ovary = (side: "left" | "right") => ({
    side,
    value: values[side],
    onChange: (value: typeof values.left) => form.set(side, value),
  });
  const ovaryProblem = form.problemAt("left") ?? form.problemAt("right");
  const grades = Array.from({ length: values.oedemaScale + 1 }, (_, grade) => grade);
  const oedemaBefore = previous?.scan?.oedema !== undefined ? ` (${t("before", previous.scan)})` : "";

  const more = (
    <>
      {previous && (
        <Text variant="caption">
          {t("previous", { when: breeding.when(previous.at), findings: breeding.findings(previous) })}
        </Text>
      )}
      {SIDES.map((side) => (
        <OvaryDetails key={side} {...ovary(side)} />
      ))}
      <StepperField form={form} name="fluidMm" label={t("fluid")} step={5} />
      {isFluidWorrying(values) && <Notice tone="watch" text={t("fluidWarning")} />}
      {numberOrZero(values.fluidMm) > 0 && <TickField form={form} name="cloudy" label={breeding.t("cloudy")} />}
      {GRADED.map(([name, terms]) => (
        <ChoiceField key={name} form={form} name={name} label={breeding.t(name)} options={breeding.options(terms)} />
      ))}
      <TextField form={form} name="cysts" label={breeding.t("cysts")} />
      <ChoiceField form={form} name="actions" label={t("done")} options={breeding.options(SCAN_ACTIONS.slice(1))} />
      <ChoiceField form={form} name="oedemaScale" label={t("scale")} options={numberOptions([3, 4, 5])} />
    </>
  );
  const sizes = [
    ...scans.map((scan) => ({ label: dayName(dayOf(scan.at, timeZone)), value: largestFollicle(scan) })),
    { label: t("now"), value: leadingFollicle(values) },
  ].filter(({ value }) => value > 0);
  return (
    <EntryFrame
      entry={entry}
      form={form}
      next={values.afterwards ? undefined : next}
      extras={extrasOf(values)}
      more={more}
    >
      {sizes.length > 1 && <Trend title={t("leading")} points={sizes} threshold={INDUCIBLE_MM} />}
      {SIDES.map((side) => (
        <OvaryRow
          key={side}
          isGuess={!entry.existing && values[side].follicles[0] === opening[side].follicles[0]}
          {...ovary(side)}
          previous={previous}
          invalid={Boolean(form.problemAt(side))}
        />
      ))}
      {ovaryProblem && <Notice tone="alarm" text={words.problem(ovaryProblem)} />}
      <ChoiceField form={form} name="oedema" label={t("oedema") + oedemaBefore} options={numberOptions(grades)} />
      <Answers
        label={t("done")}
        value={[inducing ? "induction" : "", values.afterwards]}
        options={breeding.options(entry.existing ? ["induction"] : ["induction", ...AFTERWARDS])}
        onChange={(tapped) =>
          tapped === "induction"
            ? form.set("actions", toggled(values.actions, tapped))
            : form.set("afterwards", values.afterwards === tapped ? "" : tapped)
        }
      />
      {inducedAt && <OvulationNotice inducedAt={inducedAt} />}
      <NextScanField
        value={nextScanHours(values, cycle)}
        offered={inducing ? [24, 36, 48] : [6, 12, 24, 48, 96]}
        onChange={(hours) => form.set("nextScanHours", hours)}
      />
    </EntryFrame>
  );
};
