import { dayOf, daysBetween } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import type { Patch } from "@equine/domain/model/writes";
import { mistakenEmbryos } from "@equine/domain/reproduction/bank/embryos";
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
import { useTexts, useWords } from "@/hooks/useWords";
import { EmbryoFields, embryoValues } from "../bank/EmbryoFields";
import { useBreedingWords } from "../useBreeding";
import { EntryFrame } from "./EntryFrame";
import { NextScanField } from "./NextScanField";
import { numberOptions } from "./numberOptions";
import { type EntryProps, useEntryForm } from "./useEntryForm";

const TEXTS = { mistaken: ["¿Qué embrión sobra?", "Which embryo was not found?"] } as const;

const COUNTS = [0, 1, 2, 3];

export const FlushForm = (entry: EntryProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const breeding = useBreedingWords();
  const { timeZone } = useClinic().clinic;
  const { existing, found } = entry;
  const cycle = cyclesOf(entry.earlier).at(-1);
  const zero = cycle && dayZero(cycle, timeZone);
  const age = zero && daysBetween(zero.day, dayOf(existing?.at ?? rightNow(), timeZone));
  // Embryos already on record are corrected on their own screens.
  const recorded = found.length;
  const { form } = useEntryForm(entry, {
    initial: {
      embryosFound: existing?.embryosFound ?? 1,
      embryoAgeDays: String(embryoAge.safeParse(age).data ?? USUAL_EMBRYO_AGE_DAYS),
      embryos: COUNTS.slice(1).map(() => embryoValues()),
      mistakenIds: [] as string[],
      nextScanHours: existing?.nextScanHours ?? 0,
    },
    read: ({ embryosFound, embryoAgeDays, embryos, mistakenIds, nextScanHours }) => ({
      embryosFound,
      mistakenEmbryoIds: mistakenEmbryos(found, embryosFound, mistakenIds),
      nextScanHours: nextScanHours || undefined,
      embryos: embryos.slice(recorded, embryosFound).map((embryo) => ({ ...embryo, embryoAgeDays }) as Patch<"embryo">),
    }),
  });
  const { embryosFound, nextScanHours } = form.values;
  const added = COUNTS.slice(recorded, embryosFound);
  return (
    <EntryFrame entry={entry} form={form}>
      <ChoiceField form={form} name="embryosFound" options={numberOptions(COUNTS)} />
      {embryosFound > 0 && embryosFound < recorded && (
        <ChoiceField
          form={form}
          name="mistakenIds"
          label={t("mistaken")}
          options={found.map((embryo, index) => ({
            value: embryo.id,
            label: dotted(`${words.entity("embryo")} ${index + 1}`, breeding.embryo(embryo)),
          }))}
        />
      )}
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
