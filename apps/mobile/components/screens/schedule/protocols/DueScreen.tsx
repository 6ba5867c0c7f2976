import { sortBy } from "@equine/domain/common/lists";
import { dayOf } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import { coveringAppointment } from "@equine/domain/schedule/protocols/autoBooking";
import { type DueProtocol, dueProtocols, subjectOf } from "@equine/domain/schedule/protocols/protocols";
import { reminderForOwner } from "@equine/domain/schedule/reminders";
import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { EmptyState } from "@/components/commons/EmptyState";
import { Screen } from "@/components/commons/layout/Screen";
import { ListRow } from "@/components/commons/lists/ListRow";
import { LongList } from "@/components/commons/lists/LongList";
import { useClinic } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { openWhatsApp } from "@/services/otherApps";
import { DuePill, PROTOCOL_ICONS } from "./DuePill";

const TEXTS = {
  title: ["Prevención pendiente", "Preventive care due"],
  empty: [
    "No toca nada. Las vacunas y demás cuidados aparecen aquí cuando se acerca su fecha.",
    "Nothing is due. Vaccines and other care show here as their date nears.",
  ],
  booked: ["cita: {{day}}", "booked: {{day}}"],
  unbooked: ["sin cita", "not booked"],
  remind: ["Avisar a {{name}} por WhatsApp", "Remind {{name}} on WhatsApp"],
} as const;

const DueRow = ({ due }: { due: DueProtocol }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { clinic } = useClinic();
  const { open } = useNavigate();
  const dayName = useDayName();
  const today = useToday();
  const { protocol, horse } = due;
  const found = useRecords(
    async (read) => ({
      owner: await read.get("client", horse.clientId ?? ""),
      booking: await coveringAppointment(read, protocol, today, clinic.timeZone),
    }),
    [protocol.id, horse.clientId, today],
    [protocol],
  );
  const { owner, booking } = found ?? {};
  const state = booking ? t("booked", { day: dayName(dayOf(booking.start, clinic.timeZone)) }) : found && t("unbooked");
  return (
    <View className="flex-row items-center border-t border-rule pr-2">
      <View className="-mt-px flex-1">
        <ListRow
          icon={PROTOCOL_ICONS[protocol.kind]}
          iconTint="mint"
          title={dotted(horse.name, words.value(subjectOf(protocol)))}
          detail={dotted(owner?.name, state)}
          onPress={() => open("Protocol", { horseId: horse.id, protocolId: protocol.id })}
        >
          <DuePill protocol={protocol} />
        </ListRow>
      </View>
      {owner?.phone && (
        <Button
          iconOnly
          kind="plain"
          icon="whatsapp"
          label={t("remind", { name: owner.name })}
          onPress={() => openWhatsApp(owner.phone, reminderForOwner(due, clinic, owner.language))}
        />
      )}
    </View>
  );
};

export const DueScreen = () => {
  const t = useTexts(TEXTS);
  const today = useToday();
  const due = useRecords(
    async (read) => sortBy(await dueProtocols(read, today), (each) => each.due + each.horse.name),
    [today],
  );
  return (
    <Screen list title={t("title")}>
      <LongList
        items={due}
        keyOf={({ protocol }) => protocol.id}
        empty={<EmptyState picture="success" hint={t("empty")} />}
        renderItem={(each) => <DueRow due={each} />}
      />
    </Screen>
  );
};
