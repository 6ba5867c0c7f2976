import { amendService, previewOfService, recordService } from "@equine/domain/billing/serviceEntry";
import { priceAt, TIERS } from "@equine/domain/clinic/catalog";
import { mayReadField } from "@equine/domain/model/access";
import type { Stored } from "@equine/domain/model/entities";
import { horseGroup } from "@equine/domain/model/groups";
import { create, remove } from "@equine/domain/model/writes";
import { Button } from "@/components/commons/Button";
import { Fact } from "@/components/commons/Fact";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { StepperField } from "@/components/commons/forms/StepperField";
import { TextField } from "@/components/commons/forms/TextField";
import { Missing } from "@/components/commons/Missing";
import { Notice } from "@/components/commons/Notice";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";

const TEXTS = {
  tier: ["Tarifa {{tier}}", "Tier {{tier}}"],
  firstPrice: [
    "Es la primera vez que usas esta tarifa. Se recordará el precio.",
    "This is the first use of this tier. Its price will be remembered.",
  ],
  total: ["Total con IVA", "Total with VAT"],
  invoiced: [
    "Ya está facturado, así que solo se puede cambiar la nota.",
    "It has been invoiced, so only the note can change.",
  ],
  remove: ["Quitar este servicio", "Remove this service"],
  removed: ["Servicio quitado.", "Service removed."],
} as const;

interface ServiceFormProps {
  horse: Stored<"horse">;
  item?: Stored<"catalogItem">;
  line?: Stored<"serviceLine">;
  visitId?: string;
}

const ServiceForm = ({ horse, item, line, visitId }: ServiceFormProps) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { store, viewer } = useClinic();
  const { back } = useNavigate();
  const form = useRecordForm({
    draft: `service/${line?.id ?? `${horse.id}/${item?.id}`}`,
    initial: { tier: line?.tier ?? 1, unitPrice: "", qty: format.number(line?.qty ?? 1), note: line?.note ?? "" },
    act: (values, changed) =>
      line
        ? amendService(line, item, changed)
        : item
          ? recordService(item, { ...values, horseId: horse.id, visitId })
          : [],
    onSaved: back,
  });
  const { needsPrice, gross } = previewOfService(item, line, form.values);
  const tiers = TIERS.map((tier) => {
    const price = line?.tier === tier ? line.unitPrice : item && priceAt(item, tier);
    return {
      value: tier,
      label: price ? format.money(price) : t("tier", { tier }),
      name: `${t("tier", { tier })}${price ? `, ${format.money(price)}` : ""}`,
    };
  });
  const removeLine = async (removed: Stored<"serviceLine">) => {
    back();
    await store.save([remove("serviceLine", removed)]);
    showDone(t("removed"), () => store.save([create("serviceLine", { ...removed, id: undefined })]));
  };
  return (
    <FormScreen
      form={form}
      title={line?.name ?? item?.name}
      subtitle={horse.name}
      summary={<Fact label={t("total")} value={gross && format.money(gross)} />}
    >
      {line?.invoiceId ? (
        <Notice text={t("invoiced")} />
      ) : (
        <>
          {item && <ChoiceField form={form} name="tier" options={tiers} />}
          {needsPrice && <TextField form={form} name="unitPrice" kind="decimal" hint={t("firstPrice")} />}
          <StepperField form={form} name="qty" min={1} />
        </>
      )}
      {mayReadField(viewer, "serviceLine", "note") && <TextField form={form} name="note" kind="long" />}
      {line && !line.invoiceId && <Button kind="danger" label={t("remove")} onPress={() => removeLine(line)} />}
    </FormScreen>
  );
};

export const ServiceScreen = ({
  horseId,
  visitId,
  itemId,
  lineId,
}: {
  horseId: string;
  visitId?: string;
  itemId?: string;
  lineId?: string;
}) => {
  const found = useRecords(
    async (read) => {
      const line = await read.get("serviceLine", lineId ?? "", horseGroup(horseId));
      return {
        line,
        horse: await read.get("horse", horseId),
        item: await read.get("catalogItem", itemId ?? line?.catalogItemId ?? ""),
      };
    },
    [horseId, itemId, lineId],
  );
  if (!found?.horse || !(found.line ?? found.item)) return <Missing loaded={found} />;
  return <ServiceForm {...found} horse={found.horse} visitId={visitId} />;
};
