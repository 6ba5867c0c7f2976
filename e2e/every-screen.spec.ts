// Opens every declared route, in a full and an empty clinic. The fixtures add console errors and calls to other hosts.
import { randomUUID } from "node:crypto";
import { bankDayAfter } from "@equine/domain/billing/sepa/batches";
import { LANGUAGES, say } from "@equine/domain/language/phrases";
import { FREE_ROLES } from "@equine/domain/model/roles";
import { vocabulary } from "@equine/domain/registry/vocabulary";
import { newVet, PASSWORD, signUp } from "../apps/server/testing/client";
import { THOROUGH } from "../packages/domain/testing/thorough";
import { SECTIONS, STAGES } from "./support/declarations";
import { layoutFaults } from "./support/faults";
import { expect, test } from "./support/fixtures";
import { radiograph } from "./support/pictures";
import { DECLARED, placesOf } from "./support/places";
import { emptyWidth, lateContent } from "./support/spacing";
import { Tour } from "./support/tour";

test.describe.configure({ timeout: 600_000 });

const IN_A_CLINIC = { ...SECTIONS, ...STAGES.clinic };
const only = (routes, keep) => Object.fromEntries(Object.entries(routes).filter(([name, route]) => keep(name, route)));
const OUTSIDE = only(DECLARED, (name) => !(name in IN_A_CLINIC));

const FREE_TABS = {
  owner: ["timeline", "dental", "reproduction", "feeding"],
  caretaker: ["feeding"],
  rider: ["routes"],
};

const SHEETS = [
  ["actions", "Today", ["Nuevo", "New"]],
  ["clinics", "Settings", [/^Tus clínicas/, /^Your clinics/]],
  ["horse-actions", "Horse", ["Añadir", "Add"]],
  ["picker", "HorseForm", [/: Elegir$/, /: Choose$/]],
  ["calendar", "AppointmentForm", ["Calendario", "Calendar"], [1280]],
];

/** Words do not change what axe finds, and widths change it only by the rail, so it runs once on each screen. */
const axeOnce = (language) => (place) => (language === "en" ? [] : place.route in SECTIONS ? [360, 1280] : [360]);

/** Drawing is dear with no graphics card, and no check reads a pixel. */
const FEW_PIXELS = { deviceScaleFactor: 0.25 };

/** The thorough run, and one that takes pictures, sees every screen at every width and in both languages. */
const IS_WHOLE = THOROUGH || Boolean(process.env.TOUR_SCREENSHOTS);

/** Otherwise the full clinic is seen on a phone and the empty one on a desk, in Spanish, whose words are longer. */
const quickWidths = (name) => (name === "empty" ? [1280] : [360]);

async function startTour(newDevice, user, name, language) {
  const tour = new Tour(await newDevice(user, process.env.TOUR_SCREENSHOTS ? {} : FEW_PIXELS), {
    name: `${name}-${language}`,
    language,
    widths: IS_WHOLE ? undefined : quickWidths(name),
  });
  if (!user) await tour.device.sees("Ya tengo cuenta");
  if (language === "es") return tour;
  if (user) await tour.go({ route: "Settings" });
  await tour.device.tap("English");
  return tour;
}

/** The sample clinic, with the few records that it lacks. */
async function fullClinic(server, language) {
  const vet = await signUp(server);
  vet.clinicId = (await vet.ok("POST", "/clinics/sample", { language })).id;
  const { changes } = await vet.pull();
  const find = (entity, where = () => true) => changes.find((one) => one.entity === entity && where(one.data))?.data;
  const horse = find("horse", ({ id }) => id === find("labResult").horseId);

  const imageUris = [];
  for (const width of [80, 120]) imageUris.push((await vet.upload((await radiograph("", width)).buffer)).body.uri);
  await vet.create("imagingStudy", { horseId: horse.id, modality: "xray", region: "Carpo", imageUris });
  if (!find("reproEvent", ({ kind }) => kind === "foaling")) {
    const mareId = await vet.create("horse", { name: "Lucera", sex: "mare", clientId: horse.clientId });
    await vet.create("reproEvent", { mareId, kind: "foaling", at: new Date().toISOString() });
  }
  if (!find("sepaBatch")) {
    const { clientId } = find("mandate");
    const line = { horseId: horse.id, name: "Consulta", unitPrice: "50", vatRate: "0.21" };
    const serviceLineIds = [await vet.create("serviceLine", { ...line, payers: [{ clientId, percent: 100 }] })];
    const { id } = await vet.ok("POST", "/invoices", { id: randomUUID(), clientId, serviceLineIds });
    const collectionDate = bankDayAfter(new Date().toISOString().slice(0, 10), 3);
    await vet.ok("POST", "/sepa/batches", { id: randomUUID(), invoiceIds: [id], collectionDate });
  }
  return { vet, horse };
}

test("content comes first on a phone, upright and on its side, and fills a desk", async ({ server, newDevice }) => {
  const { vet, horse } = await fullClinic(server, "es");
  const tour = await startTour(newDevice, vet, "vet", "es");
  const { page } = tour;
  const rights = { role: "vet", permissions: [], horseIds: [] };
  const tabs = Object.keys(only(SECTIONS, (_, { allows }) => allows?.(rights))).map((route) => ({ route }));
  const places = [...tabs, { route: "Horse", parameters: { horseId: horse.id } }];
  expect(tabs).toHaveLength(5);
  async function check(size, shown, ...checks) {
    await page.setViewportSize(size);
    for (const place of shown) {
      await tour.go(place);
      for (const faultsOf of checks)
        await expect
          .configure({ soft: true })
          .poll(() => faultsOf(page), { message: `${place.route} at ${size.width}` })
          .toEqual([]);
    }
  }

  await check({ width: 360, height: 740 }, places, lateContent);
  await check({ width: 1440, height: 900 }, [...places, { route: "Settings" }], emptyWidth);
  await check({ width: 932, height: 430 }, places, lateContent, layoutFaults);

  await tour.go({ route: "Today" });
  expect((await page.getByRole("tab", { name: "Hoy" }).boundingBox()).y, "the bottom bar").toBeGreaterThan(350);
  await tour.go({ route: "Client", parameters: { clientId: horse.clientId } });
  await expect(page.getByRole("dialog"), "a drawer").toHaveCount(0);
  await page.setViewportSize({ width: 768, height: 1024 });
  await expect(page.getByRole("dialog"), "a drawer").toBeVisible();
  expect((await page.getByRole("tab", { name: "Hoy" }).boundingBox()).x, "the rail").toBeLessThan(20);
  expect(tour.faults).toEqual([]);
});

for (const language of IS_WHOLE ? LANGUAGES : ["es"]) {
  test(`every screen of a full clinic, in ${language}`, async ({ server, newDevice }) => {
    const { vet, horse } = await fullClinic(server, language);
    const faults = [];
    const reached = [];
    // In English the owner stands for the free roles, since grooms and riders see no words that the others do not.
    for (const role of ["vet", ...(language === "es" ? FREE_ROLES : ["owner"])]) {
      const rights = {
        role,
        permissions: [],
        horseIds: [horse.id],
        ...(role === "owner" && { clientId: horse.clientId }),
      };
      const user = role === "vet" ? vet : await vet.invite(rights);
      // A free role's screens that every user gets look as they do to the vet.
      const routes = only(
        IN_A_CLINIC,
        (name, { allows }) => allows?.(rights) ?? (role === "vet" || /Horse|Settings/.test(name)),
      );
      const places = placesOf(routes, (await user.pull()).changes).filter(
        ({ route, parameters }) => route !== "Horse" || role === "vet" || FREE_TABS[role].includes(parameters.tab),
      );
      const tour = await startTour(newDevice, user, role, language);
      const isNew = (place) => role === "vet" || !reached.includes(place.route);
      await tour.visit(places, (place) => (isNew(place) ? axeOnce(language)(place) : []));
      for (const [name, route, button, widths] of role === "vet" ? SHEETS : []) {
        const place = places.find((each) => each.route === route);
        const axeAt = language === "es" ? [widths?.[0] ?? 360] : [];
        await tour.openSheet(`sheet-${name}`, place, say(button, language), { widths, axeAt });
      }
      faults.push(...tour.faults.map((fault) => `${role}, ${fault}`));
      reached.push(...tour.reached);
      await tour.page.close();
    }
    expect.soft(faults).toEqual([]);
    expect(
      Object.keys(IN_A_CLINIC).filter((name) => !reached.includes(name)),
      "routes never reached",
    ).toEqual([]);
  });

  test(`every screen of an empty clinic, in ${language}`, async ({ server, newDevice }) => {
    const vet = await newVet(server, { language });
    const rights = { role: "vet", permissions: [], horseIds: [] };
    const routes = only(IN_A_CLINIC, (_, { allows }) => allows?.(rights));
    const tour = await startTour(newDevice, vet, "empty", language);
    const bare = placesOf(routes);
    await tour.visit(bare, (place) => (place.route in SECTIONS && language === "es" ? [360] : []));

    // With long names, which every header and row must have room for.
    const clientId = await vet.create("client", { name: "María Inmaculada Fernández-Villaverde Santamaría" });
    await vet.create("horse", { name: "Luna Llena Campeadora Valdeolmos XXVIII", sex: "mare", clientId });
    await tour.page.goto("/app/horses");
    await tour.device.sees("Luna");
    await tour.go({ route: "Settings" });
    // A form with nothing to choose from was seen above, and looks the same on every horse.
    const shown = only(
      { ...routes, Horse: DECLARED.Horse },
      (name) => !tour.reached.has(name) && !/Form$|Entry$/.test(name),
    );
    await tour.visit(placesOf(shown, (await vet.pull()).changes));
    expect(tour.faults).toEqual([]);
  });

  test(`every screen before a clinic opens, in ${language}`, async ({ server, newDevice }) => {
    const tour = await startTour(newDevice, undefined, "outside", language);
    await tour.visit(placesOf(STAGES.signedOut), axeOnce(language));

    server.fault("/sync/pull", { status: 503 });
    const { email } = await newVet(server);
    await tour.go({ route: "SignIn" });
    await tour.device.fill({
      [say(vocabulary.field.email, language)]: email,
      [say(vocabulary.field.password, language)]: PASSWORD,
    });
    await tour.page.keyboard.press("Enter");
    await expect(tour.page).toHaveURL(/waiting/);
    await tour.visit(placesOf(only(OUTSIDE, (name) => name in STAGES.waiting)), axeOnce(language));
    expect.soft(tour.faults).toEqual([]);
    expect(
      Object.keys(OUTSIDE).filter((name) => !tour.reached.has(name)),
      "routes never reached",
    ).toEqual([]);
  });
}
