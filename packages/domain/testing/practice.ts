import { issuingRules } from "../src/billing/invoices/issuing";
import { newId } from "../src/common/ids";
import { applyWrite } from "../src/engine/apply";
import { RecentDeletions } from "../src/engine/deletions";
import { ServerStaging } from "../src/engine/staging";
import { parseRecord } from "../src/model/validation";
import { create } from "../src/model/writes";
import { declarationOf } from "../src/registry/entities";
import { sharedRules } from "../src/registry/rulebook";

/** These declare groups, and one of them is named after the entity and holds every record. */
const READ_WHOLE = ["kitItem", "protocol", "openingDebt"];

/**
 * An empty clinic in memory, with the real rules and no server. Like a device, it finds a record only in its
 * groups. A test may look at results with `findAnywhere`, which rules get only when `moment` is "sync".
 */
export class Practice extends ServerStaging {
  now = "2027-04-24T08:00:00.000Z";
  moment = "entry";
  rules = [...sharedRules, issuingRules];
  deletions = new RecentDeletions();
  clinicId = newId();
  viewer = { userId: newId(), role: "vet", permissions: [], horseIds: [] };

  constructor(clinic = {}) {
    super({
      get: async () => undefined,
      list: async () => [],
      findAnywhere: async () => undefined,
      indexedUnder: async () => [],
    });
    const { clinicId: id } = this;
    const next = parseRecord(declarationOf("clinic"), {
      id,
      clinicId: id,
      authorId: this.viewer.userId,
      name: "Equinos de Prueba",
      taxId: "B12345674",
      address: "Calle Inventada 1, Sevilla",
      sample: false,
      ...clinic,
    });
    this.stage({ entity: "clinic", id, next });
  }

  async get(entity, id, group) {
    this.#requireGroup(entity, group);
    return super.get(entity, id, group);
  }

  async list(entity, group) {
    this.#requireGroup(entity, group);
    return super.list(entity, group);
  }

  /** Tests have no types, and one that forgot the group could pass by expecting nothing. */
  #requireGroup(entity, group) {
    if (group === undefined && declarationOf(entity).groups && !READ_WHOLE.includes(entity))
      throw new Error(`Reading "${entity}" needs a group`);
  }

  async save(writes) {
    for (const write of await writes) {
      const { changes } = await applyWrite(this, write, this);
      for (const change of changes) this.stage(change);
      this.deletions.note(write, changes);
    }
  }

  /** Creates a record and returns it. */
  async add(entity, fields) {
    const write = create(entity, fields);
    await this.save([write]);
    return this.findAnywhere(entity, write.payload.id);
  }
}

/** The code that something is refused with, or "accepted". */
export const outcomeOf = (work) =>
  Promise.resolve(typeof work === "function" ? Promise.resolve().then(work) : work).then(
    () => "accepted",
    (error) => error.problems?.[0].code ?? Promise.reject(error),
  );

/** Collects the groups that a device would have to load from now on. They stand in for time, which is too noisy to test. */
export function groupsReadFrom(practice) {
  const groups = new Set();
  const [get, list] = [practice.get.bind(practice), practice.list.bind(practice)];
  practice.get = (entity, id, group) => (groups.add(group ?? entity), get(entity, id, group));
  practice.list = (entity, group) => (groups.add(group ?? entity), list(entity, group));
  return groups;
}
