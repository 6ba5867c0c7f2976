import { isFreeRole, mayGrant, PERMISSION_PRESETS, PERMISSIONS, type Rights, ROLES } from "@equine/domain/model/roles";
import { dequal } from "dequal";
import { Answers } from "@/components/commons/controls/Answers";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { Field } from "@/components/commons/forms/Field";
import { RecordField } from "@/components/commons/forms/RecordField";
import { Notice } from "@/components/commons/Notice";
import { useClinic } from "@/context/clinic";
import type { Form } from "@/hooks/useForm";
import { useTexts } from "@/hooks/useWords";
import type { RightsValues } from "./rightsForm";

const TEXTS = {
  vet: ["Ve y hace todo en la clínica.", "Sees and does everything in the clinic."],
  staff: [
    "Ve los clientes y los caballos, y trabaja solo en lo que marques.",
    "Sees clients and horses, and works only in what you tick.",
  ],
  owner: [
    "Ve el historial de los caballos que elijas, y solo sus propias facturas.",
    "Sees the records of the horses that you choose, and only their own invoices.",
  ],
  caretaker: [
    "Ve los caballos que elijas y sus citas. Nada de dinero ni de historial.",
    "Sees the horses that you choose and their appointments. No money and no records.",
  ],
  rider: [
    "Ve los caballos que elijas. Nada de dinero ni de historial.",
    "Sees the horses that you choose. No money and no records.",
  ],
  presets: ["Puestos habituales", "Usual jobs"],
  assistant: ["Auxiliar", "Assistant"],
  reception: ["Recepción", "Reception"],
  billingOnly: ["Solo cobros", "Billing only"],
  clientHint: ["Verá los precios y las facturas de este cliente.", "They will see this client's prices and invoices."],
} as const;

type Preset = keyof typeof PERMISSION_PRESETS;

/** Offers only what the user may grant. */
export const RightsFields = ({ form }: { form: Form<RightsValues> }) => {
  const t = useTexts(TEXTS);
  const { viewer } = useClinic();
  const { role, permissions } = form.values;
  const grantable = (rights: Partial<Rights>) =>
    mayGrant(viewer, { role: "staff", permissions: [], horseIds: [], ...rights });
  const presets = (Object.keys(PERMISSION_PRESETS) as Preset[]).filter((preset) =>
    grantable({ permissions: PERMISSION_PRESETS[preset] }),
  );
  return (
    <>
      <ChoiceField form={form} name="role" options={ROLES.filter((option) => grantable({ role: option }))} />
      <Notice text={t(role)} />
      {role === "staff" && presets.length > 0 && (
        <Field label={t("presets")}>
          <Answers
            label={t("presets")}
            options={presets.map((preset) => ({ value: preset, label: t(preset) }))}
            value={presets.find((preset) => dequal(new Set(PERMISSION_PRESETS[preset]), new Set(permissions)))}
            onChange={(preset) => form.set("permissions", [...PERMISSION_PRESETS[preset]])}
          />
        </Field>
      )}
      {role === "staff" && (
        <ChoiceField
          form={form}
          name="permissions"
          options={PERMISSIONS.filter((permission) => grantable({ permissions: [permission] }))}
        />
      )}
      {role === "owner" && <RecordField optional form={form} name="clientId" entity="client" hint={t("clientHint")} />}
      {isFreeRole(role) && <RecordField form={form} name="horseIds" entity="horse" />}
    </>
  );
};
