import { Listing } from "@/components/commons/table/Listing";
import type { Column } from "@/components/commons/table/columns";
import { IconTile } from "@/components/commons/IconTile";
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
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { Comparison } from "../sync/Comparison";

const TEXTS = {
  title: ["Auditoría", "Audit log"],
  search: ["Nombre o número", "Name or number"],
  record: ["Registro", "Record"],
  change: ["Cambio", "Change"],
  who: ["Quién", "Who"],
  nothing: [
    "No hay cambios así en este mes. Prueba con otro mes u otro filtro.",
    "There are no such changes in this month. Try another month or filter.",
  ],
} as const;

const ICONS = { create: "plus", update: "pencil-outline", delete: "minus" } as const;

type Entry = Stored<"auditLog">;

type Change = { entry: Entry } & Record<"subject" | "when" | "title" | "detail", string>;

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
  const [opened, setOpened] = useState<Change>();

  const rows = useRecords(
    async (read) => {
      return (await auditEntriesCovering(read, first)).flatMap((entry) => {
        const { day, time } = wallClock(entry.at, timeZone);
        if (monthOf(day) !== monthOf(first)) return [];
        const subject = isEntityName(entry.entity) ? words.entity(entry.entity) : "";
        const when = `${words.format.dayAndMonth(day)} ${time}`;
        const title = dotted(subject, entry.title, words.value(entry.action));
        return { entry, subject, when, title, detail: dotted(when, entry.userName) };
      });
    },
    [first, words.language],
  );
  const { query, kind } = search;
  const matches = matcher(query);
  const kinds = ENTITY_NAMES.filter((entity) => entity === kind || rows?.some(({ entry }) => entry.entity === entity));
  const columns: Column<Change>[] = [
    {
      title: t("record"),
      share: 2.5,
      start: ({ entry }) => <IconTile icon={ICONS[entry.action]} />,
      cell: ({ entry, subject }) => entry.title || subject,
      detail: ({ entry, subject }) => entry.title && subject,
      sortKey: ({ title }) => title,
    },
    { title: t("change"), cell: ({ entry }) => words.value(entry.action), sortKey: ({ entry }) => entry.action },
    { title: t("who"), share: 1.5, cell: ({ entry }) => entry.userName, sortKey: ({ entry }) => entry.userName },
    { title: words.field("date"), cell: ({ when }) => when, sortKey: ({ entry }) => entry.at },
  ];
  return (
    <Screen list width="whole" title={t("title")}>
      <Listing<Change>
        label={t("title")}
        columns={columns}
        onOpen={setOpened}
        controls={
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
        rows={rows?.filter(
          ({ entry, title, detail }) => (!kind || entry.entity === kind) && matches(`${title} ${detail}`),
        )}
        keyOf={({ entry }) => entry.id}
        renderRow={(row) => (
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
