import { isFeeLine } from "@equine/domain/billing/charges/feeLines";
import { previewOfService } from "@equine/domain/billing/charges/serviceEntry";
import { findServiceLine } from "@equine/domain/billing/queries";
import { dayOf } from "@equine/domain/common/time";
import { mayReadField, mayWriteEntity } from "@equine/domain/engine/access";
import { doseOfLine, dosesOfService, mayChargeForDose } from "@equine/domain/kit/giving/dose";
import type { MedicineUse } from "@equine/domain/kit/giving/giving";
import { type PapersOfAct, papersOfAct } from "@equine/domain/kit/giving/papers";
import type { Stored } from "@equine/domain/model/entities";
import { restore } from "@equine/domain/model/writes";
import { attachmentWrites, partsOf } from "@equine/domain/records/entries";
import { eventChargedBy } from "@equine/domain/reproduction/entries/parts";
import { stopOfHorse, visitOf } from "@equine/domain/schedule/stops";
import { correctService, undoService } from "@equine/domain/visits/correcting";
import { recordEntry } from "@equine/domain/visits/visitWork";
import { useState } from "react";
import { Fact } from "@/components/commons/Fact";
import { DayField } from "@/components/commons/forms/DayField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { StepperField } from "@/components/commons/forms/StepperField";
import { TextField } from "@/components/commons/forms/TextField";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { Missing } from "@/components/commons/Missing";
import { Notice } from "@/components/commons/Notice";
import { DoseRows } from "@/components/screens/history/DoseRows";
import { ActPapers } from "@/components/screens/kit/giving/ActPapers";
import { MedicinesField } from "@/components/screens/kit/giving/MedicinesField";
import { TreatmentScreen } from "@/components/screens/kit/giving/TreatmentScreen";
import { EntryTools } from "@/components/screens/records/entries/EntryTools";
import { EntryScreen } from "@/components/screens/reproduction/entries/EntryScreen";
import { LateNotice } from "@/components/screens/schedule/today/LateNotice";
import { useClinic } from "@/context/clinic";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { rightNow, useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";
import { Attachments } from "../records/entries/Attachments";
import { FilesField } from "../records/entries/FilesField";
import { PriceFields } from "./PriceFields";
import { RunOutNotice } from "./RunOutNotice";
import { occasionOf, usualMedicines } from "./usualMedicines";
import { VaccineRow } from "./VaccineRow";

const TEXTS = {
  total: ["Total con IVA", "Total with VAT"],
  serviceTotal: ["Con IVA, sin medicamentos", "With VAT, before medicines"],
  vetsDose: [
    "La cantidad de un medicamento la corrige quien lleva el historial. Para no cobrarlo, quítalo desde ⋮.",
    "A medicine's quantity is corrected by whoever keeps the clinical record. To waive it, remove it from ⋮.",
  ],
  price: ["Precio y quién paga", "Price and payer"],
  remove: ["Quitar este servicio", "Remove this service"],
  removed: ["Servicio quitado.", "Service removed."],
} as const;

interface ServiceFormProps {
  horse: Stored<"horse">;
  item?: Stored<"catalogItem">;
  line?: Stored<"serviceLine">;
  usual: MedicineUse[];
  doses: Stored<"treatment">[];
  papers: PapersOfAct;
  attachments: Stored<"attachment">[];
  visitId?: string;
  visit?: Stored<"visit">;
}

const ServiceForm = ({ horse, item, line, usual, doses, papers, attachments, visitId, visit }: ServiceFormProps) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const clinic = useClinic();
  const { store, viewer } = clinic;
  const { back, open } = useNavigate();
  const mayOpen = useMayOpen();
  // Saving may remove only the files that the form opened with, so one that a colleague adds meanwhile stays.
  const [shown] = useState(attachments);
  const form = useRecordForm({
    draft: `service/${line?.id ?? `${horse.id}/${item?.id}`}`,
    initial: {
      tier: line?.tier ?? 1,
      unitPrice: "",
      qty: format.number(line?.qty ?? 1),
      note: line?.note ?? "",
      date: line ? dayOf(line.at, clinic.clinic.timeZone) : "",
      medicines: usual,
      files: attachments.map(({ fileUri, name, fileType }) => ({ fileUri, name, fileType })),
    },
    act:
      (values, { files, ...changed }) =>
      async (read) => {
        if (line)
          return [
            ...(await correctService(read, line, changed, rightNow())),
            ...(files ? attachmentWrites(line, shown, files) : []),
          ];
        const entry = { ...values, itemId: item?.id ?? "", horseIds: [horse.id] };
        return recordEntry(read, entry, occasionOf(clinic, visitId, visit));
      },
    onSaved: back,
  });
  const { gross } = previewOfService(item, line, form.values);
  const isVetsDose = line && mayChargeForDose(line) && !mayWriteEntity(viewer, "treatment");
  const removeLine = async (removed: Stored<"serviceLine">) => {
    await store.save(undoService(removed));
    back();
    showDone(t("removed"), () => store.save([restore("serviceLine", removed)]));
  };
  return (
    <FormScreen
      form={form}
      title={line?.name ?? item?.name}
      subtitle={horse.name}
      summary={
        <Fact
          label={t(form.values.medicines.length + doses.length > 0 ? "serviceTotal" : "total")}
          value={gross && format.money(gross)}
        />
      }
    >
      <LateNotice visit={visit} />
      <ActPapers papers={papers} />
      {isVetsDose && !line.invoiceId && <Notice text={t("vetsDose")} />}
      {!line?.invoiceId && !isVetsDose && (
        <>
          {item && <PriceFields form={form} item={item} line={line} />}
          <StepperField form={form} name="qty" min={1} />
        </>
      )}
      {line && !isFeeLine(line) && !isVetsDose && !papers.isOnPaper && (
        <DayField form={form} name="date" shortcuts={[-1, 0]} />
      )}
      {mayReadField(viewer, "serviceLine", "note") && <TextField form={form} name="note" kind="long" />}
      {!line && item && <RunOutNotice item={item} />}
      {item && form.values.medicines.length + doses.length === 0 && (
        <VaccineRow item={item} onChosen={(uses) => form.set("medicines", uses)} />
      )}
      <DoseRows doses={doses} />
      {!(line && isFeeLine(line)) && <MedicinesField form={form} name="medicines" horses={[horse]} />}
      <Attachments files={attachments} />
      {mayWriteEntity(viewer, "attachment") && <FilesField form={form} name="files" />}
      {line && !isVetsDose && <EntryTools entity="serviceLine" record={line} onDone={back} />}
      {line && !line.invoiceId && mayOpen("LinePrice") && (
        <MenuAction
          icon="tag-outline"
          label={t("price")}
          onPress={() => open("LinePrice", { horseId: horse.id, lineId: line.id })}
        />
      )}
      {line && !papers.isOnPaper && (
        <MenuAction danger icon="delete-outline" label={t("remove")} onPress={() => removeLine(line)} />
      )}
    </FormScreen>
  );
};

export const ServiceScreen = ({
  horseId,
  visitId,
  itemId,
  lineId,
}: {
  horseId: string;
  visitId?: string;
  itemId?: string;
  lineId?: string;
}) => {
  const today = useToday();
  const mayOpen = useMayOpen();
  const found = useRecords(
    async (read) => {
      const line = await findServiceLine(read, horseId, lineId ?? "");
      const stop = visitId ? await stopOfHorse(read, visitId, horseId) : undefined;
      const doses = line ? await dosesOfService(read, line) : [];
      return {
        line,
        doses,
        chargedDose: line && (await doseOfLine(read, line)),
        chargedEvent: line && doses.length === 0 ? await eventChargedBy(read, line) : undefined,
        papers: await papersOfAct(read, doses, line),
        visit: stop && (await visitOf(read, stop)),
        horse: await read.get("horse", horseId),
        item: await read.get("catalogItem", itemId ?? line?.catalogItemId ?? ""),
        attachments: line ? await partsOf(read, "attachment", line) : [],
        usual: line ? [] : await usualMedicines(read, itemId ?? "", today),
      };
    },
    [horseId, visitId, itemId, lineId],
    [today],
  );
  // The charge of a dose or of a breeding record is one of its parts, and is corrected with it.
  if (found?.chargedDose && mayOpen("Treatment"))
    return <TreatmentScreen horseId={horseId} treatmentId={found.chargedDose.id} />;
  if (found?.chargedEvent && mayOpen("BreedingEntry"))
    return <EntryScreen horseId={horseId} kind={found.chargedEvent.kind} eventId={found.chargedEvent.id} />;
  if (!found?.horse || !(found.line ?? found.item)) return <Missing loaded={found} />;
  return <ServiceForm {...found} horse={found.horse} visitId={visitId} />;
};
