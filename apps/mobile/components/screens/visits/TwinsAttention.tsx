import { unsettledTwins } from "@equine/domain/billing/charges/twins";
import { dotted } from "@equine/domain/language/formats";
import { ListRow } from "@/components/commons/lists/ListRow";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";

const TEXTS = {
  twins_one: ["1 servicio anotado dos veces", "1 service recorded twice"],
  twins_other: ["{{count}} servicios anotados dos veces", "{{count}} services recorded twice"],
} as const;

export const TwinsAttention = () => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  const maySettle = useMayOpen()("Twins");
  const pairs = useRecords(unsettledTwins) ?? [];
  return (
    maySettle &&
    pairs[0] && (
      <ListRow
        icon="content-duplicate"
        iconTint="butter"
        title={t("twins", { count: pairs.length })}
        detail={dotted(pairs[0].horse.name, pairs[0].twin.name)}
        onPress={() => open("Twins")}
      />
    )
  );
};
