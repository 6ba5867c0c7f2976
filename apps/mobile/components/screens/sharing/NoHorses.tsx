import { EmptyState } from "@/components/commons/EmptyState";
import { useTexts } from "@/hooks/useWords";

const TEXTS = {
  none: [
    "La clínica no comparte ahora ningún caballo contigo. Si falta alguno, pídeselo a tu veterinario.",
    "The clinic shares no horse with you at present. If one is missing, ask your vet.",
  ],
} as const;

export const NoHorses = () => <EmptyState picture="horses" hint={useTexts(TEXTS)("none")} />;
