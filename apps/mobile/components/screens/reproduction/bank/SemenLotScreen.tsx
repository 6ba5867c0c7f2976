import { dotted } from "@equine/domain/language/formats";
import { create } from "@equine/domain/model/writes";
import { strawsLeft } from "@equine/domain/reproduction/bank/semen";
import { STRAW_REASONS } from "@equine/domain/reproduction/details";
import { strawMovementsOfLot } from "@equine/domain/reproduction/queries";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { StepperField } from "@/components/commons/forms/StepperField";
import { TextField } from "@/components/commons/forms/TextField";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Missing } from "@/components/commons/Missing";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { useBreedingWords } from "../useBreeding";
import { LotRow } from "./LotRow";

const TEXTS = {
  straws: ["Pajuelas", "Straws"],
  record: ["Anotar el movimiento", "Record the movement"],
  movements: ["Movimientos", "Movements"],
} as const;

export const SemenLotScreen = ({ lotId }: { lotId: string }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { when } = useBreedingWords();
  const found = useRecords(
    async (read) => ({
      lot: await read.get("semenLot", lotId),
      left: await strawsLeft(read, lotId),
      movements: await strawMovementsOfLot(read, lotId),
    }),
    [lotId],
  );
  const form = useRecordForm({
    draft: `straws/${lotId}`,
    initial: { reason: "straws_shipped" as (typeof STRAW_REASONS)[number], qty: "", note: "" },
    act: (values) => [create("strawMovement", { ...values, semenLotId: lotId })],
    onSaved: useNavigate().back,
  });
  if (!found?.lot) return <Missing loaded={found} />;
  return (
    <FormScreen form={form} title={words.entity("semenLot")} submitLabel={t("record")}>
      <LotRow editing lot={found.lot} left={found.left} />
      <ChoiceField form={form} name="reason" options={STRAW_REASONS} />
      <StepperField form={form} name="qty" label={t("straws")} min={1} />
      <TextField form={form} name="note" />
      <RowGroup title={t("movements")}>
        {found.movements.map(({ id, reason, qty, at, note }) => (
          <ListRow
            key={id}
            title={words.value(reason)}
            detail={dotted(when(at), note)}
            amount={`${reason === "straws_in" ? "+" : "−"}${qty}`}
          />
        ))}
      </RowGroup>
    </FormScreen>
  );
};
