import { wallClock } from "@equine/domain/common/time";
import type { Ring } from "@equine/domain/history/ring";
import { dotted } from "@equine/domain/language/formats";
import { spanOf } from "@equine/domain/schedule/stops";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Tappable } from "@/components/commons/controls/Tappable";
import { Icon } from "@/components/commons/Icon";
import { PendingMark } from "@/components/commons/PendingMark";
import { Pill } from "@/components/commons/Pill";
import { Row } from "@/components/commons/Row";
import { Text } from "@/components/commons/Text";
import { HorseAvatar } from "@/components/screens/directory/HorseAvatar";
import { useClinic } from "@/context/clinic";
import { useTexts, useWords } from "@/hooks/useWords";
import type { StopSummary } from "./stopSummary";

const TEXTS = {
  horses: ["{{count}} caballos", "{{count}} horses"],
  overlaps: ["Se solapa", "Overlaps"],
  automatic: ["Cita automática", "Booked automatically"],
  until: ["a {{time}}", "to {{time}}"],
} as const;

interface StopCardProps {
  stop: StopSummary;
  ring: Ring;
  overlaps: boolean;
  vetName: string | undefined;
  onOpen(): void;
  /** The buttons of the stop to do now, which make its card the large one. */
  actions?: ReactNode;
}

/** A stop that is over shrinks to a grey line, so that the eye goes to what is left of the day. */
export const StopCard = ({ stop, ring, overlaps, vetName, onOpen, actions }: StopCardProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { timeZone } = useClinic().clinic;
  const { status, horses, title, owner, yard, appointments, reason } = stop;
  const isOver = status === "done" || status === "cancelled";
  const what = dotted(
    status !== "scheduled" && words.value(status),
    horses.length > 1 && t("horses", { count: horses.length }),
    reason,
  );
  const where = dotted(vetName, (horses.length === 1 && yard?.name) || owner?.name);
  const look = actions ? "bg-blush" : isOver ? "bg-track" : "bg-white";
  return (
    <View className={`flex-row overflow-hidden rounded-2xl ${look}`}>
      {!actions && !isOver && <View className={`w-1.5 ${status === "in_progress" ? "bg-brand" : "bg-sky"}`} />}
      <View className="flex-1">
        <Tappable
          onPress={onOpen}
          className={`flex-row items-center gap-3 pr-3 ${actions ? "py-3 pl-3.5" : isOver ? "py-1 pl-3.5" : "py-2 pl-2"}`}
        >
          <View>
            <Text variant={actions ? "heading" : "figure"} colour={isOver ? "muted" : "ink"}>
              {wallClock(stop.start, timeZone).time}
            </Text>
            {!isOver && (
              <Text variant="tiny" colour="muted">
                {t("until", { time: wallClock(spanOf(stop).end, timeZone).time })}
              </Text>
            )}
          </View>
          {isOver ? (
            <Icon
              name={status === "done" ? "check-circle" : "close-circle-outline"}
              colour={status === "done" ? "good" : "muted"}
            />
          ) : (
            horses[0] && <HorseAvatar horse={horses[0]} ring={ring} size={actions ? 56 : 44} />
          )}
          <View className="flex-1">
            <Text variant={actions ? "heading" : "strong"} colour={isOver ? "muted" : "ink"} numberOfLines={2}>
              {title}
            </Text>
            {(isOver ? [what] : [what, where]).filter(Boolean).map((line) => (
              <Text key={line} variant="caption" numberOfLines={line === what && !isOver ? 2 : 1}>
                {line}
              </Text>
            ))}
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
        {actions}
      </View>
    </View>
  );
};
