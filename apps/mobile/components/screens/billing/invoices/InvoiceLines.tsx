import { sectionsOf, type ShownLine, totalRows } from "@equine/domain/billing/papers/paperParts";
import { type Amounts, amountsOf, type Terms } from "@equine/domain/billing/taxes";
import { dotted } from "@equine/domain/language/formats";
import { Fragment } from "react";
import { View } from "react-native";
import { Fact } from "@/components/commons/Fact";
import { Text } from "@/components/commons/Text";
import { useWords } from "@/hooks/useWords";

const TotalRows = ({ amounts, terms }: { amounts: Amounts; terms?: Terms }) =>
  totalRows(amounts, terms, useWords().language).map((row) => <Fact key={row.label} {...row} />);

/** What an invoice or a quote says: its lines by horse, its taxes and its total. An issued one brings its own amounts. */
export const InvoiceLines = ({
  lines,
  terms,
  amounts = amountsOf(lines, terms),
}: {
  lines: readonly ShownLine[];
  terms?: Terms;
  amounts?: Amounts;
}) => {
  const { format, language } = useWords();
  return (
    <>
      {sectionsOf(lines, language).map((section, at) => (
        <Fragment key={at}>
          {section.heading && (
            <Text variant="strong" colour="brand-deep">
              {section.heading}
            </Text>
          )}
          {section.lines.map(({ name, advance, date, qty, unitPrice, discount, percent = 100, net }, index) => {
            const detail = dotted(
              advance?.number,
              date && format.dayAndMonth(date),
              qty !== 1 && `${format.number(qty)} × ${format.money(unitPrice)}`,
              discount && `−${format.percent(discount)}`,
              percent !== 100 && `${format.number(percent)} %`,
            );
            return (
              <View key={index} className="flex-row items-center gap-3 border-b border-rule pb-2.5">
                <View className="flex-1">
                  <Text variant="strong">{name}</Text>
                  {detail !== "" && <Text variant="caption">{detail}</Text>}
                </View>
                <Text variant="figure">{format.money(net)}</Text>
              </View>
            );
          })}
        </Fragment>
      ))}
      <TotalRows amounts={amounts} terms={terms} />
    </>
  );
};
