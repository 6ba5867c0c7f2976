/** Draws on a signature pad with the pointer: a run of loops or, with `dot`, one tap. */
export async function sign({ page }, { label = "Firma", dot = false } = {}) {
  const pad = page.getByRole("img", { name: label, exact: true });
  await pad.scrollIntoViewIfNeeded();
  const { x, y, height } = await pad.boundingBox();
  await page.mouse.move(x + 60, y + height / 2);
  await page.mouse.down();
  for (let step = 1; !dot && step < 30; step++) {
    await page.mouse.move(x + 40 + step * 7 + 20 * Math.cos(step), y + height / 2 + 35 * Math.sin(step));
  }
  await page.mouse.up();
}
