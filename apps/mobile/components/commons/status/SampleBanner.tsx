import { Text } from "@/components/commons/Text";
import { useTexts } from "@/hooks/useWords";

const TEXTS = { sample: ["Clínica de ejemplo · datos inventados", "Sample clinic · invented data"] } as const;

export const SampleBanner = () => (
  <Text variant="tiny" colour="watch-deep" className="bg-butter py-0.5 text-center">
    {useTexts(TEXTS)("sample")}
  </Text>
);
