/** A `Storage` in memory. `beforeWrite` and `afterWrite` may throw, as a full disk or a killed app would. */
export class MemoryStorage {
  data = new Map();
  beforeWrite = () => {};
  afterWrite = () => {};

  async read(key) {
    return this.data.get(key);
  }

  async keys(prefix) {
    return [...this.data.keys()].filter((key) => key.startsWith(prefix)).sort();
  }

  async entries(prefix) {
    return (await this.keys(prefix)).flatMap((key) => (this.data.has(key) ? [[key, this.data.get(key)]] : []));
  }

  async write({ put = [], remove = [], guard }) {
    this.beforeWrite();
    if (guard && this.data.get(guard[0]) !== guard[1]) return false;
    for (const key of remove) this.data.delete(key);
    for (const [key, value] of put) this.data.set(key, value);
    this.afterWrite();
    return true;
  }

  get text() {
    return [...this.data.values()].join("\n");
  }
}
