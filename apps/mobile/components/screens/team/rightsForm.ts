import { parseOrRefuse } from "@equine/domain/common/refusal";
import { dotted } from "@equine/domain/language/formats";
import { fill } from "@equine/domain/language/wording";
import { isFreeRole, type Rights } from "@equine/domain/model/roles";
import { rights } from "@equine/domain/team/requests";
import type { Words } from "@/hooks/useWords";

export const valuesOf = ({ role, permissions, horseIds, clientId = "" }: Rights) => ({
  role,
  permissions: [...permissions],
  horseIds: [...horseIds],
  clientId,
});

export type RightsValues = ReturnType<typeof valuesOf>;

export const rightsFrom = (values: RightsValues): Rights =>
  parseOrRefuse(rights, { ...values, clientId: values.clientId || undefined });

export function describeRights({ role, permissions, horseIds }: Rights, words: Words): string {
  const horses = fill(
    horseIds.length === 1 ? ["1 caballo", "1 horse"] : ["{{n}} caballos", "{{n}} horses"],
    words.language,
    { n: horseIds.length },
  );
  return dotted(
    words.value(role),
    role === "staff" && permissions.map(words.value).join(", "),
    isFreeRole(role) && horses,
  );
}
