import { dayOf } from "@equine/domain/common/time";
import { mayWriteEntity } from "@equine/domain/engine/access";
import type { BoardRow } from "@equine/domain/reproduction/board/board";
import { skipStep } from "@equine/domain/reproduction/board/bookings";
import type { Step } from "@equine/domain/reproduction/board/plan";
import { isHourCheck } from "@equine/domain/reproduction/foals/firstHours";
import { View } from "react-native";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { Fact } from "@/components/commons/Fact";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { useClinic } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useToday } from "@/hooks/useToday";
import { useLanguage, useTexts } from "@/hooks/useWords";
import { entryFor } from "../entries/nextEntry";
import { useBreedingWords } from "../useBreeding";

const TEXTS = { record: ["Anotar", "Record"], skip: ["Omitir", "Skip"] } as const;

/** What is due, to be done or skipped, then what is to come. Her foaling and its first hours are shown elsewhere. */
export const StepsAhead = ({ row }: { row: BoardRow }) => {
  const t = useTexts(TEXTS);
  const breeding = useBreedingWords();
  const language = useLanguage();
  const dayName = useDayName();
  const today = useToday();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const { clinic, store, viewer } = useClinic();
  const dayIn = ({ at }: Step) => dayOf(at, clinic.timeZone);
  const steps = row.steps.filter(({ task }) => !isHourCheck(task) && !task.startsWith("foaling"));
  const isDue = (step: Step) => dayIn(step) <= today && mayOpen("BreedingEntry");
  const coming = steps.filter((step) => !isDue(step));
  const chip = (step: Step, text: keyof typeof TEXTS, onPress: () => unknown) => (
    <Button kind="field" grow label={t(text)} name={`${breeding.t(step.task)}: ${t(text)}`} onPress={onPress} />
  );
  return (
    <>
      <RowGroup>
        {steps.filter(isDue).map((step) => {
          const to = entryFor(row, step);
          return (
            <ListRow key={step.id} tint="butter" title={breeding.t(step.task)} detail={dayName(dayIn(step))}>
              <View className="flex-row gap-2 pt-2">
                {mayOpen(to[0]) && chip(step, "record", () => open(...to))}
                {mayWriteEntity(viewer, "appointment") &&
                  chip(step, "skip", () => store.save((read) => skipStep(read, step, language)))}
              </View>
            </ListRow>
          );
        })}
      </RowGroup>
      {coming.length > 0 && (
        <Card>
          {coming.map((step) => (
            <Fact key={step.id} label={breeding.t(step.task)} value={dayName(dayIn(step))} />
          ))}
        </Card>
      )}
    </>
  );
};
