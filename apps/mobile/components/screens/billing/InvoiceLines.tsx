import { totalsOf } from "@equine/domain/billing/totals";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { View } from "react-native";
import { Fact } from "@/components/commons/Fact";
import { Text } from "@/components/commons/Text";
import { useWords } from "@/hooks/useWords";

/** What an invoice says, or would say: its lines, its taxes and its total. */
export const InvoiceLines = ({ lines }: { lines: Stored<"invoice">["lines"] }) => {
  const words = useWords();
  const { format } = words;
  const { base, taxes, total } = totalsOf(lines);
  return (
    <>
      {lines.map(({ chargeId, name, horseName, date, qty, unitPrice, percent, net }) => (
        <View key={chargeId} className="flex-row items-center gap-3 border-b border-rule pb-2.5">
          <View className="flex-1">
            <Text variant="strong">{name}</Text>
            <Text variant="caption">
              {dotted(
                horseName,
                format.dayAndMonth(date),
                qty !== 1 && `${format.number(qty)} × ${format.money(unitPrice)}`,
                percent !== 100 && `${format.number(percent)} %`,
              )}
            </Text>
          </View>
          <Text variant="figure">{format.money(net)}</Text>
        </View>
      ))}
      <Fact label={words.field("base")} value={format.money(base)} />
      {taxes.map(({ rate, tax }) => (
        <Fact key={rate} label={`${words.field("vatRate")} ${format.percent(rate)}`} value={format.money(tax)} />
      ))}
      <Fact strong label={words.field("total")} value={format.money(total)} />
    </>
  );
};
