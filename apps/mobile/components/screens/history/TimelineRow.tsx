import { grossOf } from "@equine/domain/billing/totals";
import { dayOf } from "@equine/domain/common/time";
import { entrySummaryOf } from "@equine/domain/history/summaries";
import type { TimelineItem } from "@equine/domain/history/timeline";
import { dotted } from "@equine/domain/language/formats";
import { partsOf } from "@equine/domain/records/entries";
import { Icon } from "@/components/commons/Icon";
import { ListRow, type ListRowProps } from "@/components/commons/lists/ListRow";
import { PendingMark } from "@/components/commons/PendingMark";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { type Destination, useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = { invoiced: ["facturado", "invoiced"] } as const;

function lookOf({ entity, record }: TimelineItem): Pick<ListRowProps, "icon" | "iconTint"> & { to?: Destination } {
  const { horseId, id } = record;
  const entry = { horseId, entryId: id };
  switch (entity) {
    case "timelineEntry":
      return {
        icon: record.vetOnly ? "lock-outline" : "note-text-outline",
        iconTint: "blush",
        to: ["Note", entry],
      };
    case "serviceLine":
      return { icon: "stethoscope", iconTint: "ice", to: ["Service", { horseId, lineId: id }] };
    case "labResult":
      return { icon: "test-tube", iconTint: "lilac", to: ["LabResult", entry] };
    case "bodyMark":
      return { icon: "horse", iconTint: "butter", to: ["Mark", entry] };
    case "treatment":
      return { icon: "pill", iconTint: "mint", to: ["Treatment", { horseId, treatmentId: id }] };
    case "dentalExam":
      return { icon: "tooth-outline", iconTint: "powder", to: ["DentalExam", entry] };
    case "imagingStudy":
      return { icon: "radiology-box-outline", iconTint: "lilac", to: ["Study", entry] };
    case "examination":
      return { icon: "clipboard-pulse-outline", iconTint: "ice", to: ["Examination", entry] };
    case "lifeEvent":
      return { icon: "book-account-outline", iconTint: "powder", to: ["Life", { horseId }] };
  }
}

/** `underVisit` leaves out the day, which the visit's heading gives. */
export const TimelineRow = ({ item, underVisit }: { item: TimelineItem; underVisit?: boolean }) => {
  const t = useTexts(TEXTS);
  const { language, format } = useWords();
  const { timeZone } = useClinic().clinic;
  const dayName = useDayName();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const { title, facts, doses, text, alert } = entrySummaryOf(item, language);
  const { to, ...look } = lookOf(item);
  const { entity, record } = item;
  const files = useRecords((read) => partsOf(read, "attachment", record), [record.id], [record]) ?? [];
  // An owner's copy has no price.
  const priced = item.lines?.filter(({ unitPrice }) => unitPrice) ?? [];
  const price =
    priced.length > 0 &&
    dotted(format.money(grossOf(priced)), priced.some(({ invoiceId }) => invoiceId) && t("invoiced"));
  return (
    <ListRow
      {...look}
      title={title}
      detail={dotted(!underVisit && dayName(dayOf(item.at, timeZone)), facts, price)}
      detailLines={2}
      end={
        <>
          {files.length > 0 && <Icon name="paperclip" size={20} />}
          <PendingMark entity={entity} id={record.id} files={files.map(({ fileUri }) => fileUri)} />
        </>
      }
      onPress={to && mayOpen(to[0]) && (() => open(...to))}
    >
      {doses?.map((dose, index) => (
        <Text key={index} variant="caption" colour="ink">
          {dose}
        </Text>
      ))}
      {text ? <Text numberOfLines={3}>{text}</Text> : null}
      {alert ? (
        <Text variant="figure" colour="alarm">
          {alert}
        </Text>
      ) : null}
    </ListRow>
  );
};
