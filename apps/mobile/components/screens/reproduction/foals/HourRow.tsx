import { addMinutes, wallClock } from "@equine/domain/common/time";
import { type hourChecksOf, tickHourCheck, WATCH_MINUTES } from "@equine/domain/reproduction/foals/firstHours";
import type { ReproEvent } from "@equine/domain/reproduction/mares/cycles";
import { findBreedingEvent } from "@equine/domain/reproduction/queries";
import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { ListRow } from "@/components/commons/lists/ListRow";
import { useClinic } from "@/context/clinic";
import { rightNow } from "@/hooks/useToday";
import { useTexts } from "@/hooks/useWords";
import { useBreedingWords } from "../useBreeding";

const TEXTS = {
  by: ["Antes de las {{time}}", "By {{time}}"],
  took: ["A los {{minutes}} min", "After {{minutes}} min"],
  now: ["Ya", "Done"],
  justNow: ["Ahora", "Just now"],
  inTime: ["Fue a tiempo", "It was in time"],
  unrecorded: ["Sin anotar", "Not recorded"],
} as const;

type HourRowProps = ReturnType<typeof hourChecksOf>[number] & { foaling: ReproEvent };

/** One of the 1-2-3 hour checks. */
export const HourRow = ({ foaling, check, dueAt, minutes, done, slow }: HourRowProps) => {
  const t = useTexts(TEXTS);
  const breeding = useBreedingWords();
  const { store, clinic } = useClinic();
  const title = breeding.t(check);
  if (done) {
    const detail = minutes === undefined ? t("inTime") : t("took", { minutes });
    return <ListRow title={title} icon="check" iconTint={slow ? "butter" : "mint"} detail={detail} />;
  }
  const tick = (text: "now" | "justNow" | "inTime") => {
    const save = () =>
      store.save(async (read) => {
        // Read again, so that two quick taps do not undo each other.
        const current = await findBreedingEvent(read, foaling.mareId ?? "", foaling.id);
        return current ? tickHourCheck(current, check, text === "inTime" ? undefined : rightNow()) : [];
      });
    return <Button kind="field" grow={text !== "now"} label={t(text)} name={`${title}: ${t(text)}`} onPress={save} />;
  };
  const row = { title, icon: "timer-outline" } as const;
  if (rightNow() <= dueAt)
    return <ListRow {...row} detail={t("by", wallClock(dueAt, clinic.timeZone))} end={tick("now")} />;
  if (rightNow() > addMinutes(dueAt, WATCH_MINUTES)) return <ListRow {...row} detail={t("unrecorded")} />;
  return (
    <ListRow {...row} tint="alarm-wash" detail={breeding.t(`late_${check}`)}>
      <View className="flex-row gap-2 pt-2">
        {tick("inTime")}
        {tick("justNow")}
      </View>
    </ListRow>
  );
};
