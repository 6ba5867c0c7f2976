import { wallClock } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import { Screen, type ScreenProps } from "@/components/commons/layout/Screen";
import { Text } from "@/components/commons/Text";
import type { StopSummary } from "@/components/screens/schedule/today/stopSummary";
import { useClinic } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { useWords } from "@/hooks/useWords";

export const VisitFrame = ({ stop, children, ...screen }: ScreenProps & { stop: StopSummary }) => {
  const words = useWords();
  const dayName = useDayName();
  const { day, time } = wallClock(stop.start, useClinic().clinic.timeZone);
  return (
    <Screen title={stop.title} subtitle={dotted(words.value(stop.status), `${dayName(day)} ${time}`)} {...screen}>
      {stop.reason ? <Text variant="strong">{stop.reason}</Text> : null}
      {children}
    </Screen>
  );
};
