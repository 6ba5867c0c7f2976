import { holdersOf, readersOf } from "@/utils/access";
import { route } from "@/utils/route";

export const teamRoutes = {
  Team: route("team", async () => (await import("./TeamScreen")).TeamScreen, holdersOf("team")),
  Invite: route<{ clientId?: string }>(
    "team/invite",
    async () => (await import("./InviteScreen")).InviteScreen,
    holdersOf("team"),
  ),
  Member: route<{ membershipId: string }>(
    "team/members/:membershipId",
    async () => (await import("./MemberScreen")).MemberScreen,
    holdersOf("team"),
  ),
  Audit: route("audit", async () => (await import("./AuditScreen")).AuditScreen, readersOf("auditLog")),
};
