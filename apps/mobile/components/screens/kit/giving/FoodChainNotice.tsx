import type { Stored } from "@equine/domain/model/entities";
import { Text } from "@/components/commons/Text";
import { useTexts } from "@/hooks/useWords";

const TEXTS = {
  unconfirmed: [
    "Aptitud para consumo sin confirmar: {{horses}}. Se aplica el tiempo de espera.",
    "Food-chain status not confirmed: {{horses}}. The withdrawal period applies.",
  ],
} as const;

/** Whether a horse may enter the food chain only matters when it is medicated, so this is where a doubt is shown. */
export const FoodChainNotice = ({ horses }: { horses: readonly Stored<"horse">[] }) => {
  const t = useTexts(TEXTS);
  const names = horses.filter(({ foodChain }) => foodChain === "unknown").map(({ name }) => name);
  return names.length > 0 && <Text variant="caption">{t("unconfirmed", { horses: names.join(", ") })}</Text>;
};
