import { refuse } from "@equine/domain/common/refusal";
import { hasNarcotic, type Prescription } from "@equine/domain/kit/prescriptions/prescriptions";
import { update } from "@equine/domain/model/writes";
import { useState } from "react";
import { Button } from "@/components/commons/controls/Button";
import { SubmitButton } from "@/components/commons/forms/SubmitButton";
import { TextField } from "@/components/commons/forms/TextField";
import { Sheet } from "@/components/commons/layout/Sheet";
import { Row } from "@/components/commons/Row";
import { useClinic } from "@/context/clinic";
import { useForm } from "@/hooks/useForm";
import { useTexts } from "@/hooks/useWords";
import { useRelay } from "./useRelay";

const TEXTS = {
  send: ["Enviar al servicio de recetas", "Send to the prescription service"],
  retry: ["Reintentar el envío", "Send again"],
  byHand: ["Emitir en papel", "Issue on paper"],
  number: ["Anotar número", "Record a number"],
  pad: ["Anotar el número del talonario", "Record the pad's number"],
  platform: [
    "El que le ha dado tu plataforma de receta electrónica.",
    "The one that your e-prescription platform gave it.",
  ],
  save: ["Guardar el número", "Save the number"],
} as const;

/** The ways in which an open prescription becomes an issued one. */
export const IssueActions = ({ prescription, complete }: { prescription: Prescription; complete: boolean }) => {
  const t = useTexts(TEXTS);
  const { store } = useClinic();
  const { configured, send } = useRelay(prescription);
  const [numbering, setNumbering] = useState(false);
  const issue = (externalRef?: string) =>
    store.save([update("prescription", prescription, { status: "issued", externalRef })]);
  const form = useForm({ externalRef: "" }, ({ externalRef }) =>
    issue(externalRef.trim() || refuse("required", "externalRef")),
  );
  const isNarcotic = hasNarcotic(prescription);
  if (prescription.status === "sent") return <Button busy label={t("send")} onPress={send} />;
  return (
    <>
      {configured && !isNarcotic && (
        <Button
          icon="send"
          label={t(prescription.status === "failed" ? "retry" : "send")}
          disabled={!complete}
          onPress={send}
        />
      )}
      {isNarcotic ? (
        <Button label={t("pad")} onPress={() => setNumbering(true)} />
      ) : (
        <Row>
          <Button grow kind="outline" label={t("number")} onPress={() => setNumbering(true)} />
          <Button
            grow
            kind={configured ? "outline" : "filled"}
            label={t("byHand")}
            disabled={!complete}
            onPress={() => issue()}
          />
        </Row>
      )}
      {numbering && (
        <Sheet title={t("number")} onClose={() => setNumbering(false)}>
          <TextField form={form} name="externalRef" kind="code" hint={isNarcotic ? undefined : t("platform")} />
          <SubmitButton form={form} label={t("save")} />
        </Sheet>
      )}
    </>
  );
};
