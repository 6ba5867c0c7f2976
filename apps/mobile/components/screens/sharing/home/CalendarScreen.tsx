import { groupBy } from "@equine/domain/common/lists";
import { dayOf } from "@equine/domain/common/time";
import { Fragment } from "react";
import { Button } from "@/components/commons/controls/Button";
import { EmptyState } from "@/components/commons/EmptyState";
import { Heading } from "@/components/commons/Heading";
import { SectionScreen } from "@/components/commons/layout/SectionScreen";
import { useClinic } from "@/context/clinic";
import { useTexts, useWords } from "@/hooks/useWords";
import { call } from "@/services/otherApps";
import { EventCard } from "./EventCard";
import { useUpcoming } from "./useUpcoming";

const TEXTS = {
  title: ["Calendario", "Calendar"],
  empty: ["No hay citas previstas", "No appointments ahead"],
  emptyHint: ["Cuando la clínica programe una visita, la verás aquí.", "When the clinic books a visit, it shows here."],
  call: ["Llamar a la clínica", "Call the clinic"],
} as const;

export const CalendarScreen = () => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { timeZone, phone } = useClinic().clinic;
  const events = useUpcoming();
  const months = groupBy(events ?? [], ({ stop }) => format.month(dayOf(stop.start, timeZone)));
  return (
    <SectionScreen title={t("title")}>
      {events?.length === 0 && <EmptyState picture="agenda" title={t("empty")} hint={t("emptyHint")} />}
      {Array.from(months, ([month, inMonth]) => (
        <Fragment key={month}>
          <Heading title={month} />
          {inMonth.map((event) => (
            <EventCard key={event.stop.visitId} event={event} />
          ))}
        </Fragment>
      ))}
      {phone && <Button kind="outline" icon="phone-outline" label={t("call")} onPress={() => call(phone)} />}
    </SectionScreen>
  );
};
