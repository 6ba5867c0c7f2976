import type { Viewer } from "@equine/domain/model/roles";
import { kitSections } from "@/components/screens/kit/section";
import { reproductionSections } from "@/components/screens/reproduction/section";
import { sharingSections } from "@/components/screens/sharing/section";
import { holdersOf } from "@/utils/access";
import { route } from "@/utils/route";
import { type Section, section } from "@/utils/section";

const inTheClinic = holdersOf("staff");

/** The tabs of a phone and the rail of a wide screen, in order. A user starts on the first that they get. */
export const SECTIONS = {
  Today: section(
    ["Hoy", "Today"],
    "calendar-today",
    route(
      "today",
      async () => (await import("@/components/screens/schedule/today/TodayScreen")).TodayScreen,
      holdersOf("schedule", "records", "prescribing", "breeding"),
    ),
  ),
  ...sharingSections,
  Directory: section(
    ["Caballos", "Horses"],
    "horse-variant",
    route(
      "horses",
      async () => (await import("@/components/screens/directory/DirectoryScreen")).DirectoryScreen,
      inTheClinic,
    ),
  ),
  ...reproductionSections,
  ...kitSections,
  Billing: section(
    ["Cobros", "Billing"],
    "currency-eur",
    route(
      "billing",
      async () => (await import("@/components/screens/billing/BillingScreen")).BillingScreen,
      holdersOf("billing"),
    ),
  ),
  Settings: {
    ...section(
      ["Ajustes", "Settings"],
      "cog-outline",
      route("settings", async () => (await import("@/components/screens/clinic/SettingsScreen")).SettingsScreen),
    ),
    railOnly: true,
  } as Section,
};

export const sectionsFor = (viewer: Viewer) =>
  (Object.entries(SECTIONS) as [keyof typeof SECTIONS, Section][]).filter(([, { allows }]) => allows?.(viewer) ?? true);
