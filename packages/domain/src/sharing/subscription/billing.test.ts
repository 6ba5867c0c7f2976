import { expect, test } from "vitest";
import { purchased, statusOf, trialFrom } from "./billing";

const trial = trialFrom("2027-01-17T10:00:00.000Z");

test("a trial lasts 14 days to the moment", () => {
  expect(statusOf(undefined, "2027-01-17T10:00:00.000Z").state).toBe("none");
  expect(statusOf(trial, "2027-01-17T10:00:01.000Z")).toMatchObject({ state: "trial", daysLeft: 14 });
  expect(statusOf(trial, "2027-01-31T09:59:59.000Z")).toMatchObject({ state: "trial", daysLeft: 1 });
  expect(statusOf(trial, "2027-01-31T10:00:00.000Z")).toMatchObject({ state: "lapsed", daysLeft: 0 });
});

test("a purchase keeps the days that were left, and does not charge for a lapse", () => {
  expect(purchased(trial, "monthly", "2027-01-20T08:00:00.000Z").endsAt).toBe("2027-02-28T10:00:00.000Z");
  expect(purchased(trial, "monthly", "2027-06-02T08:00:00.000Z").endsAt).toBe("2027-07-02T08:00:00.000Z");
});
