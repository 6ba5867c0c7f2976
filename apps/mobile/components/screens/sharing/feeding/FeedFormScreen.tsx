import { unique } from "@equine/domain/common/lists";
import { changeRow } from "@equine/domain/sharing/feeding/board";
import { type FeedRow, MEALS } from "@equine/domain/sharing/feeding/rows";
import { Answers } from "@/components/commons/controls/Answers";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";

const TEXTS = {
  meal: ["Toma", "Meal"],
  feed: ["Alimento", "Feed"],
  usual: ["Alimentos habituales", "Usual feeds"],
  hay: ["Heno", "Hay"],
  concentrate: ["Pienso", "Concentrate"],
  amount: ["Cantidad", "Amount"],
  amountHint: ["Con su medida: 2 kg, 1 cazo, media paca…", "With its measure: 2 kg, 1 scoop, half a bale…"],
  remove: ["Quitar de la ración", "Take off the board"],
  removed: ["Quitado de la ración", "Taken off the board"],
} as const;

const MOST_SUGGESTIONS = 6;

/** With a row's three values it edits that row, and otherwise adds one. */
export const FeedFormScreen = ({ horseId, meal, feed, amount }: { horseId: string } & Partial<FeedRow>) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { store } = useClinic();
  const { back } = useNavigate();
  const from = meal && feed && amount ? { meal, feed, amount } : undefined;
  const horse = useRecords((read) => read.get("horse", horseId), [horseId]);
  const boards = useRecords((read) => read.list("feedingBoard")) ?? [];
  const inUse = boards.flatMap(({ rows }) => rows.map((row) => row.feed));
  const usual = unique([...inUse, t("hay"), t("concentrate"), "Alfalfa"]).slice(0, MOST_SUGGESTIONS);
  const form = useRecordForm<FeedRow>({
    draft: `feed/${horseId}/${encodeURIComponent(`${meal}/${feed}`)}`,
    initial: from ?? { meal: MEALS[0], feed: "", amount: "" },
    act: (to) => (read) => changeRow(read, horseId, { from, to }),
    onSaved: back,
  });
  const remove = async () => {
    await store.save((read) => changeRow(read, horseId, { from }));
    showDone(t("removed"), () => store.save((read) => changeRow(read, horseId, { to: from })));
    back();
  };
  return (
    <FormScreen form={form} title={words.entity("feedingBoard")} subtitle={horse?.name}>
      <ChoiceField form={form} name="meal" label={t("meal")} options={MEALS} />
      <TextField form={form} name="feed" label={t("feed")} />
      <Answers
        label={t("usual")}
        options={usual.map((value) => ({ value, label: value }))}
        value={form.values.feed}
        onChange={(value) => form.set("feed", value)}
      />
      <TextField form={form} name="amount" label={t("amount")} hint={t("amountHint")} />
      {from && <MenuAction danger icon="delete-outline" label={t("remove")} onPress={remove} />}
    </FormScreen>
  );
};
