import { priceChange, repriced, setPrices } from "@equine/domain/clinic/catalogEntry";
import { unique } from "@equine/domain/common/lists";
import { separately, update } from "@equine/domain/model/writes";
import { Card } from "@/components/commons/Card";
import { Fact } from "@/components/commons/Fact";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { StepperField } from "@/components/commons/forms/StepperField";
import { useClinic } from "@/context/clinic";
import { useForm } from "@/hooks/useForm";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";

const TEXTS = {
  title: ["Cambiar todos los precios", "Change all prices"],
  hint: [
    "Negativo para bajarlos. Afecta a todas las tarifas. Lo ya anotado conserva su precio.",
    "Negative to lower them. It applies to every tier. What was recorded keeps its price.",
  ],
  apply: ["Aplicar", "Apply"],
  done_one: ["1 servicio cambiado.", "1 service changed."],
  done_other: ["{{count}} servicios cambiados.", "{{count}} services changed."],
} as const;

export const RepriceScreen = () => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { store } = useClinic();
  const { back } = useNavigate();
  const items = useRecords((read) => read.list("catalogItem")) ?? [];
  const form = useForm({ percent: "0" }, async ({ percent }) => {
    const changes = repriced(await store.list("catalogItem"), percent);
    await store.save(separately(setPrices(changes)));
    back();
    const undoing = changes.map(({ item, prices }) =>
      update("catalogItem", { ...item, prices }, { prices: item.prices }),
    );
    showDone(t("done", { count: changes.length }), () => store.save(separately(undoing)));
  });
  const preview = priceChange.safeParse(form.values).success ? repriced(items, form.values.percent) : [];
  return (
    <FormScreen form={form} title={t("title")} submitLabel={t("apply")}>
      <StepperField form={form} name="percent" min={-90} hint={t("hint")} />
      {preview.length > 0 && (
        <Card>
          {preview.map(({ item, prices }) => {
            const steps = unique([item.prices, prices].flatMap((each) => each.find(Boolean) ?? []));
            return <Fact key={item.id} label={item.name} value={steps.map(format.money).join("\u00a0→\u00a0")} />;
          })}
        </Card>
      )}
    </FormScreen>
  );
};
