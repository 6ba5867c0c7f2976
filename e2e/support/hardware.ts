// A chip reader and a GPS, faked at the browser's own interfaces. Both are installed before the app loads.

/** A reader on the HM-10 serial service. `window.reader` sends text as it would, or switches it off and on. */
function installReader() {
  const line = Object.assign(new EventTarget(), { startNotifications: async () => undefined });
  const service = { uuid: "0000ffe0-0000-1000-8000-00805f9b34fb", getCharacteristic: async () => line };
  let [isOn, isConnected] = [true, false];
  const device = Object.assign(new EventTarget(), {
    id: "reader-1",
    name: "Lector de prueba",
    gatt: {
      async connect() {
        if (!isOn) throw new DOMException("Out of range", "NetworkError");
        isConnected = true;
        return { getPrimaryServices: async () => [service] };
      },
      disconnect: () => (isConnected = false),
    },
  });
  Object.defineProperty(navigator, "bluetooth", {
    value: {
      async requestDevice() {
        if (window.reader.isBlocked) throw new DOMException("Permission blocked", "SecurityError");
        return device;
      },
      getDevices: async () => [device],
    },
  });
  window.reader = {
    isConnected: () => isConnected,
    send(text) {
      line.value = new DataView(new TextEncoder().encode(text).buffer);
      line.dispatchEvent(new Event("characteristicvaluechanged"));
    },
    setPower(on) {
      isOn = on;
      if (on) return;
      isConnected = false;
      device.dispatchEvent(new Event("gattserverdisconnected"));
    },
  };
}

export async function withReader({ page }) {
  await page.addInitScript(installReader);
  await page.reload();
  return {
    async send(...chunks) {
      await page.waitForFunction(() => window.reader.isConnected());
      await page.evaluate((texts) => texts.forEach(window.reader.send), chunks);
    },
    setPower: (on) => page.evaluate((value) => window.reader.setPower(value), on),
    setBlocked: (blocked) => page.evaluate((value) => (window.reader.isBlocked = value), blocked),
  };
}

/** Chromium's own emulation stamps each position with the real time, so ten minutes would take ten minutes. */
function installGps() {
  window.gpsWatchers = new Map();
  let watches = 0;
  navigator.geolocation.watchPosition = (listener) => (window.gpsWatchers.set(++watches, listener), watches);
  navigator.geolocation.clearWatch = (watch) => window.gpsWatchers.delete(watch);
}

export async function withGps({ page }, now) {
  await page.context().grantPermissions(["geolocation"]);
  await page.addInitScript(installGps);
  await page.clock.setFixedTime(now);
  await page.reload();
  return {
    /** Gives the fixes, and moves the device's clock to the last. */
    async feed(fixes) {
      await page.waitForFunction(() => window.gpsWatchers.size > 0);
      await page.clock.setFixedTime(fixes.at(-1).t);
      await page.evaluate((all) => {
        for (const { lat, lng, t } of all) {
          const coords = { latitude: lat, longitude: lng, speed: null, accuracy: 5 };
          for (const listener of window.gpsWatchers.values()) listener({ timestamp: t, coords });
        }
      }, fixes);
    },
  };
}
