import { groupBy } from "@equine/domain/common/lists";
import { wallClock } from "@equine/domain/common/time";
import { type Course, doseTimesOf } from "@equine/domain/kit/giving/course";
import type { Treatment } from "@equine/domain/kit/giving/dose";
import { Card } from "@/components/commons/Card";
import { Fact } from "@/components/commons/Fact";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useWords } from "@/hooks/useWords";

/** The hour of every dose of a course, a day to a line. One that was stopped early ends on its last day. */
export const DoseTimes = ({ treatment }: { treatment: Treatment & Course }) => {
  const { format } = useWords();
  const { timeZone } = useClinic().clinic;
  const doses = doseTimesOf(treatment, treatment.startDate, timeZone)
    .map((at) => wallClock(at, timeZone))
    .filter(({ day }) => day <= treatment.endDate);
  return (
    <Card>
      <Text variant="strong">{treatment.dose}</Text>
      {Array.from(
        groupBy(doses, ({ day }) => day),
        ([day, ofDay]) => (
          <Fact key={day} label={format.weekdayAndDay(day)} value={ofDay.map(({ time }) => time).join(" · ")} />
        ),
      )}
    </Card>
  );
};
