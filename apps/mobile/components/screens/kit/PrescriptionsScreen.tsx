import { byId, sortBy } from "@equine/domain/common/lists";
import { monthOf } from "@equine/domain/common/time";
import { prescribedGroup } from "@equine/domain/kit/groups";
import { isOpen } from "@equine/domain/kit/prescriptions";
import { useState } from "react";
import { EmptyState } from "@/components/commons/EmptyState";
import { LongList } from "@/components/commons/LongList";
import { MonthStepper } from "@/components/commons/MonthStepper";
import { Screen } from "@/components/commons/Screen";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts } from "@/hooks/useWords";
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
  const [month, setMonth] = useState(`${monthOf(useToday())}-01`);
  const found = useRecords(
    async (read) => {
      const all = await read.list("prescription", prescribedGroup(month));
      // Those that still need the vet come first.
      const prescriptions = sortBy(all, (each) => `${isOpen(each) ? 1 : 0}${each.at}`, "desc");
      return { prescriptions, horses: byId(await read.list("horse")) };
    },
    [month],
  );
  return (
    <Screen list title={t("title")}>
      <LongList
        items={found?.prescriptions}
        keyOf={({ id }) => id}
        header={<MonthStepper value={month} onChange={setMonth} />}
        renderItem={(record) => <PrescriptionRow record={record} horseName={found?.horses.get(record.horseId)?.name} />}
        empty={<EmptyState hint={t("empty")} />}
      />
    </Screen>
  );
};
