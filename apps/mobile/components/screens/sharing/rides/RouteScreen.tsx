import { wallClock } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import { routeWithNames } from "@equine/domain/sharing/queries";
import { stretchesOf } from "@equine/domain/sharing/rides/drawing";
import { mayChangeRoute } from "@equine/domain/sharing/rides/rules";
import { reporting } from "@equine/sync/reporting";
import { useMemo } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { Screen } from "@/components/commons/layout/Screen";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { Missing } from "@/components/commons/Missing";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { useDelete } from "@/hooks/useDelete";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";
import { Figures } from "./Figures";
import { exportGpx } from "./gpxFiles";
import { TrackMap } from "./TrackMap";

const TEXTS = {
  title: ["Ruta de {{horse}}", "{{horse}}'s ride"],
  track: ["Recorrido, con un color por aire", "The track, coloured by gait"],
  noFix: [
    "No hubo señal GPS, así que esta ruta no tiene recorrido ni distancia.",
    "There was no GPS fix, so this ride has no track or distance.",
  ],
  estimate: [
    "Los aires son una estimación. El tiempo parado cuenta como paso.",
    "Gaits are an estimate. Standing still counts as walk.",
  ],
  export: ["Exportar GPX", "Export GPX"],
  remove: ["Borrar la ruta", "Delete the ride"],
  removed: ["Ruta borrada para todos los que comparten el caballo.", "Ride deleted for everyone who shares the horse."],
} as const;

export const RouteScreen = ({ routeId }: { routeId: string }) => {
  const t = useTexts(TEXTS);
  const dayName = useDayName();
  const { viewer, clinic } = useClinic();
  const deleteRecord = useDelete();
  const found = useRecords((read) => routeWithNames(read, routeId), [routeId]);
  const points = found?.route?.points;
  const stretches = useMemo(() => stretchesOf(points ?? []), [points]);
  if (!found?.route) return <Missing loaded={found} />;
  const { route, riderName, horse } = found;
  const { day, time } = wallClock(route.at, clinic.timeZone);
  const hasTrack = stretches.length > 0;
  return (
    <Screen
      title={t("title", { horse })}
      subtitle={dotted(dayName(day), hasTrack && time, riderName)}
      footer={
        hasTrack && (
          <Button
            kind="outline"
            icon="tray-arrow-up"
            label={t("export")}
            onPress={() => exportGpx(`${horse} ${day}`, route)}
          />
        )
      }
    >
      {hasTrack && (
        <ErrorBoundary fallback={null} onError={reporting("drawing a map")}>
          <View role="img" aria-label={t("track")} className="overflow-hidden rounded-2xl bg-white">
            <TrackMap stretches={stretches} />
          </View>
        </ErrorBoundary>
      )}
      {route.distanceM === undefined && <Notice tone="watch" text={t("noFix")} />}
      <Figures route={route} />
      {route.gaitSeconds && <Text variant="caption">{t("estimate")}</Text>}
      {mayChangeRoute(viewer, route) && (
        <MenuAction
          danger
          icon="delete-outline"
          label={t("remove")}
          onPress={() => deleteRecord("route", route, t("removed"))}
        />
      )}
    </Screen>
  );
};
