import { wallClock } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import type { Ring } from "@equine/domain/records/ring";
import { View } from "react-native";
import { Button } from "@/components/commons/Button";
import { PendingMark } from "@/components/commons/PendingMark";
import { Tappable } from "@/components/commons/Tappable";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useTexts, useWords } from "@/hooks/useWords";
import { HorseAvatar } from "../records/HorseAvatar";
import type { StopSummary } from "./stopSummary";
import { useStartVisit } from "./useStartVisit";

const TEXTS = {
  start: ["Empezar", "Start"],
  resume: ["Continuar", "Continue"],
  horses: ["{{count}} caballos", "{{count}} horses"],
} as const;

interface StopCardProps {
  stop: StopSummary;
  ring: Ring;
  /** The stop to do now, which carries the button. */
  isNext: boolean;
}

export const StopCard = ({ stop, ring, isNext }: StopCardProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { timeZone } = useClinic().clinic;
  const { show, start } = useStartVisit();
  const { status, horses, title, owner, yard, appointments } = stop;
  const what = dotted(
    status !== "scheduled" && words.value(status),
    horses.length > 1 && t("horses", { count: horses.length }),
    appointments[0].type,
  );
  const where = horses.length === 1 && dotted(owner?.name, yard?.name);
  return (
    <View className="flex-row overflow-hidden rounded-2xl bg-white">
      <View className={`w-1.5 ${status === "done" ? "bg-good" : status === "cancelled" ? "bg-rule" : "bg-sky"}`} />
      <View className="flex-1 gap-2.5 p-3">
        <Tappable onPress={() => show(stop)} className="flex-row items-center gap-2.5">
          <Text variant="figure">{wallClock(stop.start, timeZone).time}</Text>
          {horses[0] && <HorseAvatar horse={horses[0]} ring={ring} />}
          <View className="flex-1 pl-1">
            <Text variant="heading" numberOfLines={2}>
              {title}
            </Text>
            {what ? <Text variant="caption">{what}</Text> : null}
            {where ? <Text variant="caption">{where}</Text> : null}
          </View>
          <PendingMark entity="appointment" id={appointments[0].id} />
        </Tappable>
        {isNext && (
          <Button icon="play" label={t(status === "scheduled" ? "start" : "resume")} onPress={() => start(stop)} />
        )}
      </View>
    </View>
  );
};
