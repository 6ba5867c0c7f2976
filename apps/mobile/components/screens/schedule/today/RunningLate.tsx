import type { Stop } from "@equine/domain/schedule/stops";
import { useState } from "react";
import { Button } from "@/components/commons/controls/Button";
import { Sheet } from "@/components/commons/layout/Sheet";
import { Row } from "@/components/commons/Row";
import { Text } from "@/components/commons/Text";
import { useTexts } from "@/hooks/useWords";
import { useReschedule } from "./useReschedule";

const TEXTS = {
  late: ["Voy con retraso", "Running late"],
  hint: ["Se retrasan las citas que quedan ese día.", "The rest of that day's appointments move too."],
} as const;

/** Delays `from` and the stops after it. */
export const RunningLate = ({ from }: { from: Stop }) => {
  const t = useTexts(TEXTS);
  const { late } = useReschedule();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button kind="plain" label={t("late")} onPress={() => setAsking(true)} />
      {asking && (
        <Sheet title={t("late")} onClose={() => setAsking(false)}>
          <Text colour="muted">{t("hint")}</Text>
          <Row>
            {[15, 30, 60, 90].map((minutes) => (
              <Button
                kind="field"
                key={minutes}
                grow
                label={`${minutes} min`}
                onPress={() => (setAsking(false), late(from, minutes))}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
};
