import { wallClock } from "@equine/domain/common/time";
import type { Ring } from "@equine/domain/history/ring";
import { dotted } from "@equine/domain/language/formats";
import { spanOf } from "@equine/domain/schedule/stops";
import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { Tappable } from "@/components/commons/controls/Tappable";
import { PendingMark } from "@/components/commons/PendingMark";
import { Pill } from "@/components/commons/Pill";
import { Row } from "@/components/commons/Row";
import { Text } from "@/components/commons/Text";
import { HorseAvatar } from "@/components/screens/directory/HorseAvatar";
import { useStartVisit } from "@/components/screens/visits/useStartVisit";
import { useClinic } from "@/context/clinic";
import { useTexts, useWords } from "@/hooks/useWords";
import { MoveChips } from "./MoveChips";
import type { StopSummary } from "./stopSummary";

const TEXTS = {
  start: ["Empezar", "Start"],
  resume: ["Continuar", "Continue"],
  horses: ["{{count}} caballos", "{{count}} horses"],
  overlaps: ["Se solapa", "Overlaps"],
  automatic: ["Cita automática", "Booked automatically"],
} as const;

interface StopCardProps {
  stop: StopSummary;
  ring: Ring;
  /** The stop to do now, which carries the buttons. */
  isNext: boolean;
  overlaps: boolean;
  vetName: string | undefined;
  onOpen(): void;
}

export const StopCard = ({ stop, ring, isNext, overlaps, vetName, onOpen }: StopCardProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { timeZone } = useClinic().clinic;
  const { start } = useStartVisit();
  const { status, horses, title, owner, yard, appointments, reason } = stop;
  const what = dotted(
    status !== "scheduled" && words.value(status),
    horses.length > 1 && t("horses", { count: horses.length }),
    reason,
  );
  const where = dotted(vetName, horses.length === 1 && yard?.name, owner?.name);
  const bar = { done: "bg-good", cancelled: "bg-rule", in_progress: "bg-brand", scheduled: "bg-sky" }[status];
  return (
    <View className="flex-row overflow-hidden rounded-2xl bg-white">
      <View className={`w-1.5 ${bar}`} />
      <View className="flex-1 gap-2.5 p-3">
        <Tappable onPress={onOpen} className="flex-row items-center gap-2.5">
          <View className="items-center">
            <Text variant="figure">{wallClock(stop.start, timeZone).time}</Text>
            <Text variant="tiny" colour="muted">
              {wallClock(spanOf(stop).end, timeZone).time}
            </Text>
          </View>
          {horses[0] && <HorseAvatar horse={horses[0]} ring={ring} />}
          <View className="flex-1 pl-1">
            <Text variant="heading" numberOfLines={2}>
              {title}
            </Text>
            {what ? (
              <Text variant="caption" numberOfLines={2}>
                {what}
              </Text>
            ) : null}
            {where ? (
              <Text variant="caption" numberOfLines={1}>
                {where}
              </Text>
            ) : null}
            {overlaps && (
              <Row>
                <Pill tone="watch" icon="alert-outline" label={t("overlaps")} />
              </Row>
            )}
          </View>
          {status === "scheduled" && appointments[0].dueOn && (
            <Pill iconOnly tone="info" icon="calendar-sync" label={t("automatic")} />
          )}
          <PendingMark entity="appointment" id={appointments[0].id} />
        </Tappable>
        {isNext && (
          <Row>
            <Button
              grow
              icon="play"
              label={t(status === "scheduled" ? "start" : "resume")}
              onPress={() => start(stop)}
            />
            {status === "scheduled" && <MoveChips stop={stop} />}
          </Row>
        )}
      </View>
    </View>
  );
};
