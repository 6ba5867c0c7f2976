import { chipWarning } from "@equine/domain/sharing/chips/frames";
import { useState } from "react";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useTexts, useWords } from "@/hooks/useWords";
import { AssignChip } from "./AssignChip";

const TEXTS = {
  unknown: ["Ningún caballo de esta clínica tiene este chip.", "No horse in this clinic has this chip."],
  create: ["Crear caballo con este chip", "Create horse with this chip"],
  assign: ["Es de un caballo que ya tiene ficha", "It belongs to a horse already on file"],
  test_transponder: ["Los chips que empiezan por 999 son de prueba.", "Chips that start with 999 are for testing."],
  outside_iso_range: [
    "Este número es mayor de lo que cabe en un chip ISO. Compruébalo.",
    "This number is larger than an ISO chip can hold. Check it.",
  ],
} as const;

/** With `inPlace`, the next screen takes the place of the screen that shows this. */
export const UnknownChip = ({ chipNo, inPlace }: { chipNo: string; inPlace?: boolean }) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { open, replace } = useNavigate();
  const mayOpen = useMayOpen();
  const warning = chipWarning(chipNo);
  const [isAssigning, setAssigning] = useState(false);
  const go = inPlace ? replace : open;
  return (
    <Card>
      <Text variant="title">{format.chip(chipNo)}</Text>
      <Text colour="muted">{t("unknown")}</Text>
      {warning && <Notice tone="watch" text={t(warning)} />}
      {mayOpen("HorseForm") && (
        <>
          <Button icon="plus" label={t("create")} onPress={() => go("HorseForm", { chipNo })} />
          <Button kind="outline" label={t("assign")} onPress={() => setAssigning(true)} />
        </>
      )}
      {isAssigning && (
        <AssignChip
          chipNo={chipNo}
          onAssigned={(horseId) => go("Horse", { horseId })}
          onClose={() => setAssigning(false)}
        />
      )}
    </Card>
  );
};
