import { EmptyState } from "@/components/commons/EmptyState";
import { useTexts } from "@/hooks/useWords";

const TEXTS = {
  none: [
    "La clínica aún no ha compartido ningún caballo contigo. Pídeselo a tu veterinario.",
    "The clinic has not shared any horse with you yet. Ask your vet.",
  ],
} as const;

export const NoHorses = () => <EmptyState picture="horses" hint={useTexts(TEXTS)("none")} />;
