import { toggled } from "@equine/domain/common/lists";
import { compareFields } from "@equine/domain/describing/description";
import { previewMerge } from "@equine/domain/engine/mergePreview";
import type { Stored } from "@equine/domain/model/entities";
import type { Mergeable } from "@equine/domain/model/merging";
import { protocolName } from "@equine/domain/schedule/protocols/protocols";
import { Card } from "@/components/commons/Card";
import { Answers } from "@/components/commons/controls/Answers";
import { Fact } from "@/components/commons/Fact";
import { Field } from "@/components/commons/forms/Field";
import { Heading } from "@/components/commons/Heading";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  differ: ["No coinciden: elige qué dato vale", "These differ: choose which is right"],
  agree: ["Ningún dato de una ficha contradice a la otra.", "Nothing in one record contradicts the other."],
  gained: ["La ficha quedará además con", "The record will also have"],
  moving: ["Se suma de {{name}}", "Added from {{name}}"],
  joined: ["Está en las dos y quedará una vez", "In both, and kept once"],
  clash: ["{{name}} (no coinciden: revisa el resultado)", "{{name}} (they differ: check the result)"],
  bookings_one: ["Se quita de la agenda su cita pendiente.", "Its pending appointment leaves the agenda."],
  bookings_other: [
    "Se quitan de la agenda sus {{count}} citas pendientes.",
    "Its {{count}} pending appointments leave the agenda.",
  ],
} as const;

interface MergePreviewProps {
  entity: Mergeable;
  keptId: string;
  mergedId: string;
  /** The fields in which the vet has chosen the duplicate's value. */
  fromDuplicate: string[];
  onChoose: (fields: string[]) => void;
}

/** What differs between two records, for the vet to choose, and what the merge will join. */
export const MergePreview = ({ entity, keptId, mergedId, fromDuplicate, onChoose }: MergePreviewProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { language } = words;
  const { timeZone } = useClinic().clinic;
  const preview = useRecords(
    async (read) => {
      const found = await previewMerge(read, entity, keptId, mergedId);
      if (!found) return undefined;
      const describing = { read, language, timeZone };
      return {
        ...found,
        toChoose: await compareFields(entity, found.toChoose, [found.kept, found.duplicate], describing),
        gained: await compareFields(entity, found.gained, [found.result], describing),
      };
    },
    [entity, keptId, mergedId, language],
  );
  if (!preview) return null;
  const { duplicate, result, toChoose, gained, moving, joined, bookings } = preview;
  const status = fromDuplicate.includes("status") ? duplicate.status : result.status;
  const joinedNames = joined.map(({ entity: kind, record, clashes }) => {
    const name = kind === "protocol" ? protocolName(record as Stored<"protocol">, language) : words.entity(kind);
    return clashes ? t("clash", { name }) : name;
  });
  return (
    <>
      {toChoose.length > 0 ? <Heading title={t("differ")} /> : <Notice tone="good" text={t("agree")} />}
      {toChoose.map(({ field, label, texts }) => (
        <Field key={field} label={label}>
          <Answers
            label={label}
            options={texts.map((text, at) => ({ value: at === 1, label: text }))}
            value={fromDuplicate.includes(field)}
            onChange={(isDuplicates) =>
              isDuplicates !== fromDuplicate.includes(field) && onChoose(toggled(fromDuplicate, field))
            }
          />
        </Field>
      ))}
      {gained.length > 0 && (
        <Card>
          <Heading title={t("gained")} />
          {gained.map(({ field, label, texts }) => (
            <Fact key={field} label={label} value={texts[0]} />
          ))}
        </Card>
      )}
      {moving.length > 0 && (
        <Card>
          <Heading title={t("moving", { name: String(duplicate.name) })} />
          {moving.map(({ entity: kind, count }) => (
            <Fact key={kind} label={words.entity(kind)} value={words.format.number(count)} />
          ))}
        </Card>
      )}
      {joined.length > 0 && (
        <Card>
          <Heading title={t("joined")} />
          {joinedNames.map((name) => (
            <Text key={name}>{name}</Text>
          ))}
        </Card>
      )}
      {bookings > 0 && status !== "active" && <Notice tone="watch" text={t("bookings", { count: bookings })} />}
    </>
  );
};
