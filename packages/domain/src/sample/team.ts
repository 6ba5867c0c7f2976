// These people are invented.
import { prescriberId } from "../kit/prescriptions/prescriptions";
import { tidyRights } from "../model/roles";
import { create } from "../model/writes";
import type { Account } from "../team/requests";
import { nth, type SampleStep, type World } from "./world";

export const VETS = ["Irene Galán", "Diego Mora", "Carmen Soto"] as const;

export const vetOf = (world: World, index: number): Account => ({
  id: world.id("vet", index % VETS.length),
  displayName: nth(VETS, index),
  email: `vet${(index % VETS.length) + 1}@example.com`,
});

/** Three colleagues for whoever makes the sample, and what each of the four needs to prescribe. */
export function* team(world: World): Iterable<SampleStep> {
  const at = world.at(-world.options.historyDays - 1, "09:00");
  const rights = tidyRights({ role: "vet", permissions: [], horseIds: [] });
  yield {
    at,
    act: () =>
      VETS.map((_, index) => {
        const { id: userId, displayName, email } = vetOf(world, index);
        return create("membership", { userId, displayName, email, invented: true, ...rights });
      }),
  };
  yield {
    at,
    act: async (read) =>
      (await read.list("membership")).map(({ userId, clinicId }, index) =>
        create("prescriber", { id: prescriberId(clinicId, userId), userId, phone: `500 100 00${index}` }),
      ),
  };
}
