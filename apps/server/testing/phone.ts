import { groupsOf, SCHEMA_VERSION } from "@equine/domain/registry/entities";
import { ClinicStore } from "@equine/sync/clinicStore";
import { syncOnce } from "@equine/sync/syncOnce";
import { ApiError } from "@equine/sync/transport";
import { dequal } from "dequal";
import { expect } from "vitest";
import { MemoryStorage } from "../../../packages/sync/testing/memoryStorage";

const LONGEST_DELAY_MS = 5000;

/** The real device store and sync engine, with no screen, talking to a test server as `caller`. */
export class Phone {
  storage = new MemoryStorage();
  time = () => Date.now();
  clockError = 0;
  pageSize = 5000;
  schema = SCHEMA_VERSION;
  /** Wraps every call, to delay or lose it. */
  line = (call) => call();

  constructor(caller) {
    this.caller = caller;
    const send = (method, url, body) =>
      this.line(
        async () => {
          const reply = await this.caller
            .call(method, url, body)
            .catch(() => Promise.reject(new ApiError(0, { code: "unreachable" })));
          if (reply.status !== 200) throw new ApiError(reply.status, ...reply.body.problems);
          return reply.body;
        },
        url,
        body,
      );
    this.transport = {
      push: async (ops, cursor) => (await send("POST", "/sync/push", { ops, cursor })).results,
      pull: (since = "") => send("GET", `/sync/pull?since=${since}&limit=${this.pageSize}&schema=${this.schema}`),
      verify: (cursor, checksums) => send("POST", "/sync/verify", { cursor, shelves: checksums }),
    };
  }

  static async of(caller) {
    const phone = await new Phone(caller).restart();
    await phone.sync();
    return phone;
  }

  /** As after a crash: only what is in storage remains. */
  async restart() {
    const viewer = { userId: "", role: "rider", permissions: [], horseIds: [] };
    this.store = await ClinicStore.open({
      clinicId: this.caller.clinicId,
      viewer,
      storage: this.storage,
      deviceTime: () => this.time() + this.clockError,
    });
    return this;
  }

  async sync(options) {
    const outcome = await syncOnce(this.store, this.transport, options);
    // A device's clock lags the server's by the reply's delay, which on a busy machine would reorder a test's edits.
    const { clock } = this.store.state;
    if (Math.abs(clock.offset + this.clockError) < LONGEST_DELAY_MS) clock.offset = -this.clockError;
    return outcome;
  }

  save(...writes) {
    return this.store.save(writes);
  }

  get review() {
    return this.store.state.review.items;
  }

  /** Every group holds exactly what a fresh download would put there. */
  async expectToEqualServer() {
    expect(await this.differencesFromServer()).toEqual([]);
  }

  async differencesFromServer() {
    const expected = new Map();
    for (const { entity, id, data } of (await this.caller.pull()).changes) {
      for (const group of groupsOf(entity, data)) expected.set(`${group} ${entity} ${id}`, data);
    }
    const keys = new Set(
      [...this.storage.data]
        .filter(([key]) => key.startsWith("g/"))
        .flatMap(([key, json]) => JSON.parse(json).map(([entity]) => `${key.split("/")[1]} ${entity}`)),
    );
    const held = new Map();
    for (const key of keys) {
      const [group, entity] = key.split(" ");
      for (const record of await this.store.list(entity, group)) held.set(`${key} ${record.id}`, record);
    }
    return [...new Set([...held.keys(), ...expected.keys()])]
      .filter((key) => !dequal(held.get(key), expected.get(key)))
      .map((key) => `${key}: holds ${JSON.stringify(held.get(key))} for ${JSON.stringify(expected.get(key))}`);
  }
}
