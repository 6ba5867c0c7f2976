import { dayOf } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { ListRow } from "@/components/commons/lists/ListRow";
import { PendingMark } from "@/components/commons/PendingMark";
import { useClinic } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts, useWords } from "@/hooks/useWords";
import { pastelOf } from "@/utils/pastel";
import { GaitBar } from "./GaitBar";
import { kilometres } from "./rideFormats";

const TEXTS = { noFix: ["Sin GPS", "No GPS"] } as const;

export const RouteRow = ({ route, horseName }: { route: Stored<"routeSummary">; horseName?: string }) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const dayName = useDayName();
  const { timeZone } = useClinic().clinic;
  const { open } = useNavigate();
  return (
    <ListRow
      icon="map-marker-path"
      iconTint={pastelOf(route.horseId)}
      title={dotted(horseName, dayName(dayOf(route.at, timeZone)))}
      detail={dotted(`${Math.round(route.durationS / 60)} min`, route.riderName)}
      amount={route.distanceM === undefined ? t("noFix") : kilometres(route.distanceM, format)}
      end={<PendingMark entity="route" id={route.id} />}
      onPress={() => open("Route", { routeId: route.id })}
    >
      {route.gaitSeconds && <GaitBar seconds={route.gaitSeconds} />}
    </ListRow>
  );
};
