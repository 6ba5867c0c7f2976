import { chipWarning } from "@equine/domain/sharing/chips/frames";
import { Button } from "@/components/commons/Button";
import { Card } from "@/components/commons/Card";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { type Destination, useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  unknown: ["Ningún caballo de esta clínica tiene este chip.", "No horse in this clinic has this chip."],
  create: ["Crear caballo con este chip", "Create horse with this chip"],
  test_transponder: ["Los chips que empiezan por 999 son de prueba.", "Chips that start with 999 are for testing."],
  outside_iso_range: [
    "Este número es mayor de lo que cabe en un chip ISO. Compruébalo.",
    "This number is larger than an ISO chip can hold. Check it.",
  ],
} as const;

/** With `inPlace`, the horse's form takes the place of the screen that shows this. */
export const UnknownChip = ({ chipNo, inPlace }: { chipNo: string; inPlace?: boolean }) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { open, replace } = useNavigate();
  const mayOpen = useMayOpen();
  const warning = chipWarning(chipNo);
  const form: Destination = ["HorseForm", { chipNo }];
  return (
    <Card>
      <Text variant="title">{format.chip(chipNo)}</Text>
      <Text colour="muted">{t("unknown")}</Text>
      {warning && <Notice tone="watch" text={t(warning)} />}
      {mayOpen("HorseForm") && (
        <Button icon="plus" label={t("create")} onPress={() => (inPlace ? replace : open)(...form)} />
      )}
    </Card>
  );
};
