import { isAntibiotic } from "@equine/domain/kit/choices";
import { medicineWithBatches } from "@equine/domain/kit/queries";
import { dotted } from "@equine/domain/language/formats";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { Fact } from "@/components/commons/Fact";
import { Heading } from "@/components/commons/Heading";
import { Screen } from "@/components/commons/layout/Screen";
import { AddRow } from "@/components/commons/lists/AddRow";
import { ListRow } from "@/components/commons/lists/ListRow";
import { LongList } from "@/components/commons/lists/LongList";
import { Missing } from "@/components/commons/Missing";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { useKitWording } from "../kitWording";
import { useExpiryPill } from "../stock/ExpiryPill";

const TEXTS = {
  edit: ["Editar el producto", "Edit the product"],
  batches: ["Lotes", "Batches"],
  add: ["Añadir un lote", "Add a batch"],
  noFigure: ["Sin dato", "No figure"],
} as const;

/** With `drug`, the batches of that name that were sent with no product. */
export const ProductScreen = ({ productId, drug }: { productId?: string; drug?: string }) => {
  const t = useTexts(TEXTS);
  const { field, value, format } = useWords();
  const wording = useKitWording();
  const expiryPill = useExpiryPill();
  const { open } = useNavigate();
  const found = useRecords((read) => medicineWithBatches(read, productId, drug), [productId, drug]);
  if (!found?.medicine) return <Missing loaded={found} />;
  const { medicine, batches } = found;
  const header = (
    <>
      <Card tint="mint">
        <Fact
          label={field("packSize")}
          value={medicine.packSize ? wording.amount(medicine.packSize, medicine.unit) : undefined}
        />
        <Fact
          label={field("unitPrice")}
          value={medicine.unitPrice && `${format.money(medicine.unitPrice)}/${value(medicine.unit)}`}
        />
        <Fact label={field("withdrawalDays")} value={String(medicine.withdrawalDays ?? t("noFigure"))} />
        <Fact label={field("competitionClass")} value={value(medicine.competitionClass)} />
        <Fact
          label={field("antibiotic")}
          value={isAntibiotic(medicine) ? value(medicine.antibioticClass) : undefined}
        />
        <Fact label={field("narcotic")} value={medicine.narcotic ? value("true") : undefined} />
      </Card>
      <Heading title={t("batches")} />
      {productId && (
        <AddRow icon="package-variant" label={t("add")} onPress={() => open("ScanMedicine", { productId })} />
      )}
    </>
  );
  return (
    <Screen
      list
      title={medicine.name}
      subtitle={dotted(medicine.substance, medicine.pharmaForm)}
      actions={
        productId && (
          <Button
            iconOnly
            kind="plain"
            icon="pencil-outline"
            label={t("edit")}
            onPress={() => open("ProductForm", { productId })}
          />
        )
      }
    >
      <LongList
        items={batches}
        keyOf={({ id }) => id}
        header={header}
        renderItem={(item) => (
          <ListRow
            title={wording.batch(item)}
            amount={wording.amount(item.qty, medicine.unit)}
            onPress={() => open("Batch", { kitItemId: item.id })}
            pill={expiryPill(item)}
          />
        )}
      />
    </Screen>
  );
};
