import { groupBy, unique } from "@equine/domain/common/lists";
import type { RingReason } from "@equine/domain/history/ring";
import { alertInWords } from "@equine/domain/records/lab/analytes";
import { markName } from "@equine/domain/records/zones";
import { View } from "react-native";
import { Tappable } from "@/components/commons/controls/Tappable";
import { Icon } from "@/components/commons/Icon";
import { Text } from "@/components/commons/Text";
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
export const RingReasons = ({ horseId, onTab }: { horseId: string; onTab(name: HorseTabName): void }) => {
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
    <View className="flex-row flex-wrap gap-1.5">
      {Array.from(
        groupBy(reasons, ({ entity }) => entity),
        ([entity, ofKind]) => {
          const isAlert = entity === "labResult" || entity === "bodyMark";
          const isAlone = reasons.length === ofKind.length;
          const colour = isAlert ? "alarm" : "watch-deep";
          return (
            <Tappable
              key={entity}
              onPress={() => show(ofKind)}
              className={`grow basis-[45%] flex-row items-center gap-2 rounded-xl border-l-4 bg-white px-2.5 py-1 ${isAlert ? "border-alarm" : "border-watch"}`}
            >
              <Icon name={isAlert ? "alert-circle" : "clock-outline"} colour={colour} size={22} />
              <Text variant={isAlone ? "strong" : "tiny"} colour={colour} numberOfLines={3} className="flex-1">
                {t(entity, { what: unique(ofKind.flatMap(causesOf)).join(" · ") })}
              </Text>
              {isAlone && <Icon name="chevron-right" colour={colour} />}
            </Tappable>
          );
        },
      )}
    </View>
  );
};
