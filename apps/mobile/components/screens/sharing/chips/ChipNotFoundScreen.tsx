import { Screen } from "@/components/commons/layout/Screen";
import { useTexts } from "@/hooks/useWords";
import { UnknownChip } from "./UnknownChip";

const TEXTS = { title: ["Chip desconocido", "Unknown chip"] } as const;

export const ChipNotFoundScreen = ({ chipNo }: { chipNo: string }) => (
  <Screen title={useTexts(TEXTS)("title")}>
    <UnknownChip inPlace chipNo={chipNo} />
  </Screen>
);
