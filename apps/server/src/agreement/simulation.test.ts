import { idSource } from "@equine/domain/common/ids";
import { expect, test } from "vitest";
import { THOROUGH } from "../../../../packages/domain/testing/thorough";
import { overrideForTest } from "../../testing/overrideForTest";
import { ON_POSTGRES } from "../../testing/server";
import { signUpEveryone } from "../../testing/simulation/clinic";
import { shortestTelling, Story } from "../../testing/simulation/story";
import { useServer } from "../../testing/useServer";

const FIRST_SEED = Number(process.env.SIMULATION_FROM ?? 1);
const SEEDS = Number(process.env.SIMULATION_SEEDS ?? (THOROUGH && !ON_POSTGRES ? 200 : 10));

const server = useServer();

test(
  `devices end equal to the server, nothing is lost and the books agree, over ${SEEDS} seeds`,
  { timeout: 300_000 + SEEDS * 5000 },
  async () => {
    // Stories replace the source of ids, and this puts the real one back afterwards.
    overrideForTest(idSource, { next: idSource.next });
    const inProcess = { ...server, inProcess: true };
    const callers = await signUpEveryone(inProcess);
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed++) {
      const failure = await new Story(inProcess, callers, seed).play();
      if (failure) expect.fail(await shortestTelling(inProcess, callers, seed, failure));
    }
  },
);
