import type { PapersOfAct } from "@equine/domain/kit/giving/papers";
import { Fragment } from "react";
import { Button } from "@/components/commons/controls/Button";
import { Notice } from "@/components/commons/Notice";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useTexts } from "@/hooks/useWords";

const TEXTS = {
  invoiced: [
    "Ya está facturado. Para cambiar lo cobrado o deshacerlo, anula antes la factura con una rectificativa.",
    "It has been invoiced. To change what was charged or undo it, first cancel the invoice with a corrective one.",
  ],
  invoice: ["Ver la factura", "Open the invoice"],
  prescribed: [
    "La receta {{number}} ya está emitida o comunicada. Para cambiar la dosis o deshacerla, anula antes la receta.",
    "Prescription {{number}} has been issued or reported. To change or undo the dose, first void the prescription.",
  ],
  prescription: ["Ver la receta", "Open the prescription"],
} as const;

/** Says why an act is fixed, and leads to the paper that fixes it. */
export const ActPapers = ({ papers }: { papers: PapersOfAct }) => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  return (
    <>
      {papers.isInvoiced && <Notice text={t("invoiced")} />}
      {mayOpen("Invoice") &&
        papers.invoices.map(({ id: invoiceId, clientId }) => (
          <Button
            key={invoiceId}
            kind="outline"
            icon="file-document-outline"
            label={t("invoice")}
            onPress={() => open("Invoice", { clientId, invoiceId })}
          />
        ))}
      {papers.prescriptions.map(({ id: prescriptionId, horseId, number, externalRef }) => (
        <Fragment key={prescriptionId}>
          <Notice text={t("prescribed", { number: externalRef ?? number })} />
          <Button
            kind="outline"
            icon="file-sign"
            label={t("prescription")}
            onPress={() => open("Prescription", { horseId, prescriptionId })}
          />
        </Fragment>
      ))}
    </>
  );
};
