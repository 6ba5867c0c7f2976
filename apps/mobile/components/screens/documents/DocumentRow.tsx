import type { Column } from "@/components/commons/table/columns";
import { Pill } from "@/components/commons/Pill";
import { IconTile } from "@/components/commons/IconTile";
import { Row } from "@/components/commons/Row";
import { dayOf } from "@equine/domain/common/time";
import type { ClinicDocument } from "@equine/domain/documents/signing";
import { dotted } from "@equine/domain/language/formats";
import { ListRow } from "@/components/commons/lists/ListRow";
import { PendingMark } from "@/components/commons/PendingMark";
import { useClinic } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { useNavigate } from "@/hooks/useNavigate";
import { useWords } from "@/hooks/useWords";

const TONES = { draft: "info", to_sign: "watch", signed: "good", revoked: "alarm" } as const;

interface ListedDocument {
  record: ClinicDocument;
  horseName?: string;
}

export function useDocumentColumns(): Column<ListedDocument>[] {
  const { entity, field, value } = useWords();
  const dayName = useDayName();
  const { timeZone } = useClinic().clinic;
  const nameOf = ({ record }: ListedDocument) => record.name ?? value(record.template);
  const dateOf = ({ record }: ListedDocument) => record.signedAt ?? record.at;
  return [
    {
      title: entity("document"),
      share: 2.5,
      start: () => <IconTile icon="file-sign" tint="powder" />,
      cell: nameOf,
      detail: ({ record }) => record.signerName,
      sortKey: nameOf,
    },
    { title: entity("horse"), cell: ({ horseName }) => horseName, sortKey: ({ horseName }) => horseName },
    { title: field("date"), cell: (row) => dayName(dayOf(dateOf(row), timeZone)), sortKey: dateOf },
    {
      title: field("status"),
      share: 1.5,
      cell: ({ record: { id, status } }) => (
        <Row>
          <Pill tone={TONES[status]} label={value(status)} />
          <PendingMark entity="document" id={id} />
        </Row>
      ),
      sortKey: ({ record }) => value(record.status),
    },
  ];
}

export const DocumentRow = ({ record, horseName }: ListedDocument) => {
  const { id, horseId, name, template, status, signedAt, at } = record;
  const words = useWords();
  const dayName = useDayName();
  const { timeZone } = useClinic().clinic;
  const { open } = useNavigate();
  return (
    <ListRow
      icon="file-sign"
      iconTint="powder"
      title={name ?? words.value(template)}
      detail={dotted(horseName, dayName(dayOf(signedAt ?? at, timeZone)), record.signerName)}
      end={<PendingMark entity="document" id={id} />}
      onPress={() => open("Document", { horseId, documentId: id })}
      pill={{ tone: TONES[status], label: words.value(status) }}
    />
  );
};
