import { ListRow } from "@/components/commons/lists/ListRow";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useTexts } from "@/hooks/useWords";
import type { Slots } from "@/types/feature";

const TEXTS = { title: ["Protección de datos", "Data protection"] } as const;

export const ClientDataRow = ({ client }: Slots["client"]) => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  return (
    mayOpen("ClientData") && (
      <ListRow
        icon="shield-account-outline"
        title={t("title")}
        onPress={() => open("ClientData", { clientId: client.id })}
      />
    )
  );
};
