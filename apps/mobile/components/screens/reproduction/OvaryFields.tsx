import type { ReproEvent, Side } from "@equine/domain/reproduction/cycles";
import { STRUCTURES } from "@equine/domain/reproduction/details";
import type { OvaryValues } from "@equine/domain/reproduction/scanEntry";
import { View } from "react-native";
import { Button } from "@/components/commons/Button";
import { Card } from "@/components/commons/Card";
import { Chip } from "@/components/commons/Chip";
import { Choice } from "@/components/commons/Choice";
import { Input } from "@/components/commons/Input";
import { Row } from "@/components/commons/Row";
import { Stepper } from "@/components/commons/Stepper";
import { Text } from "@/components/commons/Text";
import { useTexts } from "@/hooks/useWords";
import { useBreedingWords } from "./useBreeding";

const TEXTS = {
  left: ["Ovario izquierdo", "Left ovary"],
  right: ["Ovario derecho", "Right ovary"],
  before: ["Antes: {{sizes}}", "Before: {{sizes}}"],
  guessed: ["Antes: {{sizes}} · estimado", "Before: {{sizes}} · estimated"],
  less: ["menos", "less"],
  more: ["más", "more"],
  ovulated: ["Ovuló", "Ovulated"],
  another: ["Otro folículo", "Another follicle"],
  follicle: ["folículo {{number}}", "follicle {{number}}"],
  soft: ["Folículo blando", "Soft follicle"],
} as const;

/** An empty stepper starts from a follicle worth measuring. */
const FIRST_MM = 25;
const MOST_FOLLICLES = 6;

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
  const move = (by: number) => setLeading(String(Number(leading) ? Math.max(0, Number(leading) + by) : FIRST_MM));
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
        <Button iconOnly kind="outline" icon="minus" label={`${label}: ${t("less")}`} onPress={() => move(-1)} />
        <View className="flex-1">
          <Input
            figures
            selectTextOnFocus
            inputMode="numeric"
            className="text-center"
            label={label}
            value={leading}
            invalid={invalid}
            onChangeText={setLeading}
          />
        </View>
        <Button iconOnly kind="outline" icon="plus" label={`${label}: ${t("more")}`} onPress={() => move(1)} />
        <Chip
          role="checkbox"
          label={t("ovulated")}
          name={`${label}: ${t("ovulated")}`}
          selected={ovulated}
          onPress={() =>
            onChange(
              ovulated
                ? { ...value, structure: "" }
                : { follicles: ["", ...others], soft: false, structure: "ovulated" },
            )
          }
        />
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
      <Choice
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
        <Chip
          grow
          role="checkbox"
          label={t("soft")}
          selected={soft}
          onPress={() => onChange({ ...value, soft: !soft })}
        />
        {follicles.length < MOST_FOLLICLES && (
          <Chip
            grow
            label={t("another")}
            onPress={() => onChange({ ...value, follicles: [...follicles, String(FIRST_MM)] })}
          />
        )}
      </Row>
    </Card>
  );
};
