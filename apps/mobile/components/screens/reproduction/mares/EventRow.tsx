import { doseInWords } from "@equine/domain/history/summaries";
import { dotted } from "@equine/domain/language/formats";
import { dosesOfEvent } from "@equine/domain/reproduction/entries/parts";
import type { ReproEvent } from "@equine/domain/reproduction/mares/cycles";
import type { IconName } from "@/components/commons/Icon";
import { ListRow } from "@/components/commons/lists/ListRow";
import { PendingMark } from "@/components/commons/PendingMark";
import { Text } from "@/components/commons/Text";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useWords } from "@/hooks/useWords";
import { useBreedingWords } from "../useBreeding";

export const EVENT_ICONS = {
  cycle: "radar",
  insemination: "needle",
  flush: "water-outline",
  transfer: "swap-horizontal",
  pregnancyCheck: "heart-pulse",
  loss: "heart-broken-outline",
  foaling: "horse",
  stallionCollection: "test-tube",
} as const satisfies Record<ReproEvent["kind"], IconName>;

export const EventRow = ({ record, mareName }: { record: ReproEvent; mareName?: string }) => {
  const breeding = useBreedingWords();
  const { field, language } = useWords();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const { kind, id: eventId, mareId, stallionId, enteredInError } = record;
  const horseId = mareId ?? stallionId ?? "";
  // The same row is drawn in the stallion's history, where the mare must be named.
  const mare = useRecords(
    async (read) => (stallionId && mareId ? read.get("horse", mareId) : undefined),
    [eventId],
    [stallionId, mareId],
  );
  const doses = useRecords((read) => dosesOfEvent(read, record), [eventId], [record]) ?? [];
  const edit = () =>
    record.birth ? open("Birth", { horseId, eventId }) : open("BreedingEntry", { horseId, kind, eventId });
  return (
    <ListRow
      icon={EVENT_ICONS[kind]}
      iconTint="blush"
      title={dotted(breeding.kind(record), mareName ?? mare?.name)}
      detail={dotted(breeding.when(record.at), enteredInError ? field("enteredInError") : breeding.findings(record))}
      end={<PendingMark entity="reproEvent" id={eventId} />}
      onPress={!enteredInError && mayOpen("BreedingEntry") && edit}
    >
      {doses.map((dose) => (
        <Text key={dose.id} variant="caption" colour="ink">
          {doseInWords(dose, language)}
        </Text>
      ))}
      {record.result ? <Text>{record.result}</Text> : null}
    </ListRow>
  );
};
