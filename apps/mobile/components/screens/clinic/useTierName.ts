import { tierName } from "@equine/domain/clinic/catalog";
import { useClinic } from "@/context/clinic";
import { useLanguage } from "@/hooks/useWords";

export function useTierName(): (tier: number) => string {
  const { clinic } = useClinic();
  const language = useLanguage();
  return (tier) => tierName(clinic, tier, language);
}
