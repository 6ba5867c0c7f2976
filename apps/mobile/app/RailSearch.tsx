import { useState } from "react";
import { Platform } from "react-native";
import { RailButton } from "@/components/commons/layout/RailButton";
import type { SearchSheetProps } from "@/components/screens/search/SearchSheet";
import { useClinic } from "@/context/clinic";
import { useKeys } from "@/hooks/useKeys";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts } from "@/hooks/useWords";
import { lazyScreen } from "@/utils/route";
import { sectionsFor } from "./sections";

const TEXTS = { search: ["Buscar", "Search"] } as const;

const searchSheet = lazyScreen<SearchSheetProps>(
  async () => (await import("@/components/screens/search/SearchSheet")).SearchSheet,
);

/** Opens the search from the rail, with Control or Command and K, or with a slash outside any field. */
export const RailSearch = () => {
  const t = useTexts(TEXTS);
  const { openSection } = useNavigate();
  const { viewer } = useClinic();
  const [isOpen, setOpen] = useState(false);
  useKeys(({ key, isCommand, isTyping, isInSheet }) => {
    const isAsked = !isInSheet && (isCommand ? key.toLowerCase() === "k" : key === "/" && !isTyping);
    if (isAsked) setOpen(true);
    return isAsked;
  });
  const sections = sectionsFor(viewer).map(([name, { label, icon }]) => ({ label, icon, to: () => openSection(name) }));
  return (
    <>
      <RailButton
        label={t("search")}
        icon="magnify"
        keys={Platform.OS === "web" ? "Ctrl K" : undefined}
        onPress={() => setOpen(true)}
      />
      {isOpen && <searchSheet.Screen sections={sections} onClose={() => setOpen(false)} />}
    </>
  );
};
