import { dayOf } from "@equine/domain/common/time";
import { acknowledgeOverruling, overruledStops } from "@equine/domain/schedule/rescheduling";
import { Button } from "@/components/commons/controls/Button";
import { ListRow } from "@/components/commons/lists/ListRow";
import { useClinic } from "@/context/clinic";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { summarise } from "./stopSummary";

const TEXTS = {
  attended: ["Otra persona atendió a {{title}}", "A colleague attended {{title}}"],
  moved: ["Habías movido la cita. Se queda en el {{day}}.", "You had moved the appointment. It stays on {{day}}."],
  cancelled: [
    "Habías anulado la cita. Se queda en el {{day}}.",
    "You had cancelled the appointment. It stays on {{day}}.",
  ],
  understood: ["Entendido", "Got it"],
} as const;

/** Tells the user that a stop which they moved or cancelled was attended by a colleague who had no signal. */
export const OverruledRows = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { store, viewer, clinic } = useClinic();
  const today = useToday();
  const found = useRecords(
    async (read) => {
      const stops = await overruledStops(read, viewer.userId, today, clinic.timeZone);
      return Promise.all(stops.map(async ({ stop, change }) => ({ stop: await summarise(read, stop, words), change })));
    },
    [today, words.language],
  );
  return found?.map(({ stop, change }) => (
    <ListRow
      key={stop.visitId}
      icon="calendar-alert"
      iconTint="butter"
      title={t("attended", { title: stop.title })}
      detail={t(change, { day: words.format.day(dayOf(stop.start, clinic.timeZone)) })}
      end={
        <Button
          kind="plain"
          label={t("understood")}
          onPress={() => store.save(acknowledgeOverruling(stop, viewer.userId))}
        />
      }
    />
  ));
};
