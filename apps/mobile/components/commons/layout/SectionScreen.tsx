import type { ReactNode } from "react";
import { View } from "react-native";
import { ClinicSwitch } from "@/components/commons/status/ClinicSwitch";
import { SyncBadge } from "@/components/commons/status/SyncBadge";
import { SyncNotices } from "@/components/commons/status/SyncNotices";
import { useIsWide } from "@/hooks/useIsWide";
import { useNavigate } from "@/hooks/useNavigate";
import { useWords } from "@/hooks/useWords";
import { Tappable } from "../controls/Tappable";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Screen } from "./Screen";

/** The frame of a tab: its title over the clinic's name, the pending badge, and the way to the settings. */
export const SectionScreen = ({ title, list, children }: { title: string; list?: boolean; children: ReactNode }) => {
  const words = useWords();
  const { openSection } = useNavigate();
  const titleRow = useIsWide() ? (
    <Text variant="title" role="heading" className="px-4 pb-3 pt-5">
      {title}
    </Text>
  ) : (
    <View className="flex-row items-center gap-1 py-2 pl-4 pr-2">
      <ClinicSwitch title={title} />
      <SyncBadge />
      <Tappable
        aria-label={words.value("settings")}
        onPress={() => openSection("Settings")}
        className="items-center justify-center"
      >
        <Icon name="account-circle" size={44} colour="sky" />
      </Tappable>
    </View>
  );
  const header = (
    <>
      {titleRow}
      <SyncNotices />
    </>
  );
  return (
    <Screen aboveTabs header={header} list={list}>
      {children}
    </Screen>
  );
};
