import { View } from "react-native";
import { Columns } from "@/components/commons/layout/Columns";
import { SubsectionScreen } from "@/components/commons/layout/SubsectionScreen";
import { sortBy } from "@equine/domain/common/lists";
import { lotsInStock } from "@equine/domain/reproduction/bank/semen";
import { embryosInBank } from "@equine/domain/reproduction/queries";
import { Heading } from "@/components/commons/Heading";
import { AddRow } from "@/components/commons/lists/AddRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Notice } from "@/components/commons/Notice";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";
import { EmbryoRow } from "./EmbryoRow";
import { LotRow } from "./LotRow";

const TEXTS = {
  title: ["Semen y embriones", "Semen and embryos"],
  straws: ["Semen congelado", "Frozen semen"],
  add: ["Nuevo lote", "New lot"],
  embryos: ["Embriones disponibles", "Embryos available"],
  noEmbryos: ["Los embriones de cada lavado aparecerán aquí.", "The embryos of each flush will appear here."],
} as const;

export const TankScreen = () => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  const lots = useRecords(lotsInStock) ?? [];
  const embryos = useRecords(embryosInBank);
  return (
    <SubsectionScreen title={t("title")}>
      <Columns>
        <View className="gap-3">
          <Heading title={t("embryos")} />
          {embryos?.length === 0 && <Notice text={t("noEmbryos")} />}
          <RowGroup>
            {embryos?.map((embryo) => (
              <EmbryoRow key={embryo.id} embryo={embryo} />
            ))}
          </RowGroup>
        </View>
        <RowGroup title={t("straws")}>
          <AddRow icon="snowflake" label={t("add")} onPress={() => open("SemenLotForm", {})} />
          {sortBy(lots, ({ lot, left }) => `${Number(left === 0)}${lot.stallionName}${lot.name}`).map((stock) => (
            <LotRow key={stock.lot.id} {...stock} />
          ))}
        </RowGroup>
      </Columns>
    </SubsectionScreen>
  );
};
