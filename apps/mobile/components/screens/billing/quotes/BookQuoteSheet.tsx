import { bookQuote } from "@equine/domain/billing/quotes";
import { addDays } from "@equine/domain/common/time";
import type { Stored } from "@equine/domain/model/entities";
import { Button } from "@/components/commons/Button";
import { DayField } from "@/components/commons/forms/DayField";
import { TimeField } from "@/components/commons/forms/TimeField";
import { Notice } from "@/components/commons/Notice";
import { Sheet } from "@/components/commons/Sheet";
import { useClinic } from "@/context/clinic";
import { useForm } from "@/hooks/useForm";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = { title: ["Citar la visita", "Book the visit"], save: ["Guardar la cita", "Save the booking"] } as const;

export const BookQuoteSheet = ({ quote, onClose }: { quote: Stored<"quote">; onClose(): void }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { store, clinic } = useClinic();
  const form = useForm({ day: addDays(useToday(), 1), time: "10:00" }, async (when) => {
    await store.save(bookQuote(quote, when, clinic.timeZone));
    onClose();
  });
  return (
    <Sheet title={t("title")} onClose={onClose}>
      <DayField form={form} name="day" shortcuts={[0, 1, 7]} />
      <TimeField form={form} name="time" />
      {form.problem && <Notice tone="alarm" text={words.problemWithField(form.problem)} />}
      <Button label={t("save")} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
};
