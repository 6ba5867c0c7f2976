// The phone's Bluetooth, as far as a chip reader needs it.
import { Refusal, refuse } from "@equine/domain/common/refusal";
import { READER_CHANNELS } from "@equine/domain/sharing/chips/channels";
import { ignoring } from "@equine/sync/reporting";
import { PermissionsAndroid, Platform } from "react-native";
import { BleManager, State } from "react-native-ble-plx";
import type { ChipLink } from "./types";

const SEARCH_MS = 10_000;
const CONNECT_MS = 10_000;
const ANDROID_12 = 31;

let created: BleManager | undefined;
/** Made on first use, because making it is what asks for the permission on iOS. */
const manager = () => (created ??= new BleManager());

async function isAllowedOnAndroid(ask: boolean): Promise<boolean> {
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const needed =
    Number(Platform.Version) >= ANDROID_12
      ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT]
      : [PERMISSIONS.ACCESS_FINE_LOCATION];
  if (!ask) return (await Promise.all(needed.map((one) => PermissionsAndroid.check(one)))).every(Boolean);
  return Object.values(await PermissionsAndroid.requestMultiple(needed)).every((given) => given === RESULTS.GRANTED);
}

/** The radio's state is unknown for a moment after the start, and on iOS until the user has answered. */
const settledState = () =>
  new Promise<State>((resolve) => {
    const watching = manager().onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      watching.remove();
      resolve(state);
    }, true);
  });

async function requireRadio({ ask }: { ask: boolean }): Promise<void> {
  if (Platform.OS === "android" && !(await isAllowedOnAndroid(ask))) refuse("permission_denied");
  const state = await settledState();
  if (state === State.Unauthorized) refuse("permission_denied");
  if (state !== State.PoweredOn) refuse("bluetooth_off");
}

export const chipLink: ChipLink = {
  isAvailable: () => true,

  async search(onFound, signal) {
    await requireRadio({ ask: true });
    await new Promise<void>((resolve, reject) => {
      const fail = (cause: unknown) => reject(Object.assign(new Refusal({ code: "reader_unreachable" }), { cause }));
      const timer = setTimeout(resolve, signal.aborted ? 0 : SEARCH_MS);
      signal.addEventListener("abort", () => resolve(clearTimeout(timer)));
      // Many readers do not advertise their service, so every device with a name is offered.
      manager()
        .startDeviceScan(null, null, (error, device) => {
          const name = device?.localName ?? device?.name;
          if (error) fail(error);
          else if (device && name) onFound({ id: device.id, name });
        })
        .catch(fail);
    }).finally(() => manager().stopDeviceScan());
    return undefined;
  },

  async connect({ id }, { onText, onLost }) {
    await requireRadio({ ask: false });
    const hangUp = () =>
      manager().cancelDeviceConnection(id).catch(ignoring("It rejects when the reader is not connected."));
    try {
      const device = await manager().connectToDevice(id, { timeout: CONNECT_MS });
      await device.discoverAllServicesAndCharacteristics();
      const offered = (await device.services()).map(({ uuid }) => uuid.toLowerCase());
      const channel = READER_CHANNELS.find(({ service }) => offered.includes(service)) ?? refuse("reader_unsupported");
      let isOpen = true;
      const lose = () => isOpen && onLost();
      const subscriptions = [
        device.onDisconnected(lose),
        device.monitorCharacteristicForService(channel.service, channel.characteristic, (error, notified) => {
          if (error) lose();
          else if (notified?.value) onText(atob(notified.value));
        }),
      ];
      return async () => {
        // Removing the monitor calls it once more, with an error.
        isOpen = false;
        for (const subscription of subscriptions) subscription.remove();
        await hangUp();
      };
    } catch (error) {
      await hangUp();
      throw error instanceof Refusal ? error : new Refusal({ code: "reader_unreachable" });
    }
  },
};
