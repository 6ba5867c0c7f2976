import type { MonthFlow } from "@equine/domain/billing/books/books";
import { View } from "react-native";
import { Tappable } from "@/components/commons/controls/Tappable";
import { Text } from "@/components/commons/Text";
import { COLOURS } from "@/constants/theme";
import { useTexts, useWords } from "@/hooks/useWords";

export const FLOW_TEXTS = { billed: ["Facturado", "Billed"], collected: ["Cobrado", "Collected"] } as const;
export const FLOW_COLOURS = { billed: COLOURS.sky, collected: COLOURS.good };
export const FLOWS = ["billed", "collected"] as const;

const HEIGHT = 140;

/** Two bars a month. Tapping a month chooses it. */
export const FlowChart = ({
  months,
  chosen,
  onChoose,
}: {
  months: MonthFlow[];
  chosen: string;
  onChoose(month: string): void;
}) => {
  const t = useTexts(FLOW_TEXTS);
  const { format } = useWords();
  const tallest = Math.max(1, ...months.flatMap((flow) => FLOWS.map((name) => Number(flow[name]))));
  return (
    <View role="radiogroup" className="flex-row">
      {months.map((flow) => {
        const name = format.month(`${flow.month}-01`);
        return (
          <Tappable
            key={flow.month}
            role="radio"
            aria-checked={flow.month === chosen}
            aria-label={`${name}: ${FLOWS.map((one) => `${t(one)} ${format.money(flow[one])}`).join(", ")}`}
            onPress={() => onChoose(flow.month)}
            className={`flex-1 items-center gap-1 rounded-xl py-2 ${flow.month === chosen ? "bg-ground" : ""}`}
          >
            <View className="flex-row items-end gap-1" style={{ height: HEIGHT }}>
              {FLOWS.map((one) => (
                <View
                  key={one}
                  className="w-4 rounded-t-md"
                  style={{
                    height: Math.max(2, (Number(flow[one]) / tallest) * HEIGHT),
                    backgroundColor: FLOW_COLOURS[one],
                  }}
                />
              ))}
            </View>
            <Text variant="tiny">{name.slice(0, 3)}</Text>
          </Tappable>
        );
      })}
    </View>
  );
};
