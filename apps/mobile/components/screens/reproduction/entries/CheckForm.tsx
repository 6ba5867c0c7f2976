import { checkDetails, FINDINGS, SIDES } from "@equine/domain/reproduction/details";
import { extrasOf } from "@equine/domain/reproduction/entries/charging";
import { parseBreedingForm } from "@equine/domain/reproduction/entries/parseBreedingForm";
import { cyclesOf } from "@equine/domain/reproduction/mares/cycles";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { StepperField } from "@/components/commons/forms/StepperField";
import { TextField } from "@/components/commons/forms/TextField";
import { TickField } from "@/components/commons/forms/TickField";
import { Notice } from "@/components/commons/Notice";
import { useTexts, useWords } from "@/hooks/useWords";
import { textsOf } from "@/utils/formValues";
import { useBreedingWords } from "../useBreeding";
import { EntryFrame } from "./EntryFrame";
import { NextScanField } from "./NextScanField";
import { type EntryProps, useEntryForm } from "./useEntryForm";

const TEXTS = {
  vesicleMm: ["Vesícula, mm", "Vesicle, mm"],
  side: ["Cuerno", "Horn"],
  daysPregnant: ["Días de gestación estimados", "Estimated days pregnant"],
  undated: [
    "No consta la cubrición: con esto se calcula el parto.",
    "No breeding is on record: this dates the foaling.",
  ],
  twins: [
    "Conviene reducir antes del día 16. Se cita la reducción para hoy, si no está hecha, y una revisión en 2 días.",
    "Reduce before day 16. Unless done, the reduction is booked for today, with a recheck in 2 days.",
  ],
} as const;

export const CheckForm = (entry: EntryProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const breeding = useBreedingWords();
  const check = entry.existing?.pregnancyCheck;
  const cycle = cyclesOf(entry.earlier).at(-1);
  const isDated = cycle && !cycle.end && (cycle.outcome !== "unbred" || cycle.ovulations.length > 0);
  const cysts = entry.earlier.findLast(({ scan }) => scan?.cysts)?.scan?.cysts;
  const { form, next } = useEntryForm(entry, {
    initial: {
      ...textsOf(check, ["finding", "vesicleMm", "side", "daysPregnant"]),
      heartbeat: check?.heartbeat ?? false,
      reduced: check?.reduced ?? false,
      nextScanHours: entry.existing?.nextScanHours ?? 0,
    },
    read: (values) => ({
      pregnancyCheck: parseBreedingForm(
        checkDetails,
        ["pregnant", "twins"].includes(values.finding) ? values : { finding: values.finding },
      ),
      nextScanHours: values.finding === "empty" ? values.nextScanHours || undefined : undefined,
    }),
  });
  const { finding, nextScanHours } = form.values;
  const isPositive = finding === "pregnant" || finding === "twins";
  return (
    <EntryFrame
      entry={entry}
      form={form}
      next={next}
      extras={isPositive ? extrasOf(form.values) : []}
      more={<ChoiceField form={form} name="side" label={t("side")} options={SIDES} />}
    >
      {cycle?.outcome === "bred" && cycle.ovulations.length > 1 && (
        <Notice tone="watch" text={breeding.t("lookForTwins")} />
      )}
      {cysts && <Notice text={`${breeding.t("cysts")}: ${cysts}`} />}
      <ChoiceField form={form} name="finding" label={words.field("result")} options={breeding.options(FINDINGS)} />
      {finding === "twins" && <Notice tone="alarm" text={t("twins")} />}
      {(finding === "twins" || (isPositive && cycle?.twins)) && (
        <TickField form={form} name="reduced" label={breeding.t("reduced")} />
      )}
      {finding === "empty" && cycle?.outcome === "pregnant" && (
        <Notice tone="watch" text={breeding.t("cancelsTheRest")} />
      )}
      {finding === "empty" && (
        <NextScanField
          value={nextScanHours}
          offered={[24, 48, 96]}
          onChange={(hours) => form.set("nextScanHours", hours)}
        />
      )}
      {isPositive && (
        <>
          {!isDated && (
            <TextField form={form} name="daysPregnant" kind="digits" label={t("daysPregnant")} hint={t("undated")} />
          )}
          <StepperField form={form} name="vesicleMm" label={t("vesicleMm")} min={10} />
          <TickField form={form} name="heartbeat" label={breeding.t("heartbeat")} />
        </>
      )}
    </EntryFrame>
  );
};
