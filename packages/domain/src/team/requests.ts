// What a person types to sign up, sign in or manage a team. Forms and routes check with the same schemas.
import { z } from "zod";
import * as field from "../common/fields";
import { LANGUAGES } from "../language/phrases";
import { PERMISSIONS, ROLES } from "../model/roles";

const PASSWORD_MAX = 200;
const anyPassword = z.string().min(1).max(PASSWORD_MAX);
const newPassword = z.string().min(8, "password_too_short").max(PASSWORD_MAX);
const code = z.string().trim().min(1).max(200);

export const registration = z.object({
  displayName: field.text(),
  email: field.email,
  password: newPassword,
  phone: field.phone.optional(),
});
export const credentials = z.object({ email: field.email, password: anyPassword });
export const detailsChange = credentials.extend({ displayName: field.text() });
export const passwordChange = z.object({ currentPassword: anyPassword, password: newPassword });
export const recoveryRequest = z.object({ email: field.email, language: z.enum(LANGUAGES).default("es") });
export const passwordReset = z.object({ code, password: newPassword });

export const rightsFields = {
  role: z.enum(ROLES),
  permissions: z.array(z.enum(PERMISSIONS)).max(PERMISSIONS.length).default([]),
  horseIds: z.array(field.id).max(2000).default([]),
  clientId: field.id.optional(),
};
export const rights = z.object(rightsFields);
export const invitationCode = z.object({ code });

export const account = z.object({ id: z.string(), displayName: z.string(), email: z.string() });
export type Account = z.output<typeof account>;

export const membershipSummary = rights.extend({
  id: z.string(),
  clinicId: z.string(),
  clinicName: z.string(),
  sample: z.boolean(),
});
export type MembershipSummary = z.output<typeof membershipSummary>;

export const signedInDevice = z.object({
  id: z.string(),
  label: z.string(),
  lastSeenAt: z.string(),
  current: z.boolean(),
});
export type SignedInDevice = z.output<typeof signedInDevice>;

export const openInvitation = rights.extend({ id: z.string(), expiresAt: z.string() });
export type OpenInvitation = z.output<typeof openInvitation>;

export const newInvitation = z.object({ code: z.string(), link: z.string(), expiresAt: z.string() });
export type NewInvitation = z.output<typeof newInvitation>;
