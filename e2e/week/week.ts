import { Caller, PASSWORD } from "../../apps/server/testing/client";

/** Playwright's own clock takes over the timers as well, which slows every screen. Each later call replaces the shift. */
function shiftDate(offset) {
  const RealDate = (window.RealDate ??= Date);
  const now = () => RealDate.now() + offset;
  window.Date = new Proxy(RealDate, {
    construct: (_, given, as) => Reflect.construct(RealDate, given.length > 0 ? given : [now()], as),
    get: (_, name) => (name === "now" ? now : RealDate[name]),
  });
}

/** The vet's phone, and one clock for it, the server and every other phone. */
export class Week {
  constructor(server, newDevice) {
    Object.assign(this, { server, newDevice });
  }

  /** Loads the app on the week's clock. */
  async load({ page }, path = "/") {
    await page.addInitScript(shiftDate, this.server.clock.offset);
    await page.goto(path);
  }

  /** Starts the vet's app afresh at a time of a summer day in Madrid. */
  async openAppAt(when, hasSignal) {
    this.phone ??= await this.newDevice(undefined, { permissions: ["camera"] });
    const { phone } = this;
    if (!hasSignal) await phone.goOffline();
    this.server.clock.offset = Date.parse(`${when.replace(" ", "T")}+02:00`) - Date.now();
    await this.load(phone);
    if (hasSignal) await phone.goOnline();
  }

  /** Somebody's own phone, on which they follow an invitation's link and make their account. */
  async join(link, person) {
    const device = await this.newDevice();
    await this.load(device, new URL(link).pathname);
    await signUp(device, person);
    await device.tap("Aceptar la invitación");
    return device;
  }

  /** Reads the server's records, to check them. Nothing is written this way. */
  async observe({ email }) {
    const api = new Caller(this.server);
    Object.assign(api, await api.ok("POST", "/auth/login", { email, password: PASSWORD }));
    [{ clinicId: api.clinicId }] = await api.ok("GET", "/me/memberships");
    return api;
  }
}

export async function signUp(device, { name, email }) {
  await device.tap("Crear cuenta");
  await device.fill({ "Nombre y apellidos": name, "Correo electrónico": email, Contraseña: PASSWORD });
  await device.tap("Crear cuenta");
}

/** From Today, through its search box. */
export async function find(phone, name) {
  await phone.fill({ "Caballo, cliente o chip": name });
  await phone.tap(new RegExp(name));
}
