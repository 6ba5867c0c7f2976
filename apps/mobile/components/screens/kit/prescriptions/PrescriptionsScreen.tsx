import { SubsectionScreen } from "@/components/commons/layout/SubsectionScreen";
import { Listing } from "@/components/commons/table/Listing";
import { byId } from "@equine/domain/common/lists";
import { monthOf } from "@equine/domain/common/time";
import { readyToIssue } from "@equine/domain/kit/prescriptions/prescriptions";
import { prescriptionsUnissuedOrOfMonth } from "@equine/domain/kit/queries";
import type { Stored } from "@equine/domain/model/entities";
import { holds } from "@equine/domain/model/roles";
import { useState } from "react";
import { MonthStepper } from "@/components/commons/dates/MonthStepper";
import { EmptyState } from "@/components/commons/EmptyState";
import { PendingMark } from "@/components/commons/PendingMark";
import { Row } from "@/components/commons/Row";
import type { Column } from "@/components/commons/table/columns";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { IssueAll } from "./IssueAll";
import { PrescriptionRow, PrescriptionStatus } from "./PrescriptionRow";

const TEXTS = {
  title: ["Recetas", "Prescriptions"],
  empty: [
    "No hay recetas este mes. Cada medicamento que des prepara la suya.",
    "No prescriptions this month. Each medicine that you give drafts its own.",
  ],
} as const;

type Prescription = Stored<"prescription">;

export const PrescriptionsScreen = () => {
  const t = useTexts(TEXTS);
  const { viewer } = useClinic();
  const [month, setMonth] = useState(`${monthOf(useToday())}-01`);
  const found = useRecords(
    async (read) => ({
      prescriptions: await prescriptionsUnissuedOrOfMonth(read, month),
      ready: holds(viewer, ["prescribing"]) ? await readyToIssue(read, viewer.userId) : [],
      horses: byId(await read.list("horse")),
    }),
    [month],
  );
  const { entity, field, format } = useWords();
  const { open } = useNavigate();
  const horseOf = ({ horseId }: Prescription) => found?.horses.get(horseId)?.name;
  const columns: Column<Prescription>[] = [
    { title: entity("horse"), cell: horseOf, detail: ({ number }) => number, sortKey: horseOf },
    { title: field("date"), cell: ({ date }) => format.day(date), sortKey: ({ date }) => date },
    { title: field("medicines"), share: 2, cell: ({ medicines }) => medicines.map(({ drug }) => drug).join(", ") },
    {
      title: field("status"),
      share: 1.5,
      cell: (record) => (
        <Row>
          <PrescriptionStatus prescription={record} />
          <PendingMark entity="prescription" id={record.id} />
        </Row>
      ),
      sortKey: ({ status }) => status,
    },
  ];
  return (
    <SubsectionScreen
      list
      title={t("title")}
      action={found && found.ready.length > 1 && <IssueAll drafts={found.ready} />}
    >
      <Listing
        label={t("title")}
        controls={<MonthStepper value={month} onChange={setMonth} />}
        rows={found?.prescriptions}
        keyOf={({ id }) => id}
        columns={columns}
        onOpen={({ id, horseId }) => open("Prescription", { horseId, prescriptionId: id })}
        renderRow={(record) => <PrescriptionRow record={record} horseName={horseOf(record)} />}
        empty={<EmptyState picture="kit" hint={t("empty")} />}
      />
    </SubsectionScreen>
  );
};
