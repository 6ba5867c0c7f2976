// How a screen spends its window. Each function returns its findings in words, and none when all is well.

const CONTENT_WITHIN = 200;
const LEAST_FILLED = 0.75;

/** Runs in the page. Tabs, filters, menus, search boxes and plain buttons are controls. Any other text is content. */
function contentTop() {
  const isControl = (text) => {
    const tappable = text.closest("[role=button], [role=radio], [role=tab]");
    if (!tappable) return false;
    const isBareLabel = tappable.querySelectorAll("[dir=auto]:not([aria-hidden])").length === 1;
    return isBareLabel && (tappable.role !== "button" || tappable.ariaLabel !== null);
  };
  const tops = [...document.querySelectorAll("[data-testid=content] [dir=auto]:not([aria-hidden], input)")]
    .filter((text) => text.checkVisibility() && text.textContent.trim() && !isControl(text))
    .map((text) => (text.closest("[role=button], [role=radio]") ?? text).getBoundingClientRect().top);
  return Math.round(Math.min(...tops));
}

export async function lateContent(page) {
  const top = await page.evaluate(contentTop);
  return top <= CONTENT_WITHIN ? [] : [`content starts ${top} px down`];
}

/** Runs in the page. The share of the window's width that has a card somewhere under the header. */
function filledShare() {
  const filled = new Uint8Array(innerWidth);
  const ground = getComputedStyle(document.body).backgroundColor;
  for (const element of document.querySelectorAll("[data-testid=content] :is(div, button)")) {
    const isCard = !["rgba(0, 0, 0, 0)", ground].includes(getComputedStyle(element).backgroundColor);
    if (!element.checkVisibility() || !isCard) continue;
    const { left, right, height } = element.getBoundingClientRect();
    if (height > 8) filled.fill(1, Math.max(0, left), right);
  }
  return filled.reduce((sum, one) => sum + one, 0) / innerWidth;
}

export async function emptyWidth(page) {
  const share = await page.evaluate(filledShare);
  return share >= LEAST_FILLED ? [] : [`content fills ${Math.round(share * 100)} % of the width`];
}
