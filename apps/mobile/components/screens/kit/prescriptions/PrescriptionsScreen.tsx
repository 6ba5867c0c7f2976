import { byId } from "@equine/domain/common/lists";
import { monthOf } from "@equine/domain/common/time";
import { readyToIssue } from "@equine/domain/kit/prescriptions/prescriptions";
import { prescriptionsUnissuedOrOfMonth } from "@equine/domain/kit/queries";
import { holds } from "@equine/domain/model/roles";
import { useState } from "react";
import { MonthStepper } from "@/components/commons/dates/MonthStepper";
import { EmptyState } from "@/components/commons/EmptyState";
import { Screen } from "@/components/commons/layout/Screen";
import { LongList } from "@/components/commons/lists/LongList";
import { useClinic } from "@/context/clinic";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts } from "@/hooks/useWords";
import { IssueAll } from "./IssueAll";
import { PrescriptionRow } from "./PrescriptionRow";

const TEXTS = {
  title: ["Recetas", "Prescriptions"],
  empty: [
    "No hay recetas este mes. Cada medicamento que des prepara la suya.",
    "No prescriptions this month. Each medicine that you give drafts its own.",
  ],
} as const;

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
  return (
    <Screen list title={t("title")} footer={found && found.ready.length > 1 && <IssueAll drafts={found.ready} />}>
      <LongList
        items={found?.prescriptions}
        keyOf={({ id }) => id}
        header={<MonthStepper value={month} onChange={setMonth} />}
        renderItem={(record) => <PrescriptionRow record={record} horseName={found?.horses.get(record.horseId)?.name} />}
        empty={<EmptyState picture="kit" hint={t("empty")} />}
      />
    </Screen>
  );
};
