import { groupBy } from "@equine/domain/common/lists";
import { dayOf } from "@equine/domain/common/time";
import { mayFallToVet } from "@equine/domain/schedule/stops";
import { View } from "react-native";
import { Initials } from "@/components/commons/Initials";
import { Row } from "@/components/commons/Row";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useRoom } from "@/hooks/useRoom";
import { useToday } from "@/hooks/useToday";
import { pastelOf } from "@/utils/pastel";
import { Agenda } from "./Agenda";
import { NextStopActions } from "./NextStopActions";
import type { StopSummary } from "./stopSummary";
import type { Days } from "./useDays";

const LEAST_COLUMN = 340;

/** The stops in one list or, where there is room, the user's own beside their colleagues'. */
export const Rounds = ({ days: { days, vet, vets }, stops }: { days: Days; stops: StopSummary[] }) => {
  const { clinic, viewer } = useClinic();
  const today = useToday();
  const { room, isMeasured, onLayout } = useRoom();
  // With everyone in view, the buttons are for the user's own day and never a colleague's.
  const isOwn = (stop: StopSummary) => mayFallToVet(stop, vet || viewer.userId);
  const own = stops.filter((stop) => isOwn(stop) && dayOf(stop.start, clinic.timeZone) === today);
  const upcoming = own.find(({ status }) => status === "scheduled");
  const next = own.find(({ status }) => status === "in_progress") ?? upcoming;
  const names = new Map(vets.map(({ value, label }) => [value, label]));
  const agendaOf = (shown: StopSummary[], vetNames: ReadonlyMap<string, string> = new Map()) => (
    <Agenda
      days={days}
      stops={shown}
      vetNames={vetNames}
      actionsOf={(stop) => stop === next && <NextStopActions stop={stop} upcoming={upcoming} />}
    />
  );

  const rounds = [...groupBy(stops, ({ appointments }) => appointments[0].assigneeId ?? viewer.userId)];
  const isSideBySide = isMeasured && room >= 2 * LEAST_COLUMN && days.length === 1 && rounds.length > 1;
  const columns = [true, false]
    .map((isViewers) => rounds.filter(([userId]) => (userId === viewer.userId) === isViewers))
    .filter((column) => column.length > 0);
  return (
    <View onLayout={onLayout} className={isSideBySide ? "flex-row items-start gap-4" : "gap-3"}>
      {isSideBySide
        ? columns.map((column, at) => (
            <View key={at} className="flex-1 gap-4">
              {column.map(([userId, round]) => (
                <View key={userId} className="gap-2">
                  <Row>
                    <Initials name={names.get(userId) ?? ""} tint={pastelOf(userId)} />
                    <Text variant="heading">{names.get(userId)}</Text>
                  </Row>
                  {agendaOf(round)}
                </View>
              ))}
            </View>
          ))
        : agendaOf(stops, vet ? undefined : names)}
    </View>
  );
};
