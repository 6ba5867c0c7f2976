import { newVet } from "../apps/server/testing/client";
import { expect, TABLET, test } from "./support/fixtures";

test("an unexpected error is shown, outlasts a restart, and is shared without what was typed", async ({
  server,
  newDevice,
  provoked,
}) => {
  const account = await newVet(server);
  const { horseId } = await account.treatHorse();
  const phone = await newDevice(account);
  provoked.push(/^Reported error in saving a form/, /^Reported error in uncaught rejection/, /Marta cojea/);
  await phone.tap("Caballos", /Faraón/, "Nota");
  await phone.fill({ Texto: "La yegua de Marta cojea" });
  await phone.page.evaluate(() => {
    const { stringify } = JSON;
    JSON.stringify = (value, ...rest) => {
      if (value?.payload) throw new RangeError(`Cannot write ${stringify(value)}`);
      return stringify(value, ...rest);
    };
  });
  await phone.tap("Guardar");
  await phone.sees("Algo ha fallado");
  await expect(phone.field("Texto")).toHaveValue("La yegua de Marta cojea");
  await phone.page.evaluate(() => void Promise.reject(new TypeError("La yegua de Marta cojea")));
  await phone.page.waitForFunction(() => localStorage["equine-errors"].includes("uncaught rejection"));

  await phone.page.goto("/");
  await phone.tap("Ajustes");
  const { name, bytes } = await phone.download("Compartir diagnóstico");
  await phone.inspect("diagnostics-settings");
  expect(name).toMatch(/^equine-diagnostics-[\d-]+\.txt$/);
  expect(JSON.parse(bytes)).toMatchObject({
    sync: [{ unsent: 0 }],
    errors: [
      { where: "saving a form", screen: "NoteForm", times: 1, error: { kind: "RangeError" } },
      { where: "uncaught rejection", error: { kind: "TypeError" } },
    ],
  });
  expect(JSON.parse(bytes).errors[0].error.frames.join()).toMatch(/\.js:\d+:\d+/);
  for (const personal of ["Marta", "Faraón", horseId, account.email, account.clinicId, account.token, server.url])
    expect(String(bytes)).not.toContain(personal);

  await phone.tap("English");
  expect(JSON.parse((await phone.download("Share diagnostics")).bytes).language).toBe("en");
});

test("a start that fails says why, shares its diagnostics, and can be tried again", async ({
  server,
  newDevice,
  provoked,
}) => {
  const phone = await newDevice(await newVet(server));
  provoked.push(/^Reported error in starting/);
  await phone.page.addInitScript(() => {
    const { open } = IDBFactory.prototype;
    window.failure = "QuotaExceededError";
    IDBFactory.prototype.open = function (name, ...rest) {
      if (window.failure && name !== "equine-tokens") throw new DOMException("No", window.failure);
      return open.call(this, name, ...rest);
    };
  });
  await phone.page.reload();
  await phone.sees("La aplicación no ha podido arrancar", "no tiene espacio");
  await phone.inspect("start-failed", { axe: true });
  for (const [failure, advice] of [
    ["SecurityError", "sal del modo privado"],
    ["VersionError", "error inesperado"],
  ]) {
    await phone.page.evaluate((name) => (window.failure = name), failure);
    await phone.tap("Reintentar");
    await phone.sees(advice);
    await phone.doesNotSee("espacio");
  }
  await phone.page.setViewportSize(TABLET.viewport);
  await phone.inspect("start-failed-tablet");
  const { errors } = JSON.parse((await phone.download("Compartir diagnóstico")).bytes);
  expect(errors.map(({ error }) => error.kind)).toEqual(["QuotaExceededError", "SecurityError", "VersionError"]);

  await phone.page.evaluate(() => (window.failure = undefined));
  await phone.tap("Reintentar");
  await expect(phone.control("Caballos")).toBeVisible();
});
