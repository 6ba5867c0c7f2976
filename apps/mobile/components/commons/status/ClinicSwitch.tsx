import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { Tappable } from "@/components/commons/controls/Tappable";
import { Icon } from "@/components/commons/Icon";
import { Initials } from "@/components/commons/Initials";
import { Text } from "@/components/commons/Text";
import { usePreferences } from "@/context/preferences";
import { useSession } from "@/context/session";
import { useLayout } from "@/hooks/useLayout";
import { useTexts } from "@/hooks/useWords";
import { switchClinic } from "@/services/clinics";
import { pastelOf } from "@/utils/pastel";
import { ClinicSheet } from "./ClinicSheet";

const TEXTS = {
  switchTo: ["Cambiar a {{name}}", "Switch to {{name}}"],
  change: ["Cambiar de clínica", "Change clinic"],
} as const;

const OtherClinic = ({ id, name, isLabelled }: { id: string; name: string; isLabelled: boolean }) => {
  const t = useTexts(TEXTS);
  const status = useSession(({ statuses }) => statuses[id]);
  const hasPending = Boolean(status?.unsent || status?.toReview);
  return (
    <Tappable
      aria-label={t("switchTo", { name })}
      onPress={() => switchClinic(id)}
      className={`flex-row items-center gap-2 rounded-2xl ${isLabelled ? "px-1" : "justify-center"}`}
    >
      <View>
        <Initials name={name} tint={pastelOf(id)} />
        <View className={`absolute -bottom-1 -right-1 rounded-full p-px ${hasPending ? "bg-watch" : "bg-white"}`}>
          <Icon name={hasPending ? "cloud-upload-outline" : "swap-horizontal"} size={16} colour="ink" />
        </View>
      </View>
      {isLabelled && (
        <Text variant="caption" numberOfLines={2}>
          {name}
        </Text>
      )}
    </Tappable>
  );
};

/** One button for each of the user's other clinics. A phone's header has room for one, so there more open a list. */
export const ClinicSwitch = ({ inRail = false }: { inRail?: boolean }) => {
  const t = useTexts(TEXTS);
  const isDesk = useLayout() === "desk";
  const [choosing, setChoosing] = useState(false);
  const { clinics, activeClinicId } = usePreferences();
  const others = clinics.filter(({ clinicId }) => clinicId !== activeClinicId);
  if (inRail || others.length <= 1)
    return others.map(({ clinicId, clinicName }) => (
      <OtherClinic key={clinicId} id={clinicId} name={clinicName} isLabelled={inRail && isDesk} />
    ));
  return (
    <>
      <Button iconOnly kind="plain" icon="swap-horizontal" label={t("change")} onPress={() => setChoosing(true)} />
      {choosing && <ClinicSheet onClose={() => setChoosing(false)} />}
    </>
  );
};
