import { FEE_KEYS } from "@equine/domain/billing/charges/feeLines";
import { priceAt } from "@equine/domain/clinic/catalog";
import type { Stored } from "@equine/domain/model/entities";
import type { VisitSheet } from "@equine/domain/visits/visits";
import { Fragment } from "react";
import { Card } from "@/components/commons/Card";
import { Answers } from "@/components/commons/controls/Answers";
import { StepperField } from "@/components/commons/forms/StepperField";
import { Text } from "@/components/commons/Text";
import type { Form } from "@/hooks/useForm";
import { useTexts } from "@/hooks/useWords";
import { listEntryForm } from "./listEntryForm";
import { PriceFields } from "./PriceFields";

const TEXTS = {
  fees: ["Gastos de la visita", "Visit fees"],
  km: ["Kilómetros", "Kilometres"],
  sharing: ["Reparto", "Sharing"],
  byOwner: ["Repartir por cliente", "Share by owner"],
  byHorse: ["Repartir por caballo", "Share by horse"],
} as const;

interface FeesCardProps {
  form: Form<VisitSheet>;
  /** The catalogue, less the fees that the visit has already been charged. */
  items: readonly Stored<"catalogItem">[];
  isShared: boolean;
}

export const FeesCard = ({ form, items, isShared }: FeesCardProps) => {
  const t = useTexts(TEXTS);
  const { fees, sharing } = form.values;
  const offered = FEE_KEYS.flatMap((key) => items.find((item) => item.starterKey === key && !item.archived) ?? []);
  const chosen = fees.map(({ itemId }) => itemId);
  const toggle = (itemId: string) => {
    const item = offered.find(({ id }) => id === itemId);
    // A distance has no safe default.
    const added = { itemId, tier: 1, unitPrice: "", qty: item?.starterKey === "mileage" ? "" : "1" };
    form.set("fees", chosen.includes(itemId) ? fees.filter((fee) => fee.itemId !== itemId) : [...fees, added]);
  };
  if (offered.length === 0) return null;
  return (
    <Card>
      <Text variant="heading">{t("fees")}</Text>
      <Answers
        label={t("fees")}
        value={chosen}
        onChange={toggle}
        options={offered.map(({ id, name }) => ({ value: id, label: name }))}
      />
      {fees.map(({ itemId }, index) => {
        const item = offered.find(({ id }) => id === itemId);
        const fee = listEntryForm(form, "fees", index);
        return (
          item && (
            <Fragment key={itemId}>
              {(fees.length > 1 || !priceAt(item, 1)) && <Text variant="strong">{item.name}</Text>}
              <PriceFields form={fee} item={item} />
              {item.starterKey === "mileage" && <StepperField form={fee} name="qty" label={t("km")} step={5} min={1} />}
            </Fragment>
          )
        );
      })}
      {isShared && fees.length > 0 && (
        <Answers
          label={t("sharing")}
          value={sharing}
          onChange={(by) => form.set("sharing", by)}
          options={(["byOwner", "byHorse"] as const).map((value) => ({ value, label: t(value) }))}
        />
      )}
    </Card>
  );
};
