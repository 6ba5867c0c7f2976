import { mayWriteEntity } from "@equine/domain/engine/access";
import { bookRecheck, recheckOf } from "@equine/domain/schedule/booking";
import { Button } from "@/components/commons/controls/Button";
import { Heading } from "@/components/commons/Heading";
import { Icon } from "@/components/commons/Icon";
import { ListRow } from "@/components/commons/lists/ListRow";
import { Row } from "@/components/commons/Row";
import { useReschedule } from "@/components/screens/schedule/today/useReschedule";
import { useClinic } from "@/context/clinic";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts } from "@/hooks/useWords";
import { useStartVisit } from "./useStartVisit";

const TEXTS = {
  recheck: ["Volver a ver en", "Recheck in"],
  days: ["{{count}} días", "{{count}} days"],
  booked: ["Revisión: {{when}}", "Recheck: {{when}}"],
} as const;

const RECHECK_DAYS = [2, 7, 14, 30];

/** Books a recheck in one tap, and then leads to it, where it can be moved or cancelled. */
export const Recheck = ({ horseIds, assigneeId }: { horseIds: string[]; assigneeId: string | undefined }) => {
  const t = useTexts(TEXTS);
  const { store, clinic, viewer } = useClinic();
  const { describe } = useReschedule();
  const { show } = useStartVisit();
  const today = useToday();
  const found = useRecords(async (read) => ({ booked: await recheckOf(read, horseIds) }), horseIds);
  if (!found || horseIds.length === 0 || !mayWriteEntity(viewer, "appointment")) return null;
  const { booked } = found;
  if (booked) {
    return (
      <ListRow
        icon="calendar-check"
        title={t("booked", { when: describe(booked.start) })}
        end={<Icon name="chevron-right" />}
        onPress={() => show(booked)}
      />
    );
  }
  const book = (days: number) => store.save((read) => bookRecheck(read, clinic, { horseIds, today, days, assigneeId }));
  return (
    <>
      <Heading title={t("recheck")} />
      <Row>
        {RECHECK_DAYS.map((count) => (
          <Button kind="field" key={count} grow label={t("days", { count })} onPress={() => book(count)} />
        ))}
      </Row>
    </>
  );
};
