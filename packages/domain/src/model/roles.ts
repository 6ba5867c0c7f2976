export const FREE_ROLES = ["owner", "caretaker", "rider"] as const;
export const ROLES = ["vet", "staff", ...FREE_ROLES] as const;
export type Role = (typeof ROLES)[number];

export const PERMISSIONS = [
  "schedule",
  "records",
  "prescribing",
  "kit",
  "billing",
  "documents",
  "breeding",
  "settings",
  "team",
] as const;
export type Permission = (typeof PERMISSIONS)[number];

export const PERMISSION_PRESETS = {
  assistant: ["schedule", "records", "kit", "documents", "breeding"],
  reception: ["schedule", "billing"],
  billingOnly: ["billing"],
} as const satisfies Record<string, readonly Permission[]>;

/** A role, or a permission that staff hold. */
export type Grant = Role | Permission;

export const EVERY_ROLE: readonly Grant[] = ROLES;
/** Staff whose work is on the horse, and so is recorded in its history. */
export const CLINICIANS: readonly Grant[] = ["records", "prescribing", "breeding"];

/** Those who read a horse's clinical records. */
export const CLINICAL_READERS: readonly Grant[] = [...CLINICIANS, "documents", "owner"];

export interface Rights {
  role: Role;
  permissions: readonly Permission[];
  horseIds: readonly string[];
  /** For an owner: the client whose prices, invoices and papers are theirs. */
  clientId?: string | undefined;
}

export interface Viewer extends Rights {
  userId: string;
}

export const isFreeRole = (role: Role): boolean => role !== "vet" && role !== "staff";

/** Whether the member holds any of the grants. */
export function holds({ role, permissions }: Rights, grants: readonly Grant[]): boolean {
  if (role === "vet" || grants.includes(role)) return true;
  return role === "staff" && permissions.some((permission) => grants.includes(permission));
}

/**
 * Drops the rights that do not apply to the role, so that a later change of role cannot bring them to life unnoticed.
 */
export const tidyRights = ({ role, permissions, horseIds, clientId }: Rights) => ({
  role,
  permissions:
    role === "vet" ? [...PERMISSIONS] : role === "staff" ? PERMISSIONS.filter((p) => permissions.includes(p)) : [],
  horseIds: isFreeRole(role) ? [...new Set(horseIds)].sort() : [],
  clientId: role === "owner" ? clientId : undefined,
});

/** The permissions whose records a member with these rights would read. */
function permissionsImplied({ role, permissions, clientId }: Rights): readonly Permission[] {
  if (role === "owner") return clientId ? ["schedule", "records", "billing", "documents"] : ["schedule", "records"];
  return role === "caretaker" ? ["schedule"] : permissions;
}

/** Nobody grants, changes or removes more than they hold. */
export function mayGrant(granter: Rights, rights: Rights): boolean {
  if (granter.role === "vet") return true;
  if (rights.role === "vet" || !holds(granter, ["team"])) return false;
  return permissionsImplied(rights).every((permission) => granter.permissions.includes(permission));
}
