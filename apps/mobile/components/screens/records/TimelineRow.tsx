import { grossOf } from "@equine/domain/billing/totals";
import { dayOf } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import { outOfRange } from "@equine/domain/records/alerts";
import type { TimelineItem } from "@equine/domain/records/timeline";
import { ListRow, type ListRowProps } from "@/components/commons/ListRow";
import { PendingMark } from "@/components/commons/PendingMark";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { type Destination, useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = { invoiced: ["facturado", "invoiced"], until: ["hasta el {{day}}", "until {{day}}"] } as const;
const ARROWS = { low: "▼", high: "▲" };

type Look = Pick<ListRowProps, "icon" | "iconTint" | "title"> & {
  facts?: string;
  text?: string;
  alert?: string;
  to?: Destination;
};

function useLook({ entity, record }: TimelineItem): Look {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { format } = words;
  const { horseId, id } = record;
  switch (entity) {
    case "timelineEntry":
      return {
        icon: record.vetOnly ? "lock-outline" : "note-text-outline",
        iconTint: "blush",
        title: words.value(record.kind),
        facts: record.vetOnly ? words.field("vetOnly") : undefined,
        text: record.text,
        to: ["NoteForm", { horseId, noteId: id }],
      };
    case "serviceLine":
      return {
        icon: "stethoscope",
        iconTint: "ice",
        title: record.qty === 1 ? record.name : `${record.name} × ${format.number(record.qty)}`,
        // An owner's copy has no price.
        facts: dotted(record.unitPrice && format.money(grossOf([record])), record.invoiceId && t("invoiced")),
        text: record.note,
        to: ["Service", { horseId, lineId: id }],
      };
    case "labResult": {
      const alerts = record.values.flatMap((value) => {
        const side = outOfRange(value);
        return side ? `${value.analyte} ${format.number(value.value)} ${ARROWS[side]}` : [];
      });
      return { icon: "test-tube", iconTint: "lilac", title: words.value(record.panel), alert: dotted(...alerts) };
    }
    case "bodyMark":
      return { icon: "horse", iconTint: "butter", title: dotted(words.entity(entity), record.zone), text: record.note };
    case "treatment":
      return {
        icon: "pill",
        iconTint: "mint",
        title: record.drug,
        facts: dotted(record.dose, t("until", { day: format.day(record.endDate) })),
      };
  }
}

export const TimelineRow = ({ item }: { item: TimelineItem }) => {
  const { facts, text, alert, to, ...row } = useLook(item);
  const { timeZone } = useClinic().clinic;
  const dayName = useDayName();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  return (
    <ListRow
      {...row}
      detail={dotted(dayName(dayOf(item.at, timeZone)), facts)}
      end={<PendingMark entity={item.entity} id={item.record.id} />}
      onPress={to && mayOpen(to[0]) && (() => open(...to))}
    >
      {text ? <Text>{text}</Text> : null}
      {alert ? (
        <Text variant="figure" colour="alarm">
          {alert}
        </Text>
      ) : null}
    </ListRow>
  );
};
