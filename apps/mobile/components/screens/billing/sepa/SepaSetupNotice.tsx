import { settingsOf } from "@equine/domain/billing/taxes";
import { Button } from "@/components/commons/controls/Button";
import { Notice } from "@/components/commons/Notice";
import { useClinic } from "@/context/clinic";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useWords } from "@/hooks/useWords";

/** Says what the clinic still lacks for direct debits, if anything. */
export const SepaSetupNotice = () => {
  const words = useWords();
  const { clinic } = useClinic();
  const { open } = useNavigate();
  const mayFix = useMayOpen()("BillingSettings");
  const settings = useRecords(settingsOf);
  const field = settings && (!settings.creditorId ? "creditorId" : !clinic.iban && "iban");
  if (!field) return null;
  return (
    <Notice tone="watch" text={words.problemWithField({ code: "sepa_not_set_up", field })}>
      {mayFix && (
        <Button
          kind="plain"
          label={words.value("settings")}
          onPress={() => open(field === "iban" ? "ClinicDetails" : "BillingSettings")}
        />
      )}
    </Notice>
  );
};
