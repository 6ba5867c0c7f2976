import { setTimeout as pause } from "node:timers/promises";

/**
 * A script for the page. A journey clicks faster than anyone can read, often on a button that has replaced the last,
 * which the app would take for a double tap. So each click is dated a second later than the one before, at no cost.
 */
export const UNHURRIED = `{
  let ahead = 0;
  addEventListener("click", (event) => {
    if (!window.keepsPace?.()) ahead += 1000;
    Object.defineProperty(event, "timeStamp", { value: event.timeStamp + ahead });
  }, true);
}`;

/** Touches the spots in turn. As from a real screen, each touch carries its own time, however busy the page is. */
export async function touchInTurn(page, spots, apart) {
  const session = await page.context().newCDPSession(page);
  await page.evaluate("{ let clicks = 0; window.keepsPace = () => clicks++ > 0; }");
  const start = Date.now();
  for (const [index, spot] of spots.entries()) {
    const at = start + index * apart;
    await pause(Math.max(0, at - Date.now()));
    const timestamp = at / 1000;
    await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [spot], timestamp });
    await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [], timestamp: timestamp + 0.04 });
  }
  await page.evaluate("new Promise((done) => requestAnimationFrame(() => done(delete window.keepsPace)))");
  await session.detach();
}
