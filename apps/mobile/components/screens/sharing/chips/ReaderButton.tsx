import { Button } from "@/components/commons/controls/Button";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts } from "@/hooks/useWords";
import { useReader } from "@/services/chips/reader";

const TEXTS = {
  read: ["Lector de chips", "Chip reader"],
  connected: ["Lector de chips: conectado", "Chip reader: connected"],
} as const;

/** For the end of a search box. */
export const ReaderButton = () => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  const isConnected = useReader((reader) => reader.isConnected);
  return (
    <Button
      iconOnly
      kind="plain"
      icon={isConnected ? "contactless-payment-circle" : "contactless-payment"}
      label={t(isConnected ? "connected" : "read")}
      onPress={() => open("ChipReader")}
    />
  );
};
