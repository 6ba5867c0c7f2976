import { matcher } from "@equine/domain/common/search";
import { monthOf, wallClock } from "@equine/domain/common/time";
import { compareFields } from "@equine/domain/describing/description";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { ENTITY_NAMES, isEntityName } from "@equine/domain/registry/entities";
import { auditEntriesCovering } from "@equine/domain/team/queries";
import { useState } from "react";
import { MonthStepper } from "@/components/commons/dates/MonthStepper";
import { EmptyState } from "@/components/commons/EmptyState";
import { Screen } from "@/components/commons/layout/Screen";
import { Sheet } from "@/components/commons/layout/Sheet";
import { Finder, type Search } from "@/components/commons/lists/Finder";
import { ListRow } from "@/components/commons/lists/ListRow";
import { LongList } from "@/components/commons/lists/LongList";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { Comparison } from "../sync/Comparison";

const TEXTS = {
  title: ["Auditoría", "Audit log"],
  search: ["Nombre o número", "Name or number"],
  nothing: [
    "No hay cambios así en este mes. Prueba con otro mes u otro filtro.",
    "There are no such changes in this month. Try another month or filter.",
  ],
} as const;

const ICONS = { create: "plus", update: "pencil-outline", delete: "minus" } as const;

type Entry = Stored<"auditLog">;

const EntryDetail = ({ entry: { id, entity, before, after } }: { entry: Entry }) => {
  const words = useWords();
  const { timeZone } = useClinic().clinic;
  const versions = [before, after].filter((version) => version !== undefined);
  const rows = useRecords(
    async (read) =>
      isEntityName(entity)
        ? compareFields(entity, Object.keys({ ...before, ...after }), versions, {
            read,
            language: words.language,
            timeZone,
          })
        : [],
    [id],
    [entity, before, after],
  );
  return <Comparison rows={rows ?? []} headings={[words.field("before"), words.field("after")]} />;
};

export const AuditScreen = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { timeZone } = useClinic().clinic;
  const [first, setFirst] = useState(`${monthOf(useToday())}-01`);
  const [search, setSearch] = useState<Search<string>>({ query: "" });
  const [opened, setOpened] = useState<{ entry: Entry; title: string; detail: string }>();

  const rows = useRecords(
    async (read) => {
      return (await auditEntriesCovering(read, first)).flatMap((entry) => {
        const { day, time } = wallClock(entry.at, timeZone);
        const title = dotted(
          isEntityName(entry.entity) && words.entity(entry.entity),
          entry.title,
          words.value(entry.action),
        );
        return monthOf(day) === monthOf(first)
          ? { entry, title, detail: dotted(`${words.format.dayAndMonth(day)} ${time}`, entry.userName) }
          : [];
      });
    },
    [first, words.language],
  );
  const { query, kind } = search;
  const matches = matcher(query);
  const kinds = ENTITY_NAMES.filter((entity) => entity === kind || rows?.some(({ entry }) => entry.entity === entity));
  return (
    <Screen list title={t("title")}>
      <LongList
        header={
          <>
            <MonthStepper value={first} onChange={setFirst} />
            <Finder
              label={t("search")}
              kinds={kinds.map((value) => ({ value, label: words.entity(value) }))}
              value={search}
              onChange={setSearch}
            />
          </>
        }
        items={rows?.filter(
          ({ entry, title, detail }) => (!kind || entry.entity === kind) && matches(`${title} ${detail}`),
        )}
        keyOf={({ entry }) => entry.id}
        renderItem={(row) => (
          <ListRow
            icon={ICONS[row.entry.action]}
            title={row.title}
            detail={row.detail}
            onPress={() => setOpened(row)}
          />
        )}
        empty={<EmptyState picture="notFound" hint={t("nothing")} />}
      />
      {opened && (
        <Sheet title={opened.title} onClose={() => setOpened(undefined)}>
          <Text variant="caption">{opened.detail}</Text>
          <EntryDetail entry={opened.entry} />
        </Sheet>
      )}
    </Screen>
  );
};
