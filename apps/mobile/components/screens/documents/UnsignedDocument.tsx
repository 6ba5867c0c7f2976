import { newId } from "@equine/domain/common/ids";
import { titleOfDocument } from "@equine/domain/documents/documentPaper";
import {
  type ClinicDocument,
  finalise,
  mayFinalise,
  ownerSigns,
  type Signing,
  vetSigns,
  wordingHashOf,
} from "@equine/domain/documents/signing";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { useState } from "react";
import { Button } from "@/components/commons/controls/Button";
import { SignaturePad } from "@/components/commons/controls/SignaturePad";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { Field } from "@/components/commons/forms/Field";
import { TextField } from "@/components/commons/forms/TextField";
import { Screen } from "@/components/commons/layout/Screen";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useTexts, useWords } from "@/hooks/useWords";
import { DocumentText } from "./DocumentText";
import { DraftActions } from "./DraftActions";

const TEXTS = {
  finalise: ["Finalizar", "Finalise"],
  signBelow: ["Lee todo el texto y firma al final.", "Read the whole text and sign at the end."],
  final: ["Una vez finalizado no se puede cambiar.", "Once finalised it cannot be changed."],
  withOwner: ["Enviado al propietario. También puede firmarlo aquí.", "Sent to the owner. They can also sign it here."],
  vetSigned: ["Ya lo ha firmado {{name}}.", "{{name}} has already signed it."],
  vetMust: ["Tiene que firmarlo un veterinario desde su cuenta.", "A vet must sign it from their own account."],
} as const;

interface UnsignedDocumentProps {
  document: ClinicDocument;
  owner: Stored<"client"> | undefined;
  horseName: string | undefined;
}

export const UnsignedDocument = ({ document, owner, horseName }: UnsignedDocumentProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { viewer } = useClinic();
  const isStaff = useMayOpen()("DocumentForm");
  const { replace } = useNavigate();
  const [signedId] = useState(newId);
  const asOwner = { signerName: owner?.name ?? "", signerTaxId: owner?.taxId ?? "" };
  const form = useRecordForm<Signing>({
    draft: `signing/${document.id}/${wordingHashOf(document)}`,
    initial: { signerCapacity: "owner", ...asOwner, signature: [], vetSignature: [] },
    act: (signing) => finalise(document, signing, signedId),
    onSaved: () =>
      document.status === "draft" && replace("Document", { horseId: document.horseId, documentId: signedId }),
  });
  // A representative must not sign under the owner's name and id just because they were filled in.
  const capacityForm: typeof form = {
    ...form,
    set(name, value) {
      if (value === form.values.signerCapacity) return;
      form.set(name, value);
      for (const field of ["signerName", "signerTaxId"] as const)
        form.set(field, value === "owner" ? asOwner[field] : "");
    },
  };
  const pad = (name: "signature" | "vetSignature") => (
    <Field label={words.field(name)} problem={form.problemAt(name)}>
      <SignaturePad label={words.field(name)} value={form.values[name]} onChange={(drawn) => form.set(name, drawn)} />
    </Field>
  );
  const isReady = mayFinalise(document, form.values);
  const problem = form.problem ?? form.problemAt("signerName") ?? form.problemAt("signerTaxId");
  const footer = (
    <>
      {problem ? (
        <Notice tone="alarm" text={words.problemWithField(problem)} />
      ) : (
        <Text variant="caption" className="text-center">
          {t(isReady ? "final" : "signBelow")}
        </Text>
      )}
      <Button icon="check" label={t("finalise")} disabled={!isReady} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Screen
      title={titleOfDocument(document)}
      subtitle={dotted(horseName, words.value(document.status))}
      footer={footer}
    >
      {isStaff && document.status === "to_sign" && <Notice tone="watch" text={t("withOwner")} />}
      <DocumentText document={document} />
      {ownerSigns(document) && (
        <>
          <ChoiceField form={capacityForm} name="signerCapacity" options={["owner", "representative"]} />
          <TextField form={form} name="signerName" kind="name" />
          <TextField form={form} name="signerTaxId" kind="code" />
          {pad("signature")}
        </>
      )}
      {vetSigns(document) &&
        (document.vetSignature ? (
          <Notice tone="good" text={t("vetSigned", { name: document.vetSignerName })} />
        ) : viewer.role === "vet" ? (
          pad("vetSignature")
        ) : (
          <Notice tone="watch" text={t("vetMust")} />
        ))}
      {isStaff && <DraftActions document={document} signing={form.values} />}
    </Screen>
  );
};
