import { wallClock } from "@equine/domain/common/time";
import type { Stored } from "@equine/domain/model/entities";
import { wordFor } from "@equine/domain/registry/vocabulary";
import { boardsByHorse } from "@equine/domain/sharing/feeding/board";
import { rowsByMeal } from "@equine/domain/sharing/feeding/rows";
import { Fragment } from "react";
import { Card } from "@/components/commons/Card";
import { Heading } from "@/components/commons/Heading";
import { Icon } from "@/components/commons/Icon";
import { AddRow } from "@/components/commons/lists/AddRow";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { PendingMark } from "@/components/commons/PendingMark";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useLanguage, useTexts } from "@/hooks/useWords";
import { pastelOf } from "@/utils/pastel";

const TEXTS = {
  add: ["Añadir alimento", "Add a feed"],
  empty: ["Aún no tiene ración. Añade lo que come en cada toma.", "No feeds yet. Add what it eats at each meal."],
  emptyToRead: [
    "Aún no tiene ración. La anotan el mozo o el veterinario.",
    "No feeds yet. The groom or the vet writes them.",
  ],
  changed: ["Último cambio: {{who}} · {{day}}, {{time}}", "Last change: {{who}} · {{day}}, {{time}}"],
} as const;

/** A longer amount is a sentence, which goes under the feed's name so that it leaves the name its room. */
const LONGEST_FIGURE = 10;

export const BoardCard = ({ horse, title }: { horse: Stored<"horse">; title: string }) => {
  const t = useTexts(TEXTS);
  const language = useLanguage();
  const dayName = useDayName();
  const { clinic } = useClinic();
  const { open } = useNavigate();
  const edits = useMayOpen()("FeedForm");
  const horseId = horse.id;
  const found = useRecords(async (read) => ({ board: (await boardsByHorse(read)).get(horseId) }), [horseId]);
  if (!found) return null;
  const { board } = found;
  const changed = board && wallClock(board.updatedAt, clinic.timeZone);
  return (
    <Card tint={pastelOf(horseId)}>
      <Heading title={title}>{board && <PendingMark entity="feedingBoard" id={board.id} />}</Heading>
      {!board?.rows.length && <Text colour="muted">{t(edits ? "empty" : "emptyToRead")}</Text>}
      {rowsByMeal(board?.rows ?? []).map(([meal, rows]) => (
        <Fragment key={meal}>
          <Text variant="strong" colour="muted">
            {wordFor("value", meal, language) ?? meal}
          </Text>
          <RowGroup>
            {rows.map((row, at) => (
              <ListRow
                key={at}
                title={row.feed}
                {...(row.amount && row.amount.length > LONGEST_FIGURE
                  ? { detail: row.amount }
                  : { amount: row.amount })}
                end={edits && <Icon name="pencil-outline" size={20} />}
                onPress={edits && (() => open("FeedForm", { horseId, ...row }))}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      {edits && <AddRow icon="barley" label={t("add")} onPress={() => open("FeedForm", { horseId })} />}
      {changed && (
        <Text variant="caption">
          {t("changed", { who: board.updatedByName ?? clinic.name, day: dayName(changed.day), time: changed.time })}
        </Text>
      )}
    </Card>
  );
};
