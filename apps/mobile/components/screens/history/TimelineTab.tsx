import { unique } from "@equine/domain/common/lists";
import { matcher } from "@equine/domain/common/search";
import { dayOf } from "@equine/domain/common/time";
import { searchableText } from "@equine/domain/describing/searchableText";
import { type TimelineItem, timelineOf } from "@equine/domain/history/timeline";
import { dotted } from "@equine/domain/language/formats";
import type { EntityName } from "@equine/domain/model/entities";
import { useMemo, useState } from "react";
import { EmptyState } from "@/components/commons/EmptyState";
import { Finder, type Search } from "@/components/commons/lists/Finder";
import { LongList } from "@/components/commons/lists/LongList";
import { useClinic } from "@/context/clinic";
import { useFeatures } from "@/context/features";
import { useDayName } from "@/hooks/useDayName";
import { useIsWide } from "@/hooks/useIsWide";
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
} as const;

/** A history this short is taken in at a glance. */
const SEARCH_FROM = 4;

const kindsOf = ({ entity, doses }: TimelineItem): EntityName[] => (doses?.length ? [entity, "treatment"] : [entity]);

type Rows = Partial<Record<EntityName, LazyScreen<{ record: unknown }>>>;

export const TimelineTab = ({ horse, header, isSearching }: HorseTabProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const isWide = useIsWide();
  const { timeZone } = useClinic().clinic;
  const dayName = useDayName();
  const rows = Object.assign({}, ...useFeatures().map(({ timeline }) => timeline)) as Rows;
  const [search, setSearch] = useState<Search<EntityName>>({ query: "" });
  const entities = Object.keys(rows) as EntityName[];
  const all = useRecords((read) => timelineOf(read, horse.id, timeZone, entities), [horse.id], [entities]);
  const items = useMemo(() => {
    const { query, kind } = search;
    if (!kind && !query.trim()) return all;
    const matches = matcher(query);
    return all?.filter(
      (item) => (!kind || kindsOf(item).includes(kind)) && matches(searchableText(item, words.language)),
    );
  }, [all, search, words]);

  const isOnVisitDay = ({ visit, at }: TimelineItem) => visit && dayOf(visit.start, timeZone) === dayOf(at, timeZone);

  // A search stays in sight while it holds anything back, though the history has shrunk.
  const finder = all && (isSearching || (isWide && all.length >= SEARCH_FROM) || items !== all) && (
    <Finder
      label={t("search")}
      kinds={unique(all.flatMap(kindsOf)).map((value) => ({ value, label: words.entity(value) }))}
      value={search}
      onChange={setSearch}
    />
  );
  return (
    <LongList
      headingOf={({ visit }) =>
        visit ? dotted(words.entity("visit"), dayName(dayOf(visit.start, timeZone)), visit.type) : ""
      }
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
        return row ? <row.Screen record={item.record} /> : <TimelineRow item={item} underVisit={isOnVisitDay(item)} />;
      }}
      empty={all?.length ? <EmptyState hint={t("nothing")} /> : <EmptyState title={t("empty")} hint={t("emptyHint")} />}
    />
  );
};
