import { newId } from "@equine/domain/common/ids";
import { refuse } from "@equine/domain/common/refusal";
import * as requests from "@equine/domain/team/requests";
import { z } from "zod";
import { describe, idParams, type Routes, sessionOf } from "../http/guards";
import { nowOf } from "../services";
import { correctDetails } from "./details";
import { authenticate, confirmPassword, mailRecoveryLink, redeemRecovery, setPassword } from "./passwords";
import { hashPassword } from "./secrets";
import { closeSession, deviceLabel, disconnectDevices, openSession } from "./sessions";
import { requireWelcome } from "./signUps";
import { countAttempt, limitFailures } from "./throttle";

const about = (summary: string) => describe("Accounts", summary);
const tokenReply = { 200: z.object({ token: z.string() }) };
const anyone = { access: "public" } as const;
const signedIn = { access: "account" } as const;

export const accountRoutes: Routes = (app, services) => {
  const { db } = services;

  app.post(
    "/auth/register",
    {
      config: anyone,
      schema: {
        ...about("Create an account and sign in"),
        body: requests.registration.extend({ invitationCode: z.string().max(500).optional() }),
        response: tokenReply,
      },
    },
    async ({ body: { displayName, email, password, phone, invitationCode }, ip, headers }) => {
      if (!(await countAttempt(services, { [`sign-up from ${ip}`]: 1000 }))) refuse("too_many_requests");
      await requireWelcome(services, invitationCode);
      const password_hash = await hashPassword(password, services.passwordCost);
      const user = await db
        .insertInto("users")
        .values({ id: newId(), email, display_name: displayName, phone, password_hash, created_at: nowOf(services) })
        .onConflict((conflict) => conflict.column("email").doNothing())
        .returning("id")
        .executeTakeFirst();
      return openSession(services, user?.id ?? refuse("email_taken", "email"), deviceLabel(headers));
    },
  );

  app.post(
    "/auth/login",
    { config: anyone, schema: { ...about("Sign in"), body: requests.credentials, response: tokenReply } },
    ({ body: { email, password }, ip, headers }) => {
      // The tight limit counts by email and IP address together, so that a stranger's guesses do not lock the vet out.
      const limits = {
        [`sign-in as ${email} from ${ip}`]: 10,
        [`sign-in from ${ip}`]: 300,
        [`sign-in as ${email}`]: 100,
      };
      return limitFailures(services, limits, async () => {
        const userId = (await authenticate(services, email, password)) ?? refuse("wrong_credentials");
        return openSession(services, userId, deviceLabel(headers));
      });
    },
  );

  app.post(
    "/auth/logout",
    { config: { ...signedIn, whileDisconnected: true }, schema: about("Revoke this token") },
    async (request) => {
      await closeSession(services, sessionOf(request));
      return {};
    },
  );

  app.post(
    "/auth/recovery",
    {
      config: anyone,
      schema: {
        ...about("Ask for a link to set a new password; the reply is the same whether or not the account exists"),
        body: requests.recoveryRequest,
        response: { 200: z.object({ delivery: z.enum(["email", "operator"]) }) },
      },
    },
    async ({ body: { email, language }, ip, log }) => {
      if (!services.mailer) return { delivery: "operator" as const };
      if (!(await countAttempt(services, { [`recovery from ${ip}`]: 100 }))) refuse("too_many_requests");
      // The mail is sent after the reply. Otherwise the reply's timing would reveal which emails have an account.
      setImmediate(() => void mailRecoveryLink(services, email, language).catch((err: unknown) => log.error({ err })));
      return { delivery: "email" as const };
    },
  );

  app.post(
    "/auth/recovery/confirm",
    {
      config: anyone,
      schema: {
        ...about("Set a new password with a recovery code"),
        body: requests.passwordReset,
        response: tokenReply,
      },
    },
    async ({ body: { code, password }, headers }) => {
      const userId = await redeemRecovery(services, code);
      await setPassword(services, userId, password);
      return openSession(services, userId, deviceLabel(headers));
    },
  );

  app.get(
    "/me",
    { config: signedIn, schema: { ...about("Who is signed in"), response: { 200: requests.account } } },
    (request) => sessionOf(request).user,
  );

  app.put(
    "/me",
    { config: signedIn, schema: { ...about("Correct the name or the email"), body: requests.detailsChange } },
    async (request) => {
      const { user } = sessionOf(request);
      const { password, ...details } = request.body;
      await confirmPassword(services, user, password, "password");
      await correctDetails(services, { ...user, ...details });
      return {};
    },
  );

  app.post(
    "/me/password",
    {
      config: signedIn,
      schema: { ...about("Change the password and sign out every other device"), body: requests.passwordChange },
    },
    async (request) => {
      const { user, sessionId } = sessionOf(request);
      await confirmPassword(services, user, request.body.currentPassword, "currentPassword");
      await setPassword(services, user.id, request.body.password, sessionId);
      return {};
    },
  );

  app.get(
    "/me/devices",
    {
      config: signedIn,
      schema: { ...about("The devices that are signed in"), response: { 200: z.array(requests.signedInDevice) } },
    },
    async (request) => {
      const { user, sessionId } = sessionOf(request);
      const sessions = await db
        .selectFrom("sessions")
        .selectAll()
        .where("user_id", "=", user.id)
        .orderBy("last_seen_at", "desc")
        .execute();
      return sessions.map(({ id, label, last_seen_at }) => ({
        id,
        label,
        lastSeenAt: last_seen_at,
        current: id === sessionId,
      }));
    },
  );

  app.delete(
    "/me/devices/:id",
    { config: signedIn, schema: { ...about("Sign a device out, and have it erase its copy"), params: idParams } },
    async (request) => {
      await db
        .transaction()
        .execute((inside) => disconnectDevices(inside, sessionOf(request).user.id, request.params.id));
      return {};
    },
  );
};
