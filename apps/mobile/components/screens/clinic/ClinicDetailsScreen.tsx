import { TIME_ZONES } from "@equine/domain/common/time";
import { update } from "@equine/domain/model/writes";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useWords } from "@/hooks/useWords";
import { textsOf } from "@/utils/formValues";

export const ClinicDetailsScreen = () => {
  const words = useWords();
  const { clinic } = useClinic();
  const form = useRecordForm({
    draft: "clinic",
    initial: {
      ...textsOf(clinic, [
        "name",
        "taxId",
        "address",
        "licenceNo",
        "phone",
        "email",
        "iban",
        "invoiceSeries",
        "nextInvoiceNo",
      ]),
      timeZone: clinic.timeZone,
    },
    act: (_, changed) => [update("clinic", clinic, changed)],
    onSaved: useNavigate().back,
  });
  return (
    <FormScreen form={form} title={words.entity("clinic")}>
      <TextField form={form} name="name" kind="name" />
      <TextField form={form} name="taxId" kind="code" />
      <TextField form={form} name="address" />
      <TextField form={form} name="licenceNo" kind="code" />
      <TextField form={form} name="phone" kind="phone" />
      <TextField form={form} name="email" kind="email" />
      <TextField form={form} name="iban" kind="code" />
      <TextField form={form} name="invoiceSeries" kind="code" />
      <TextField form={form} name="nextInvoiceNo" kind="digits" />
      <ChoiceField form={form} name="timeZone" options={TIME_ZONES} />
    </FormScreen>
  );
};
