import { toggled } from "@equine/domain/common/lists";
import type { Stored } from "@equine/domain/model/entities";
import { Fragment, type ReactNode } from "react";
import { Button } from "@/components/commons/Button";
import { Icon } from "@/components/commons/Icon";
import { Notice } from "@/components/commons/Notice";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useTexts } from "@/hooks/useWords";
import { HorseCard } from "../records/HorseCard";
import { TimelineRow } from "../records/TimelineRow";
import { useRings } from "../records/useRings";
import type { VisitView } from "./visitView";

const TEXTS = {
  noOwner: [
    "{{name}} aún no tiene propietario. Sus servicios se cobrarán cuando lo tenga.",
    "{{name}} has no owner yet. The services will be charged once there is one.",
  ],
  setOwner: ["Añadir propietario", "Add the owner"],
} as const;

interface VisitHorsesProps {
  view: VisitView;
  /** Turns the cards into tick boxes. */
  ticks?: { horseIds: string[]; onChange(horseIds: string[]): void };
  below?(horse: Stored<"horse">): ReactNode;
}

/** Each horse of a stop, with what has been recorded for it. */
export const VisitHorses = ({ view: { stop, lines, clients }, ticks, below }: VisitHorsesProps) => {
  const t = useTexts(TEXTS);
  const ringOf = useRings();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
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
        {!horse.clientId && mayOpen("HorseForm") && (
          <Notice tone="watch" text={t("noOwner", { name: horse.name })}>
            <Button
              iconOnly
              kind="plain"
              icon="account-plus-outline"
              label={t("setOwner")}
              onPress={() => open("HorseForm", { horseId: horse.id })}
            />
          </Notice>
        )}
        {lines
          .filter(({ horseId }) => horseId === horse.id)
          .map((line) => (
            <TimelineRow key={line.id} item={{ entity: "serviceLine", record: line, at: line.at }} />
          ))}
        {below?.(horse)}
      </Fragment>
    );
  });
};
