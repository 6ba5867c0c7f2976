import { destinationOf } from "@equine/domain/directory/pins";
import type { Stop } from "@equine/domain/schedule/stops";
import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { useStartVisit } from "@/components/screens/visits/useStartVisit";
import { useTexts } from "@/hooks/useWords";
import { openDirections } from "@/services/directions";
import { call } from "@/services/otherApps";
import { MoveChips } from "./MoveChips";
import { RunningLate } from "./RunningLate";
import type { StopSummary } from "./stopSummary";

const TEXTS = {
  start: ["Empezar", "Start"],
  resume: ["Continuar", "Continue"],
  directions: ["Cómo llegar", "Directions"],
  call: ["Llamar a {{name}}", "Call {{name}}"],
} as const;

/** `upcoming` is the first stop not yet started, which is `stop` itself unless that one is under way. */
export const NextStopActions = ({ stop, upcoming }: { stop: StopSummary; upcoming: Stop | undefined }) => {
  const t = useTexts(TEXTS);
  const { start } = useStartVisit();
  const { status, owner, yard } = stop;
  const isAhead = status === "scheduled";
  const address = yard ? destinationOf(yard) : owner?.address;
  const contact = [owner, yard].find((each) => each?.phone);
  const phone = contact?.phone;
  return (
    <View className="flex-row flex-wrap gap-x-2 px-3 pb-2">
      <View className="min-w-[260px] flex-1 flex-row gap-2 pb-1">
        <Button grow icon="play" label={t(isAhead ? "start" : "resume")} onPress={() => start(stop)} />
        {isAhead && address && (
          <Button
            iconOnly
            kind="quiet"
            icon="directions"
            label={t("directions")}
            onPress={() => openDirections(address)}
          />
        )}
        {phone && (
          <Button
            iconOnly
            kind="quiet"
            icon="phone-outline"
            label={t("call", { name: contact.name })}
            onPress={() => call(phone)}
          />
        )}
      </View>
      {upcoming && (
        <View className="grow flex-row justify-around">
          {isAhead && <MoveChips plain stop={stop} />}
          <RunningLate from={upcoming} />
        </View>
      )}
    </View>
  );
};
