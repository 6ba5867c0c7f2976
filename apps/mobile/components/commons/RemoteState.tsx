import { ActivityIndicator } from "react-native";
import { COLOURS } from "@/constants/theme";
import type { useRemote } from "@/hooks/useRemote";
import { useTexts, useWords } from "@/hooks/useWords";
import { Button } from "./controls/Button";
import { Notice } from "./Notice";

const TEXTS = { retry: ["Reintentar", "Retry"], loading: ["Cargando", "Loading"] } as const;

/** Shows that an answer from the server is on its way, or why there is none. */
export const RemoteState = ({ remote }: { remote: ReturnType<typeof useRemote<unknown>> }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  if (!remote.problem)
    return remote.value === undefined && <ActivityIndicator aria-label={t("loading")} color={COLOURS.brand} />;
  return (
    <Notice tone="watch" text={words.problem(remote.problem)}>
      <Button kind="plain" label={t("retry")} onPress={remote.reload} />
    </Notice>
  );
};
