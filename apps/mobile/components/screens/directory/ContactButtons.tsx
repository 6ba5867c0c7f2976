import { Button } from "@/components/commons/controls/Button";
import { Row } from "@/components/commons/Row";
import { useTexts } from "@/hooks/useWords";
import { openDirections } from "@/services/directions";
import { call, openWhatsApp } from "@/services/otherApps";

const TEXTS = { call: ["Llamar", "Call"], directions: ["Cómo llegar", "Directions"] } as const;

export const ContactButtons = ({ phone, address }: { phone?: string; address?: string }) => {
  const t = useTexts(TEXTS);
  if (!phone && !address) return null;
  // Three labels do not fit across a phone.
  const iconOnly = Boolean(phone && address);
  const look = { grow: true, kind: "outline", iconOnly } as const;
  return (
    <Row>
      {phone && <Button {...look} icon="phone-outline" label={t("call")} onPress={() => call(phone)} />}
      {phone && <Button {...look} icon="whatsapp" label="WhatsApp" onPress={() => openWhatsApp(phone)} />}
      {address && (
        <Button {...look} icon="directions" label={t("directions")} onPress={() => openDirections(address)} />
      )}
    </Row>
  );
};
