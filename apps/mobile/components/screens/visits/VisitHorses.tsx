import { isFeeLine } from "@equine/domain/billing/charges/feeLines";
import { sortBy, toggled } from "@equine/domain/common/lists";
import { workAsActs, type WorkItem } from "@equine/domain/history/work";
import type { Stored } from "@equine/domain/model/entities";
import { membersOf } from "@equine/domain/schedule/stops";
import { Fragment, type ReactNode } from "react";
import { Icon } from "@/components/commons/Icon";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Slot } from "@/components/commons/Slot";
import { HorseCard } from "@/components/screens/directory/HorseCard";
import { TimelineRow } from "@/components/screens/history/TimelineRow";
import { useRings } from "@/components/screens/history/useRings";
import { OwnerNotice } from "./HorseNotices";
import type { VisitView } from "./visitView";

interface VisitHorsesProps {
  view: VisitView;
  /** Turns the cards into tick boxes. */
  ticks?: { horseIds: string[]; onChange(horseIds: string[]): void };
  below?(horse: Stored<"horse">): ReactNode;
}

/** The work in the order in which it was done, and then the fees. */
const workOrderOf = ({ entity, record, at }: WorkItem) =>
  `${Number(entity === "serviceLine" && isFeeLine(record))}${at}`;

/** Each horse of a stop, with what has been recorded for it. */
export const VisitHorses = ({ view: { stop, lines, treatments, clients }, ticks, below }: VisitHorsesProps) => {
  const ringOf = useRings();
  const acts = sortBy(workAsActs(lines, treatments), workOrderOf);
  return stop.horses.map((horse) => {
    const checked = ticks?.horseIds.includes(horse.id);
    const asTickBox = ticks && {
      checked,
      end: (
        <Icon
          name={checked ? "checkbox-marked" : "checkbox-blank-outline"}
          colour={checked ? "brand" : "edge"}
          size={34}
        />
      ),
      onPress: () => ticks.onChange(toggled(ticks.horseIds, horse.id)),
    };
    return (
      <Fragment key={horse.id}>
        <HorseCard horse={horse} ring={ringOf(horse)} detail={clients.get(horse.clientId ?? "")?.name} {...asTickBox} />
        {stop.status !== "done" && <OwnerNotice horse={horse} />}
        <RowGroup>
          {acts
            .filter(({ record }) => record.horseId === horse.id)
            .map((item) => (
              <TimelineRow key={item.record.id} item={item} underVisit />
            ))}
        </RowGroup>
        {membersOf(stop)
          .filter(({ horseId }) => horseId === horse.id)
          .map((appointment) => (
            <Slot key={appointment.id} name="visitHorse" appointment={appointment} />
          ))}
        {below?.(horse)}
      </Fragment>
    );
  });
};
