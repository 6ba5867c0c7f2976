import { unique } from "@equine/domain/common/lists";
import { type Cycle, seasonOf } from "@equine/domain/reproduction/mares/cycles";
import { Fragment, useState } from "react";
import { FilterMenu } from "@/components/commons/controls/FilterMenu";
import { Heading } from "@/components/commons/Heading";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useTexts } from "@/hooks/useWords";
import { numberOptions } from "../entries/numberOptions";
import { useBreedingWords } from "../useBreeding";
import { EventRow } from "./EventRow";

const TEXTS = {
  season: ["Temporada", "Season"],
  history: ["Ciclos", "Cycles"],
  ovulation: ["Ovulación {{side}}: {{when}}", "Ovulation {{side}}: {{when}}"],
} as const;

/** One season's cycles at a time, the latest first. */
export const MareHistory = ({ cycles }: { cycles: Cycle[] }) => {
  const t = useTexts(TEXTS);
  const breeding = useBreedingWords();
  const { timeZone } = useClinic().clinic;
  const seasons = unique(cycles.map(seasonOf)).reverse();
  const [chosen, setChosen] = useState<number>();
  const season = chosen ?? seasons[0];
  return (
    <>
      <Heading title={`${t("history")} ${season}`} />
      {seasons.length > 1 && (
        <FilterMenu label={t("season")} value={season} options={numberOptions(seasons)} onChange={setChosen} />
      )}
      {cycles
        .filter((cycle) => seasonOf(cycle) === season)
        .reverse()
        .map((cycle) => (
          <Fragment key={cycle.events[0].id}>
            <Text variant="strong">{breeding.outcome(cycle, timeZone)}</Text>
            {cycle.ovulations.map(({ side, after, seenAt }, at) => (
              <Text key={at} variant="caption">
                {t("ovulation", {
                  side: breeding.t(side),
                  when: [after, seenAt].flatMap((end) => (end ? breeding.when(end) : [])).join(" – "),
                })}
              </Text>
            ))}
            <RowGroup>
              {[...cycle.events].reverse().map((event) => (
                <EventRow key={event.id} record={event} />
              ))}
            </RowGroup>
          </Fragment>
        ))}
    </>
  );
};
