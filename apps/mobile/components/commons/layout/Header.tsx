import { type ReactNode, use } from "react";
import { View } from "react-native";
import { ClinicContext } from "@/context/clinic";
import { PlacementContext } from "@/context/placement";
import { useIsWide } from "@/hooks/useIsWide";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts } from "@/hooks/useWords";
import { Button } from "../controls/Button";
import { type MenuItems } from "../menu/Menu";
import { ScreenMenu } from "../menu/ScreenMenu";
import { SyncBadge } from "../status/SyncBadge";
import { Text } from "../Text";

const TEXTS = { back: ["Volver", "Back"] } as const;

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** One or two frequent actions, at the end of the title. */
  actions?: ReactNode;
  /** Rare and destructive actions, behind a ⋮ button, with those of any `MenuAction` in the screen. */
  menu?: MenuItems;
}

/** The one row at the top of a screen. `children` take the place of its title. */
export const Header = ({ title, subtitle, actions, menu, children }: HeaderProps & { children?: ReactNode }) => {
  const t = useTexts(TEXTS);
  const { back } = useNavigate();
  const isWide = useIsWide();
  const hasClinic = use(ClinicContext)?.clinic !== undefined;
  const icon = use(PlacementContext) === "drawer" ? "close" : "chevron-left";
  return (
    <View className="flex-row items-center p-1">
      <Button iconOnly kind="plain" icon={icon} label={t("back")} onPress={back} />
      {children ?? (
        <View className="flex-1 py-0.5 pr-2">
          {title ? (
            <Text variant="heading" role="heading" numberOfLines={2}>
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text variant="caption" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
      )}
      {hasClinic && !isWide && <SyncBadge compact />}
      {actions}
      <ScreenMenu items={menu} />
    </View>
  );
};
