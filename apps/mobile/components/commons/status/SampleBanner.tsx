import { Text } from "@/components/commons/Text";
import { useTexts } from "@/hooks/useWords";

const TEXTS = { sample: ["Clínica de ejemplo · datos inventados", "Sample clinic · invented data"] } as const;

export const SampleBanner = () => (
  <Text variant="tiny" colour="muted" className="bg-track py-0.5 text-center">
    {useTexts(TEXTS)("sample")}
  </Text>
);
