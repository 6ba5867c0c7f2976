import { lastSerialOf, seriesFor } from "@equine/domain/billing/invoices/issuing";
import { numberingConfirmation } from "@equine/domain/billing/requests";
import { parseOrRefuse } from "@equine/domain/common/refusal";
import { clinicCalls } from "@/api/clinicCalls";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { StepperField } from "@/components/commons/forms/StepperField";
import { Notice } from "@/components/commons/Notice";
import { useClinic } from "@/context/clinic";
import { useForm } from "@/hooks/useForm";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts } from "@/hooks/useWords";

const TEXTS = {
  title: ["Confirmar la numeración", "Confirm the numbering"],
  why: [
    "Puede haber facturas posteriores a la copia restaurada. Mira las últimas que entregaste y escribe sus números, para que ninguno se repita.",
    "There may be invoices newer than the restored copy. Look at the last ones that you handed out and enter their numbers, so that none is used twice.",
  ],
  series: ["Serie {{series}}", "Series {{series}}"],
} as const;

export const NumberingScreen = () => {
  const t = useTexts(TEXTS);
  const { clinic, caller, syncNow } = useClinic();
  const { back } = useNavigate();
  const [full, simplified, corrective] = [
    seriesFor(clinic, "full"),
    seriesFor(clinic, "simplified"),
    seriesFor(clinic, "corrective"),
  ];
  const form = useForm(
    {
      lastFull: String(lastSerialOf(clinic, full)),
      lastSimplified: String(lastSerialOf(clinic, simplified)),
      lastCorrective: String(lastSerialOf(clinic, corrective)),
    },
    async (values) => {
      await clinicCalls.confirmNumbering(caller, parseOrRefuse(numberingConfirmation, values));
      syncNow();
      back();
    },
  );
  return (
    <FormScreen form={form} title={t("title")}>
      <Notice text={t("why")} />
      <StepperField form={form} name="lastFull" hint={t("series", { series: full })} />
      <StepperField form={form} name="lastSimplified" hint={t("series", { series: simplified })} />
      <StepperField form={form} name="lastCorrective" hint={t("series", { series: corrective })} />
    </FormScreen>
  );
};
