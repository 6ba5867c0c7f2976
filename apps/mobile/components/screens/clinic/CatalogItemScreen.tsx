import { requireRate } from "@equine/domain/billing/agency/issuable";
import { TIERS } from "@equine/domain/clinic/catalog";
import { saveItem } from "@equine/domain/clinic/catalogEntry";
import { CATEGORIES } from "@equine/domain/clinic/categories";
import { PROTOCOL_KEYS } from "@equine/domain/clinic/protocolKinds";
import type { Stored } from "@equine/domain/model/entities";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { TickField } from "@/components/commons/forms/TickField";
import { WithRecord } from "@/components/commons/WithRecord";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useTexts, useWords } from "@/hooks/useWords";
import { useTierName } from "./useTierName";
import { UsualMedicinesField } from "./UsualMedicinesField";

const TEXTS = {
  add: ["Nuevo servicio", "New service"],
  tier: ["{{tier}}, sin IVA", "{{tier}}, before VAT"],
  fulfils: ["Al anotarlo, se recalcula cuándo vuelve a tocar.", "Recording it sets when it is next due."],
  certified: ["Sale en el certificado sanitario.", "It is listed on the health certificate."],
  archived: [
    "Deja de ofrecerse. Lo ya anotado no cambia.",
    "It is no longer offered. What was recorded stays as it is.",
  ],
} as const;

const ItemForm = ({ item }: { item?: Stored<"catalogItem"> }) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const tierName = useTierName();
  const typedPrice = (at: number) => (item?.prices[at] ? format.number(item.prices[at]) : "");
  const form = useRecordForm({
    draft: `catalog-item/${item?.id}`,
    initial: {
      name: item?.name ?? "",
      tier1: typedPrice(0),
      tier2: typedPrice(1),
      tier3: typedPrice(2),
      vatPercent: format.number(Number(item?.vatRate ?? "0.21") * 100),
      category: item?.category ?? "other",
      fulfils: item?.fulfils ?? [],
      otherVaccination: item?.otherVaccination ?? false,
      usualMedicines: (item?.usualMedicines ?? []).map(({ productId, qty }) => ({
        productId,
        qty: format.number(qty),
      })),
      archived: item?.archived ?? false,
    },
    act: (values, changed) => async (read) => {
      const write = saveItem(item, values, changed);
      if (!values.archived) await requireRate(read, values.vatPercent);
      return [write];
    },
    onSaved: useNavigate().back,
  });
  return (
    <FormScreen form={form} title={item?.name ?? t("add")}>
      <TextField form={form} name="name" />
      {TIERS.map((tier) => (
        <TextField
          key={tier}
          form={form}
          name={`tier${tier}`}
          kind="decimal"
          label={t("tier", { tier: tierName(tier) })}
        />
      ))}
      <TextField form={form} name="vatPercent" kind="decimal" />
      <ChoiceField form={form} name="category" options={CATEGORIES} />
      <ChoiceField form={form} name="fulfils" options={PROTOCOL_KEYS} hint={t("fulfils")} />
      <TickField form={form} name="otherVaccination" hint={t("certified")} />
      <UsualMedicinesField form={form} name="usualMedicines" />
      {item && <TickField form={form} name="archived" hint={t("archived")} />}
    </FormScreen>
  );
};

export const CatalogItemScreen = ({ itemId }: { itemId?: string }) => (
  <WithRecord id={itemId} query={(read, id) => read.get("catalogItem", id)}>
    {(item) => <ItemForm item={item} />}
  </WithRecord>
);
