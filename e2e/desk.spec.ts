// What only a wide screen has: the drawer, the one search, and the directory's tables.
import { randomUUID } from "node:crypto";
import { fromMenu } from "./support/device";
import { expect, test } from "./support/fixtures";
import { clinicWithYard, day } from "./support/yard";

const DESK = { viewport: { width: 1440, height: 900 } };

async function deskWithADebt(server, newDevice) {
  const { vet, horses, price } = await clinicWithYard(server, 14);
  const catalogItemId = await price("consultation", { prices: ["50.00"] });
  const [{ id: horseId, clientId }] = horses;
  const serviceLineIds = [await vet.create("serviceLine", { horseId, catalogItemId })];
  const invoice = await vet.ok("POST", "/invoices", { id: randomUUID(), clientId, serviceLineIds });
  const desk = await newDevice(vet, DESK);
  return { vet, desk, page: desk.page, invoice, drawer: desk.page.getByRole("dialog", { name: "Detalle" }) };
}

const firstCells = (page) => page.getByRole("table").getByRole("cell").getByRole("button");

test("a detail opens in a drawer with its own URL, and back, refresh, Escape and the focus work", async ({
  server,
  newDevice,
}) => {
  const { desk, page, drawer } = await deskWithADebt(server, newDevice);
  await desk.tap("Caballos", "Clientes");
  const row = desk.control("Marta Ruiz");
  await row.press("Enter");
  await expect(drawer).toBeFocused();
  await expect(page).toHaveURL(/\/app\/clients\/[\w-]+$/);
  await expect.poll(() => drawer.boundingBox()).toMatchObject({ x: 960, width: 480 });
  await desk.inspect("drawer", { axe: true });

  await test.step("the table behind is in view and live, and out of the keyboard's reach", async () => {
    await page.keyboard.press("Shift+Tab");
    await expect(page.locator("[role=table] :focus")).toHaveCount(0);
    await desk.tap("Editar");
    await desk.fill({ Nombre: "Marta Ruiz Soto" });
    await desk.tap("Guardar");
    await expect(page.locator("[role=table]").getByText("Marta Ruiz Soto")).toBeVisible();
  });

  await test.step("Escape closes a menu, and only then the drawer, which gives the focus back", async () => {
    await desk.tap("Más opciones");
    await page.keyboard.press("Escape");
    await expect(page.getByRole("menu")).toHaveCount(0);
    await expect(drawer).toBeVisible();
    await page.keyboard.press("Escape");
    await expect(drawer).toHaveCount(0);
    await expect(desk.control("Marta Ruiz Soto")).toBeFocused();
  });

  await test.step("the browser's back, forward and refresh", async () => {
    await desk.tap("Ana Vidal");
    await expect(page).toHaveURL(/clients/);
    await page.goBack();
    await expect(drawer).toHaveCount(0);
    await page.goForward();
    await expect(drawer).toContainText("Ana Vidal");
    await page.reload();
    await expect(drawer).toContainText("Ana Vidal");
    await expect(page.getByRole("tab", { name: "Caballos" })).toHaveAttribute("aria-selected", "true");
  });

  await test.step("a click beside the drawer closes every screen in it", async () => {
    await desk.tap("Editar");
    await desk.sees("Guardar");
    await page.mouse.click(600, 500);
    await expect(drawer).toHaveCount(0);
    await expect(page).toHaveURL(/\/app\/horses$/);
  });

  await test.step("a horse takes the page, and its form keeps what was typed when the window narrows", async () => {
    await desk.tap(/Alondra/);
    await expect(page.getByRole("tab", { name: "Rutas" })).toBeVisible();
    await expect(drawer).toHaveCount(0);
    await desk.tap(fromMenu("Editar"));
    await desk.fill({ Nombre: "Alondra II" });
    await page.setViewportSize({ width: 700, height: 900 });
    await expect(drawer).toHaveCount(0);
    await expect(desk.field("Nombre")).toHaveValue("Alondra II");
    expect((await desk.control("Guardar").boundingBox()).width).toBeLessThan(560);
  });
});

test("one search finds everything from the keyboard, with no signal", async ({ server, newDevice }) => {
  const { vet, desk, page, drawer, invoice } = await deskWithADebt(server, newDevice);
  const productId = await vet.create("product", { name: "Meloxicam de prueba", unit: "millilitres" });
  await vet.create("kitItem", { productId, batch: "K901", expiry: day(400), qty: 20 });
  await page.reload();
  await desk.tap("Botiquín");
  await desk.sees("Meloxicam de prueba");
  await desk.goOffline();
  async function search(opener, typed, ...keys) {
    await page.keyboard.press(opener);
    await expect(page.locator("[aria-modal=true] input")).toBeFocused();
    await page.keyboard.type(typed);
    for (const key of [...keys, "Enter"]) await page.keyboard.press(key);
    await expect(page.locator("[aria-modal=true]")).toHaveCount(0);
  }

  await search("Control+k", invoice.number.toLowerCase());
  await expect(page).toHaveURL(new RegExp(`invoices/${invoice.id}`));
  await search("/", "k901");
  await expect(drawer).toContainText("Meloxicam de prueba");
  await search("Control+k", "0012 319");
  await expect(page.getByRole("heading", { name: "Lucero" })).toBeVisible();
  await search("Meta+k", "horario");
  await expect(page).toHaveURL(/settings\/hours/);
  await search("/", "cobros");
  await expect(page).toHaveURL(/\/app\/billing$/);
  await search("/", "marta", "ArrowDown", "ArrowDown", "ArrowUp");
  await expect(page.getByRole("heading", { name: "Alondra" })).toBeVisible();

  await desk.tap("Buscar");
  await page.keyboard.type("marta");
  await expect(desk.control(new RegExp(`^Factura ${invoice.number} Marta Ruiz`))).toBeVisible();
  await desk.inspect("search", { axe: true });
  await page.keyboard.type("zzz");
  await desk.sees("Nada coincide");
  await page.keyboard.press("Escape");
  await expect(desk.control("Buscar")).toBeFocused();
});

test("a section keeps its title and its tabs on each of them", async ({ server, newDevice }) => {
  const { desk, page, drawer } = await deskWithADebt(server, newDevice);
  async function isOn(section, tab) {
    await expect(page.getByRole("heading", { name: section, exact: true })).toBeVisible();
    await expect(page.getByRole("tab", { selected: true })).toHaveText([new RegExp(section), tab]);
    await expect(desk.control("Volver").or(drawer)).toHaveCount(0);
  }
  await desk.tap("Cobros");
  for (const tab of ["Presupuestos", "Remesas", "Gestoría", "Tesorería"]) {
    await desk.tap(tab);
    await isOn("Cobros", tab);
  }
  await page.reload();
  await isOn("Cobros", "Tesorería");
  await desk.tap("Resumen");
  await isOn("Cobros", "Resumen");

  await desk.tap("Buscar");
  await page.keyboard.type("temporada");
  await page.keyboard.press("Enter");
  await isOn("Cría", "Temporada");
  await desk.tap("Tablero");
  await isOn("Cría", "Tablero");

  await test.step("the browser's back closes a sheet of the section that it leaves", async () => {
    await desk.tap("Ecografiar");
    await expect(page.locator("[aria-modal=true]")).toBeVisible();
    await page.goBack();
    await expect(page.locator("[aria-modal=true]")).toHaveCount(0);
  });
});

test("horses, clients and yards are tables that sort, narrow and add up", async ({ server, newDevice }) => {
  const { desk, page } = await deskWithADebt(server, newDevice);
  await desk.tap("Caballos");
  await expect(firstCells(page).first()).toContainText("Alondra");
  await desk.inspect("horses-table", { axe: true });
  await desk.fill({ "Nombre, teléfono o chip": "faraon" });
  await expect(firstCells(page)).toHaveText([/Faraón/]);

  await desk.tap("Borrar la búsqueda", "Clientes");
  await expect(firstCells(page).first()).toContainText("Ana Vidal");
  await desk.tap("Debe");
  await expect(page.getByRole("row").nth(1)).toContainText(/Marta Ruiz.*60,50/);
  await expect(page.getByRole("row").last()).toContainText(/Total · 6.*60,50/);

  await desk.tap("Cuadras");
  await expect(page.getByRole("row").nth(1)).toContainText(/Hípica Los Olivos.*14/);
});
