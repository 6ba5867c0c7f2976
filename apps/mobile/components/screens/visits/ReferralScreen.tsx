import { derivedId } from "@equine/domain/common/ids";
import { refuse } from "@equine/domain/common/refusal";
import type { Stored } from "@equine/domain/model/entities";
import { createOrUpdate, isBlank } from "@equine/domain/model/writes";
import { findEntry } from "@equine/domain/records/queries";
import { referralSheet } from "@equine/domain/visits/visitPapers";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { Notice } from "@/components/commons/Notice";
import { WithRecord } from "@/components/commons/WithRecord";
import { useClinic } from "@/context/clinic";
import { useAction } from "@/hooks/useAction";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useToday } from "@/hooks/useToday";
import { useLanguage, useTexts } from "@/hooks/useWords";
import { sharePaper } from "@/services/files/papers";

const TEXTS = {
  title: ["Hoja de derivación", "Referral sheet"],
  hospital: ["Hospital", "Hospital"],
  findings: ["Motivo y hallazgos", "Reason and findings"],
  share: ["Guardar y compartir", "Save and share"],
  contents: [
    "Lleva las constantes y los servicios de esta visita, y los medicamentos de los últimos 30 días. No necesita cobertura.",
    "It carries this visit's vital signs and services, and the last 30 days' medicines. It needs no signal.",
  ],
} as const;

const ReferralForm = ({ horse, visitId }: { horse: Stored<"horse">; visitId: string }) => {
  const t = useTexts(TEXTS);
  const language = useLanguage();
  const { store, clinic, transport } = useClinic();
  const day = useToday();
  const { run } = useAction();
  const form = useRecordForm({
    draft: `referral/${visitId}/${horse.id}`,
    initial: { hospital: "", findings: "" },
    // The referral is kept in the history as a note. Its id comes from its text, so sharing it twice makes one note.
    act:
      ({ hospital, findings }) =>
      async (read) => {
        if (isBlank(findings)) refuse("required", "findings");
        const text = `${[t("title"), hospital.trim()].filter(Boolean).join(": ")}\n${findings}`;
        const id = derivedId("referral", visitId, horse.id, text);
        const note = await findEntry(read, "timelineEntry", horse.id, id);
        return [createOrUpdate("timelineEntry", note, { id, horseId: horse.id, visitId, text })];
      },
    onSaved: (values) =>
      void run(async () =>
        sharePaper(await referralSheet(store, horse, values, { clinic, visitId, day, language }), transport),
      ),
  });
  return (
    <FormScreen form={form} title={t("title")} subtitle={horse.name} submitLabel={t("share")}>
      <TextField form={form} name="hospital" kind="name" label={t("hospital")} />
      <TextField form={form} name="findings" kind="long" label={t("findings")} />
      <Notice text={t("contents")} />
    </FormScreen>
  );
};

export const ReferralScreen = ({ horseId, visitId }: { horseId: string; visitId: string }) => (
  <WithRecord id={horseId} query={(read, id) => read.get("horse", id)}>
    {(horse) => horse && <ReferralForm horse={horse} visitId={visitId} />}
  </WithRecord>
);
