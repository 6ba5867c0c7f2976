import { expect } from "@playwright/test";
import { SECTIONS } from "./declarations";
import { accessFaults, clippedWords, layoutFaults, wordingFaults } from "./faults";

const SIZES = [
  { width: 360, height: 740 },
  { width: 820, height: 1100 },
  { width: 1280, height: 800 },
];

/** Runs in the page. The app's navigator is global to nothing, so it is taken from React's tree. */
function navigate([route, params, isSection]) {
  const root = document.getElementById("root");
  const fibers = [root[Object.keys(root).find((key) => key.startsWith("__reactContainer"))].stateNode.current];
  while (!fibers[0].memoizedProps?.value?.resetRoot) {
    const { child, sibling } = fibers.shift();
    fibers.push(...[child, sibling].filter(Boolean));
  }
  const navigator = fibers[0].memoizedProps.value;
  // Afresh, since the tabs opened earlier would stay in the page and slow every later screen.
  if (isSection) return navigator.resetRoot({ routes: [{ name: "Sections", state: { routes: [{ name: route }] } }] });
  const [first] = navigator.getRootState().routes;
  navigator.resetRoot({ index: 1, routes: [first, { name: route, params }] });
}

/** Runs in the page. A screen has no heading until its code and its record have been read; a phone's section has its tabs. */
function hasArrived(isSection) {
  const isInFront = (each) => each.checkVisibility() && !each.closest("[inert]");
  return isSection || [...document.querySelectorAll("h1, [role=heading]")].some(isInFront);
}

/** Runs in the page, until nothing is loading and it has gone some frames without a change. */
function atRest(frames) {
  return new Promise((resolve) => {
    let quiet = 0;
    const observer = new MutationObserver(() => (quiet = 0));
    observer.observe(document.body, { subtree: true, childList: true, characterData: true });
    const frame = () => {
      if (document.querySelector("[role=progressbar][aria-label]") || quiet++ < frames)
        return requestAnimationFrame(frame);
      observer.disconnect();
      resolve();
    };
    frame();
  });
}

/** Walks a device through screens without reloading the app, and gathers what is wrong with each. */
export class Tour {
  faults = [];
  reached = new Set();

  /** Sections and sheets are seen at every width, and other screens at `widths`. */
  constructor(device, { name, language, widths }) {
    const sizes = SIZES.filter(({ width }) => widths?.includes(width) ?? true);
    Object.assign(this, { device, page: device.page, name, language, sizes });
  }

  async go({ route, parameters }) {
    const isSection = route in SECTIONS;
    await this.page.evaluate(navigate, [route, parameters, isSection]);
    await this.page.waitForFunction(hasArrived, isSection).catch(() => this.faults.push(`${route} did not open`));
    await this.page.evaluate(atRest, 3);
  }

  /** `axeAt` gives the widths at which to run axe, the dear part, on a place. */
  async visit(places, axeAt = () => []) {
    for (const place of places) {
      await this.go(place);
      // A screen starts at the size that the last one ended on, which saves resizing.
      await this.#look(place.name, axeAt(place), place.route in SECTIONS ? SIZES : this.sizes.reverse());
      this.reached.add(place.route);
    }
  }

  /** A sheet belongs to its button, which a change of layout may replace, so it is opened again at each size. */
  async openSheet(name, place, button, { widths, axeAt }) {
    await this.go(place);
    for (const size of SIZES.filter(({ width }) => widths?.includes(width) ?? true)) {
      await this.#resize(size);
      await this.device.tap(button);
      await expect(this.page.locator("[role=dialog][aria-modal=true]")).toBeVisible();
      await this.#look(name, axeAt, [size]);
      await this.page.keyboard.press("Escape");
      await expect(this.page.locator("[aria-modal=true]")).toHaveCount(0);
    }
  }

  async #resize(size) {
    if (this.page.viewportSize().width === size.width) return;
    await this.page.setViewportSize(size);
    await this.page.evaluate(atRest, 2);
  }

  async #look(name, axeAt, sizes) {
    const { page } = this;
    for (const size of sizes) {
      await this.#resize(size);
      const found = await Promise.all([
        layoutFaults(page),
        size.width === 820 ? [] : clippedWords(page),
        size === sizes[0] ? wordingFaults(page, this.language) : [],
        axeAt.includes(size.width) ? accessFaults(page) : [],
      ]);
      this.faults.push(...new Set(found.flat().map((fault) => `${name} at ${size.width}: ${fault}`)));
      if (process.env.TOUR_SCREENSHOTS?.includes(`${this.name}-${size.width}`))
        await this.device.photograph(`${this.name}-${size.width}-${name}`);
    }
  }
}
