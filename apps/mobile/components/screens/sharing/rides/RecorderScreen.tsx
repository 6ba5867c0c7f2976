import { refuse } from "@equine/domain/common/refusal";
import { failedWith } from "@equine/sync/transport";
import { useState } from "react";
import { Platform } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { EmptyState } from "@/components/commons/EmptyState";
import { Screen } from "@/components/commons/layout/Screen";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { Missing } from "@/components/commons/Missing";
import { Notice } from "@/components/commons/Notice";
import { PermissionNotice } from "@/components/commons/PermissionNotice";
import { useClinic, useSyncStatus } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";
import { type Recording, useJournal } from "@/services/rides/journal";
import { discardRecording, finishRecording, startRecording } from "@/services/rides/recorder";
import { importGpx } from "./gpxFiles";
import { LiveRide } from "./LiveRide";
import { useRecording } from "./useRecording";

const TEXTS = {
  title: ["Grabar una ruta", "Record a ride"],
  ready: ["Monta y pulsa Empezar", "Mount, then tap Start"],
  onPhone: [
    "Lleva el móvil en un bolsillo ajustado. Sigue grabando con la pantalla bloqueada y sin cobertura.",
    "Carry the phone in a snug pocket. It goes on recording with the screen locked and with no signal.",
  ],
  inBrowser: [
    "En el navegador, deja esta página a la vista: con la pantalla bloqueada no llegan posiciones.",
    "In a browser, keep this page in view: no positions arrive with the screen locked.",
  ],
  start: ["Empezar", "Start"],
  stop: ["Terminar", "Stop"],
  save: ["Guardar la ruta", "Save the ride"],
  byHand: ["Anotar a mano", "Enter by hand"],
  byHandHint: ["Duración y distancia", "Duration and distance"],
  import: ["Importar un GPX", "Import a GPX file"],
  importHint: ["De un reloj o de otra aplicación", "From a watch or another app"],
  discard: ["Descartar la grabación", "Discard the recording"],
  consequence: ["Se pierde lo grabado hasta ahora.", "What has been recorded so far is lost."],
  elsewhere: [
    "Tienes una ruta sin terminar en otra clínica. Cambia a ella para guardarla.",
    "You have an unfinished ride in another clinic. Switch to it to save it.",
  ],
} as const;

export const RecorderScreen = ({ horseId: chosenId }: { horseId: string }) => {
  const t = useTexts(TEXTS);
  const { store } = useClinic();
  const { lapsed } = useSyncStatus() ?? {};
  const { replace } = useNavigate();
  const recording = useRecording();
  const isLoaded = useJournal((journal) => journal.isLoaded);
  const isDeniedSince = useJournal((journal) => journal.isDenied);
  const [isDenied, setDenied] = useState(false);
  const here = recording?.clinicId === store.clinicId ? recording : undefined;
  const horseId = here?.horseId ?? chosenId;
  const found = useRecords(async (read) => ({ horse: await read.get("horse", horseId) }), [horseId]);
  if (!isLoaded || !found || (!found.horse && !recording)) return <Missing loaded={isLoaded ? found : undefined} />;

  async function start() {
    if (lapsed) refuse("subscription_lapsed");
    setDenied(false);
    try {
      await startRecording(store, horseId);
    } catch (error) {
      if (!failedWith(error, "permission_denied")) throw error;
      setDenied(true);
    }
  }
  async function finish(ride: Recording) {
    await finishRecording(store, ride);
    replace("Route", { routeId: ride.id });
  }
  async function importFile() {
    const routeId = await importGpx(store, horseId);
    if (routeId) replace("Route", { routeId });
  }

  const footer = here ? (
    <Button
      icon={here.endedAt ? "check" : "stop"}
      label={t(here.endedAt ? "save" : "stop")}
      onPress={() => finish(here)}
    />
  ) : (
    !recording && <Button icon="play" label={t("start")} onPress={start} />
  );
  return (
    <Screen title={t("title")} subtitle={found.horse?.name} footer={footer}>
      {(isDenied || isDeniedSince) && <PermissionNotice permission="location" />}
      {here && <LiveRide recording={here} />}
      {recording && !here && <Notice tone="watch" text={t("elsewhere")} />}
      {!recording && (
        <EmptyState picture="horses" title={t("ready")} hint={t(Platform.OS === "web" ? "inBrowser" : "onPhone")} />
      )}
      {(!recording || isDeniedSince) && (
        <>
          <RowGroup>
            <ListRow
              icon="pencil-outline"
              title={t("byHand")}
              detail={t("byHandHint")}
              onPress={() => replace("RouteForm", { horseId })}
            />
            <ListRow icon="file-import-outline" title={t("import")} detail={t("importHint")} onPress={importFile} />
          </RowGroup>
        </>
      )}
      {recording && (
        <MenuAction
          danger
          icon="delete-outline"
          label={t("discard")}
          consequence={t("consequence")}
          onPress={discardRecording}
        />
      )}
    </Screen>
  );
};
