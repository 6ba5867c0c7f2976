import { dotted } from "@equine/domain/language/formats";
import { useState } from "react";
import { View } from "react-native";
import Logo from "@/assets/logo.svg";
import { Tappable } from "@/components/commons/controls/Tappable";
import { Icon } from "@/components/commons/Icon";
import { Sheet } from "@/components/commons/layout/Sheet";
import { AddRow } from "@/components/commons/lists/AddRow";
import { ListRow } from "@/components/commons/lists/ListRow";
import { Text } from "@/components/commons/Text";
import { COLOURS } from "@/constants/theme";
import { useActiveClinic } from "@/context/clinic";
import { usePreferences } from "@/context/preferences";
import { useSession } from "@/context/session";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts, useWords } from "@/hooks/useWords";
import { switchClinic } from "@/services/clinics";

const TEXTS = {
  change: ["Cambiar de clínica: {{name}}", "Change clinic: {{name}}"],
  title: ["Tus clínicas", "Your clinics"],
  sample: ["Ejemplo", "Sample"],
  unsent: ["{{count}} por enviar", "{{count}} to send"],
  toReview: ["{{count}} por revisar", "{{count}} to review"],
  create: ["Otra clínica", "Another clinic"],
  join: ["Usar una invitación", "Use an invitation"],
} as const;

const ClinicSheet = ({ onClose }: { onClose(): void }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { open } = useNavigate();
  const { clinics, activeClinicId } = usePreferences();
  const statuses = useSession((session) => session.statuses);
  return (
    <Sheet title={t("title")} onClose={onClose}>
      {clinics.map(({ clinicId, clinicName, role, sample }) => {
        const { unsent = 0, toReview = 0 } = statuses[clinicId] ?? {};
        return (
          <ListRow
            key={clinicId}
            icon="hospital-building"
            title={clinicName}
            detail={dotted(
              sample && t("sample"),
              words.value(role),
              unsent > 0 && t("unsent", { count: unsent }),
              toReview > 0 && t("toReview", { count: toReview }),
            )}
            end={clinicId === activeClinicId && <Icon name="check" colour="brand" />}
            onPress={() => (onClose(), switchClinic(clinicId))}
          />
        );
      })}
      <AddRow icon="hospital-building" label={t("create")} onPress={() => (onClose(), open("CreateClinic"))} />
      <AddRow icon="email-open-outline" label={t("join")} onPress={() => (onClose(), open("Join", {}))} />
    </Sheet>
  );
};

/** The open clinic's name, which opens the list of them all. */
export const ClinicSwitch = ({ title, inRail }: { title?: string; inRail?: boolean }) => {
  const t = useTexts(TEXTS);
  const [choosing, setChoosing] = useState(false);
  const listedName = usePreferences(
    ({ clinics, activeClinicId }) => clinics.find(({ clinicId }) => clinicId === activeClinicId)?.clinicName,
  );
  const name = useActiveClinic()?.clinic?.name ?? listedName;
  return (
    <>
      <Tappable
        aria-label={t("change", { name })}
        onPress={() => setChoosing(true)}
        className={inRail ? "justify-center" : "flex-1 justify-center"}
      >
        {title ? (
          <Text variant="title" numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        <View className="flex-row items-center gap-1">
          {inRail && <Logo aria-hidden width={38} height={38} color={COLOURS.brand} />}
          <Text
            variant={inRail ? "figure" : "caption"}
            colour={inRail ? "brand" : "muted"}
            numberOfLines={inRail ? 2 : 1}
            className="shrink"
          >
            {name}
          </Text>
          <Icon name="chevron-down" size={20} />
        </View>
      </Tappable>
      {choosing && <ClinicSheet onClose={() => setChoosing(false)} />}
    </>
  );
};
