import { tierName, TIERS } from "@equine/domain/clinic/catalog";
import { nameTiers } from "@equine/domain/clinic/catalogEntry";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  hint: [
    "Cada servicio puede tener tres precios. Llámalos como en tu clínica: Particular, Cuadra, Festivo…",
    "Each service can have three prices. Call them what your clinic does: Private, Yard, Holiday…",
  ],
} as const;

export const TierNamesScreen = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { clinic } = useClinic();
  const [first, second, third] = clinic.tierNames ?? [];
  const form = useRecordForm({
    draft: "tier-names",
    initial: { tier1: first ?? "", tier2: second ?? "", tier3: third ?? "" },
    act: (values) => [nameTiers(clinic, values)],
    onSaved: useNavigate().back,
  });
  return (
    <FormScreen form={form} title={words.field("tierNames")}>
      <Text colour="muted">{t("hint")}</Text>
      {TIERS.map((tier) => (
        <TextField key={tier} form={form} name={`tier${tier}`} label={tierName({}, tier, words.language)} />
      ))}
    </FormScreen>
  );
};
