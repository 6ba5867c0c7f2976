import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useTexts } from "@/hooks/useWords";
import type { RootParams } from "@/types/navigation";

const TEXTS = { merge: ["Fusionar con otra ficha", "Merge with another record"] } as const;

export const MergeButton = (record: RootParams["Merge"]) => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  return (
    useMayOpen()("Merge") && <MenuAction icon="call-merge" label={t("merge")} onPress={() => open("Merge", record)} />
  );
};
