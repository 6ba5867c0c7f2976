import { Refusal, refuse } from "@equine/domain/common/refusal";
import { READER_CHANNELS } from "@equine/domain/sharing/chips/channels";
import type { ChipLink } from "./types";

// TypeScript's DOM library has no Web Bluetooth.
interface Characteristic extends EventTarget {
  value?: DataView;
  startNotifications(): Promise<unknown>;
}

interface Service {
  uuid: string;
  getCharacteristic(uuid: string): Promise<Characteristic>;
}

interface Device extends EventTarget {
  id: string;
  name?: string;
  gatt: { connect(): Promise<{ getPrimaryServices(): Promise<Service[]> }>; disconnect(): void };
}

interface Bluetooth {
  requestDevice(options: { acceptAllDevices: true; optionalServices: string[] }): Promise<Device>;
  /** Only some browsers give back the devices chosen before the page was loaded. */
  getDevices?(): Promise<Device[]>;
}

const bluetooth = () => (navigator as { bluetooth?: Bluetooth }).bluetooth;
const chosen = new Map<string, Device>();
const isNotFound = (error: unknown) => error instanceof DOMException && error.name === "NotFoundError";

export const chipLink: ChipLink = {
  isAvailable: () => Boolean(bluetooth()),

  async search() {
    try {
      const optionalServices = READER_CHANNELS.map(({ service }) => service);
      const device = await bluetooth()!.requestDevice({ acceptAllDevices: true, optionalServices });
      chosen.set(device.id, device);
      return { id: device.id, name: device.name ?? "Bluetooth" };
    } catch (error) {
      // Chrome gives one error for a closed chooser and a blocked permission, and only its message tells them apart.
      if (isNotFound(error) && !/permission|disabled/i.test(String(error))) return undefined;
      return refuse("permission_denied");
    }
  },

  async connect({ id }, { onText, onLost }) {
    const device = chosen.get(id) ?? (await bluetooth()?.getDevices?.())?.find((known) => known.id === id);
    if (!device) refuse("reader_forgotten");
    const listening = new AbortController();
    const { signal } = listening;
    const hangUp = async () => {
      listening.abort();
      device.gatt.disconnect();
    };
    try {
      const services = await (await device.gatt.connect()).getPrimaryServices();
      const serviceOf = (channel: { service: string }) => services.find(({ uuid }) => uuid === channel.service);
      const channel = READER_CHANNELS.find(serviceOf) ?? refuse("reader_unsupported");
      const line = await serviceOf(channel)!.getCharacteristic(channel.characteristic);
      line.addEventListener("characteristicvaluechanged", () => onText(new TextDecoder().decode(line.value)), {
        signal,
      });
      device.addEventListener("gattserverdisconnected", onLost, { signal });
      await line.startNotifications();
      return hangUp;
    } catch (error) {
      await hangUp();
      throw error instanceof Refusal
        ? error
        : new Refusal({ code: isNotFound(error) ? "reader_unsupported" : "reader_unreachable" });
    }
  },
};
