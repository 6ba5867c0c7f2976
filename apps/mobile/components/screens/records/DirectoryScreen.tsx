import { byId, sortBy } from "@equine/domain/common/lists";
import { fold, matcher } from "@equine/domain/common/search";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import type { Reader } from "@equine/domain/model/rules";
import { useState } from "react";
import { View } from "react-native";
import { AddRow } from "@/components/commons/AddRow";
import { Choice } from "@/components/commons/Choice";
import { EmptyState } from "@/components/commons/EmptyState";
import { ListRow } from "@/components/commons/ListRow";
import { LongList } from "@/components/commons/LongList";
import { PendingMark } from "@/components/commons/PendingMark";
import { SearchBox } from "@/components/commons/SearchBox";
import { SectionScreen } from "@/components/commons/SectionScreen";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import type { Nameable } from "@/hooks/useRecordOptions";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";
import { pastelOf } from "@/utils/pastel";
import { HorseCard } from "./HorseCard";
import { useRings } from "./useRings";

const TEXTS = {
  horse: ["Caballos", "Horses"],
  client: ["Clientes", "Clients"],
  yard: ["Cuadras", "Yards"],
  search: ["Nombre, teléfono o chip", "Name, phone or chip"],
  horseAdd: ["Añadir caballo", "Add horse"],
  clientAdd: ["Añadir cliente", "Add client"],
  yardAdd: ["Añadir cuadra", "Add yard"],
  empty: [
    "Aún no hay nada aquí. Basta un nombre para empezar.",
    "There is nothing here yet. A name is enough to start.",
  ],
  noMatch: ["Nada coincide con lo que has escrito.", "Nothing matches what you typed."],
} as const;

const KINDS = {
  horse: { form: "HorseForm", icon: "horse-variant" },
  client: { form: "ClientForm", icon: "account-outline" },
  yard: { form: "YardForm", icon: "barn" },
} as const;

interface Entry {
  id: string;
  name: string;
  detail: string;
  digits?: string;
  horse?: Stored<"horse">;
}

async function entriesOf(read: Reader, kind: Nameable): Promise<Entry[]> {
  if (kind !== "horse") {
    return (await read.list(kind)).map(({ id, name, phone, address }) => ({
      id,
      name,
      detail: dotted(phone, address),
      digits: phone?.replace(/\D/g, ""),
    }));
  }
  const [clients, yards] = [byId(await read.list("client")), byId(await read.list("yard"))];
  return (await read.list("horse")).map((horse) => {
    const { id, name, chipNo, clientId = "", yardId = "" } = horse;
    return { id, name, horse, digits: chipNo, detail: dotted(clients.get(clientId)?.name, yards.get(yardId)?.name) };
  });
}

export const DirectoryScreen = () => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const ringOf = useRings();
  const [kind, setKind] = useState<Nameable>("horse");
  const [query, setQuery] = useState("");
  const entries = useRecords(async (read) => sortBy(await entriesOf(read, kind), ({ name }) => fold(name)), [kind]);
  const matches = matcher(query);
  const { form, icon } = KINDS[kind];
  const openEntry = (id: string) =>
    kind === "client" ? open("Client", { clientId: id }) : mayOpen("YardForm") && open("YardForm", { yardId: id });
  return (
    <SectionScreen list title={t(kind)}>
      <View className="gap-2.5 px-4 pb-2.5">
        <SearchBox label={t("search")} value={query} onChange={setQuery} />
        <Choice
          label={t(kind)}
          value={kind}
          onChange={setKind}
          options={(["horse", "client", "yard"] as const).map((value) => ({ value, label: t(value) }))}
        />
      </View>
      <LongList
        key={kind}
        items={entries?.filter(({ name, detail, digits = "" }) => matches(`${name} ${detail} ${digits}`))}
        keyOf={({ id }) => id}
        header={mayOpen(form) && <AddRow icon={icon} label={t(`${kind}Add`)} onPress={() => open(form, {})} />}
        empty={<EmptyState hint={t(query ? "noMatch" : "empty")} />}
        renderItem={({ id, name, detail, horse }) =>
          horse ? (
            <HorseCard horse={horse} ring={ringOf(horse)} detail={detail} />
          ) : (
            <ListRow
              icon={icon}
              iconTint={pastelOf(id)}
              title={name}
              detail={detail}
              end={<PendingMark entity={kind} id={id} />}
              onPress={() => openEntry(id)}
            />
          )
        }
      />
    </SectionScreen>
  );
};
