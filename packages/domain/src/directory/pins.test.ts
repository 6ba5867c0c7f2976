import { expect, test } from "vitest";
import { pin } from "./pins";

test.each(["37.3412, -6.1408", "37.3412,-6.1408", "37,3412 -6,1408", "37,3412; −6,1408", "(37.341200004, -6.1408)"])(
  "%s is one place",
  (typed) => expect(pin.parse(typed)).toBe("37.34120, -6.14080"),
);

test.each(["Sevilla", "37,3412", "37.3412", "91, 0", "37, 181"])("%s is not a place", (typed) => {
  expect(pin.safeParse(typed).error.issues[0].message).toBe("invalid_pin");
});
