import { byId, sortBy } from "@equine/domain/common/lists";
import { SINCE_ALWAYS } from "@equine/domain/directory/ownerHistory";
import { payersOn } from "@equine/domain/directory/ownership";
import { lifeEventsOfHorse } from "@equine/domain/directory/queries";
import { dotted } from "@equine/domain/language/formats";
import { CLINICAL_READERS, holds } from "@equine/domain/model/roles";
import { update } from "@equine/domain/model/writes";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { Fact } from "@/components/commons/Fact";
import { Heading } from "@/components/commons/Heading";
import { Screen } from "@/components/commons/layout/Screen";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Missing } from "@/components/commons/Missing";
import { Notice } from "@/components/commons/Notice";
import { SoldWorkOffer } from "@/components/screens/billing/SoldWorkOffer";
import { PaperButton } from "@/components/screens/records/entries/PaperButton";
import { useClinic } from "@/context/clinic";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { MergeButton } from "./MergeButton";

const TEXTS = {
  title: ["Propiedad e historia", "Ownership and history"],
  export: ["Historia clínica en PDF", "Clinical history as a PDF"],
  earlier: ["Propietarios anteriores", "Earlier owners"],
  from: ["desde el {{day}}", "from {{day}}"],
  to: ["hasta el {{day}}", "until {{day}}"],
  record: ["Registrar un cambio", "Record a change"],
  reactivate: ["Reactivar", "Make active"],
} as const;

const EVENTS = [
  ["horseSold", "handshake-outline"],
  ["ownersChanged", "account-multiple-outline"],
  ["horseMoved", "truck-outline"],
  ["horseDied", "ribbon"],
] as const;

export const LifeScreen = ({ horseId }: { horseId: string }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const today = useToday();
  const { store, viewer } = useClinic();
  const { open } = useNavigate();
  const mayRecord = useMayOpen()("LifeEventForm");
  const found = useRecords(
    async (read) => ({
      horse: await read.get("horse", horseId),
      clients: byId(await read.list("client")),
      yards: byId(await read.list("yard")),
      shares: (await read.list("ownershipShare")).filter((share) => share.horseId === horseId),
      events: await lifeEventsOfHorse(read, horseId),
    }),
    [horseId],
  );
  if (!found?.horse) return <Missing loaded={found} />;
  const { horse, clients, yards, shares, events } = found;
  const { format } = words;
  const ownerRow = (share: { clientId: string; percent: number; from?: string; to?: string }) => {
    const client = clients.get(share.clientId);
    const { from, to } = share;
    return (
      client && (
        <ListRow
          key={`${client.id}${from}`}
          icon="account-outline"
          title={client.name}
          detail={dotted(
            from && from !== SINCE_ALWAYS && t("from", { day: format.day(from) }),
            to && t("to", { day: format.day(to) }),
          )}
          amount={`${format.number(share.percent)} %`}
          onPress={() => open("Client", { clientId: client.id })}
        />
      )
    );
  };
  const ended = sortBy(
    shares.filter(({ to }) => to && to < today),
    ({ from }) => from,
    "desc",
  );
  const held = shares.filter((share) => !ended.includes(share));
  return (
    <Screen
      title={t("title")}
      subtitle={horse.name}
      footer={holds(viewer, CLINICAL_READERS) && <PaperButton paper="history" horseId={horseId} label={t("export")} />}
    >
      {horse.status !== "active" && (
        <Notice tone="dark" text={words.value(horse.status)}>
          {mayRecord && (
            <Button
              kind="outline"
              label={t("reactivate")}
              onPress={() => store.save([update("horse", horse, { status: "active" })])}
            />
          )}
        </Notice>
      )}
      {mayRecord && <SoldWorkOffer horseId={horseId} />}
      <Card>
        <Fact label={words.field("birthDate")} value={horse.birthDate && format.day(horse.birthDate)} />
        <Fact label={words.field("coat")} value={horse.coat} />
        <Fact label={words.field("ueln")} value={horse.ueln} />
        <Fact label={words.field("yardId")} value={yards.get(horse.yardId ?? "")?.name} />
        <Fact label={words.field("foodChain")} value={words.value(horse.foodChain)} />
      </Card>
      {horse.clientId && <Heading title={words.field("owners")} />}
      {(held.length > 0 ? held : payersOn(horse, [], today)).map(ownerRow)}
      {ended.length > 0 && <Heading title={t("earlier")} />}
      {ended.map(ownerRow)}
      <RowGroup>
        {events.map(({ id, kind, date, owners, yardId = "", note }) => (
          <ListRow
            key={id}
            title={dotted(words.value(kind), format.day(date))}
            detail={dotted(...owners.map(({ clientId }) => clients.get(clientId)?.name), yards.get(yardId)?.name, note)}
            onPress={mayRecord ? () => open("LifeEventForm", { horseId, kind, eventId: id }) : undefined}
          />
        ))}
      </RowGroup>
      {mayRecord && horse.status !== "dead" && (
        <>
          <RowGroup title={t("record")}>
            {EVENTS.map(([kind, icon]) => (
              <ListRow
                key={kind}
                icon={icon}
                iconTint="blush"
                title={words.value(kind)}
                onPress={() => open("LifeEventForm", { horseId, kind })}
              />
            ))}
          </RowGroup>
        </>
      )}
      <MergeButton entity="horse" id={horseId} />
    </Screen>
  );
};
