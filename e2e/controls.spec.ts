// The shared controls, used as at a desk: with a mouse and a keyboard.
import { CLIENT, newVet, sampleVet } from "../apps/server/testing/client";
import { expect, TABLET, test } from "./support/fixtures";

test("a table sorts, adds up, draws only what is in view, and acts on the ticked rows", async ({
  server,
  newDevice,
}) => {
  const account = await newVet(server);
  for (let number = 1; number <= 40; number++) {
    const clientId = await account.create("client", { ...CLIENT, name: `Cliente ${number}` });
    const horseId = await account.create("horse", { name: `Caballo ${number}`, sex: "mare", clientId });
    const payers = [{ clientId, percent: 100 }];
    await account.create("serviceLine", {
      horseId,
      name: "Consulta",
      unitPrice: String(number),
      vatRate: "0.21",
      payers,
    });
  }
  const desk = await newDevice(account, TABLET);
  await desk.tap("Cobros");
  const table = desk.page.getByRole("table", { name: "Sin facturar" });
  const rows = table.getByRole("row");
  await expect(rows.last()).toHaveText(/Total · 40.*992,20/);
  expect(await rows.count()).toBeLessThan(30);

  await desk.tap("Total");
  await expect(table.getByRole("columnheader", { name: "Total" })).toHaveAttribute("aria-sort", "descending");
  await desk.tap("Marcar Cliente 40", "Marcar Cliente 39");
  await expect(desk.page.getByRole("status").filter({ hasText: "2 filas marcadas" })).toContainText("95,59");
  await desk.inspect("table-ticked", { axe: true });

  await desk.page.mouse.wheel(0, 5000);
  await expect(desk.control("Marcar Cliente 1")).toBeInViewport();
  await expect(desk.control("Total")).toBeInViewport();

  await desk.tap("Facturar a los marcados", /^Emitir 2 facturas · 95,59/, "Volver");
  await expect(rows.last()).toHaveText(/Total · 38.*896,61/);
});

test("filters and menus answer the keyboard, and nothing moves for who asks for less motion", async ({
  server,
  newDevice,
}) => {
  const phone = await newDevice(await sampleVet(server));
  const { keyboard } = phone.page;
  await phone.tap("Cobros");
  await phone.control("Sin facturar").focus();
  await keyboard.press("ArrowRight");
  await keyboard.press("Space");
  await expect(phone.control("Por cobrar")).toBeChecked();

  const menu = phone.control("Más opciones");
  await menu.press("Enter");
  await expect(phone.control("Presupuestos")).toBeFocused();
  await phone.inspect("menu", { axe: true });
  await keyboard.press("Escape");
  await expect(menu).toBeFocused();

  await expect(menu).toHaveCSS("transition-duration", /^0\.2s/);
  await phone.page.emulateMedia({ reducedMotion: "reduce" });
  await expect(menu).toHaveCSS("transition-duration", "0s");

  await keyboard.press("Enter");
  await expect(phone.control("Presupuestos")).toBeFocused();
  await keyboard.press("End");
  await keyboard.press("Enter");
  await expect(phone.page).toHaveURL(/accountant/);
});
