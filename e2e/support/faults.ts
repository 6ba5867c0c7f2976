// What can be wrong with a screen. Each function returns its findings in words, and none when all is well.
import axe from "axe-core";

const TARGET = 56;
export const CONTROLS = ["button", "tab", "radio", "checkbox", "menuitem"];

/** Targets too small for a glove, and anything that is wider than the place that holds it. */
export const layoutFaults = (page) =>
  page.evaluate(
    ([controls, least]) => {
      const nameOf = (element) => (element.ariaLabel ?? element.textContent).slice(0, 60);
      const shown = (selector) => [...document.querySelectorAll(selector)].filter((each) => each.checkVisibility());
      const small = shown(controls).filter((each) => Math.min(each.offsetWidth, each.offsetHeight) < least);
      // The app scrolls inside its own views, so the page's width alone would show nothing.
      const sideways = shown("html, div").filter((each) => {
        if (each.scrollWidth <= each.clientWidth + 1) return false;
        const { overflowX, overflowY } = getComputedStyle(each);
        return each === document.documentElement || (overflowY === "auto" && overflowX === "hidden");
      });
      return [
        ...small.map((each) => `target under ${least} pt: ${nameOf(each)}`),
        ...sideways.map((each) => `too wide: ${nameOf(each)}`),
      ];
    },
    [`${CONTROLS.map((role) => `[role=${role}]`)}, input, textarea`, TARGET],
  );

/** Words that are cut short or broken in two, because their place is narrower than they are. */
export const clippedWords = (page) =>
  page.evaluate(() => {
    const faults = [];
    const range = document.createRange();
    for (const element of document.querySelectorAll("[dir=auto]:not(input, textarea)")) {
      if (!element.checkVisibility()) continue;
      const isLabel = element.closest("[role=tab]");
      if (isLabel && element.scrollWidth > element.clientWidth) faults.push(`cut short: ${element.textContent}`);
      const text = element.firstChild;
      if (text?.nodeType !== Node.TEXT_NODE || element.offsetHeight < 30) continue;
      for (const { 0: word, index } of text.data.matchAll(/(?<![\w@./])\p{L}{2,18}(?![\w@\p{L}])/gu)) {
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) faults.push(`broken word: ${word}`);
      }
    }
    return faults;
  });

const UNTRANSLATED = [
  // A blank left unfilled, and an icon that the web build left out.
  /^\?$|\{\{|\bundefined\b|\bnull\b|\bNaN\b|\[object|Invalid Date/,
  // A key or a listed value, an id, and a date as it is stored.
  /(?<![\w/@.])[a-z]{2,}([A-Z][a-z]{2,}|_[a-z]+)+\b/,
  /\b[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}(?!@)/,
  /\b\d{4}-[01]\d-[0-3]\d\b/,
];
const OTHER_LANGUAGE = { es: /\b(the|and|with|for|your|yet)\b/, en: /[¿¡]|\b([Ss]in|para|una|por|con|que|[Aa]ún)\b/ };

/** Text, shown or read aloud, that is not in the user's language. */
export async function wordingFaults(page, language) {
  const texts = await page.evaluate(() => [
    ...document.body.innerText.split("\n"),
    ...[...document.querySelectorAll("[aria-label]")]
      .filter((each) => each.checkVisibility())
      .map(({ ariaLabel }) => ariaLabel),
  ]);
  const patterns = [...UNTRANSLATED, OTHER_LANGUAGE[language]];
  return texts.filter((text) => patterns.some((pattern) => pattern.test(text))).map((text) => `untranslated: ${text}`);
}

// Most of a run goes on loading axe and on rules that cannot be serious, so it is loaded once and runs only the rest.
const SERIOUS_RULES = axe._audit.rules
  .filter(({ enabled, impact, tags }) => enabled && /serious|critical/.test(impact) && !tags.includes("experimental"))
  .map(({ id }) => id);

export async function accessFaults(page) {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  return page.evaluate(async (rules) => {
    // A row that was just pressed is still fading back, and would be read as too pale.
    const fades = document.getAnimations().filter((each) => each instanceof CSSTransition);
    await Promise.allSettled(fades.map(({ finished }) => finished));
    // Contrast is the dearest rule by far, so it runs only when the page shows a text on a ground not yet seen.
    const seen = (window.seenColours ??= new Set());
    const before = seen.size;
    const groundOf = (element) => {
      const colour = getComputedStyle(element).backgroundColor;
      return colour === "rgba(0, 0, 0, 0)" && element.parentElement ? groundOf(element.parentElement) : colour;
    };
    for (const text of document.querySelectorAll("[dir=auto]:not([aria-hidden])")) {
      const { color, fontSize } = getComputedStyle(text);
      if (text.checkVisibility()) seen.add(`${color} ${fontSize} ${groundOf(text)}`);
    }
    const runOnly = rules.filter((rule) => rule !== "color-contrast" || seen.size > before);
    const { violations } = await window.axe.run({ runOnly, resultTypes: ["violations"], selectors: false });
    return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  }, SERIOUS_RULES);
}
