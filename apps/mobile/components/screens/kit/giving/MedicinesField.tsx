import { mayWriteEntity } from "@equine/domain/engine/access";
import type { MedicineUse } from "@equine/domain/kit/giving/giving";
import { labelOf } from "@equine/domain/kit/products/label";
import { type Medicine, readMedicine } from "@equine/domain/kit/products/medicine";
import { findBatch } from "@equine/domain/kit/queries";
import { stockByProduct } from "@equine/domain/kit/stock/stock";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { wordFor } from "@equine/domain/registry/vocabulary";
import { useEffect, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { View } from "react-native";
import { AddRow } from "@/components/commons/lists/AddRow";
import { PickerSheet } from "@/components/commons/lists/PickerSheet";
import { Notice } from "@/components/commons/Notice";
import { useClinic } from "@/context/clinic";
import type { Form } from "@/hooks/useForm";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { prescriptionSeries } from "@/services/prescriptionSeries";
import { showProblem } from "@/services/toasts";
import { useKitWording } from "../kitWording";
import { FoodChainNotice } from "./FoodChainNotice";
import { MedicineCard } from "./MedicineCard";

const TEXTS = {
  add: ["Añadir medicamento", "Add a medicine"],
  kit: ["Del botiquín", "From the kit"],
  empty: [
    "El botiquín está vacío. Añade el envase y vuelve: lo que has escrito se conserva.",
    "The kit is empty. Add the pack and come back: what you have typed is kept.",
  ],
  receive: ["Añadir un envase al botiquín", "Add a pack to the kit"],
  expired: ["Caducado", "Expired"],
} as const;

export const newUse = (kitItemId: string, medicine: Medicine, series: string): Required<MedicineUse> => ({
  kitItemId,
  series,
  // A volume or a weight has no safe default.
  qty: medicine.unit === "millilitres" || medicine.unit === "grams" ? "" : "1",
  dose: "",
  route: medicine.route ?? "",
  days: "1",
  everyHours: "",
  firstDoseTime: "",
  firstDoseGiven: true,
  receivedOn: "",
  indication: "",
  withdrawalDays: String(labelOf(medicine).withdrawalDays ?? ""),
  clearanceDays: String(medicine.clearanceDays ?? ""),
  handedOver: false,
  offLabel: false,
  antibioticUse: "therapeutic",
  justification: "",
  exclusionSigned: false,
});

interface MedicinesFieldProps<Values extends FieldValues> {
  form: Form<Values>;
  /** Holds a `MedicineUse[]`. Named "medicines", it also shows what `giveMedicines` refuses. */
  name: keyof Values & string;
  horses: readonly Stored<"horse">[];
}

export const MedicinesField = <Values extends FieldValues>({ form, name, horses }: MedicinesFieldProps<Values>) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const wording = useKitWording();
  const { viewer } = useClinic();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const uses = form.values[name] as MedicineUse[];
  const setUses = (next: MedicineUse[]) => form.set(name, next as Values[typeof name]);
  const stocks = useRecords((read) => stockByProduct(read, today), [today])?.filter(
    ({ batches }) => batches.length > 0,
  );
  // A batch may run out while the form is open, so the chosen ones are read by their ids.
  const ids = uses.map(({ kitItemId }) => kitItemId);
  const chosen = useRecords(async (read) => {
    const items = await Promise.all(ids.map((id) => findBatch(read, id)));
    return Promise.all(items.map(async (item) => item && { item, medicine: await readMedicine(read, item) }));
  }, ids);
  const problem = form.problemAt(name);
  // The cards are tall, so the notice under them may be out of sight.
  useEffect(() => problem && showProblem(problem), [problem]);
  if (!mayWriteEntity(viewer, "treatment")) return null;

  const add = async (key: string) => {
    const stock = stocks?.find((each) => each.key === key);
    const item = stock?.proposed ?? stock?.batches[0];
    if (stock && item) setUses([...uses, newUse(item.id, stock.medicine, await prescriptionSeries(viewer.userId))]);
  };
  const part = wordFor("field", problem?.field?.split(".")[1] ?? "", words.language);
  return (
    <View className="gap-2.5">
      {chosen?.map(
        (found, at) =>
          found && (
            <MedicineCard
              key={at}
              {...found}
              use={uses[at]!}
              horses={horses}
              asksReceipt={problem?.code === "received_later"}
              batches={stocks?.find(({ batches }) => batches.some(({ id }) => id === found.item.id))?.batches ?? []}
              onChange={(changed) => setUses(uses.map((use, index) => (index === at ? changed : use)))}
              onRemove={() => setUses(uses.filter((_, index) => index !== at))}
            />
          ),
      )}
      {uses.length > 0 && <FoodChainNotice horses={horses} />}
      {problem && <Notice tone="alarm" text={`${part ? `${part}: ` : ""}${words.problem(problem)}`} />}
      <AddRow icon="pill" label={t("add")} onPress={() => setPicking(true)} />
      {picking && stocks?.length === 0 && <Notice text={t("empty")} />}
      {picking && stocks?.length === 0 && mayOpen("ScanMedicine") && (
        <AddRow
          icon="barcode-scan"
          label={t("receive")}
          onPress={() => (setPicking(false), open("ScanMedicine", {}))}
        />
      )}
      {picking && stocks?.length !== 0 && (
        <PickerSheet
          title={t("kit")}
          options={stocks?.map(({ key, medicine, usable, proposed }) => ({
            id: key,
            title: medicine.name,
            detail: proposed ? dotted(wording.amount(usable, medicine.unit), wording.batch(proposed)) : t("expired"),
          }))}
          onPick={add}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
};
