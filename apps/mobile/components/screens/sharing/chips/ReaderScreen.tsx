import { refuse } from "@equine/domain/common/refusal";
import { readChip } from "@equine/domain/sharing/chips/frames";
import { Card } from "@/components/commons/Card";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { Heading } from "@/components/commons/Heading";
import { Notice } from "@/components/commons/Notice";
import { useForm } from "@/hooks/useForm";
import { useTexts } from "@/hooks/useWords";
import { chipLink } from "@/services/chips/link";
import { Pairing } from "./Pairing";
import { useOpenChip } from "./useOpenChip";

const TEXTS = {
  title: ["Lector de chips", "Chip reader"],
  noBluetooth: [
    "Este navegador no tiene Bluetooth. Usa la aplicación del móvil o un lector en modo teclado.",
    "This browser has no Bluetooth. Use the phone app, or a reader in keyboard mode.",
  ],
  byHand: ["O escríbelo", "Or type it"],
  hint: [
    "Un lector en modo teclado escribe aquí, o en el buscador.",
    "A reader in keyboard mode types here, or in the search box.",
  ],
  find: ["Buscar el caballo", "Find the horse"],
} as const;

export const ReaderScreen = () => {
  const t = useTexts(TEXTS);
  const openChip = useOpenChip();
  const form = useForm({ chipNo: "" }, ({ chipNo }) => openChip(readChip(chipNo) ?? refuse("invalid_chip", "chipNo")));
  return (
    <FormScreen form={form} title={t("title")} submitLabel={t("find")}>
      {chipLink.isAvailable() ? <Pairing /> : <Notice text={t("noBluetooth")} />}
      <Card>
        <Heading title={t("byHand")} />
        <TextField form={form} name="chipNo" kind="numericCode" hint={t("hint")} />
      </Card>
    </FormScreen>
  );
};
