// The native halves that jest-expo does not stand in for. The libraries' own JavaScript runs.
const { NativeModules } = require("react-native");

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
NativeModules.NotifeeApiModule = require("./notifee");

// The app loads its fonts before the first screen. Otherwise each icon would load its own, and redraw.
jest.mock("expo-font", () => ({ useFonts: () => [true, null], isLoaded: () => true }));

// expo-sqlite's calls, answered by a real SQLite in memory.
jest.mock("expo-sqlite", () => ({
  async openDatabaseAsync() {
    const db = new (require("better-sqlite3"))(":memory:");
    const bound = (values) => values.map((value) => (ArrayBuffer.isView(value) ? Buffer.from(value) : value));
    return {
      execAsync: async (sql) => void db.exec(sql),
      runAsync: async (sql, ...values) => db.prepare(sql).run(bound(values)),
      getFirstAsync: async (sql, ...values) => db.prepare(sql).get(bound(values)) ?? null,
      getAllAsync: async (sql, ...values) => db.prepare(sql).all(bound(values)),
      async withTransactionAsync(work) {
        db.exec("BEGIN");
        try {
          await work();
          db.exec("COMMIT");
        } catch (error) {
          db.exec("ROLLBACK");
          throw error;
        }
      },
    };
  },
}));
