import { Icon } from "@/components/commons/Icon";
import { ListRow } from "@/components/commons/lists/ListRow";
import { useNavigate } from "@/hooks/useNavigate";
import { useRemote } from "@/hooks/useRemote";
import { useTexts } from "@/hooks/useWords";
import { useBilling } from "./useBilling";

const TEXTS = {
  ending_one: ["Tu suscripción vence en menos de un día", "Your subscription ends within a day"],
  ending_other: ["Tu suscripción vence en {{count}} días", "Your subscription ends in {{count}} days"],
} as const;

const WARNING_DAYS = 3;

export const EndingSoon = () => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  const billing = useBilling();
  const count = useRemote(() => billing.getStatus()).value?.daysLeft;
  if (!count || count > WARNING_DAYS) return null;
  return (
    <ListRow
      icon="timer-sand"
      iconTint="butter"
      title={t("ending", { count })}
      end={<Icon name="chevron-right" />}
      onPress={() => open("Subscription")}
    />
  );
};
