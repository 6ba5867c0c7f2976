import { dayOf, daysBetween } from "@equine/domain/common/time";
import type { Patch } from "@equine/domain/model/writes";
import { EMBRYO_AGES, embryoAge } from "@equine/domain/reproduction/details";
import { cyclesOf, dayZero } from "@equine/domain/reproduction/mares/cycles";
import { USUAL_EMBRYO_AGE_DAYS } from "@equine/domain/reproduction/mares/timings";
import { Card } from "@/components/commons/Card";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { StepperField } from "@/components/commons/forms/StepperField";
import { Heading } from "@/components/commons/Heading";
import { listEntryForm } from "@/components/screens/visits/listEntryForm";
import { useClinic } from "@/context/clinic";
import { rightNow } from "@/hooks/useToday";
import { useWords } from "@/hooks/useWords";
import { EmbryoFields, embryoValues } from "../bank/EmbryoFields";
import { EntryFrame } from "./EntryFrame";
import { NextScanField } from "./NextScanField";
import { numberOptions } from "./numberOptions";
import { type EntryProps, useEntryForm } from "./useEntryForm";

const COUNTS = [0, 1, 2, 3];

export const FlushForm = (entry: EntryProps) => {
  const words = useWords();
  const { timeZone } = useClinic().clinic;
  const { existing } = entry;
  const cycle = cyclesOf(entry.earlier).at(-1);
  const zero = cycle && dayZero(cycle, timeZone);
  const age = zero && daysBetween(zero.day, dayOf(existing?.at ?? rightNow(), timeZone));
  // Embryos already on record are corrected on their own screens.
  const recorded = existing?.embryosFound ?? 0;
  const { form } = useEntryForm(entry, {
    initial: {
      embryosFound: existing?.embryosFound ?? 1,
      embryoAgeDays: String(embryoAge.safeParse(age).data ?? USUAL_EMBRYO_AGE_DAYS),
      embryos: COUNTS.slice(1).map(() => embryoValues()),
      nextScanHours: existing?.nextScanHours ?? 0,
    },
    read: ({ embryosFound, embryoAgeDays, embryos, nextScanHours }) => ({
      embryosFound,
      nextScanHours: nextScanHours || undefined,
      embryos: embryos.slice(recorded, embryosFound).map((embryo) => ({ ...embryo, embryoAgeDays }) as Patch<"embryo">),
    }),
  });
  const { embryosFound, nextScanHours } = form.values;
  const added = COUNTS.slice(recorded, embryosFound);
  return (
    <EntryFrame entry={entry} form={form}>
      <ChoiceField form={form} name="embryosFound" options={numberOptions(COUNTS)} />
      {added.length > 0 && <StepperField form={form} name="embryoAgeDays" {...EMBRYO_AGES} />}
      {added.map((index) => (
        <Card key={index}>
          <Heading title={`${words.entity("embryo")} ${index + 1}`} />
          <EmbryoFields form={listEntryForm(form, "embryos", index)} />
        </Card>
      ))}
      <NextScanField value={nextScanHours} offered={[96, 168]} onChange={(hours) => form.set("nextScanHours", hours)} />
    </EntryFrame>
  );
};
