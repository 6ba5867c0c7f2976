import { Button } from "@/components/commons/controls/Button";
import { Notice } from "@/components/commons/Notice";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = { renew: ["Renovar", "Renew"] } as const;

export const LapsedNotice = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  return (
    <Notice tone="watch" text={words.problem({ code: "subscription_lapsed" })}>
      {mayOpen("Subscription") && <Button kind="plain" label={t("renew")} onPress={() => open("Subscription")} />}
    </Notice>
  );
};
