import { inFours } from "@equine/domain/common/codes";
import { writtenMoment } from "@equine/domain/documents/documentPaper";
import type { ClinicDocument } from "@equine/domain/documents/signing";
import { type VerifyAddress, verifyUrlOf } from "@equine/domain/documents/verifyCode";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { Card } from "@/components/commons/Card";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useLanguage, useTexts } from "@/hooks/useWords";

const TEXTS = {
  signed: ["Firmado el {{when}}.", "Signed on {{when}}."],
  revoked: ["Revocado el {{when}}: {{reason}}", "Revoked on {{when}}: {{reason}}"],
  pending: [
    "Pendiente de llegar al servidor. Ya puedes compartir la copia; su código lo reflejará cuando haya cobertura.",
    "Waiting to reach the server. You can share the copy now; its code will show this once there is signal.",
  ],
  qr: ["Código QR de verificación", "Verification QR code"],
  anyone: [
    "Quien tenga este código puede ver y comprobar el documento.",
    "Whoever has this code can see and check the document.",
  ],
  localOnly: [
    "Solo local: el servidor aún no tiene dirección pública.",
    "Local only: the server has no public address yet.",
  ],
} as const;

interface VerificationCardProps {
  document: ClinicDocument;
  address: VerifyAddress;
  pending: boolean;
}

export const VerificationCard = ({ document, address, pending }: VerificationCardProps) => {
  const t = useTexts(TEXTS);
  const language = useLanguage();
  const { timeZone } = useClinic().clinic;
  const { verifyCode = "", signedAt = document.at, revokedAt, revocationReason: reason } = document;
  const when = writtenMoment(revokedAt ?? signedAt, timeZone, language);
  return (
    <>
      <Notice tone={revokedAt ? "alarm" : "good"} text={t(revokedAt ? "revoked" : "signed", { when, reason })} />
      {pending && <Notice tone="watch" text={t("pending")} />}
      <Card>
        <View className="items-center gap-1">
          <View accessible role="img" aria-label={t("qr")}>
            <QRCode value={verifyUrlOf(address, verifyCode)} size={176} quietZone={16} />
          </View>
          <Text variant="heading" selectable>
            {inFours(verifyCode)}
          </Text>
          <Text variant="caption" className="text-center">
            {t(address.localOnly ? "localOnly" : "anyone")}
          </Text>
        </View>
      </Card>
    </>
  );
};
