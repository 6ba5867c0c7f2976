import type { Problem } from "@equine/domain/common/refusal";
import { Button } from "@/components/commons/controls/Button";
import { Notice } from "@/components/commons/Notice";
import { type Destination, useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = { complete: ["Completar los datos", "Complete the details"] } as const;

export const fixOfFiscal = ({ code }: Problem, clientId: string): Destination =>
  code === "clinic_address_missing" ? ["ClinicDetails"] : ["ClientForm", { clientId }];

/** What an invoice still lacks, and the way to where it is entered. */
export const FiscalNotice = ({ problem, clientId }: { problem: Problem; clientId: string }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { open } = useNavigate();
  const fix = fixOfFiscal(problem, clientId);
  const mayFix = useMayOpen()(fix[0]);
  return (
    <>
      <Notice tone="watch" text={words.problemWithField(problem)} />
      {mayFix && <Button kind="outline" label={t("complete")} onPress={() => open(...fix)} />}
    </>
  );
};
