import type { Stored } from "@equine/domain/model/entities";
import { recipientsFor } from "@equine/domain/reproduction/board/board";
import type { Synchrony } from "@equine/domain/reproduction/mares/timings";
import { Heading } from "@/components/commons/Heading";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Notice } from "@/components/commons/Notice";
import { useNavigate } from "@/hooks/useNavigate";
import { useToday } from "@/hooks/useToday";
import { useTexts } from "@/hooks/useWords";
import { useBoard } from "../useBreeding";

const TEXTS = {
  ideal: ["Sincronía ideal", "Ideal synchrony"],
  usable: ["Sincronía aceptable", "Acceptable synchrony"],
  unfit: ["Fuera de sincronía", "Out of step"],
  same: ["ovuló el mismo día que la donante", "ovulated the same day as the donor"],
  after_one: ["ovuló {{count}} día después que la donante", "ovulated {{count}} day after the donor"],
  after_other: ["ovuló {{count}} días después que la donante", "ovulated {{count}} days after the donor"],
  before_one: ["ovuló {{count}} día antes que la donante", "ovulated {{count}} day before the donor"],
  before_other: ["ovuló {{count}} días antes que la donante", "ovulated {{count}} days before the donor"],
  recipients: ["Receptoras para hoy", "Recipients for today"],
  none: ["Ninguna yegua vacía ha ovulado en los días adecuados.", "No open mare ovulated on the right days."],
} as const;

const TONES = { ideal: "good", usable: "watch", unfit: "alarm" } as const;

function useSynchronyText() {
  const t = useTexts(TEXTS);
  return ({ days, fit }: Synchrony) =>
    `${t(fit)}: ${days === 0 ? t("same") : t(days > 0 ? "after" : "before", { count: Math.abs(days) })}`;
}

export const SynchronyNotice = (synchrony: Synchrony) => (
  <Notice tone={TONES[synchrony.fit]} text={useSynchronyText()(synchrony)} />
);

export const Recipients = ({ embryo }: { embryo: Stored<"embryo"> }) => {
  const t = useTexts(TEXTS);
  const describe = useSynchronyText();
  const { replace } = useNavigate();
  const fitting = recipientsFor(useBoard() ?? [], embryo, useToday());
  return (
    <>
      <Heading title={t("recipients")} />
      {fitting.length === 0 && <Notice text={t("none")} />}
      <RowGroup>
        {fitting.map(({ mare, ...synchrony }) => (
          <ListRow
            key={mare.id}
            icon="swap-horizontal"
            iconTint={synchrony.fit === "ideal" ? "mint" : "butter"}
            title={mare.name}
            detail={describe(synchrony)}
            onPress={() => replace("BreedingEntry", { horseId: mare.id, kind: "transfer", embryoId: embryo.id })}
          />
        ))}
      </RowGroup>
    </>
  );
};
