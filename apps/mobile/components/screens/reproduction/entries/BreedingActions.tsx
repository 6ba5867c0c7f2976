import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Menu } from "@/components/commons/menu/Menu";
import { type Destination, useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useTexts } from "@/hooks/useWords";

const TEXTS = { rare: ["Otro registro", "Another record"] } as const;

export type Action = [label: string, to: Destination] | false;

/** Leaves out the screens that the user does not get. */
function useOffered() {
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  return (actions: Action[]) =>
    actions.flatMap((action) =>
      action && mayOpen(action[1][0]) ? { label: action[0], onPress: () => open(...action[1]) } : [],
    );
}

/** The likely next records as buttons, and the `rare` ones in a menu. */
export const BreedingActions = ({ actions, rare = [] }: { actions: Action[]; rare?: Action[] }) => {
  const t = useTexts(TEXTS);
  const offered = useOffered();
  const others = offered(rare);
  return (
    <View className="flex-row flex-wrap gap-2">
      {offered(actions).map((action) => (
        <View key={action.label} className="grow">
          <Button kind="field" {...action} />
        </View>
      ))}
      {others.length > 0 && (
        <View className="grow rounded-2xl border border-edge bg-white">
          <Menu text={t("rare")} items={others} />
        </View>
      )}
    </View>
  );
};

export const BreedingPapers = ({ papers }: { papers: Action[] }) => (
  <RowGroup>
    {useOffered()(papers).map(({ label, onPress }) => (
      <ListRow key={label} icon="file-sign" title={label} onPress={onPress} />
    ))}
  </RowGroup>
);
