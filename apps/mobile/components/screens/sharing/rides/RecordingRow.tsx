import { Icon } from "@/components/commons/Icon";
import { ListRow } from "@/components/commons/lists/ListRow";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts } from "@/hooks/useWords";
import { useRecording } from "./useRecording";

const TEXTS = {
  running: ["Grabando una ruta", "Recording a ride"],
  unsaved: ["Tienes una ruta sin guardar", "You have an unsaved ride"],
} as const;

/** The way back to a ride in progress. */
export const RecordingRow = () => {
  const t = useTexts(TEXTS);
  const { clinic } = useClinic();
  const { open } = useNavigate();
  const recording = useRecording();
  if (recording?.clinicId !== clinic.id) return null;
  return (
    <ListRow
      tint="blush"
      icon="record-circle-outline"
      iconTint="brand"
      title={t(recording.endedAt ? "unsaved" : "running")}
      end={<Icon name="chevron-right" />}
      onPress={() => open("RouteRecorder", { horseId: recording.horseId })}
    />
  );
};
