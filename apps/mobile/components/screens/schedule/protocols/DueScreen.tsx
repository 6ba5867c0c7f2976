import { Listing } from "@/components/commons/table/Listing";
import type { Column } from "@/components/commons/table/columns";
import { IconTile } from "@/components/commons/IconTile";
import type { Stored } from "@equine/domain/model/entities";
import { sortBy } from "@equine/domain/common/lists";
import { type Day, dayOf } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import { coveringAppointment } from "@equine/domain/schedule/protocols/autoBooking";
import { type DueProtocol, dueProtocols, subjectOf } from "@equine/domain/schedule/protocols/protocols";
import { reminderForOwner } from "@equine/domain/schedule/reminders";
import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { EmptyState } from "@/components/commons/EmptyState";
import { Screen } from "@/components/commons/layout/Screen";
import { ListRow } from "@/components/commons/lists/ListRow";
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
  due: ["Le toca", "Due"],
  booked: ["cita: {{day}}", "booked: {{day}}"],
  unbooked: ["sin cita", "not booked"],
  remind: ["Avisar a {{name}} por WhatsApp", "Remind {{name}} on WhatsApp"],
} as const;

type DueRow = DueProtocol & { owner: Stored<"client"> | undefined; bookedFor: Day | undefined };

const RemindButton = ({ owner, ...due }: DueRow) => {
  const t = useTexts(TEXTS);
  const { clinic } = useClinic();
  return owner?.phone ? (
    <Button
      iconOnly
      kind="plain"
      icon="whatsapp"
      label={t("remind", { name: owner.name })}
      onPress={() => openWhatsApp(owner.phone, reminderForOwner(due, clinic, owner.language))}
    />
  ) : null;
};

export const DueScreen = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { timeZone } = useClinic().clinic;
  const { open } = useNavigate();
  const dayName = useDayName();
  const today = useToday();
  const rows = useRecords(
    async (read): Promise<DueRow[]> =>
      Promise.all(
        sortBy(await dueProtocols(read, today), (each) => each.due + each.horse.name).map(async (each) => {
          const booking = await coveringAppointment(read, each.protocol, today, timeZone);
          const owner = await read.get("client", each.horse.clientId ?? "");
          return { ...each, owner, bookedFor: booking && dayOf(booking.start, timeZone) };
        }),
      ),
    [today, timeZone],
  );
  const show = ({ horse, protocol }: DueRow) => open("Protocol", { horseId: horse.id, protocolId: protocol.id });
  const careOf = ({ protocol }: DueRow) => words.value(subjectOf(protocol));
  const tileOf = ({ protocol }: DueRow) => <IconTile icon={PROTOCOL_ICONS[protocol.kind]} tint="mint" />;
  const bookingOf = ({ bookedFor }: DueRow) => (bookedFor ? t("booked", { day: dayName(bookedFor) }) : t("unbooked"));
  const columns: Column<DueRow>[] = [
    {
      title: words.entity("horse"),
      share: 1.4,
      start: tileOf,
      cell: ({ horse }) => horse.name,
      detail: careOf,
      sortKey: ({ horse }) => horse.name,
    },
    {
      title: t("due"),
      share: 1.2,
      cell: ({ protocol }) => <DuePill protocol={protocol} />,
      sortKey: ({ due }) => due,
    },
    { title: words.entity("appointment"), cell: bookingOf, sortKey: ({ bookedFor }) => bookedFor },
    {
      title: words.entity("client"),
      share: 1.4,
      start: (row) => <RemindButton {...row} />,
      cell: ({ owner }) => owner?.name,
      sortKey: ({ owner }) => owner?.name,
    },
  ];
  return (
    <Screen list width="whole" title={t("title")}>
      <Listing
        label={t("title")}
        rows={rows}
        keyOf={({ protocol }) => protocol.id}
        columns={columns}
        onOpen={show}
        empty={<EmptyState picture="success" hint={t("empty")} />}
        renderRow={(row) => (
          <View className="flex-row items-center border-t border-rule pr-2">
            <View className="-mt-px flex-1">
              <ListRow
                start={tileOf(row)}
                title={dotted(row.horse.name, careOf(row))}
                detail={dotted(row.owner?.name, bookingOf(row))}
                onPress={() => show(row)}
              >
                <DuePill protocol={row.protocol} />
              </ListRow>
            </View>
            <RemindButton {...row} />
          </View>
        )}
      />
    </Screen>
  );
};
