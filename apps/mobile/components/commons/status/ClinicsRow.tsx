import { useState } from "react";
import { Icon } from "@/components/commons/Icon";
import { ListRow } from "@/components/commons/lists/ListRow";
import { usePreferences } from "@/context/preferences";
import { useTexts } from "@/hooks/useWords";
import { ClinicSheet } from "./ClinicSheet";

const TEXTS = { title: ["Tus clínicas", "Your clinics"] } as const;

/** Opens the list of clinics, where even a user with only one can create or join another. */
export const ClinicsRow = () => {
  const t = useTexts(TEXTS);
  const clinics = usePreferences((preferences) => preferences.clinics);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="swap-horizontal"
        title={t("title")}
        detail={clinics.map(({ clinicName }) => clinicName).join(", ")}
        end={<Icon name="chevron-right" />}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ClinicSheet onClose={() => setOpen(false)} />}
    </>
  );
};
