import { expect, test } from "vitest";
import { reachOf } from "./filing";

const note = { id: "n", clinicId: "c", authorId: "a", horseId: "horse" };
const seenBy = (...audiences) => ({ groups: [], audiences });

test("a record reaches every guest who sees it or once saw it, and as few others as it can", () => {
  expect(reachOf("timelineEntry", note, seenBy())).toBe("horse");
  expect(reachOf("timelineEntry", undefined, seenBy({ horseId: "horse" }))).toBe("horse");
  expect(reachOf("timelineEntry", note, seenBy({ horseId: "another" }))).toBe("*");
  expect(reachOf("timelineEntry", undefined, seenBy({ userId: "rider" }))).toBe("*");
  expect(reachOf("invoiceDraft", undefined, seenBy())).toBe("");
});
