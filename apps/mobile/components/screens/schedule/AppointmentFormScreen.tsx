import { unique } from "@equine/domain/common/lists";
import { addMinutes, monthOf, wallClock } from "@equine/domain/common/time";
import type { Stored } from "@equine/domain/model/entities";
import { horseIdsAt, saveStop } from "@equine/domain/schedule/booking";
import { itemFor } from "@equine/domain/schedule/protocols/autoBooking";
import { findProtocol } from "@equine/domain/schedule/queries";
import { findStop, membersOf, type Stop } from "@equine/domain/schedule/stops";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { DayField } from "@/components/commons/forms/DayField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { PickerField } from "@/components/commons/forms/PickerField";
import { TextField } from "@/components/commons/forms/TextField";
import { TimeField } from "@/components/commons/forms/TimeField";
import { Missing } from "@/components/commons/Missing";
import { HorsesField } from "@/components/screens/directory/HorsesField";
import { useCatalogOptions } from "@/components/screens/visits/CatalogSheet";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { rightNow } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";
import { useVets } from "./useVets";

const TEXTS = {
  title: ["Nueva cita", "New appointment"],
  edit: ["Cambiar la cita", "Change the appointment"],
  booked: ["Cita guardada.", "Appointment saved."],
  anyone: ["Cualquiera", "Anyone"],
} as const;
const DURATIONS = [15, 30, 60, 120, 240];

interface AppointmentFormProps {
  draft: string;
  stop: Stop | undefined;
  horseIds: string[];
  day: string | undefined;
  /** The protocol that a new appointment is for, and the service that fulfils it. */
  purpose?: { kind: Stored<"protocol">["kind"]; itemId?: string };
}

const AppointmentForm = ({ draft, stop, horseIds, day, purpose }: AppointmentFormProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { timeZone } = useClinic().clinic;
  const { back } = useNavigate();
  const vets = useVets();
  const members = stop ? membersOf(stop) : [];
  const planned = unique(members.flatMap(({ plannedItemIds = [] }) => plannedItemIds));
  const catalog = useCatalogOptions(planned);
  const [first] = members;
  const when = wallClock(stop?.start ?? addMinutes(rightNow(), 60), timeZone);
  const form = useRecordForm({
    draft,
    initial: {
      horseIds: stop ? unique(members.map(({ horseId }) => horseId)) : horseIds,
      day: day ?? when.day,
      time: stop ? when.time : `${when.time.slice(0, 2)}:00`,
      durationMin: first?.durationMin ?? (horseIds.length > 2 ? 60 : 30),
      type: first?.dueOn ? "" : (first?.type ?? (purpose && !purpose.itemId ? words.value(purpose.kind) : "")),
      plannedItemIds: purpose?.itemId ? [purpose.itemId] : planned,
      assigneeId: first?.assigneeId ?? "",
    },
    act: (booking, changed) => (read) => saveStop(read, stop, booking, changed, timeZone),
    onSaved: () => (showDone(t("booked")), back()),
  });
  const durations = unique([...DURATIONS, form.values.durationMin]).sort((a, b) => a - b);
  return (
    <FormScreen form={form} title={t(stop ? "edit" : "title")}>
      <HorsesField form={form} name="horseIds" />
      <DayField form={form} name="day" shortcuts={[0, 1, 7]} />
      <TimeField form={form} name="time" />
      <ChoiceField
        form={form}
        name="durationMin"
        options={durations.map((value) => ({ value, label: String(value) }))}
      />
      <PickerField form={form} name="plannedItemIds" options={catalog} />
      {vets.length > 0 && (
        <ChoiceField form={form} name="assigneeId" options={[{ value: "", label: t("anyone") }, ...vets]} />
      )}
      <TextField form={form} name="type" />
    </FormScreen>
  );
};

export type AppointmentParams = Partial<
  Record<"horseId" | "yardId" | "protocolId" | "day" | "visitId" | "month", string>
>;

export const AppointmentFormScreen = ({ horseId, yardId, protocolId, day, visitId, month = "" }: AppointmentParams) => {
  const found = useRecords(
    async (read) => {
      const protocol = await findProtocol(read, protocolId ?? "");
      return {
        stop: visitId ? await findStop(read, visitId, monthOf(month)) : undefined,
        horseIds: horseId ? [horseId] : await horseIdsAt(read, yardId),
        purpose: protocol && { kind: protocol.kind, itemId: itemFor(await read.list("catalogItem"), protocol)?.id },
      };
    },
    [horseId, yardId, protocolId, visitId, month],
  );
  if (!found || (visitId && !found.stop)) return <Missing loaded={found} />;
  const draft = `appointment/${visitId ?? protocolId ?? horseId ?? yardId ?? day}`;
  return <AppointmentForm {...found} day={day} draft={draft} />;
};
