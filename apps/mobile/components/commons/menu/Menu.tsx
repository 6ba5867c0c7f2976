import { sortBy } from "@equine/domain/common/lists";
import { useRef, useState } from "react";
import { ActivityIndicator, View } from "react-native";
import { COLOURS } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { useTexts } from "@/hooks/useWords";
import { Tappable } from "../controls/Tappable";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { ConfirmSheet } from "./ConfirmSheet";
import type { MenuItem } from "./MenuRows";
import { OpenMenu } from "./OpenMenu";

const TEXTS = { options: ["Más opciones", "More options"] } as const;

/** An item that does not apply is left as `false`, as in JSX. */
export type MenuItems = readonly (MenuItem | false | "" | null | undefined)[];

interface MenuProps {
  items: MenuItems;
  /** Its accessible name, for a screen with several menus. */
  label?: string;
  /** Words and a chevron in place of the ⋮. */
  text?: string;
}

/** The rare and the destructive actions. With none it draws nothing. */
export const Menu = ({ items, text, ...props }: MenuProps) => {
  const t = useTexts(TEXTS);
  const label = props.label ?? text ?? t("options");
  const anchor = useRef<View>(null);
  const [isOpen, setOpen] = useState(false);
  const [asking, setAsking] = useState<MenuItem>();
  const { busy, run } = useAction();
  const offered = sortBy(
    items.flatMap((item) => item || []),
    (item) => Number(item.danger ?? false),
  );
  if (offered.length === 0) return null;
  const choose = (item: MenuItem) => {
    setOpen(false);
    if (item.consequence) setAsking(item);
    else void run(item.onPress);
  };

  return (
    <View ref={anchor} collapsable={false} className="shrink">
      <Tappable
        aria-label={text && text !== label ? `${label}: ${text}` : label}
        aria-haspopup="menu"
        aria-expanded={isOpen}
        aria-busy={busy}
        onPress={() => setOpen(!busy)}
        className={`flex-row items-center justify-center rounded-2xl ${text ? "pl-2.5 pr-1.5" : ""}`}
      >
        {text ? (
          <Text variant="strong" colour="muted" numberOfLines={1} maxFontSizeMultiplier={1.15}>
            {text}
          </Text>
        ) : null}
        {busy ? (
          <ActivityIndicator aria-hidden color={COLOURS.brand} />
        ) : (
          <Icon
            name={text ? "chevron-down" : "dots-vertical"}
            size={text ? 22 : 26}
            colour={text ? "muted" : "brand-deep"}
          />
        )}
      </Tappable>
      {isOpen && (
        <OpenMenu anchor={anchor} label={label} items={offered} onChoose={choose} onClose={() => setOpen(false)} />
      )}
      {asking && <ConfirmSheet {...asking} onClose={() => setAsking(undefined)} />}
    </View>
  );
};
