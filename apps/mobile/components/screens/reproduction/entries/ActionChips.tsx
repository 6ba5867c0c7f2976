import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { type Destination, useMayOpen, useNavigate } from "@/hooks/useNavigate";

export type Action = [label: string, to: Destination] | false;

/** Leaves out the screens that the user does not get. */
export const ActionChips = ({ actions }: { actions: Action[] }) => {
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map(
        (action) =>
          action &&
          mayOpen(action[1][0]) && (
            <View key={action[0]} className="grow">
              <Button kind="field" label={action[0]} onPress={() => open(...action[1])} />
            </View>
          ),
      )}
    </View>
  );
};
