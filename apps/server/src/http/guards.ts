import { id } from "@equine/domain/common/fields";
import { refuse } from "@equine/domain/common/refusal";
import { type Grant, holds, type Viewer } from "@equine/domain/model/roles";
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";
import { disconnectedSession, findSession, type Session } from "../accounts/sessions";
import { assertNothingHidden } from "../data/disclosure";
import { currentGrant, viewersSince } from "../data/grants";
import { areWritesSuspended } from "../data/serverSubject";
import type { Tables } from "../database/tables";
import type { Services } from "../services";

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;
export type Routes = (app: App, services: Services) => void;

/** Who may call a route: anyone, anyone signed in, any member of the clinic, or members who hold one of the grants. */
export type Access = "public" | "account" | "member" | readonly Grant[];

export interface Member extends Session {
  clinicId: string;
  viewer: Viewer;
  grantVersion: number;
  /** The clinic's row. It is read before the rights, so they are never older than its version. */
  counter: Tables["clinics"];
}

declare module "fastify" {
  interface FastifyContextConfig {
    access?: Access;
    /** A POST or PUT that a lapsed subscription does not stop, because it only reads, exports or erases. */
    whileLapsed?: true;
    /** A call by which a device that has been disconnected hands in its unsent work. */
    whileDisconnected?: true;
  }
  interface FastifyRequest {
    caller: Session | Member | null;
  }
}

export const describe = (subject: string, summary: string) => ({ tags: [subject], summary });
export const idParams = z.object({ id });

export const sessionOf = ({ caller }: FastifyRequest): Session => caller ?? refuse("signed_out");
export const memberOf = ({ caller }: FastifyRequest): Member =>
  caller && "viewer" in caller ? caller : refuse("not_a_member");

async function identify(
  services: Services,
  { headers, routeOptions }: FastifyRequest,
  access: Exclude<Access, "public">,
): Promise<Session | Member> {
  const token = /^Bearer (\S+)$/i.exec(headers.authorization ?? "")?.[1] ?? refuse("signed_out");
  const session =
    (await findSession(services, token)) ??
    (await disconnectedSession(services, token, routeOptions.config.whileDisconnected ?? false));
  if (access === "account") return session;

  const clinicId = String(headers["x-clinic-id"] ?? "").toLowerCase() || refuse("clinic_required");
  const counter = await services.db.selectFrom("clinics").selectAll().where("id", "=", clinicId).executeTakeFirst();
  const grant = await currentGrant(services.db, clinicId, session.user.id);
  if (!counter || !grant) {
    // A device erases its copy on `not_a_member`, so only someone who was removed gets that. A restored server may
    // simply not know the member, and their device may then hold the only copy of their work.
    const wasRemoved = (await viewersSince(services.db, clinicId, session.user.id, 0)).length > 0;
    refuse(wasRemoved ? "not_a_member" : "unknown_membership");
  }
  if (access !== "member" && !holds(grant.viewer, access)) refuse("forbidden");
  return { ...session, clinicId, viewer: grant.viewer, grantVersion: grant.version, counter };
}

/** Makes each route of this scope state its access, checks it before the body is read, and checks the reply. */
export function guardRoutes(app: App, services: Services): void {
  app.decorateRequest("caller", null);
  app.addHook("onRoute", (route) => {
    const access = route.config?.access;
    if (!access) throw new Error(`The route ${route.url} does not say who may call it`);
    const security = access === "public" ? [] : [access === "account" ? { token: [] } : { token: [], clinic: [] }];
    route.schema = { ...route.schema, security, "x-access": access } as typeof route.schema;
  });
  app.addHook("onRequest", async (request, reply) => {
    void reply.header("cache-control", "no-store");
    const { access = "account", whileLapsed } = request.routeOptions.config;
    if (access === "public") return;
    const caller = (request.caller = await identify(services, request, access));
    // A DELETE goes through, so that a vet can always take away someone's access.
    const writes = (request.method === "POST" || request.method === "PUT") && !whileLapsed;
    if (writes && "counter" in caller && (await areWritesSuspended(services, caller.counter)))
      refuse("subscription_lapsed");
  });
  app.addHook("preSerialization", async ({ caller }, _, payload) => {
    if (caller && "viewer" in caller && caller.viewer.role !== "vet") assertNothingHidden(payload, caller.viewer);
    return payload;
  });
}
