import { PermissionsAndroid, Platform } from "react-native";
import { chipLink } from "./link";
import { listenTo, useReader } from "./reader";

const NORDIC_UART = "6E400001-B5A3-F393-E0A9-E50E24DCCA9E";
const READER = { id: "AA:BB", name: "Lector" };
let mockRadio;

jest.mock("../clinicSync", () => ({ problemOf: (error) => error.problems[0] }));
jest.mock("react-native-ble-plx", () => ({
  State: jest.requireActual("react-native-ble-plx/src/TypeDefinition").State,
  BleManager: function () {
    return new Proxy({}, { get: (_, method) => mockRadio[method] });
  },
}));

beforeEach(() => {
  jest.useFakeTimers();
  const device = {
    discoverAllServicesAndCharacteristics: async () => device,
    services: async () => mockRadio.services.map((uuid) => ({ uuid })),
    onDisconnected: (listener) => ((mockRadio.drop = listener), { remove() {} }),
    monitorCharacteristicForService(_, characteristic, listener) {
      Object.assign(mockRadio, { characteristic, notify: (text) => listener(null, { value: btoa(text) }) });
      return { remove: () => listener(new Error("Operation was cancelled"), null) };
    },
  };
  mockRadio = {
    state: "PoweredOn",
    services: ["00001800-0000-1000-8000-00805f9b34fb", NORDIC_UART],
    onStateChange(listener) {
      void Promise.resolve().then(() => ["Unknown", mockRadio.state].forEach(listener));
      return { remove() {} };
    },
    startDeviceScan: async (_, __, listener) => [{ id: "nameless" }, READER].forEach((found) => listener(null, found)),
    stopDeviceScan: jest.fn(async () => undefined),
    connectToDevice: jest.fn(async () => device),
    cancelDeviceConnection: jest.fn(async () => undefined),
  };
});

afterEach(() => jest.restoreAllMocks());

const search = (onFound = jest.fn()) => chipLink.search(onFound, new AbortController().signal);

test("lists the devices that have a name, and stops scanning by itself", async () => {
  const found = jest.fn();
  await Promise.all([search(found), jest.advanceTimersByTimeAsync(10_000)]);
  expect(found.mock.calls).toEqual([[READER]]);
  expect(mockRadio.stopDeviceScan).toHaveBeenCalled();
});

test.each([
  ["Unauthorized", "permission_denied"],
  ["PoweredOff", "bluetooth_off"],
])("a radio that is %s says so", async (state, code) => {
  mockRadio.state = state;
  await expect(search()).rejects.toThrow(code);
});

test("Android 12 needs both of its Bluetooth permissions", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(Platform, "Version", "get").mockReturnValue(31);
  const ask = jest
    .spyOn(PermissionsAndroid, "requestMultiple")
    .mockImplementation(async ([scan, connect]) => ({ [scan]: "granted", [connect]: "never_ask_again" }));
  await expect(search()).rejects.toThrow("permission_denied");
  expect(ask).toHaveBeenCalledWith(["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]);
});

test("a device with no known service is refused and let go", async () => {
  mockRadio.services = [];
  await expect(chipLink.connect(READER, {})).rejects.toThrow("reader_unsupported");
  expect(mockRadio.cancelDeviceConnection).toHaveBeenCalledWith(READER.id);
});

test("joins notifications into chips, and connects again after the reader has been off", async () => {
  const reads = [];
  const stop = listenTo(READER, ({ chipNo }) => reads.push(chipNo));
  await jest.advanceTimersByTimeAsync(0);
  expect(mockRadio.characteristic).toBe("6e400003-b5a3-f393-e0a9-e50e24dcca9e");
  ["7240101100", "12345"].forEach(mockRadio.notify);
  expect(reads).toEqual([]);
  await jest.advanceTimersByTimeAsync(300);
  expect(reads).toEqual(["724010110012345"]);

  mockRadio.connectToDevice.mockRejectedValueOnce(new Error("Timed out"));
  mockRadio.drop();
  await jest.advanceTimersByTimeAsync(3000);
  expect(useReader.getState()).toMatchObject({ isConnected: false, problem: { code: "reader_unreachable" } });
  await jest.advanceTimersByTimeAsync(30_000);
  expect(useReader.getState().isConnected).toBe(true);
  expect(mockRadio.connectToDevice).toHaveBeenCalledTimes(3);
  mockRadio.notify("941000024680135\r");
  expect(reads).toHaveLength(2);

  mockRadio.cancelDeviceConnection.mockClear();
  stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(mockRadio.cancelDeviceConnection).toHaveBeenCalledTimes(1);
});
