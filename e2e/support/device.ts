import { expect } from "@playwright/test";
import { PASSWORD } from "../../apps/server/testing/client";
import { accessFaults, CONTROLS, layoutFaults } from "./faults";
import { touchInTurn } from "./pace";

/** Names, for `tap`, an action that is in a menu: the ⋮ of the screen in front, unless another is named. */
export const fromMenu = (name, menu = /^(Más opciones|More options)$/) => ({ inMenu: name, menu });

/** Names, for `tap`, a tab of a horse's record, which is under "Más" when it does not fit. */
export const fromTabs = (name) => ({ inTabs: name });

/** One person's browser, driven by what they can see and tap. A text is matched whole, a pattern anywhere. */
export class Device {
  taps = 0;
  fieldsFilled = 0;

  constructor(page) {
    this.page = page;
  }

  /** The open sheet if there is one, since nothing behind it can be reached. It follows a sheet that opens or closes. */
  front() {
    // It gets its role a moment after it opens, but is marked as modal from the start.
    return this.page.locator("body, [aria-modal=true]").last();
  }

  control(name, within = this.page) {
    return CONTROLS.map((role) => within.getByRole(role, { name, exact: true })).reduce((any, next) => any.or(next));
  }

  async tap(...names) {
    for (const name of names) {
      if (name.inMenu) {
        await this.control(name.menu).last().click();
        this.taps += 1;
      }
      if (name.inTabs) {
        const [tab, more] = [this.page.getByRole("tab", { name: name.inTabs, exact: true }), this.control("Más")];
        await expect(tab.or(more).first()).toBeVisible();
        if (!(await tab.isVisible())) await this.tap("Más");
      }
      await this.control(name.inMenu ?? name.inTabs ?? name, this.front())
        .first()
        .click();
      this.taps += 1;
    }
  }

  /** Two touches on one spot, `apart` milliseconds from each other. The second lands on whatever is there by then. */
  async doubleTap(name, apart = 250) {
    const control = this.control(name, this.front()).first();
    await control.click({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    const spot = { x: x + width / 2, y: y + height / 2 };
    await touchInTurn(this.page, [spot, spot], apart);
  }

  field(label) {
    return this.page
      .getByRole("textbox", { name: label, exact: true })
      .or(this.page.getByRole("searchbox", { name: label, exact: true }))
      .last();
  }

  async fill(values) {
    for (const [label, value] of Object.entries(values)) {
      await this.field(label).fill(value);
      this.fieldsFilled += 1;
    }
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

  /** Resolves once the device has pulled everything that the server had when this was called. */
  async pulled() {
    const request = await this.page.waitForRequest(/\/sync\/pull/);
    await request.response();
    await this.page.waitForTimeout(300);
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

  /** With SCREENSHOTS set to a folder, saves the screen's picture there. */
  async photograph(name) {
    if (!process.env.SCREENSHOTS) return;
    await this.page.waitForTimeout(200);
    await this.page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
  }

  /** Checks the screen as it now stands. every-screen.spec.ts runs axe on each as it opens, so ask for it on a sheet or an error. */
  async inspect(name, { axe = false } = {}) {
    await this.photograph(name);
    // The app lays itself out a moment after the window changes size.
    await expect.poll(() => layoutFaults(this.page), { message: name }).toEqual([]);
    if (axe) expect(await accessFaults(this.page), name).toEqual([]);
  }
}
