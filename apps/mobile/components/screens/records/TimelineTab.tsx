import { sortBy, unique } from "@equine/domain/common/lists";
import { matcher } from "@equine/domain/common/search";
import type { EntityName } from "@equine/domain/model/entities";
import { searchableText, timelineOf } from "@equine/domain/records/timeline";
import { useMemo, useState } from "react";
import { ScrollView } from "react-native";
import { FEATURES } from "@/app/features";
import { Chip } from "@/components/commons/Chip";
import { EmptyState } from "@/components/commons/EmptyState";
import { LongList } from "@/components/commons/LongList";
import { SearchBox } from "@/components/commons/SearchBox";
import { Button } from "@/components/commons/Button";
import { useClinic } from "@/context/clinic";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import type { HorseTabProps } from "@/types/feature";
import type { LazyScreen } from "@/utils/route";
import { TimelineRow } from "./TimelineRow";

const TEXTS = {
  empty: ["Aún no hay historial", "No history yet"],
  emptyHint: [
    "Las visitas y las notas de este caballo aparecerán aquí.",
    "This horse's visits and notes will appear here.",
  ],
  nothing: [
    "Nada coincide. Prueba con otra palabra o quita el filtro.",
    "Nothing matches. Try another word or clear the filter.",
  ],
  search: ["Buscar en el historial", "Search the history"],
  filter: ["Filtrar", "Filter"],
} as const;

/** A history this short is taken in at a glance. */
const SEARCH_FROM = 4;

type Rows = Partial<Record<EntityName, LazyScreen<{ record: unknown }>>>;
const rowsOfOtherSubjects = () => Object.assign({}, ...FEATURES.map(({ timeline }) => timeline)) as Rows;

export const TimelineTab = ({ horse, header }: HorseTabProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { timeZone } = useClinic().clinic;
  const [rows] = useState(rowsOfOtherSubjects);
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState<{ only?: EntityName }>();
  const all = useRecords((read) => timelineOf(read, horse.id, timeZone, Object.keys(rows) as EntityName[]), [horse.id]);
  const items = useMemo(() => {
    if (!filter?.only && !query.trim()) return all;
    const matches = matcher(query);
    return all?.filter(
      (item) => (!filter?.only || item.entity === filter.only) && matches(searchableText(item, words.language)),
    );
  }, [all, filter, query, words]);

  const finder = all && all.length >= SEARCH_FROM && (
    <>
      <SearchBox
        label={t("search")}
        value={query}
        onChange={setQuery}
        after={
          <Button
            iconOnly
            kind="plain"
            icon={filter ? "filter-off-outline" : "filter-outline"}
            label={t("filter")}
            onPress={() => setFilter(filter ? undefined : {})}
          />
        }
      />
      {filter && (
        <ScrollView horizontal contentContainerClassName="gap-2">
          {sortBy(unique(all.map(({ entity }) => entity)), words.entity).map((entity) => (
            <Chip
              key={entity}
              role="checkbox"
              label={words.entity(entity)}
              selected={filter.only === entity}
              onPress={() => setFilter({ only: filter.only === entity ? undefined : entity })}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
  return (
    <LongList
      header={
        <>
          {header}
          {finder}
        </>
      }
      items={items}
      keyOf={({ entity, record }) => `${entity}/${record.id}`}
      renderItem={(item) => {
        const row = rows[item.entity];
        return row ? <row.Screen record={item.record} /> : <TimelineRow item={item} />;
      }}
      empty={all?.length ? <EmptyState hint={t("nothing")} /> : <EmptyState title={t("empty")} hint={t("emptyHint")} />}
    />
  );
};
