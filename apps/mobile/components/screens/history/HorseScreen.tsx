import { dotted } from "@equine/domain/language/formats";
import { type NavigationProp, useNavigation } from "@react-navigation/native";
import { useEffect, useMemo } from "react";
import { Button } from "@/components/commons/controls/Button";
import { Screen } from "@/components/commons/layout/Screen";
import { Missing } from "@/components/commons/Missing";
import { useClinic } from "@/context/clinic";
import { useFeatures } from "@/context/features";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";
import { call } from "@/services/otherApps";
import type { HorseTabName } from "@/types/feature";
import type { RootParams } from "@/types/navigation";
import { HorseFooter, useHorseActions } from "./HorseFooter";
import { HorseHeader } from "./HorseHeader";
import { HorseTabGrid } from "./HorseTabGrid";
import { horseTabsFor } from "./horseTabs";
import { TabScroll } from "./TabScroll";

const TEXTS = { call: ["Llamar a {{name}}", "Call {{name}}"], edit: ["Editar", "Edit"] } as const;

export const HorseScreen = ({ horseId, tab }: { horseId: string; tab?: HorseTabName }) => {
  const t = useTexts(TEXTS);
  const { viewer } = useClinic();
  const { open } = useNavigate();
  const navigation = useNavigation<NavigationProp<RootParams, "Horse">>();
  const mayOpen = useMayOpen();
  const features = useFeatures();
  const tabs = useMemo(() => horseTabsFor(features, viewer), [features, viewer]);
  const hasFooter = useHorseActions(horseId).length > 0 || mayOpen("AppointmentForm");
  // Loaded ahead, since the header is drawn inside the section and would blink while its code arrives.
  useEffect(() => void Promise.allSettled(tabs.map(({ part }) => part.preload())), [tabs]);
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
  const phone = owner?.id !== viewer.clientId && owner?.phone;
  const shown = tabs.find(({ name }) => name === tab) ?? tabs[0];
  const select = (name: HorseTabName) => navigation.setParams({ tab: name });
  const Section = shown?.part.Screen ?? TabScroll;

  const actions = (
    <>
      {phone && (
        <Button
          iconOnly
          kind="plain"
          icon="phone-outline"
          label={t("call", { name: owner?.name })}
          onPress={() => call(phone)}
        />
      )}
      {mayOpen("HorseForm") && (
        <Button
          iconOnly
          kind="plain"
          icon="pencil-outline"
          label={t("edit")}
          onPress={() => open("HorseForm", { horseId })}
        />
      )}
    </>
  );
  const header = (
    <>
      <HorseHeader horse={horse} onTab={select} />
      {tabs.length > 1 && <HorseTabGrid tabs={tabs} selected={shown?.name} onSelect={select} />}
    </>
  );
  return (
    <Screen
      list
      title={horse.name}
      subtitle={dotted(owner?.name, yard?.name)}
      actions={actions}
      footer={hasFooter && <HorseFooter horse={horse} />}
    >
      <Section horse={horse} header={header} />
    </Screen>
  );
};
