import { sortBy } from "@equine/domain/common/lists";
import type { Stored } from "@equine/domain/model/entities";
import { lotsInStock, missingStudTests } from "@equine/domain/reproduction/bank/semen";
import { isBreeding } from "@equine/domain/reproduction/mares/cycles";
import { eventsOfStallion, studTestsOfStallion } from "@equine/domain/reproduction/queries";
import { Heading } from "@/components/commons/Heading";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Notice } from "@/components/commons/Notice";
import { Pill } from "@/components/commons/Pill";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { BreedingActions } from "../entries/BreedingActions";
import { EventRow } from "../mares/EventRow";
import { LotRow } from "./LotRow";

const TEXTS = {
  collections: ["Recogidas", "Collections"],
  bred: ["Yeguas cubiertas", "Mares bred"],
  tests: ["Pruebas sanitarias", "Health tests"],
  positive: ["Positivo", "Positive"],
  negative: ["Negativo", "Negative"],
  missing: [
    "Para cubrir yeguas de terceros en monta natural faltan, en los 3 meses previos: {{tests}}. La metritis pide dos muestras con 7 días de separación.",
    "To cover others' mares naturally he lacks, in the 3 months before: {{tests}}. Metritis needs two swabs 7 days apart.",
  ],
} as const;

/** How many of the stallion's events are listed here. Older ones are in his timeline. */
const MOST_ROWS = 30;

export const StallionSection = ({ stallion }: { stallion: Stored<"horse"> }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const today = useToday();
  const horseId = stallion.id;
  const found = useRecords(
    async (read) => ({
      events: await eventsOfStallion(read, horseId),
      tests: await studTestsOfStallion(read, horseId),
      lots: (await lotsInStock(read)).filter(({ lot }) => lot.stallionId === horseId),
    }),
    [horseId],
  );
  if (!found) return null;
  const { events, tests, lots } = found;
  const isEntire = stallion.sex === "stallion";
  const missing = isEntire && events.length + tests.length > 0 ? missingStudTests(tests, events, today) : [];
  const lists = {
    collections: events.filter(({ kind }) => kind === "stallionCollection"),
    bred: events.filter(isBreeding),
  };
  return (
    <>
      {isEntire && (
        <BreedingActions
          actions={[
            [words.value("stallionCollection"), ["BreedingEntry", { horseId, kind: "stallionCollection" }]],
            [words.entity("semenLot"), ["SemenLotForm", { stallionId: horseId }]],
            [words.entity("studTest"), ["StudTestForm", { horseId }]],
          ]}
        />
      )}
      <RowGroup>
        {lots.map((stock) => (
          <LotRow key={stock.lot.id} {...stock} />
        ))}
      </RowGroup>
      {(["collections", "bred"] as const).map((name) => (
        <RowGroup key={name} title={t(name)}>
          {lists[name]
            .slice(-MOST_ROWS)
            .reverse()
            .map((event) => (
              <EventRow key={event.id} record={event} />
            ))}
        </RowGroup>
      ))}
      {tests.length + missing.length > 0 && <Heading title={t("tests")} />}
      {missing.length > 0 && (
        <Notice
          tone="watch"
          text={t("missing", { tests: missing.map((test) => words.value(test).toLowerCase()).join(", ") })}
        />
      )}
      <RowGroup>
        {sortBy(tests, ({ date }) => date, "desc").map(({ id, studDisease, date, testPositive }) => (
          <ListRow
            key={id}
            icon="shield-check-outline"
            title={words.value(studDisease)}
            detail={words.format.day(date)}
            end={<Pill tone={testPositive ? "alarm" : "good"} label={t(testPositive ? "positive" : "negative")} />}
            onPress={mayOpen("StudTestForm") && (() => open("StudTestForm", { horseId, testId: id }))}
          />
        ))}
      </RowGroup>
    </>
  );
};
