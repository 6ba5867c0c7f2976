import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { PASSWORD } from "../../apps/server/testing/client";

const CONTROLS = ["button", "tab", "radio", "checkbox"];
const TARGET = 56;

/** One person's browser, driven by what they can see and tap. A text is matched whole, a pattern anywhere. */
export class Device {
  taps = 0;

  constructor(page) {
    this.page = page;
  }

  /** The open sheet if there is one, since nothing behind it can be reached. */
  async front() {
    // It gets its role a moment after it opens, but is marked as modal from the start.
    const sheet = this.page.locator("[aria-modal=true]");
    return (await sheet.count()) > 0 ? sheet.last() : this.page;
  }

  control(name, within = this.page) {
    return CONTROLS.map((role) => within.getByRole(role, { name, exact: true })).reduce((any, next) => any.or(next));
  }

  async tap(...names) {
    for (const name of names) {
      await this.control(name, await this.front())
        .first()
        .click();
      this.taps += 1;
    }
  }

  field(label) {
    return this.page
      .getByRole("textbox", { name: label, exact: true })
      .or(this.page.getByRole("searchbox", { name: label, exact: true }))
      .last();
  }

  async fill(values) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  /** A text is matched as part of any element's. */
  text(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async sees(...texts) {
    for (const text of texts) await expect(this.text(text).first()).toBeVisible();
  }

  async doesNotSee(...texts) {
    for (const text of texts) await expect(this.text(text)).toHaveCount(0);
  }

  get pendingMarks() {
    return this.page.getByRole("img", { name: "Pendiente de enviar" });
  }

  async signIn({ email }) {
    await this.tap("Ya tengo cuenta");
    await this.fill({ "Correo electrónico": email, Contraseña: PASSWORD });
    await this.tap("Entrar");
    await expect(this.page.getByRole("tab").first()).toBeVisible();
  }

  /** Waits first for the app to be installed, as it would be after a minute's use. */
  async goOffline() {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller);
    await this.page.context().setOffline(true);
  }

  goOnline() {
    return this.page.context().setOffline(false);
  }

  allSent() {
    return expect(this.control(/por enviar|Sin red/)).toHaveCount(0);
  }

  async download(name) {
    const [download] = await Promise.all([this.page.waitForEvent("download"), this.tap(name)]);
    return {
      name: download.suggestedFilename(),
      bytes: Buffer.concat(await (await download.createReadStream()).toArray()),
    };
  }

  /** Checks the screen for small targets and sideways scroll. With SCREENSHOTS set to a folder, saves its picture there. */
  async inspect(name, { axe = false } = {}) {
    const { page } = this;
    if (process.env.SCREENSHOTS) {
      await page.waitForTimeout(300);
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
    }
    const small = await page
      .locator(`${CONTROLS.map((role) => `[role=${role}]`)}, input, textarea`)
      .evaluateAll(
        (elements, least) =>
          elements
            .filter(
              (element) => element.checkVisibility() && Math.min(element.offsetWidth, element.offsetHeight) < least,
            )
            .map((element) => element.ariaLabel ?? element.textContent),
        TARGET,
      );
    expect(small, `targets under ${TARGET} pt on ${name}`).toEqual([]);
    expect(
      await page.evaluate(() => document.documentElement.scrollWidth <= innerWidth),
      `sideways scroll on ${name}`,
    ).toBe(true);
    if (!axe) return;
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
    expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`)).toEqual([]);
  }
}
