import { refuse } from "@equine/domain/common/refusal";
import { giveMedicines, type MedicineUse } from "@equine/domain/kit/giving/giving";
import { readMedicine } from "@equine/domain/kit/products/medicine";
import { findBatch } from "@equine/domain/kit/queries";
import type { Stored } from "@equine/domain/model/entities";
import { momentOn } from "@equine/domain/records/entries";
import { openVisitOf } from "@equine/domain/schedule/stops";
import { DayField } from "@/components/commons/forms/DayField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { Missing } from "@/components/commons/Missing";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { rightNow, useToday } from "@/hooks/useToday";
import { useTexts } from "@/hooks/useWords";
import { prescriptionSeries } from "@/services/prescriptionSeries";
import { showDone } from "@/services/toasts";
import { MedicinesField, newUse } from "./MedicinesField";

const TEXTS = {
  title: ["Administrar", "Give a medicine"],
  saved: ["Anotado. La receta queda en borrador.", "Recorded. Its prescription is drafted."],
} as const;

interface GiveFormProps {
  horse: Stored<"horse">;
  medicines: MedicineUse[];
  visitId: string | undefined;
}

const GiveForm = ({ horse, medicines, visitId }: GiveFormProps) => {
  const t = useTexts(TEXTS);
  const { timeZone } = useClinic().clinic;
  const { back } = useNavigate();
  const today = useToday();
  const form = useRecordForm({
    draft: `give/${horse.id}/${medicines[0]?.kitItemId ?? ""}`,
    initial: { medicines, date: today },
    act: (values) => async (read) => {
      if (values.medicines.length === 0) refuse("missing_medicines", "medicines");
      const at = momentOn(values.date, rightNow(), today, timeZone);
      const during = visitId ?? (await openVisitOf(read, horse.id, at));
      return giveMedicines(read, { horseIds: [horse.id], visitId: during, at, uses: values.medicines });
    },
    onSaved() {
      back();
      showDone(t("saved"));
    },
  });
  return (
    <FormScreen form={form} title={t("title")} subtitle={horse.name}>
      <MedicinesField form={form} name="medicines" horses={[horse]} />
      <DayField form={form} name="date" shortcuts={[-1, 0]} />
    </FormScreen>
  );
};

export const GiveScreen = ({
  horseId,
  kitItemId,
  visitId,
}: {
  horseId: string;
  kitItemId?: string;
  visitId?: string;
}) => {
  const { userId } = useClinic().viewer;
  const found = useRecords(
    async (read) => {
      const item = await findBatch(read, kitItemId ?? "");
      const medicines = item ? [newUse(item.id, await readMedicine(read, item), await prescriptionSeries(userId))] : [];
      return { horse: await read.get("horse", horseId), medicines };
    },
    [horseId, kitItemId],
  );
  return found?.horse ? <GiveForm {...found} horse={found.horse} visitId={visitId} /> : <Missing loaded={found} />;
};
