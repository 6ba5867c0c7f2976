import { useState } from "react";
import { Button } from "@/components/commons/controls/Button";
import { ConfirmSheet } from "@/components/commons/menu/ConfirmSheet";
import { useSession } from "@/context/session";
import { useTexts } from "@/hooks/useWords";
import { signOut } from "@/services/signIn";

const TEXTS = {
  signOut: ["Cerrar sesión", "Sign out"],
  unsent_one: [
    "Queda 1 cambio sin enviar. Seguirá en este dispositivo, pero nadie lo verá hasta que vuelvas a entrar aquí con cobertura.",
    "1 change has not been sent. It stays on this device, but nobody will see it until you sign in here again with signal.",
  ],
  unsent_other: [
    "Quedan {{count}} cambios sin enviar. Seguirán en este dispositivo, pero nadie los verá hasta que vuelvas a entrar aquí con cobertura.",
    "{{count}} changes have not been sent. They stay on this device, but nobody will see them until you sign in here again with signal.",
  ],
} as const;

export const SignOutButton = () => {
  const t = useTexts(TEXTS);
  const count = useSession(({ statuses }) =>
    Object.values(statuses).reduce((sum, { unsent, toReview }) => sum + unsent + toReview, 0),
  );
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button kind="plain" icon="logout" label={t("signOut")} onPress={count > 0 ? () => setAsking(true) : signOut} />
      {isAsking && (
        <ConfirmSheet
          label={t("signOut")}
          consequence={t("unsent", { count })}
          onPress={signOut}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};
