import type { ChipRead } from "@equine/domain/sharing/chips/stream";
import { problemOf } from "@equine/sync/reporting";
import { useEffect, useEffectEvent } from "react";
import { useClinic } from "@/context/clinic";
import { useMayOpen } from "@/hooks/useNavigate";
import { listenTo, useReader } from "@/services/chips/reader";
import { resumeRecording } from "@/services/rides/recorder";
import { showProblem } from "@/services/toasts";
import { useOpenChip } from "./chips/useOpenChip";

const report = (error: unknown) => showProblem(problemOf(error, "chip reader or ride"));

/** Keeps the chip reader connected and an unfinished ride recording, whichever screen is open. */
export const DeviceKeeper = () => {
  const { userId } = useClinic().viewer;
  const readsChips = useMayOpen()("ChipReader");
  const paired = useReader((reader) => reader.paired);
  const openChip = useOpenChip();
  const onRead = useEffectEvent(({ chipNo }: ChipRead) =>
    chipNo ? openChip(chipNo).catch(report) : showProblem({ code: "not_iso_chip" }),
  );

  useEffect(
    () => (paired && readsChips ? listenTo(paired, (read) => void onRead(read)) : undefined),
    [paired, readsChips],
  );
  useEffect(() => void resumeRecording(userId).catch(report), [userId]);
  return null;
};
