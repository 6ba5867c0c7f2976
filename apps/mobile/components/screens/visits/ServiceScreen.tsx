import { amendService, previewOfService } from "@equine/domain/billing/charges/serviceEntry";
import { findServiceLine } from "@equine/domain/billing/queries";
import { mayReadField, mayWriteEntity } from "@equine/domain/engine/access";
import type { MedicineUse } from "@equine/domain/kit/giving/giving";
import type { Stored } from "@equine/domain/model/entities";
import { create, remove } from "@equine/domain/model/writes";
import { attachmentWrites, partsOf } from "@equine/domain/records/entries";
import { stopOfHorse, visitOf } from "@equine/domain/schedule/stops";
import { recordEntry } from "@equine/domain/visits/visitWork";
import { useState } from "react";
import { Fact } from "@/components/commons/Fact";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { StepperField } from "@/components/commons/forms/StepperField";
import { TextField } from "@/components/commons/forms/TextField";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { Missing } from "@/components/commons/Missing";
import { Notice } from "@/components/commons/Notice";
import { MedicinesField } from "@/components/screens/kit/giving/MedicinesField";
import { EntryTools } from "@/components/screens/records/entries/EntryTools";
import { LateNotice } from "@/components/screens/schedule/today/LateNotice";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";
import { Attachments } from "../records/entries/Attachments";
import { FilesField } from "../records/entries/FilesField";
import { PriceFields } from "./PriceFields";
import { RunOutNotice } from "./RunOutNotice";
import { occasionOf, usualMedicines } from "./usualMedicines";

const TEXTS = {
  total: ["Total con IVA", "Total with VAT"],
  serviceTotal: ["Con IVA, sin medicamentos", "With VAT, before medicines"],
  invoiced: [
    "Ya está facturado, así que solo se puede cambiar la nota.",
    "It has been invoiced, so only the note can change.",
  ],
  remove: ["Quitar este servicio", "Remove this service"],
  removed: ["Servicio quitado.", "Service removed."],
} as const;

interface ServiceFormProps {
  horse: Stored<"horse">;
  item?: Stored<"catalogItem">;
  line?: Stored<"serviceLine">;
  usual: MedicineUse[];
  attachments: Stored<"attachment">[];
  visitId?: string;
  visit?: Stored<"visit">;
}

const ServiceForm = ({ horse, item, line, usual, attachments, visitId, visit }: ServiceFormProps) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const clinic = useClinic();
  const { store, viewer } = clinic;
  const { back } = useNavigate();
  // Saving may remove only the files that the form opened with, so one that a colleague adds meanwhile stays.
  const [shown] = useState(attachments);
  const form = useRecordForm({
    draft: `service/${line?.id ?? `${horse.id}/${item?.id}`}`,
    initial: {
      tier: line?.tier ?? 1,
      unitPrice: "",
      qty: format.number(line?.qty ?? 1),
      note: line?.note ?? "",
      medicines: usual,
      files: attachments.map(({ fileUri, name, fileType }) => ({ fileUri, name, fileType })),
    },
    act:
      (values, { medicines: _medicines, files, ...changed }) =>
      async (read) => {
        if (line) return [...amendService(line, item, changed), ...(files ? attachmentWrites(line, shown, files) : [])];
        const entry = { ...values, itemId: item?.id ?? "", horseIds: [horse.id] };
        return recordEntry(read, entry, occasionOf(clinic, visitId, visit));
      },
    onSaved: back,
  });
  const { gross } = previewOfService(item, line, form.values);
  const removeLine = async (removed: Stored<"serviceLine">) => {
    back();
    await store.save([remove("serviceLine", removed)]);
    showDone(t("removed"), () => store.save([create("serviceLine", { ...removed, id: undefined })]));
  };
  return (
    <FormScreen
      form={form}
      title={line?.name ?? item?.name}
      subtitle={horse.name}
      summary={
        <Fact
          label={t(form.values.medicines.length > 0 ? "serviceTotal" : "total")}
          value={gross && format.money(gross)}
        />
      }
    >
      <LateNotice visit={visit} />
      {line?.invoiceId ? (
        <Notice text={t("invoiced")} />
      ) : (
        <>
          {item && <PriceFields form={form} item={item} line={line} />}
          <StepperField form={form} name="qty" min={1} />
        </>
      )}
      {mayReadField(viewer, "serviceLine", "note") && <TextField form={form} name="note" kind="long" />}
      {!line && item && <RunOutNotice item={item} />}
      {!line && <MedicinesField form={form} name="medicines" horses={[horse]} />}
      <Attachments files={attachments} />
      {mayWriteEntity(viewer, "attachment") && <FilesField form={form} name="files" />}
      {line && <EntryTools entity="serviceLine" record={line} onDone={back} />}
      {line && !line.invoiceId && (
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
  const found = useRecords(
    async (read) => {
      const line = await findServiceLine(read, horseId, lineId ?? "");
      const stop = visitId ? await stopOfHorse(read, visitId, horseId) : undefined;
      return {
        line,
        visit: stop && (await visitOf(read, stop)),
        horse: await read.get("horse", horseId),
        item: await read.get("catalogItem", itemId ?? line?.catalogItemId ?? ""),
        attachments: line ? await partsOf(read, "attachment", line) : [],
        usual: line ? [] : await usualMedicines(read, itemId ?? "", today),
      };
    },
    [horseId, visitId, itemId, lineId],
  );
  if (!found?.horse || !(found.line ?? found.item)) return <Missing loaded={found} />;
  return <ServiceForm {...found} horse={found.horse} visitId={visitId} />;
};
