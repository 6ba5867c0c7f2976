import { sortBy, unique } from "@equine/domain/common/lists";
import { monthOf } from "@equine/domain/common/time";
import { UNBILLED } from "@equine/domain/model/groups";
import { useState } from "react";
import { Choice } from "@/components/commons/Choice";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = { label: ["Mes", "Month"], all: ["Todo", "Everything"] } as const;

/** Narrows unbilled work to one month, when there is more than one. */
export function useMonthChoice(clientId?: string) {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const [chosen, choose] = useState("");
  const months = useRecords(
    async (read) => {
      const charges = (await read.list("charge", UNBILLED)).filter((one) => !clientId || one.clientId === clientId);
      return unique(charges.map(({ date }) => monthOf(date)));
    },
    [clientId],
  );
  const offered = sortBy(unique([...(months ?? []), chosen, ""]), (month) => month);
  const options = offered.map((value) => ({ value, label: value ? format.month(`${value}-01`) : t("all") }));
  const isShown = options.length > 2 || chosen !== "";
  return {
    month: chosen || undefined,
    choice: isShown && <Choice label={t("label")} value={chosen} onChange={choose} options={options} />,
  };
}
