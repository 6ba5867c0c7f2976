import { settingsOf } from "@equine/domain/billing/taxes";
import { documentPaper, signatureBoxes, titleOfDocument } from "@equine/domain/documents/documentPaper";
import { linkedToDocument } from "@equine/domain/documents/queries";
import type { ClinicDocument } from "@equine/domain/documents/signing";
import { dotted } from "@equine/domain/language/formats";
import { fileNameOf } from "@equine/domain/paper/paper";
import { signatureSvg } from "@equine/domain/paper/signature";
import { useState } from "react";
import { SvgXml } from "react-native-svg";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { Heading } from "@/components/commons/Heading";
import { Screen } from "@/components/commons/layout/Screen";
import { AddRow } from "@/components/commons/lists/AddRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";
import { shareFile } from "@/services/files/localFiles";
import { sharePaper } from "@/services/files/papers";
import { DocumentFileRow } from "./DocumentFileRow";
import { DocumentRow } from "./DocumentRow";
import { DocumentText } from "./DocumentText";
import { RevokeSheet } from "./RevokeSheet";
import { useVerifyAddress } from "./useVerifyAddress";
import { VerificationCard } from "./VerificationCard";

const TEXTS = {
  share: ["Compartir PDF", "Share PDF"],
  original: ["PDF original", "Original PDF"],
  replace: ["Hacer uno nuevo", "Make a new one"],
  replacement: ["Lo sustituye", "Replaced by"],
  replaced: ["Sustituye a", "Replaces"],
  attach: ["Adjuntar archivo", "Attach a file"],
  passport: [
    "El caballo queda excluido del consumo humano. Anótalo en su pasaporte antes de tratarlo (sección II, parte II) y comunícalo a la autoridad en 7 días.",
    "The horse is now excluded from the food chain. Write it in its passport before treating (Section II, Part II), and tell the authority within 7 days.",
  ],
  revoke: ["Revocar", "Revoke"],
} as const;

export const SignedDocument = ({ document, horseName }: { document: ClinicDocument; horseName?: string }) => {
  const { id, horseId, status, pdfUri, pdfVerifyUrl } = document;
  const t = useTexts(TEXTS);
  const { clinic, store, transport } = useClinic();
  const { open } = useNavigate();
  const isStaff = useMayOpen()("DocumentForm");
  const address = useVerifyAddress();
  const [revoking, setRevoking] = useState(false);
  const around = useRecords(
    async (read) => ({
      logo: (await settingsOf(read)).logo,
      pending: read.isPending("document", id),
      ...(await linkedToDocument(read, document)),
    }),
    [id],
    [document],
  );
  if (!address || !around) return <Screen />;
  const { logo, pending, files } = around;
  const paper = documentPaper(document, { clinic, address, logo, pending });
  // Until the signature has synced, the server's PDF is still the unsigned one, so the device draws its own.
  const share = () =>
    sharePaper(paper, transport, store.isPending("document", id) ? undefined : `/documents/${id}/pdf`);
  const differsFromOriginal = status === "revoked" || !pdfVerifyUrl?.startsWith(`${address.url}/`);

  const footer =
    isStaff && status === "revoked" && !around.replacement ? (
      <Button
        icon="file-plus-outline"
        label={t("replace")}
        onPress={() => open("DocumentForm", { horseId, replacesId: id })}
      />
    ) : (
      <Button icon="tray-arrow-up" label={t("share")} onPress={share} />
    );
  return (
    <Screen title={titleOfDocument(document)} subtitle={horseName} footer={footer}>
      {isStaff && status === "signed" && document.templateKey === "food_chain" && (
        <Notice tone="watch" text={t("passport")} />
      )}
      <VerificationCard document={document} address={address} pending={pending} />
      {(["replacement", "replaced"] as const).map(
        (link) =>
          around[link] && [
            <Heading key={link} title={t(link)} />,
            <DocumentRow key={around[link].id} record={around[link]} />,
          ],
      )}
      <DocumentText document={document} />
      {signatureBoxes(document).map(
        ({ label, lines, signature }) =>
          signature && (
            <Card key={label}>
              <Text variant="caption">{label}</Text>
              <SvgXml aria-hidden xml={signatureSvg(signature)} width="100%" height={80} />
              <Text variant="strong">{dotted(...lines)}</Text>
            </Card>
          ),
      )}
      <RowGroup>
        {files.map((file) => (
          <DocumentFileRow key={file.id} record={file} />
        ))}
        {isStaff && (
          <AddRow
            icon="paperclip"
            label={t("attach")}
            onPress={() => open("DocumentFile", { horseId, documentId: id })}
          />
        )}
      </RowGroup>
      {pdfUri && differsFromOriginal && (
        <MenuAction
          icon="file-pdf-box"
          label={t("original")}
          onPress={async () => shareFile(await transport.download(pdfUri), fileNameOf(paper))}
        />
      )}
      {isStaff && status === "signed" && (
        <MenuAction danger icon="close-circle-outline" label={t("revoke")} onPress={() => setRevoking(true)} />
      )}
      {revoking && <RevokeSheet document={document} onClose={() => setRevoking(false)} />}
    </Screen>
  );
};
