import { grossOf } from "@equine/domain/billing/totals";
import { ANTIBIOTIC_USES, isAntimicrobial, isUnissued } from "@equine/domain/kit/choices";
import { correctDose, undoDose } from "@equine/domain/kit/giving/correcting";
import { isCourse } from "@equine/domain/kit/giving/course";
import { dotted } from "@equine/domain/language/formats";
import { restore } from "@equine/domain/model/writes";
import { Card } from "@/components/commons/Card";
import { Fact } from "@/components/commons/Fact";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { DayField } from "@/components/commons/forms/DayField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { TickField } from "@/components/commons/forms/TickField";
import { Heading } from "@/components/commons/Heading";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { Missing } from "@/components/commons/Missing";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";
import { useKitWording } from "../kitWording";
import { PrescriptionRow } from "../prescriptions/PrescriptionRow";
import { RouteField } from "../products/RouteField";
import { ActPapers } from "./ActPapers";
import { BatchField } from "./BatchField";
import { DoseTimes } from "./DoseTimes";
import { GivenFields } from "./GivenFields";
import { readTreatment, type TreatmentView, valuesOfTreatment } from "./treatmentView";
import { TreatmentWaitPills } from "./WaitPills";

const TEXTS = {
  regimen: ["Pauta, si no es una sola dosis", "Regimen, if not a single dose"],
  lastDose: ["Última dosis", "Last dose"],
  counted: [
    "Se cuenta desde la última dosis. Vacío si no tienes el dato.",
    "Counted from the last dose. Empty if you have no figure.",
  ],
  charged: ["Cargo con IVA", "Charge with VAT"],
  total: ["Cantidad total ({{unit}})", "Total quantity ({{unit}})"],
  undo: ["Deshacer este tratamiento", "Undo this treatment"],
  undone: ["Tratamiento deshecho.", "Treatment undone."],
} as const;

/** The one form of a dose, whether it was opened from its treatment, charge, stock movement or prescription line. */
const TreatmentForm = ({ view }: { view: TreatmentView }) => {
  const t = useTexts(TEXTS);
  const { language, format, entity, field, value } = useWords();
  const wording = useKitWording();
  const { store } = useClinic();
  const { back } = useNavigate();
  const { horse, treatment, fromKit, line, prescription, prescribed, papers } = view;
  const form = useRecordForm({
    draft: `treatment/${treatment.id}`,
    initial: valuesOfTreatment(view, language),
    act: (_, changed) => (read) => correctDose(read, treatment, changed),
    onSaved: back,
  });
  const undo = async () => {
    await store.save(undoDose(treatment));
    back();
    showDone(t("undone"), () => store.save([restore("treatment", treatment)]));
  };
  const { batch, unit = "units" } = treatment;
  const onDraft = prescription && isUnissued(prescription) && prescribed;
  return (
    <FormScreen
      form={form}
      title={treatment.drug}
      subtitle={dotted(horse.name, format.day(treatment.startDate), batch && wording.batch({ batch }))}
    >
      <TreatmentWaitPills horse={horse} treatment={treatment} />
      <ActPapers papers={papers} />
      {!papers.isOnPaper && <GivenFields form={form} view={view} />}
      {papers.isOnPaper && fromKit && (
        <Card>
          <Fact label={field("qty")} value={wording.amount(fromKit.qty, unit)} />
          <Fact label={t("charged")} value={line && format.money(grossOf([line]))} />
        </Card>
      )}
      {papers.isInvoiced && papers.prescriptions.length === 0 && view.item && (
        <BatchField form={form} item={view.item} isProductFixed />
      )}
      {isCourse(treatment) ? (
        <DoseTimes treatment={treatment} />
      ) : (
        <TextField form={form} name="dose" label={fromKit && t("regimen")} />
      )}
      <RouteField form={form} />
      {!isCourse(treatment) && <TextField form={form} name="frequency" />}
      <DayField form={form} name="endDate" label={t("lastDose")} shortcuts={[0, 1, 7]} />
      <TextField form={form} name="withdrawalDays" kind="digits" hint={t("counted")} />
      <TextField form={form} name="clearanceDays" kind="digits" hint={t("counted")} />
      {fromKit && !papers.isInvoiced && (
        <RowGroup>
          <TickField form={form} name="handedOver" />
          {(line ?? view.waived) && <TickField form={form} name="waived" />}
        </RowGroup>
      )}
      {prescription && <Heading title={entity("prescription")} />}
      {prescription && <PrescriptionRow record={prescription} />}
      {onDraft && (
        <>
          {!fromKit && (
            <TextField form={form} name="qty" kind="decimal" label={t("total", { unit: value(onDraft.unit) })} />
          )}
          <TextField form={form} name="substance" />
          <TextField form={form} name="pharmaForm" />
          {!onDraft.strength && <TextField form={form} name="labelledStrength" />}
          <TextField form={form} name="packSize" kind="decimal" />
          {isAntimicrobial(onDraft) && <ChoiceField form={form} name="antibioticUse" options={ANTIBIOTIC_USES} />}
          <TickField form={form} name="offLabel" />
        </>
      )}
      {!papers.isOnPaper && <MenuAction danger icon="undo" label={t("undo")} onPress={undo} />}
    </FormScreen>
  );
};

export const TreatmentScreen = ({ horseId, treatmentId }: { horseId: string; treatmentId: string }) => {
  const found = useRecords(
    async (read) => ({ view: await readTreatment(read, horseId, treatmentId) }),
    [horseId, treatmentId],
  );
  return found?.view ? <TreatmentForm view={found.view} /> : <Missing loaded={found} />;
};
