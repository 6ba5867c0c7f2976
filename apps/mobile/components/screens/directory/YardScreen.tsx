import { sortBy } from "@equine/domain/common/lists";
import { fold } from "@equine/domain/common/search";
import { destinationOf } from "@equine/domain/directory/pins";
import { dotted } from "@equine/domain/language/formats";
import { horsesAt } from "@equine/domain/schedule/booking";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { EmptyState } from "@/components/commons/EmptyState";
import { Heading } from "@/components/commons/Heading";
import { Screen } from "@/components/commons/layout/Screen";
import { AddRow } from "@/components/commons/lists/AddRow";
import { LongList } from "@/components/commons/lists/LongList";
import { Missing } from "@/components/commons/Missing";
import { Text } from "@/components/commons/Text";
import { useRings } from "@/components/screens/history/useRings";
import { useStartVisit } from "@/components/screens/visits/useStartVisit";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { ContactButtons } from "./ContactButtons";
import { HorseCard } from "./HorseCard";

const TEXTS = {
  edit: ["Editar", "Edit"],
  visit: ["Empezar visita de cuadra", "Start a yard visit"],
  book: ["Nueva cita", "New appointment"],
  protocol: ["Programar prevención", "Plan preventive care"],
  horses_one: ["1 caballo", "1 horse"],
  horses_other: ["{{count}} caballos", "{{count}} horses"],
  empty: [
    "Elige esta cuadra en la ficha de cada caballo que viva aquí.",
    "Choose this yard in the record of each horse that lives here.",
  ],
} as const;

export const YardScreen = ({ yardId }: { yardId: string }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const ringOf = useRings();
  const { startAt } = useStartVisit();
  const found = useRecords(
    async (read) => ({
      yard: await read.get("yard", yardId),
      horses: sortBy(await horsesAt(read, yardId), ({ name }) => fold(name)),
    }),
    [yardId],
  );
  if (!found?.yard) return <Missing loaded={found} />;
  const { yard, horses } = found;
  const mayPlan = horses.length > 0 && mayOpen("AppointmentForm");
  const details = [dotted(yard.address, yard.town), dotted(yard.contactName, yard.phone), yard.regaCode]
    .filter(Boolean)
    .join("\n");
  const header = (
    <>
      <Card>
        <Text variant="title" role="heading">
          {yard.name}
        </Text>
        {details ? <Text colour="muted">{details}</Text> : null}
        <ContactButtons phone={yard.phone} address={destinationOf(yard)} />
      </Card>
      {mayPlan && <AddRow icon="calendar-plus" label={t("book")} onPress={() => open("AppointmentForm", { yardId })} />}
      {mayPlan && (
        <AddRow icon="shield-check-outline" label={t("protocol")} onPress={() => open("ProtocolApply", { yardId })} />
      )}
      <Heading title={t("horses", { count: horses.length })} />
    </>
  );
  return (
    <Screen
      list
      title={words.entity("yard")}
      actions={
        mayOpen("YardForm") && (
          <Button
            iconOnly
            kind="plain"
            icon="pencil-outline"
            label={t("edit")}
            onPress={() => open("YardForm", { yardId })}
          />
        )
      }
      footer={mayPlan && <Button icon="play" label={t("visit")} onPress={() => startAt(horses)} />}
    >
      <LongList
        cards
        header={header}
        items={horses}
        keyOf={({ id }) => id}
        empty={<EmptyState picture="horses" hint={t("empty")} />}
        renderItem={(horse) => <HorseCard horse={horse} ring={ringOf(horse)} />}
      />
    </Screen>
  );
};
