import { groupBy, unique } from "@equine/domain/common/lists";
import type { RingReason } from "@equine/domain/history/ring";
import { alertInWords } from "@equine/domain/records/lab/analytes";
import { markName } from "@equine/domain/records/zones";
import { Icon } from "@/components/commons/Icon";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts, useWords } from "@/hooks/useWords";
import type { HorseTabName } from "@/types/feature";
import { useRingReasons } from "./useRings";

const TEXTS = {
  labResult: ["{{what}}", "{{what}}"],
  bodyMark: ["Lesión grave: {{what}}", "Severe injury: {{what}}"],
  protocol: ["Prevención vencida: {{what}}", "Overdue: {{what}}"],
  treatment: ["En tratamiento: {{what}}", "On treatment: {{what}}"],
} as const;

const TABS = { labResult: "lab", bodyMark: "body", protocol: "protocols", treatment: "treatments" } as const;

/** Why the ring is not green, in words. Each reason leads to its cause. */
export const RingReasons = ({
  title,
  horseId,
  onTab,
}: {
  title?: string;
  horseId: string;
  onTab(name: HorseTabName): void;
}) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { open } = useNavigate();
  const reasons = useRingReasons()?.get(horseId);
  if (!reasons) return null;
  const causesOf = ({ entity, record }: RingReason) => {
    if (entity === "labResult") return record.values.flatMap((value) => alertInWords(value, words.language) ?? []);
    if (entity === "bodyMark") return markName(record, words.language);
    return entity === "protocol" ? words.value(record.kind) : record.drug;
  };
  const show = ([only, ...others]: RingReason[]) => {
    if (only?.entity === "labResult" && others.length === 0)
      return open("LabResult", { horseId, entryId: only.record.id });
    if (only?.entity === "bodyMark" && others.length === 0) return open("Mark", { horseId, entryId: only.record.id });
    if (only) onTab(TABS[only.entity]);
  };
  return (
    <RowGroup title={title}>
      {Array.from(
        groupBy(reasons, ({ entity }) => entity),
        ([entity, ofKind]) => {
          const isAlert = entity === "labResult" || entity === "bodyMark";
          return (
            <ListRow
              key={entity}
              start={
                <Icon name={isAlert ? "alert-circle" : "clock-outline"} colour={isAlert ? "alarm" : "watch-deep"} />
              }
              title={t(entity, { what: unique(ofKind.flatMap(causesOf)).join(" · ") })}
              titleColour={isAlert ? "alarm-deep" : "ink"}
              end={<Icon name="chevron-right" />}
              onPress={() => show(ofKind)}
            />
          );
        },
      )}
    </RowGroup>
  );
};
