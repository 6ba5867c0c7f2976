import { isVaccination } from "@equine/domain/clinic/catalog";
import { mayWriteEntity } from "@equine/domain/engine/access";
import type { MedicineUse } from "@equine/domain/kit/giving/giving";
import { stockByProduct } from "@equine/domain/kit/stock/stock";
import type { Stored } from "@equine/domain/model/entities";
import { rememberVaccine, stockVaccine, vaccineNamed } from "@equine/domain/visits/vaccines";
import { useState } from "react";
import { Button } from "@/components/commons/controls/Button";
import { DayField } from "@/components/commons/forms/DayField";
import { StepperField } from "@/components/commons/forms/StepperField";
import { SubmitButton } from "@/components/commons/forms/SubmitButton";
import { TextField } from "@/components/commons/forms/TextField";
import { Sheet } from "@/components/commons/layout/Sheet";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { useKitWording } from "@/components/screens/kit/kitWording";
import { useClinic } from "@/context/clinic";
import { useAction } from "@/hooks/useAction";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts } from "@/hooks/useWords";
import { fromTheKit } from "./usualMedicines";

const TEXTS = {
  add: ["Anotar la vacuna y su lote", "Record the vaccine and its batch"],
  title: ["¿Qué vacuna pones?", "Which vaccine?"],
  inKit: ["Del botiquín", "From the kit"],
  name: ["Nombre de la vacuna", "The vaccine's name"],
  qty: ["Dosis que tienes de este lote", "Doses that you have of this batch"],
  qtyHint: ["Cuenta también las de hoy.", "Count today's too."],
  save: ["Guardar en el botiquín y usar", "Add to the kit and use"],
} as const;

interface VaccineProps {
  item: Stored<"catalogItem">;
  onChosen(medicines: MedicineUse[]): void;
}

const VaccineSheet = ({ item, onChosen, onClose }: VaccineProps & { onClose(): void }) => {
  const t = useTexts(TEXTS);
  const kit = useKitWording();
  const { store, viewer } = useClinic();
  const { run } = useAction();
  const today = useToday();
  const held = useRecords((read) => stockByProduct(read, today), [today]);
  const give = async (productId = "") => {
    onChosen(await fromTheKit(store, [{ productId, qty: 1 }], today));
    onClose();
  };
  const choose = async (productId: string) => {
    const remembering = rememberVaccine(item, productId, viewer);
    if (remembering.length > 0) await store.save(remembering);
    await give(productId);
  };
  const form = useRecordForm({
    draft: `vaccine/${item.id}`,
    initial: { name: "", batch: "", expiry: "", qty: "" },
    act: (values) => (read) => stockVaccine(read, item, values, { today, viewer }),
    onSaved: ({ name }) => void run(async () => give((await vaccineNamed(store, name))?.id)),
  });
  return (
    <Sheet title={t("title")} onClose={onClose}>
      <RowGroup title={t("inKit")}>
        {held?.map(
          ({ key, medicine: { id, name, unit }, proposed }) =>
            id &&
            proposed &&
            unit === "doses" && (
              <ListRow key={key} icon="needle" title={name} detail={kit.batch(proposed)} onPress={() => choose(id)} />
            ),
        )}
      </RowGroup>
      <TextField form={form} name="name" kind="name" label={t("name")} />
      <TextField form={form} name="batch" kind="literal" />
      <DayField form={form} name="expiry" isExpiry />
      <StepperField form={form} name="qty" min={1} label={t("qty")} hint={t("qtyHint")} />
      <SubmitButton form={form} label={t("save")} />
    </Sheet>
  );
};

/** Asks a vaccination that has no medicine yet for its vaccine, without leaving the visit. */
export const VaccineRow = ({ item, onChosen }: VaccineProps) => {
  const t = useTexts(TEXTS);
  const { viewer } = useClinic();
  const [asking, setAsking] = useState(false);
  if (!isVaccination(item) || !mayWriteEntity(viewer, "treatment") || !mayWriteEntity(viewer, "kitItem")) return null;
  return (
    <>
      <Button kind="outline" icon="needle" label={t("add")} onPress={() => setAsking(true)} />
      {asking && <VaccineSheet item={item} onChosen={onChosen} onClose={() => setAsking(false)} />}
    </>
  );
};
