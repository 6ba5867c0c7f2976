import { bookQuote } from "@equine/domain/billing/quotes/quotes";
import { addDays } from "@equine/domain/common/time";
import type { Stored } from "@equine/domain/model/entities";
import { DayField } from "@/components/commons/forms/DayField";
import { SubmitButton } from "@/components/commons/forms/SubmitButton";
import { TimeField } from "@/components/commons/forms/TimeField";
import { Sheet } from "@/components/commons/layout/Sheet";
import { useClinic } from "@/context/clinic";
import { useForm } from "@/hooks/useForm";
import { useToday } from "@/hooks/useToday";
import { useTexts } from "@/hooks/useWords";

const TEXTS = { title: ["Citar la visita", "Book the visit"], save: ["Guardar la cita", "Save the booking"] } as const;

export const BookQuoteSheet = ({ quote, onClose }: { quote: Stored<"quote">; onClose(): void }) => {
  const t = useTexts(TEXTS);
  const { store, clinic } = useClinic();
  const form = useForm({ day: addDays(useToday(), 1), time: "10:00" }, async (when) => {
    await store.save(bookQuote(quote, when, clinic.timeZone));
    onClose();
  });
  return (
    <Sheet title={t("title")} onClose={onClose}>
      <DayField form={form} name="day" shortcuts={[0, 1, 7]} />
      <TimeField form={form} name="time" />
      <SubmitButton form={form} label={t("save")} />
    </Sheet>
  );
};
