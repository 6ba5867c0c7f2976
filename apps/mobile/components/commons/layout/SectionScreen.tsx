import type { ReactNode } from "react";
import { View } from "react-native";
import { ClinicSwitch } from "@/components/commons/status/ClinicSwitch";
import { SyncBadge } from "@/components/commons/status/SyncBadge";
import { SyncNotices } from "@/components/commons/status/SyncNotices";
import { useClinic } from "@/context/clinic";
import { usePreferences } from "@/context/preferences";
import { useIsLow, useLayout } from "@/hooks/useLayout";
import { useNavigate } from "@/hooks/useNavigate";
import { useWords } from "@/hooks/useWords";
import { Tappable } from "../controls/Tappable";
import { Initials } from "../Initials";
import { ScreenMenu } from "../menu/ScreenMenu";
import { Text } from "../Text";
import { Screen, type ScreenProps } from "./Screen";

interface SectionScreenProps extends Pick<ScreenProps, "actions" | "menu" | "footer" | "list" | "children"> {
  title: string;
  /** Wraps the title, for a section whose title has a second line or can be tapped. */
  aroundTitle?(title: ReactNode): ReactNode;
  /** The section's one row of controls: beside the title at a desk and on a phone on its side, and under it elsewhere. */
  tabs?: ReactNode;
  /** The main action: under the thumb on an upright phone, and at the end of the title elsewhere. */
  action?: ReactNode;
}

const SettingsButton = () => {
  const words = useWords();
  const { openSection } = useNavigate();
  const name = usePreferences(({ account }) => account?.displayName ?? "");
  return (
    <Tappable
      aria-label={words.value("settings")}
      onPress={() => openSection("Settings")}
      className="items-center justify-center rounded-full"
    >
      <Initials name={name} />
    </Tappable>
  );
};

/** The frame of a section, which owns the whole width. On a phone its header also holds what a rail would. */
export const SectionScreen = ({
  title,
  aroundTitle,
  tabs,
  action,
  actions,
  menu,
  footer,
  ...screen
}: SectionScreenProps) => {
  const layout = useLayout();
  const { clinic } = useClinic();
  const hasSeveralClinics = usePreferences(({ clinics }) => clinics.length > 1);
  const isPhone = layout === "phone";
  const isLow = useIsLow();
  const isUpright = isPhone && !isLow;
  const tabsBeside = (isLow || layout === "desk") && tabs;
  const heading = (
    <Text variant="title" role="heading" numberOfLines={1}>
      {title}
    </Text>
  );
  const header = (
    <>
      <View className={`flex-row items-center pl-4 ${isPhone ? "py-1 pr-2" : "gap-2 py-3 pr-4"}`}>
        <View className={`min-h-target justify-center ${tabsBeside ? "pr-4" : "flex-1"}`}>
          {hasSeveralClinics && layout !== "desk" && (
            <Text variant="tiny" colour="brand-deep" numberOfLines={1}>
              {clinic.name}
            </Text>
          )}
          {aroundTitle ? aroundTitle(heading) : heading}
        </View>
        {tabsBeside ? <View className="flex-1">{tabs}</View> : null}
        {isPhone && <SyncBadge compact={Boolean(actions ?? menu) || hasSeveralClinics} />}
        {actions}
        {!isUpright && action ? <View className={isLow ? "px-2" : ""}>{action}</View> : null}
        {isPhone && <ClinicSwitch />}
        {isPhone && <SettingsButton />}
        <ScreenMenu items={menu} />
      </View>
      {tabs && !tabsBeside ? <View className="px-4 pb-2.5">{tabs}</View> : null}
      <SyncNotices />
    </>
  );
  return <Screen aboveTabs width="whole" header={header} footer={(isUpright && action) || footer} {...screen} />;
};
