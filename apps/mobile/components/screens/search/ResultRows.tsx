import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Text } from "@/components/commons/Text";
import { useTexts } from "@/hooks/useWords";
import { NoMatch } from "../directory/DirectorySearch";
import { HorseAvatar } from "../directory/HorseAvatar";
import { useRings } from "../history/useRings";
import type { Result, Results } from "./useResults";

const TEXTS = {
  more: [
    "Hay {{count}} más. Sigue escribiendo para afinar.",
    "There are {{count}} more. Keep typing to narrow it down.",
  ],
} as const;

interface ResultRowsProps {
  query: string;
  results: Results | undefined;
  /** The one that Enter opens. */
  marked?: Result;
  onOpen(result: Result): void;
}

export const ResultRows = ({ query, results, marked, onOpen }: ResultRowsProps) => {
  const t = useTexts(TEXTS);
  const ringOf = useRings();
  if (!results) return null;
  if (results.shown.length === 0) return results.isCurrent && <NoMatch query={query} />;
  return (
    <>
      <RowGroup>
        {results.shown.map((result) => (
          <ListRow
            key={result.key}
            title={result.title}
            detail={result.detail}
            amount={result.amount}
            icon={result.icon}
            iconTint={result.tint}
            start={result.horse && <HorseAvatar horse={result.horse} ring={ringOf(result.horse)} size={44} />}
            tint={result === marked ? "blush" : "white"}
            onPress={() => onOpen(result)}
          />
        ))}
      </RowGroup>
      {results.more > 0 && <Text variant="caption">{t("more", { count: results.more })}</Text>}
    </>
  );
};
