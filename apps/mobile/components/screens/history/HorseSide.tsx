import { sortBy } from "@equine/domain/common/lists";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { dueDate, protocolsOf, subjectOf } from "@equine/domain/schedule/protocols/protocols";
import { ScrollView, View } from "react-native";
import { Initials } from "@/components/commons/Initials";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import type { HorseTabName } from "@/types/feature";
import { pastelOf } from "@/utils/pastel";
import { DuePill, PROTOCOL_ICONS } from "../schedule/protocols/DuePill";
import { RingReasons } from "./RingReasons";

const TEXTS = {
  alerts: ["A vigilar", "To watch"],
  prevention: ["Prevención", "Preventive care"],
  keepers: ["Propietario y cuadra", "Owner and yard"],
} as const;

interface HorseSideProps {
  horse: Stored<"horse">;
  owner: Stored<"client"> | undefined;
  yard: Stored<"yard"> | undefined;
  onTab(name: HorseTabName): void;
}

/** What stays in view at a desk, beside whichever section is open. */
export const HorseSide = ({ horse: { id: horseId, status }, owner, yard, onTab }: HorseSideProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const protocols = useRecords(async (read) => sortBy(await protocolsOf(read, horseId), dueDate), [horseId]);
  return (
    <View className="w-[30%] max-w-[400px]">
      <ScrollView tabIndex={0} contentContainerClassName="gap-3 pb-6 pl-4">
        <RingReasons title={t("alerts")} horseId={horseId} onTab={onTab} />
        <RowGroup title={t("prevention")}>
          {status === "active" &&
            protocols?.map((protocol) => (
              <ListRow
                key={protocol.id}
                icon={PROTOCOL_ICONS[protocol.kind]}
                iconTint="mint"
                title={words.value(subjectOf(protocol))}
                onPress={mayOpen("Protocol") && (() => open("Protocol", { horseId, protocolId: protocol.id }))}
              >
                <DuePill protocol={protocol} />
              </ListRow>
            ))}
        </RowGroup>
        <RowGroup title={t("keepers")}>
          {owner && (
            <ListRow
              start={<Initials name={owner.name} tint={pastelOf(owner.id)} />}
              title={owner.name}
              detail={owner.phone}
              onPress={mayOpen("Client") && (() => open("Client", { clientId: owner.id }))}
            />
          )}
          {yard && (
            <ListRow
              icon="barn"
              iconTint={pastelOf(yard.id)}
              title={yard.name}
              detail={dotted(yard.contactName, yard.address)}
              onPress={mayOpen("Yard") && (() => open("Yard", { yardId: yard.id }))}
            />
          )}
        </RowGroup>
      </ScrollView>
    </View>
  );
};
