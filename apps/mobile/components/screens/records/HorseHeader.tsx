import type { Stored } from "@equine/domain/model/entities";
import { outOfRange } from "@equine/domain/records/alerts";
import type { RingReason } from "@equine/domain/records/ring";
import { View } from "react-native";
import { Card } from "@/components/commons/Card";
import { Icon } from "@/components/commons/Icon";
import { PendingMark } from "@/components/commons/PendingMark";
import { Pill } from "@/components/commons/Pill";
import { Text } from "@/components/commons/Text";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { pastelOf } from "@/utils/pastel";
import { HorseAvatar } from "./HorseAvatar";
import { horseFacts, SEX_ICONS } from "./horseFacts";
import { useRingReasons, useRings } from "./useRings";

const TEXTS = {
  labResult: ["Alerta: {{what}}", "Alert: {{what}}"],
  bodyMark: ["Lesión grave: {{what}}", "Severe finding: {{what}}"],
  protocol: ["Pauta vencida: {{what}}", "Overdue: {{what}}"],
  treatment: ["En tratamiento: {{what}}", "On treatment: {{what}}"],
} as const;

export const HorseHeader = ({ horse }: { horse: Stored<"horse"> }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const facts = horseFacts(horse, useToday(), words);
  const reasons = useRingReasons()?.get(horse.id) ?? [];
  const ring = useRings()(horse);

  const causeOf = ({ entity, record }: RingReason) => {
    if (entity === "labResult")
      return record.values.flatMap((value) => (outOfRange(value) ? value.analyte : [])).join(", ");
    return entity === "bodyMark" ? record.zone : entity === "protocol" ? words.value(record.kind) : record.drug;
  };
  return (
    <Card tint={pastelOf(horse.id)}>
      <View className="flex-row items-center gap-4">
        <HorseAvatar horse={horse} ring={ring} size={78} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="title" role="heading" className="shrink">
              {horse.name}
            </Text>
            {horse.sex && <Icon name={SEX_ICONS[horse.sex]} />}
            {horse.competition && <Pill tone="dark" label="FEI" />}
            <PendingMark entity="horse" id={horse.id} files={[horse.photoUri]} />
          </View>
          {facts ? <Text variant="caption">{facts}</Text> : null}
          {horse.chipNo && (
            <Text variant="figure" colour="muted">
              {words.format.chip(horse.chipNo)}
            </Text>
          )}
        </View>
      </View>
      {reasons.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {reasons.map((reason) => {
            const isAlert = reason.entity === "labResult" || reason.entity === "bodyMark";
            return (
              <Pill
                key={reason.record.id}
                tone={isAlert ? "alarm" : "watch"}
                icon={isAlert ? "alert-circle" : "clock-outline"}
                label={t(reason.entity, { what: causeOf(reason) })}
              />
            );
          })}
        </View>
      )}
    </Card>
  );
};
