import { MOST_FOLLICLES, STRUCTURES } from "@equine/domain/reproduction/details";
import type { OvaryValues } from "@equine/domain/reproduction/entries/scanEntry";
import type { ReproEvent, Side } from "@equine/domain/reproduction/mares/cycles";
import { View } from "react-native";
import { Card } from "@/components/commons/Card";
import { Answers } from "@/components/commons/controls/Answers";
import { Button } from "@/components/commons/controls/Button";
import { Stepper } from "@/components/commons/controls/Stepper";
import { Row } from "@/components/commons/Row";
import { Text } from "@/components/commons/Text";
import { useTexts } from "@/hooks/useWords";
import { useBreedingWords } from "../useBreeding";

const TEXTS = {
  left: ["Ovario izquierdo", "Left ovary"],
  right: ["Ovario derecho", "Right ovary"],
  before: ["Antes: {{sizes}}", "Before: {{sizes}}"],
  guessed: ["Antes: {{sizes}} · estimado", "Before: {{sizes}} · estimated"],
  ovulated: ["Ovuló", "Ovulated"],
  another: ["Otro folículo", "Another follicle"],
  follicle: ["folículo {{number}}", "follicle {{number}}"],
  soft: ["Folículo blando", "Soft follicle"],
} as const;

/** An empty stepper starts from a follicle worth measuring. */
const FIRST_MM = 25;

interface OvaryProps {
  side: Side;
  value: OvaryValues;
  onChange(value: OvaryValues): void;
}

export const OvaryRow = ({
  side,
  value,
  onChange,
  previous,
  invalid,
  isGuess,
}: OvaryProps & { previous?: ReproEvent; invalid: boolean; isGuess: boolean }) => {
  const t = useTexts(TEXTS);
  const label = t(side);
  const [leading = "", ...others] = value.follicles;
  const setLeading = (size: string) => onChange({ ...value, follicles: [size, ...others] });
  const ovulated = value.structure.startsWith("ovulated");
  const before = previous?.scan?.[side]?.follicles.join(", ");
  return (
    <View className="gap-1">
      <View className="flex-row items-baseline justify-between">
        <Text variant="strong">{`${label}, mm`}</Text>
        {before ? (
          <Text variant="caption">{t(isGuess && leading ? "guessed" : "before", { sizes: before })}</Text>
        ) : null}
      </View>
      <Row>
        <View className="flex-1">
          <Stepper label={label} value={leading} start={FIRST_MM} invalid={invalid} onChange={setLeading} />
        </View>
        <View className="w-[96px]">
          <Answers
            label={label}
            options={[{ value: true, label: t("ovulated"), name: `${label}: ${t("ovulated")}` }]}
            value={ovulated ? [true] : []}
            onChange={() =>
              onChange(
                ovulated
                  ? { ...value, structure: "" }
                  : { follicles: ["", ...others], soft: false, structure: "ovulated" },
              )
            }
          />
        </View>
      </Row>
    </View>
  );
};

export const OvaryDetails = ({ side, value, onChange }: OvaryProps) => {
  const t = useTexts(TEXTS);
  const { options } = useBreedingWords();
  const { follicles, soft, structure } = value;
  return (
    <Card>
      <Text variant="strong">{t(side)}</Text>
      <Answers
        label={t(side)}
        value={structure}
        options={options(STRUCTURES)}
        onChange={(tapped) => onChange({ ...value, structure: tapped === structure ? "" : tapped })}
      />
      {follicles.map(
        (size, at) =>
          at > 0 && (
            <Stepper
              key={at}
              label={`${t(side)}, ${t("follicle", { number: at + 1 })}`}
              value={size}
              onChange={(typed) =>
                onChange({ ...value, follicles: follicles.map((old, index) => (index === at ? typed : old)) })
              }
            />
          ),
      )}
      <Row>
        <View className="flex-1">
          <Answers
            label={t("soft")}
            options={[{ value: true, label: t("soft") }]}
            value={soft ? [true] : []}
            onChange={() => onChange({ ...value, soft: !soft })}
          />
        </View>
        {follicles.length < MOST_FOLLICLES && (
          <Button
            kind="field"
            grow
            label={t("another")}
            onPress={() => onChange({ ...value, follicles: [...follicles, String(FIRST_MM)] })}
          />
        )}
      </Row>
    </Card>
  );
};
