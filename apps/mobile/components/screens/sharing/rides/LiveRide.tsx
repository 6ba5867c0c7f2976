import { currentGait, summarise } from "@equine/domain/sharing/rides/summary";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { COLOURS } from "@/constants/theme";
import { useTexts, useWords } from "@/hooks/useWords";
import { isInForeground } from "@/services/connectivity";
import { endOf, type Recording, useJournal } from "@/services/rides/journal";
import { Figures } from "./Figures";
import { GAIT_COLOURS } from "./trackStyle";

const TEXTS = {
  searching: ["Buscando señal GPS…", "Looking for GPS…"],
  stopped: ["La grabación se ha detenido. Guárdala o descártala.", "The recording has stopped. Save it or discard it."],
} as const;

const REFRESH_MS = 1000;

function asItStands(recording: Recording) {
  const { fixes, motion } = useJournal.getState();
  const ride = { startedAt: recording.startedAt, endedAt: endOf(recording, Date.now()), fixes, motion };
  const figures = summarise(ride);
  return { figures, gait: currentGait(ride, figures) };
}

export const LiveRide = ({ recording }: { recording: Recording }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const [{ figures, gait }, setShown] = useState(() => asItStands(recording));
  useEffect(() => {
    const timer = setInterval(() => isInForeground() && setShown(asItStands(recording)), REFRESH_MS);
    return () => clearInterval(timer);
  }, [recording]);
  return (
    <>
      {recording.endedAt ? (
        <Notice tone="watch" text={t("stopped")} />
      ) : (
        <View
          role="status"
          className="min-h-36 items-center justify-center rounded-2xl p-4"
          style={{ backgroundColor: gait ? GAIT_COLOURS[gait] : COLOURS.muted }}
        >
          <Text variant="title" colour="white" className="text-center">
            {gait ? words.value(gait) : t("searching")}
          </Text>
        </View>
      )}
      <Figures route={figures} />
    </>
  );
};
