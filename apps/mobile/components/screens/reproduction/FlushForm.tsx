import { dayOf, daysBetween } from "@equine/domain/common/time";
import type { Patch } from "@equine/domain/model/writes";
import { cyclesOf, dayZero } from "@equine/domain/reproduction/cycles";
import { Card } from "@/components/commons/Card";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { StepperField } from "@/components/commons/forms/StepperField";
import { Heading } from "@/components/commons/Heading";
import { useClinic } from "@/context/clinic";
import { rightNow } from "@/hooks/useToday";
import { useWords } from "@/hooks/useWords";
import { EmbryoFields, embryoValues } from "./EmbryoFields";
import { EntryFrame } from "./EntryFrame";
import { itemForm } from "./formParts";
import { numbered } from "./useBreeding";
import { type EntryProps, useEntryForm } from "./useEntryForm";

const COUNTS = [0, 1, 2, 3];
const USUAL_AGE_DAYS = 8;

export const FlushForm = (entry: EntryProps) => {
  const words = useWords();
  const { timeZone } = useClinic().clinic;
  const cycle = cyclesOf(entry.earlier).at(-1);
  const zero = cycle && dayZero(cycle, timeZone);
  const age = zero && daysBetween(zero.day, dayOf(rightNow(), timeZone));
  const { form } = useEntryForm(entry, {
    initial: {
      embryosFound: entry.existing?.embryosFound ?? 1,
      embryoAgeDays: String(age && age >= 5 && age <= 12 ? age : USUAL_AGE_DAYS),
      embryos: COUNTS.slice(1).map(() => embryoValues()),
    },
    read: ({ embryosFound, embryoAgeDays, embryos }) => ({
      embryosFound,
      embryos: embryos.slice(0, embryosFound).map((embryo) => ({ ...embryo, embryoAgeDays }) as Patch<"embryo">),
    }),
  });
  const found = entry.existing ? [] : form.values.embryos.slice(0, form.values.embryosFound);
  return (
    <EntryFrame entry={entry} form={form}>
      <ChoiceField form={form} name="embryosFound" options={numbered(COUNTS)} />
      {found.length > 0 && <StepperField form={form} name="embryoAgeDays" min={5} max={12} />}
      {found.map((embryo, index) => (
        <Card key={index}>
          <Heading title={`${words.entity("embryo")} ${index + 1}`} />
          <EmbryoFields form={itemForm(form, "embryos", embryo, index)} />
        </Card>
      ))}
    </EntryFrame>
  );
};
