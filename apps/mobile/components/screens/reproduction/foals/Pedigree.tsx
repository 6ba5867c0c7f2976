import { byId, sortBy } from "@equine/domain/common/lists";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { offspringOf, outsideParentsOf, PARENTS } from "@equine/domain/reproduction/foals/pedigree";
import { Heading } from "@/components/commons/Heading";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Notice } from "@/components/commons/Notice";
import { HorseCard } from "@/components/screens/directory/HorseCard";
import { useRings } from "@/components/screens/history/useRings";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  pedigree: ["Genealogía", "Pedigree"],
  offspring: ["Descendencia", "Offspring"],
  by: ["por {{name}}", "by {{name}}"],
  outOf: ["de {{name}}", "out of {{name}}"],
  carried: ["Gestado como receptora", "Carried as a recipient"],
  unknown: ["No constan sus padres.", "No parents are on record."],
} as const;

export const Pedigree = ({ horse }: { horse: Stored<"horse"> }) => {
  const t = useTexts(TEXTS);
  const { field, format } = useWords();
  const ringOf = useRings();
  const found = useRecords(
    async (read) => ({ all: await read.list("horse"), outside: await outsideParentsOf(read, horse) }),
    [horse.id],
    [horse],
  );
  if (!found) return null;
  const horses = byId(found.all);
  const parentage = ({ sireId = "", damId = "" }: Stored<"horse">) =>
    dotted(
      horses.has(sireId) && t("by", { ...horses.get(sireId) }),
      horses.has(damId) && t("outOf", { ...horses.get(damId) }),
    );
  const parents = PARENTS.flatMap((role) => {
    const parent = horses.get(horse[role] ?? "");
    return parent ? [{ role, parent }] : [];
  });
  const outside = (["sireId", "damId"] as const).flatMap((role) => {
    const name = found.outside[role];
    return name ? [{ role, name }] : [];
  });
  const offspring = sortBy(offspringOf(found.all, horse.id), ({ birthDate = "" }) => birthDate, "desc");
  return (
    <>
      <Heading title={t("pedigree")} />
      <RowGroup>
        {outside.map(({ role, name }) => (
          <ListRow
            key={role}
            icon={role === "sireId" ? "gender-male" : "gender-female"}
            title={name}
            detail={field(role)}
          />
        ))}
      </RowGroup>
      {parents.map(({ role, parent }) => (
        <HorseCard key={role} horse={parent} ring={ringOf(parent)} detail={dotted(field(role), parentage(parent))} />
      ))}
      {parents.length + outside.length === 0 && <Notice text={t("unknown")} />}
      {offspring.length > 0 && <Heading title={t("offspring")} />}
      {offspring.map((foal) => (
        <HorseCard
          key={foal.id}
          horse={foal}
          ring={ringOf(foal)}
          detail={dotted(
            foal.birthDate && format.day(foal.birthDate),
            foal.carrierId === horse.id && t("carried"),
            parentage(foal),
          )}
        />
      ))}
    </>
  );
};
