import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { afterAll, expect, test } from "vitest";
import { Caller, newVet, PASSWORD, signUp } from "../../testing/client";
import { startTestServer } from "../../testing/server";
import { useServer } from "../../testing/useServer";
import { recoveryLink } from "./passwords";

const inbox = [];
const logs = [];
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ["STARTTLS"],
  disableReverseLookup: true,
  onData: (stream, { envelope }, done) =>
    void text(stream).then((body) =>
      done(null, inbox.push({ to: envelope.rcptTo[0].address, body: body.replaceAll("=\r\n", "") })),
    ),
});
const server = useServer(async () => {
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  const SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
  return {
    settings: { SMTP_URL, MAIL_FROM: "clinic@example.com", PUBLIC_URL: "https://vet.example.com/", LOG_LEVEL: "info" },
    logStream: { write: (line) => logs.push(line) },
  };
});
afterAll(() => smtp.close());

const signIn = (email, password = PASSWORD) => new Caller(server).call("POST", "/auth/login", { email, password });

test("a new account has no clinic, signs in in any letter case, and signing out revokes the token", async () => {
  const user = await signUp(server);
  expect(await user.ok("GET", "/me/memberships")).toEqual([]);
  expect((await signIn(user.email.toUpperCase())).status).toBe(200);
  expect(
    (await user.call("POST", "/auth/register", { displayName: "Otra", email: user.email, password: PASSWORD })).body
      .code,
  ).toBe("email_taken");
  await user.ok("POST", "/auth/logout", {});
  expect((await user.call("GET", "/me")).status).toBe(401);
});

test("neither the database nor the log holds a password or a token, and the log holds no personal data", async () => {
  const vet = await newVet(server);
  const { horseId } = await vet.treatHorse();
  await vet.call("GET", `/media/${horseId}`);
  server.app.log.error({ err: new Error(`duplicate key ${vet.email}`) });
  const stored = JSON.stringify(
    await Promise.all(["users", "sessions"].map((table) => server.services.db.selectFrom(table).selectAll().execute())),
  );
  for (const secret of [PASSWORD, vet.token]) expect(stored).not.toContain(secret);
  expect(logs.join()).toContain("/media/:id");
  for (const personal of [PASSWORD, vet.token, vet.email, horseId, "Marta"])
    expect(logs.join()).not.toContain(personal);
});

test("ten wrong passwords block sign-in for a quarter of an hour", async () => {
  const { email } = await signUp(server);
  for (let count = 0; count < 12; count++) expect((await signIn(email)).status).toBe(200);
  for (let count = 0; count < 10; count++) expect((await signIn(email, "wrong")).status).toBe(401);
  expect((await signIn(email)).status).toBe(429);
  server.clock.offset += 16 * 60_000;
  expect((await signIn(email)).status).toBe(200);
});

test("changing the password needs the old one, and signs out the other devices", async () => {
  const user = await signUp(server);
  const other = new Caller(server, (await signIn(user.email)).body);
  expect(
    (await user.call("POST", "/me/password", { currentPassword: "wrong", password: "a new password" })).status,
  ).toBe(403);
  await user.ok("POST", "/me/password", { currentPassword: PASSWORD, password: "a new password" });
  expect([(await user.call("GET", "/me")).status, (await other.call("GET", "/me")).status]).toEqual([200, 401]);
});

test("recovery answers alike for anyone, and mails a link that lasts an hour", async () => {
  const user = await signUp(server);
  const ask = (email) => user.ok("POST", "/auth/recovery", { email });
  const confirm = ({ body }) =>
    user.call("POST", "/auth/recovery/confirm", {
      code: /https:\/\/vet\.example\.com\/app\/new-password\/\S+/.exec(body)[0],
      password: "recovered password",
    });
  expect(await ask("nobody@example.com")).toEqual(await ask(user.email));
  await expect.poll(() => inbox.map(({ to }) => to), { timeout: 20_000 }).toEqual([user.email]);
  server.clock.offset += 61 * 60_000;
  expect((await confirm(inbox[0])).status).toBe(404);
  await ask(user.email);
  await expect.poll(() => inbox.length, { timeout: 20_000 }).toBe(2);
  expect((await confirm(inbox[1])).status).toBe(200);
  expect((await signIn(user.email, "recovered password")).status).toBe(200);
});

test("a closed server takes its first account and invited ones, and no other", async ({ onTestFinished }) => {
  const closed = await startTestServer({ settings: { SIGN_UPS: "closed" } });
  onTestFinished(closed.stop);
  const { code } = await (await newVet(closed)).ok("POST", "/invitations", { role: "rider", horseIds: [] });
  const register = (invitationCode) =>
    new Caller(closed).call("POST", "/auth/register", {
      displayName: "Ana",
      email: "ana@example.com",
      password: PASSWORD,
      invitationCode,
    });
  expect([(await register()).body.code, (await register("WRONG")).body.code, (await register(code)).status]).toEqual([
    "sign_ups_closed",
    "sign_ups_closed",
    200,
  ]);
});

test("a user corrects their name and email with their password, and their clinic shows both", async () => {
  const [vet, other] = [await newVet(server), await signUp(server)];
  const oldLink = await recoveryLink(server.services, vet.email);
  const details = { displayName: "Lucía Corregida", email: `new.${vet.email}` };
  const correct = async (changes) =>
    (await vet.call("PUT", "/me", { ...details, password: PASSWORD, ...changes })).body.code;
  expect([await correct({ password: "a guess" }), await correct({ email: other.email }), await correct()]).toEqual([
    "wrong_password",
    "email_taken",
    undefined,
  ]);
  expect(await vet.all("membership")).toMatchObject([details]);
  const signIn = async (email) => (await vet.call("POST", "/auth/login", { email, password: PASSWORD })).status;
  expect([await signIn(vet.email), await signIn(details.email)]).toEqual([401, 200]);
  expect((await vet.call("POST", "/auth/recovery/confirm", { code: oldLink, password: PASSWORD })).status).toBe(404);
});
