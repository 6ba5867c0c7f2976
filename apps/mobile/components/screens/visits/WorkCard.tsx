import { findBatch } from "@equine/domain/kit/queries";
import type { Stored } from "@equine/domain/model/entities";
import type { WorkEntry } from "@equine/domain/visits/visitWork";
import { useState } from "react";
import { View } from "react-native";
import { Card } from "@/components/commons/Card";
import { Answers } from "@/components/commons/controls/Answers";
import { Button } from "@/components/commons/controls/Button";
import { StepperField } from "@/components/commons/forms/StepperField";
import { TextField } from "@/components/commons/forms/TextField";
import { Row } from "@/components/commons/Row";
import { Text } from "@/components/commons/Text";
import { MedicinesField } from "@/components/screens/kit/giving/MedicinesField";
import type { Form } from "@/hooks/useForm";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";
import { useKitWording } from "../kit/kitWording";
import { PriceFields } from "./PriceFields";
import { RunOutNotice } from "./RunOutNotice";
import { VaccineRow } from "./VaccineRow";

const TEXTS = {
  remove: ["Quitar {{name}}", "Remove {{name}}"],
  details: ["Cantidad, nota y medicamentos", "Quantity, note and medicines"],
  ticked_one: ["1 caballo", "1 horse"],
  ticked_other: ["{{count}} caballos", "{{count}} horses"],
  tickFor: ["Marcar caballos", "Tick horses"],
} as const;

interface WorkCardProps {
  form: Form<WorkEntry> & { remove(): void };
  item: Stored<"catalogItem">;
  horses: readonly Stored<"horse">[];
  /** Given when there is a choice of service to tick horses for. */
  ticking?: { isActive: boolean; activate(): void };
}

/** A service that is about to be recorded for the ticked horses. */
export const WorkCard = ({ form, item, horses, ticking }: WorkCardProps) => {
  const t = useTexts(TEXTS);
  const kit = useKitWording();
  const { horseIds, medicines, qty, note } = form.values;
  const ticked = horses.filter(({ id }) => horseIds.includes(id));
  // A competing horse's warning is in the medicine's card, so that must not start folded away.
  const [unfolded, setUnfolded] = useState(medicines.length > 0 && horses.length === 1);
  const isOpen = unfolded || Boolean(form.problemAt("qty") ?? form.problemAt("medicines") ?? form.problemAt("note"));
  const ids = medicines.map(({ kitItemId }) => kitItemId);
  const batches = useRecords(async (read) => {
    const found = await Promise.all(ids.map((id) => findBatch(read, id)));
    return found.filter((batch) => batch !== undefined);
  }, ids);
  const needsWarning =
    ticked.some(({ competition }) => competition) && batches?.some(({ fedProhibited }) => fedProhibited);
  return (
    <Card>
      <Row>
        <View className="flex-1">
          <Text variant="heading">{qty === "1" ? item.name : `${item.name} × ${qty}`}</Text>
          {horses.length > 1 && <Text variant="caption">{t("ticked", { count: ticked.length })}</Text>}
          {batches?.map((batch, at) => (
            <Text key={at} variant="caption">{`${batch.drug} · ${kit.batch(batch)}`}</Text>
          ))}
          {note && !isOpen ? <Text variant="caption">{note}</Text> : null}
        </View>
        <Button
          iconOnly
          kind="plain"
          icon={isOpen ? "chevron-up" : "pencil-outline"}
          label={t("details")}
          onPress={() => setUnfolded(!isOpen)}
        />
        <Button iconOnly kind="plain" icon="close" label={t("remove", { name: item.name })} onPress={form.remove} />
      </Row>
      <PriceFields form={form} item={item} />
      {medicines.length === 0 && <VaccineRow item={item} onChosen={(uses) => form.set("medicines", uses)} />}
      <RunOutNotice item={item} />
      {isOpen && (
        <>
          <StepperField form={form} name="qty" min={1} />
          <TextField form={form} name="note" kind="long" />
        </>
      )}
      {(isOpen || needsWarning) && <MedicinesField form={form} name="medicines" horses={ticked} />}
      {ticking && (
        <Answers
          label={t("tickFor")}
          options={[{ value: true, label: t("tickFor"), name: `${t("tickFor")}: ${item.name}` }]}
          value={ticking.isActive}
          onChange={ticking.activate}
        />
      )}
    </Card>
  );
};
