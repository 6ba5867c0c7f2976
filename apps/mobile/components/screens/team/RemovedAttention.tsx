import { Button } from "@/components/commons/controls/Button";
import { Notice } from "@/components/commons/Notice";
import { usePreferences } from "@/context/preferences";
import { useTexts } from "@/hooks/useWords";

const TEXTS = {
  removed: [
    "Ya no formas parte de {{name}}, así que sus datos se han borrado de este dispositivo. Si es un error, pídeles otra invitación.",
    "You are no longer a member of {{name}}, so its data has been erased from this device. If that is a mistake, ask them for a new invitation.",
  ],
  dismiss: ["Entendido", "Got it"],
} as const;

/** Says why a clinic has gone from this device. */
export const RemovedAttention = () => {
  const t = useTexts(TEXTS);
  const name = usePreferences(({ removedFrom }) => removedFrom);
  if (!name) return null;
  return (
    <Notice tone="watch" text={t("removed", { name })}>
      <Button
        iconOnly
        kind="plain"
        icon="close"
        label={t("dismiss")}
        onPress={() => usePreferences.setState({ removedFrom: undefined })}
      />
    </Notice>
  );
};
