import { View } from "react-native";
import { Tappable } from "../controls/Tappable";
import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";

export interface MenuItem {
  label: string;
  icon?: IconName;
  onPress(): unknown;
  /** Destructive: it is red, and comes last. */
  danger?: boolean;
  /** For what cannot be undone. It is shown, and must be confirmed, before `onPress` runs. */
  consequence?: string;
  /** Makes the item one of a filter's options. */
  checked?: boolean;
}

export interface MenuRowsProps {
  label: string;
  items: readonly MenuItem[];
  onChoose(item: MenuItem): void;
}

export const MenuRows = ({ label, items, onChoose }: MenuRowsProps) => (
  <View role="menu" aria-label={label} className="overflow-hidden rounded-2xl bg-white">
    {items.map((item, at) => (
      <Tappable
        key={at}
        role="menuitem"
        aria-label={item.label}
        aria-current={item.checked}
        accessibilityState={{ selected: item.checked }}
        onPress={() => onChoose(item)}
        className={`flex-row items-center gap-3 border-rule px-4 py-2 ${at > 0 ? "border-t" : "border-t-0"}`}
      >
        {item.icon && <Icon name={item.icon} colour={item.danger ? "alarm-deep" : "muted"} size={22} />}
        <Text
          variant="strong"
          colour={item.danger ? "alarm-deep" : item.checked ? "brand-deep" : "ink"}
          className="flex-1"
        >
          {item.label}
        </Text>
        {item.checked && <Icon name="check-bold" colour="brand-deep" size={18} />}
      </Tappable>
    ))}
  </View>
);
