import { toggled } from "@equine/domain/common/lists";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { Icon } from "@/components/commons/Icon";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  title: ["Lo que no marques queda sin facturar", "What you leave unticked stays unbilled"],
  price: ["Precio de {{name}}", "Price of {{name}}"],
} as const;

interface Props {
  charges: readonly Stored<"charge">[];
  leftOut: string[];
  onChange(leftOut: string[]): void;
}

/** Unbilled work line by line: each can be left out of this invoice, or opened to change its price or its payer. */
export const ChargeTicks = ({ charges, leftOut, onChange }: Props) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { open } = useNavigate();
  const horses = useRecords(async (read) => new Map((await read.list("horse")).map(({ id, name }) => [id, name])));
  return (
    <RowGroup title={t("title")}>
      {charges.map(({ id, name, horseId, serviceLineId: lineId, date, net }) => {
        const isTicked = !leftOut.includes(id);
        return (
          <View key={id} className="flex-row items-center pr-2">
            <View className="flex-1">
              <ListRow
                title={name}
                detail={dotted(horses?.get(horseId), format.dayAndMonth(date), format.money(net))}
                checked={isTicked}
                end={
                  <Icon
                    name={isTicked ? "checkbox-marked" : "checkbox-blank-outline"}
                    colour={isTicked ? "brand" : "edge"}
                    size={30}
                  />
                }
                onPress={() => onChange(toggled(leftOut, id))}
              />
            </View>
            <Button
              iconOnly
              kind="plain"
              icon="pencil-outline"
              label={t("price", { name })}
              onPress={() => open("LinePrice", { horseId, lineId })}
            />
          </View>
        );
      })}
    </RowGroup>
  );
};
