import { expect, test } from "vitest";
import { dialled, withCountry } from "./phones";

test.each([
  ["500 00 00 01", "500000001", "34500000001"],
  ["(+351) 500-000-001", "+351500000001", "351500000001"],
  ["34 500 000 001", "+34500000001", "34500000001"],
  ["+44 (0)5000 000001", "+445000000001", "445000000001"],
  ["0044 5000 000001", "00445000000001", "445000000001"],
])("%j is dialled as %s and messaged as %s", (phone, toCall, toMessage) => {
  expect([dialled(phone), withCountry(phone)]).toEqual([toCall, toMessage]);
});
