import { chargesOfLine } from "@equine/domain/billing/serviceLines";
import { grossOf } from "@equine/domain/billing/totals";
import { sortBy } from "@equine/domain/common/lists";
import { wallClock } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import { findStop } from "@equine/domain/schedule/stops";
import { cancelStop, finishVisit, linesOfStop, reinstateStop, startVisit } from "@equine/domain/schedule/visits";
import { Fragment, useState } from "react";
import { AddRow } from "@/components/commons/AddRow";
import { Button } from "@/components/commons/Button";
import { Fact } from "@/components/commons/Fact";
import { Missing } from "@/components/commons/Missing";
import { Screen } from "@/components/commons/Screen";
import { useClinic } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { rightNow } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { ChargesToInvoice } from "../billing/ChargesToInvoice";
import { HorseCard } from "../records/HorseCard";
import { TimelineRow } from "../records/TimelineRow";
import { useRings } from "../records/useRings";
import { CatalogSheet } from "./CatalogSheet";
import { summarise } from "./stopSummary";

const TEXTS = {
  start: ["Empezar visita", "Start visit"],
  finish: ["Terminar visita", "Finish visit"],
  cancel: ["Anular la cita", "Cancel the appointment"],
  reinstate: ["Recuperar la cita", "Reinstate the appointment"],
  add: ["Añadir servicio", "Add service"],
  total: ["Total con IVA", "Total with VAT"],
} as const;

export const VisitScreen = ({ month, visitId }: { month: string; visitId: string }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { store, clinic } = useClinic();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const dayName = useDayName();
  const ringOf = useRings();
  const [addingTo, setAddingTo] = useState<string>();
  const found = useRecords(
    async (read) => {
      const stop = await findStop(read, visitId, month);
      const lines = stop ? sortBy(await linesOfStop(read, stop), ({ at }) => at) : [];
      const charges = await Promise.all(lines.map((line) => chargesOfLine(read, line)));
      return { stop: stop && (await summarise(read, stop)), lines, charges: charges.flat() };
    },
    [month, visitId],
  );
  if (!found?.stop) return <Missing loaded={found} />;
  const { stop, lines, charges } = found;
  const { status } = stop;
  const { day, time } = wallClock(stop.start, clinic.timeZone);
  const hasBegun = status === "in_progress" || status === "done";

  const footer = {
    scheduled: (
      <Button icon="play" label={t("start")} onPress={() => store.save((read) => startVisit(read, stop, rightNow()))} />
    ),
    in_progress: (
      <>
        {lines.length > 0 && <Fact label={t("total")} value={words.format.money(grossOf(lines))} />}
        <Button label={t("finish")} onPress={() => store.save((read) => finishVisit(read, stop, rightNow()))} />
      </>
    ),
    done: undefined,
    cancelled: <Button kind="outline" label={t("reinstate")} onPress={() => store.save(reinstateStop(stop))} />,
  }[status];

  return (
    <Screen
      title={stop.title}
      subtitle={dotted(words.value(status), `${dayName(day)} ${time}`, stop.appointments[0].type)}
      footer={footer}
    >
      {status === "done" && <ChargesToInvoice charges={charges} />}
      {stop.horses.map((horse) => (
        <Fragment key={horse.id}>
          <HorseCard horse={horse} ring={ringOf(horse)} />
          {lines
            .filter(({ horseId }) => horseId === horse.id)
            .map((line) => (
              <TimelineRow key={line.id} item={{ entity: "serviceLine", record: line, at: line.at }} />
            ))}
          {hasBegun && mayOpen("Service") && (
            <AddRow icon="stethoscope" label={t("add")} onPress={() => setAddingTo(horse.id)} />
          )}
        </Fragment>
      ))}
      {status !== "cancelled" && status !== "done" && lines.length === 0 && (
        <Button kind="plain" label={t("cancel")} onPress={() => store.save(cancelStop(stop))} />
      )}
      {addingTo && (
        <CatalogSheet
          onClose={() => setAddingTo(undefined)}
          onPick={(itemId) => open("Service", { horseId: addingTo, visitId, itemId })}
        />
      )}
    </Screen>
  );
};
