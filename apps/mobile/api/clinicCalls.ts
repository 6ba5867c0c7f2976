import type { Language } from "@equine/domain/language/phrases";
import type { Rights } from "@equine/domain/model/roles";
import type { MembershipSummary, NewInvitation, OpenInvitation } from "@equine/domain/team/requests";
import { type Caller, send } from "./http";

export const clinicCalls = {
  create: (caller: Caller, clinic: object) => send<{ id: string }>("POST", "/clinics", caller, clinic),
  createSample: (caller: Caller, language: Language) =>
    send<{ id: string }>("POST", "/clinics/sample", caller, { language }),
  deleteSample: (caller: Caller) => send("DELETE", `/clinics/${caller.clinicId}`, caller),
  join: (caller: Caller, invitation: object) =>
    send<MembershipSummary>("POST", "/invitations/accept", caller, invitation),
  invite: (caller: Caller, rights: Rights) => send<NewInvitation>("POST", "/invitations", caller, rights),
  invitations: (caller: Caller) => send<OpenInvitation[]>("GET", "/invitations", caller),
  withdrawInvitation: (caller: Caller, id: string) => send("DELETE", `/invitations/${id}`, caller),
  setRights: (caller: Caller, membershipId: string, rights: Rights) =>
    send("PUT", `/memberships/${membershipId}`, caller, rights),
  removeMember: (caller: Caller, membershipId: string) => send("DELETE", `/memberships/${membershipId}`, caller),
  confirmNumbering: (caller: Caller, confirmation: object) => send("POST", "/invoices/numbering", caller, confirmation),
};
