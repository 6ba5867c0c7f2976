import { refuse } from "@equine/domain/common/refusal";
import { mayGrant, type Rights, tidyRights } from "@equine/domain/model/roles";
import * as requests from "@equine/domain/team/requests";
import { z } from "zod";
import { limitFailures } from "../accounts/throttle";
import { changeClinic } from "../data/clinicTransaction";
import { describe, idParams, memberOf, type Routes, sessionOf } from "../http/guards";
import { nowOf } from "../services";
import { acceptInvitation, invite } from "./invitations";
import { grantable, membershipsOf, removeMember, setRights } from "./memberships";

const about = (summary: string) => describe("Team", summary);
const managers = { access: ["team"] } as const;

export const teamRoutes: Routes = (app, services) => {
  const { db } = services;

  const openInvitations = async (clinicId: string, viewer: Rights) => {
    const rows = await db
      .selectFrom("invitations")
      .selectAll()
      .where("clinic_id", "=", clinicId)
      .where("expires_at", ">", nowOf(services))
      .orderBy("expires_at")
      .execute();
    const invitations = rows.map(({ id, rights, expires_at }) => ({
      id,
      expiresAt: expires_at,
      ...tidyRights(JSON.parse(rights) as Rights),
    }));
    return invitations.filter((invitation) => mayGrant(viewer, invitation));
  };

  app.get(
    "/me/memberships",
    {
      config: { access: "account" },
      schema: { ...about("The caller's clinics"), response: { 200: z.array(requests.membershipSummary) } },
    },
    (request) => membershipsOf(db, sessionOf(request).user.id),
  );

  app.post(
    "/invitations",
    {
      config: managers,
      schema: {
        ...about("Make a single-use invitation"),
        body: requests.rights,
        response: { 200: requests.newInvitation },
      },
    },
    (request) => invite(services, memberOf(request), request.body),
  );

  app.get(
    "/invitations",
    {
      config: managers,
      schema: { ...about("The invitations not used yet"), response: { 200: z.array(requests.openInvitation) } },
    },
    (request) => openInvitations(memberOf(request).clinicId, memberOf(request).viewer),
  );

  app.delete(
    "/invitations/:id",
    { config: managers, schema: { ...about("Withdraw an invitation"), params: idParams } },
    async (request) => {
      const { clinicId, viewer } = memberOf(request);
      const invitation =
        (await openInvitations(clinicId, viewer)).find(({ id }) => id === request.params.id) ?? refuse("not_found");
      await db.deleteFrom("invitations").where("id", "=", invitation.id).execute();
      return {};
    },
  );

  app.post(
    "/invitations/accept",
    {
      config: { access: "account" },
      schema: {
        ...about("Join a clinic"),
        body: requests.invitationCode,
        response: { 200: requests.membershipSummary },
      },
    },
    (request) => {
      const { user } = sessionOf(request);
      return limitFailures(
        services,
        { [`invitation for ${user.id}`]: 20, [`invitation from ${request.ip}`]: 200 },
        async () => {
          const clinicId = await acceptInvitation(services, user, request.body.code);
          return (
            (await membershipsOf(db, user.id)).find((membership) => membership.clinicId === clinicId) ??
            refuse("not_a_member")
          );
        },
      );
    },
  );

  app.put(
    "/memberships/:id",
    { config: managers, schema: { ...about("Change a member's rights"), params: idParams, body: requests.rights } },
    (request) =>
      changeClinic(services, memberOf(request), async (transaction) => {
        const membership = (await transaction.read.get("membership", request.params.id)) ?? refuse("not_found");
        if (!mayGrant(transaction.viewer, membership)) refuse("grant_exceeds_own");
        await setRights(transaction, membership, await grantable(transaction, request.body));
        return {};
      }),
  );

  app.delete(
    "/memberships/:id",
    { config: { access: "member" }, schema: { ...about("Remove a member, or leave"), params: idParams } },
    (request) =>
      changeClinic(services, memberOf(request), async (transaction) => {
        const { read, viewer } = transaction;
        const membership = (await read.get("membership", request.params.id)) ?? refuse("not_found");
        if (membership.userId !== viewer.userId && !mayGrant(viewer, membership)) refuse("grant_exceeds_own");
        await removeMember(transaction, membership);
        return {};
      }),
  );
};
