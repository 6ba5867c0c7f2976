import { dotted } from "@equine/domain/language/formats";
import { say } from "@equine/domain/language/phrases";
import { type NavigationProp, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { Tabs } from "@/components/commons/controls/Tabs";
import { Screen } from "@/components/commons/layout/Screen";
import type { MenuItems } from "@/components/commons/menu/Menu";
import { Missing } from "@/components/commons/Missing";
import { useClinic } from "@/context/clinic";
import { useFeatures } from "@/context/features";
import { useIsLow, useLayout } from "@/hooks/useLayout";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useLanguage, useTexts } from "@/hooks/useWords";
import { call } from "@/services/otherApps";
import type { HorseTabName } from "@/types/feature";
import type { RootParams } from "@/types/navigation";
import { HorseActions, useHorseActions } from "./HorseActions";
import { HorseHeader } from "./HorseHeader";
import { HorseSide } from "./HorseSide";
import { horseTabsFor } from "./horseTabs";
import { RingReasons } from "./RingReasons";
import { TabScroll } from "./TabScroll";

const TEXTS = {
  call: ["Llamar a {{name}}", "Call {{name}}"],
  edit: ["Editar", "Edit"],
  life: ["Propiedad e historia", "Ownership and history"],
  search: ["Buscar en el historial", "Search the history"],
} as const;

export const HorseScreen = ({ horseId, tab }: { horseId: string; tab?: HorseTabName }) => {
  const t = useTexts(TEXTS);
  const language = useLanguage();
  const { viewer } = useClinic();
  const { open } = useNavigate();
  const navigation = useNavigation<NavigationProp<RootParams, "Horse">>();
  const mayOpen = useMayOpen();
  const features = useFeatures();
  const layout = useLayout();
  const isLow = useIsLow();
  const [isSearching, setSearching] = useState(false);
  const hasActions = useHorseActions(horseId).length > 0 || mayOpen("AppointmentForm");
  useEffect(
    () => void Promise.allSettled(horseTabsFor(features, viewer).map(({ part }) => part.preload())),
    [features, viewer],
  );
  const found = useRecords(
    async (read) => {
      const horse = await read.get("horse", horseId);
      const [owner, yard] = await Promise.all([
        read.get("client", horse?.clientId ?? ""),
        read.get("yard", horse?.yardId ?? ""),
      ]);
      return { horse, owner, yard };
    },
    [horseId],
  );
  if (!found?.horse) return <Missing loaded={found} />;
  const { horse, owner, yard } = found;
  const isDesk = layout === "desk";
  const tabs = horseTabsFor(features, viewer, horse);
  const shown = tabs.find(({ name }) => name === tab) ?? tabs[0];
  const select = (name: HorseTabName) => navigation.setParams({ tab: name });
  const Section = shown?.part.Screen ?? TabScroll;
  const phone = owner?.id !== viewer.clientId && owner?.phone;
  const search = () => {
    setSearching(true);
    select("timeline");
  };

  const menu: MenuItems = [
    phone && { icon: "phone-outline", label: t("call", { name: owner?.name }), onPress: () => call(phone) },
    layout === "phone" && tabs[0]?.name === "timeline" && { icon: "magnify", label: t("search"), onPress: search },
    !isDesk &&
      owner &&
      mayOpen("Client") && {
        icon: "account-outline",
        label: owner.name,
        onPress: () => open("Client", { clientId: owner.id }),
      },
    !isDesk &&
      yard &&
      mayOpen("Yard") && { icon: "barn", label: yard.name, onPress: () => open("Yard", { yardId: yard.id }) },
    mayOpen("HorseForm") && { icon: "pencil-outline", label: t("edit"), onPress: () => open("HorseForm", { horseId }) },
    mayOpen("Life") && { icon: "book-account-outline", label: t("life"), onPress: () => open("Life", { horseId }) },
  ];
  const actions = hasActions && <HorseActions horse={horse} />;
  const header = (
    <View className="pb-2">
      <HorseHeader
        horse={horse}
        keepers={isDesk ? undefined : dotted(owner?.name, layout === "tablet" && yard?.name)}
        actions={isDesk && actions && <View className="w-[400px] pr-1">{actions}</View>}
        menu={menu}
      />
      {tabs.length > 1 && (
        <View className={layout === "phone" ? "px-2" : "px-4"}>
          <Tabs
            label={horse.name}
            options={tabs.map(({ name, label }) => ({ value: name, label: say(label, language) }))}
            value={shown?.name}
            onChange={select}
          />
        </View>
      )}
    </View>
  );
  const hasReasons = !isDesk && shown === tabs[0];
  // On a phone that lies on its side, a header that stayed would leave no room to read.
  const scrolling = (isLow || hasReasons) && (
    <>
      {isLow && <View className="-mx-4">{header}</View>}
      {hasReasons && <RingReasons horseId={horseId} onTab={select} />}
    </>
  );
  return (
    <Screen list width="whole" header={!isLow && header} footer={!isDesk && actions}>
      <View className="flex-1 flex-row">
        {isDesk && <HorseSide horse={horse} owner={owner} yard={yard} onTab={select} />}
        <View className="flex-1">
          <Section horse={horse} header={scrolling} isSearching={isSearching} />
        </View>
      </View>
    </Screen>
  );
};
