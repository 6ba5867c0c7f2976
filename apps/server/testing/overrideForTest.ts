import { onTestFinished } from "vitest";

/** Overrides parts of a declaration, or of the table of releases, until the test ends. */
export function overrideForTest(object, overrides) {
  const original = { ...object };
  Object.assign(object, overrides);
  onTestFinished(() => {
    for (const key of Object.keys(overrides)) {
      if (key in original) object[key] = original[key];
      else delete object[key];
    }
  });
}
