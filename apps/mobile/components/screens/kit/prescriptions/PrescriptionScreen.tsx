import { stationeryOf } from "@equine/domain/billing/papers/paperParts";
import { isUnissued } from "@equine/domain/kit/choices";
import { prescriptionPaper } from "@equine/domain/kit/prescriptions/prescriptionPaper";
import {
  currentParties,
  gapsOf,
  hasNarcotic,
  isForHandSigning,
  isVoidable,
  validUntil,
} from "@equine/domain/kit/prescriptions/prescriptions";
import { findPrescription } from "@equine/domain/kit/queries";
import { dotted } from "@equine/domain/language/formats";
import { holds } from "@equine/domain/model/roles";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { Fact } from "@/components/commons/Fact";
import { Screen } from "@/components/commons/layout/Screen";
import { AddRow } from "@/components/commons/lists/AddRow";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Missing } from "@/components/commons/Missing";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { sharePaper } from "@/services/files/papers";
import { useKitWording } from "../kitWording";
import { IssueActions } from "./IssueActions";
import { PrescriptionGaps } from "./PrescriptionGaps";
import { PrescriptionStatus } from "./PrescriptionRow";
import { VoidAction } from "./VoidAction";

const TEXTS = {
  edit: ["Editar la receta", "Edit the prescription"],
  add: ["Añadir medicamento", "Add a medicine"],
  print: ["Imprimir las tres copias", "Print the three parts"],
  validUntil: ["Válida hasta", "Valid until"],
  days_one: ["1 día", "1 day"],
  days_other: ["{{count}} días", "{{count}} days"],
  sign: [
    "Solo es válida con la firma a mano del veterinario.",
    "It is valid only with the vet's handwritten signature.",
  ],
  refused: ["El servicio la ha rechazado. {{reason}}", "The service refused it. {{reason}}"],
  silent: [
    "El servicio no ha respondido. Reinténtalo antes de emitirla de otra forma: no se emitirá dos veces.",
    "The service did not answer. Send it again before issuing it another way: it will not be issued twice.",
  ],
} as const;

export const PrescriptionScreen = ({ horseId, prescriptionId }: { horseId: string; prescriptionId: string }) => {
  const t = useTexts(TEXTS);
  const { entity, field, value, format, problem } = useWords();
  const wording = useKitWording();
  const { store, viewer, clinic, transport } = useClinic();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const found = useRecords(
    async (read) => {
      const prescription = await findPrescription(read, horseId, prescriptionId);
      const horse = await read.get("horse", horseId);
      return prescription && horse
        ? { prescription, horse, now: await currentParties(read, prescription, viewer.userId) }
        : null;
    },
    [horseId, prescriptionId],
  );
  if (!found) return <Missing loaded={found === null ? {} : undefined} />;

  const { prescription, horse, now } = found;
  const { status, failure, medicines, voidedOn } = prescription;
  const here = { horseId, prescriptionId };
  const editable = isUnissued(prescription) && mayOpen("Prescribe");
  const mayIssue = holds(viewer, ["prescribing"]);
  const isNarcotic = hasNarcotic(prescription);
  const gaps = editable && mayIssue && !isNarcotic ? gapsOf(prescription, now) : [];
  const parties = editable ? now : prescription.parties;
  const print = async () => {
    // The server has no PDF of it until it knows that it was issued.
    const path = store.isPending("prescription", prescriptionId) ? undefined : `/prescriptions/${prescriptionId}/pdf`;
    return sharePaper(prescriptionPaper([prescription], await stationeryOf(store, clinic)), transport, path);
  };
  const footer =
    status === "issued"
      ? isForHandSigning(prescription) && <Button icon="printer-outline" label={t("print")} onPress={print} />
      : mayIssue && <IssueActions prescription={prescription} complete={gaps.length === 0} />;
  return (
    <Screen
      title={`${entity("prescription")} ${prescription.number}`}
      subtitle={dotted(horse.name, format.day(prescription.date))}
      actions={
        editable && (
          <Button
            iconOnly
            kind="plain"
            icon="pencil-outline"
            label={t("edit")}
            onPress={() => open("PrescriptionForm", here)}
          />
        )
      }
      footer={footer}
    >
      <PrescriptionStatus prescription={prescription} />
      {failure && (
        <Notice tone="alarm" text={t(failure.refused ? "refused" : "silent", { reason: failure.reason ?? "" })} />
      )}
      {prescription.voidReason && <Notice text={`${field("voidReason")}: ${prescription.voidReason}`} />}
      {isNarcotic && editable && <Notice text={problem({ code: "narcotic_needs_pad" })} />}
      {isForHandSigning(prescription) && <Notice text={t("sign")} />}
      <PrescriptionGaps gaps={gaps} prescription={prescription} horse={horse} />
      <RowGroup>
        {medicines.map(({ drug, dose, route, days, batch, withdrawalDays }, index) => (
          <ListRow
            key={index}
            icon="pill"
            iconTint="mint"
            title={drug}
            detail={dotted(dose, route, t("days", { count: days }), batch && wording.batch({ batch }))}
            onPress={editable && (() => open("Prescribe", { ...here, index: String(index) }))}
          >
            {withdrawalDays !== undefined && (
              <Text variant="caption">{`${field("withdrawalDays")}: ${withdrawalDays}`}</Text>
            )}
          </ListRow>
        ))}
        {editable && !isNarcotic && prescription.supply !== "from_kit" && (
          <AddRow icon="pill" label={t("add")} onPress={() => open("Prescribe", here)} />
        )}
      </RowGroup>
      <Card>
        <Fact label={field("externalRef")} value={prescription.externalRef} />
        <Fact label={field("indication")} value={prescription.indication} />
        <Fact label={field("supply")} value={value(prescription.supply)} />
        <Fact
          label={voidedOn ? field("voidedOn") : t("validUntil")}
          value={format.day(voidedOn ?? validUntil(prescription))}
        />
        <Fact label={value("owner")} value={parties?.ownerName} />
        <Fact label={field("regaCode")} value={parties?.regaCode} />
        <Fact label={value("vet")} value={parties?.vetName} />
        <Fact label={field("licenceNo")} value={parties?.licenceNo} />
        <Fact label={field("warnings")} value={prescription.warnings} />
      </Card>
      {mayIssue && isVoidable(prescription) && <VoidAction prescription={prescription} />}
    </Screen>
  );
};
