import { Tappable } from "@/components/commons/controls/Tappable";
import { Icon } from "@/components/commons/Icon";
import { Row } from "@/components/commons/Row";
import { Text } from "@/components/commons/Text";
import { COLOURS } from "@/constants/theme";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts } from "@/hooks/useWords";

const TEXTS = {
  CashFlow: ["Tesorería", "Cash flow"],
  Batches: ["Remesas", "Direct debits"],
  Accountant: ["Gestoría", "Accountant"],
} as const;

const TOOLS = [
  ["CashFlow", "chart-bar", "mint"],
  ["Batches", "bank-outline", "ice"],
  ["Accountant", "folder-zip-outline", "butter"],
] as const;

export const BillingTools = () => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  return (
    <Row>
      {TOOLS.map(([screen, icon, tint]) => (
        <Tappable
          key={screen}
          aria-label={t(screen)}
          onPress={() => open(screen)}
          className="flex-1 items-center justify-center gap-0.5 rounded-2xl px-1 py-2"
          style={{ backgroundColor: COLOURS[tint] }}
        >
          <Icon name={icon} colour="ink" />
          <Text variant="tiny" className="text-center">
            {t(screen)}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
};
