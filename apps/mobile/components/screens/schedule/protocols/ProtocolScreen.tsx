import { monthOf } from "@equine/domain/common/time";
import type { Stored } from "@equine/domain/model/entities";
import { update } from "@equine/domain/model/writes";
import { coveringAppointment } from "@equine/domain/schedule/protocols/autoBooking";
import { amendProtocol } from "@equine/domain/schedule/protocols/protocolEntry";
import { latestDose, markDone, subjectOf } from "@equine/domain/schedule/protocols/protocols";
import { findProtocol } from "@equine/domain/schedule/queries";
import { visitIdOf } from "@equine/domain/schedule/stops";
import { Button } from "@/components/commons/controls/Button";
import { DayField } from "@/components/commons/forms/DayField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { StepperField } from "@/components/commons/forms/StepperField";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { Row } from "@/components/commons/Row";
import { WithRecord } from "@/components/commons/WithRecord";
import { useClinic } from "@/context/clinic";
import { useDelete } from "@/hooks/useDelete";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";
import { DuePill } from "./DuePill";

const TEXTS = {
  done: ["Hecha hoy", "Done today"],
  book: ["Dar cita", "Book"],
  booked: ["Ver la cita", "See booking"],
  hint: [
    "Los servicios que anotas cuentan solos. Anota aquí lo que haya hecho otra persona.",
    "The services that you record count by themselves. Enter here what somebody else did.",
  ],
  saved: ["Prevención al día.", "Preventive care up to date."],
  remove: ["Quitar de su prevención", "Remove from its preventive care"],
  removed: ["Quitado de su prevención.", "Removed from its preventive care."],
} as const;

const ProtocolForm = ({ protocol }: { protocol: Stored<"protocol"> }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { store, clinic } = useClinic();
  const { back, replace } = useNavigate();
  const deleteRecord = useDelete();
  const today = useToday();
  const { id, horseId, lastDone, courseDays, unstarted } = protocol;
  const { horse, booking } =
    useRecords(
      async (read) => ({
        horse: await read.get("horse", horseId),
        booking: await coveringAppointment(read, protocol, today, clinic.timeZone),
      }),
      [id, today],
      [protocol],
    ) ?? {};
  const form = useRecordForm({
    draft: `protocol/${id}`,
    initial: {
      lastDone: latestDose(protocol) ?? "",
      intervalDays: String(protocol.intervalDays),
      leadDays: String(protocol.leadDays),
    },
    act: (_, changed) => amendProtocol(protocol, changed),
    onSaved: back,
  });
  const doneToday = async () => {
    await store.save([markDone(protocol, today)]);
    back();
    showDone(t("saved"), () =>
      store.save(async (read) => {
        const current = await findProtocol(read, id);
        return current ? [update("protocol", current, { lastDone, courseDays, unstarted })] : [];
      }),
    );
  };
  return (
    <FormScreen form={form} title={words.value(subjectOf(protocol))} subtitle={horse?.name}>
      <DuePill protocol={protocol} />
      <Row>
        <Button
          grow
          kind="outline"
          icon="check"
          label={t("done")}
          disabled={latestDose(protocol) === today}
          onPress={doneToday}
        />
        <Button
          grow
          kind="outline"
          icon="calendar-plus"
          label={t(booking ? "booked" : "book")}
          onPress={() =>
            booking
              ? replace("Visit", { month: monthOf(booking.start), visitId: visitIdOf(booking) })
              : replace("AppointmentForm", { horseId, protocolId: id })
          }
        />
      </Row>
      <DayField form={form} name="lastDone" hint={t("hint")} />
      <StepperField form={form} name="intervalDays" min={1} step={7} />
      <StepperField form={form} name="leadDays" />
      <MenuAction
        danger
        icon="delete-outline"
        label={t("remove")}
        onPress={() => deleteRecord("protocol", protocol, t("removed"))}
      />
    </FormScreen>
  );
};

export const ProtocolScreen = ({ protocolId }: { protocolId: string }) => (
  <WithRecord id={protocolId} query={findProtocol}>
    {(protocol) => protocol && <ProtocolForm protocol={protocol} />}
  </WithRecord>
);
