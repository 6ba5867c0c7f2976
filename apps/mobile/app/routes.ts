import { accountRoutes, entryRoutes, openRoutes } from "@/components/screens/accounts/routes";
import { billingRoutes } from "@/components/screens/billing/routes";
import { clinicSettingsRoutes, startRoutes, waitingRoutes } from "@/components/screens/clinic/routes";
import { directoryRoutes } from "@/components/screens/directory/routes";
import { documentsRoutes } from "@/components/screens/documents/routes";
import { historyRoutes } from "@/components/screens/history/routes";
import { kitRoutes } from "@/components/screens/kit/routes";
import { recordsRoutes } from "@/components/screens/records/routes";
import { reproductionRoutes } from "@/components/screens/reproduction/routes";
import { scheduleRoutes } from "@/components/screens/schedule/routes";
import { sharingRoutes } from "@/components/screens/sharing/routes";
import { syncRoutes } from "@/components/screens/sync/routes";
import { teamRoutes } from "@/components/screens/team/routes";
import { transferRoutes } from "@/components/screens/transfer/routes";
import { visitsRoutes } from "@/components/screens/visits/routes";

/** The screens that need an open clinic. */
const clinicRoutes = {
  ...clinicSettingsRoutes,
  ...teamRoutes,
  ...syncRoutes,
  ...historyRoutes,
  ...directoryRoutes,
  ...recordsRoutes,
  ...visitsRoutes,
  ...scheduleRoutes,
  ...billingRoutes,
  ...kitRoutes,
  ...documentsRoutes,
  ...reproductionRoutes,
  ...sharingRoutes,
  ...transferRoutes,
};

/** The screens on offer at each stage. The first is where the stage starts, but for a clinic, which starts on its sections. */
export const STAGES = {
  signedOut: { ...entryRoutes, ...openRoutes },
  noClinic: { ...startRoutes, ...openRoutes },
  waiting: { ...waitingRoutes, ...syncRoutes, ...startRoutes, ...openRoutes },
  clinic: { ...clinicRoutes, ...accountRoutes, ...startRoutes, ...openRoutes },
};

export const ROUTES = { ...STAGES.signedOut, ...STAGES.waiting, ...STAGES.clinic };

const SECTION_ROUTES = {
  Directory: { ...directoryRoutes, ...historyRoutes, ...recordsRoutes },
  Billing: billingRoutes,
  Kit: kitRoutes,
  Breeding: reproductionRoutes,
  Settings: { ...clinicSettingsRoutes, ...teamRoutes, ...transferRoutes, ...accountRoutes },
};

/** The section that a screen belongs to, if any but the first. */
export const sectionOf = (name: string) => Object.entries(SECTION_ROUTES).find(([, routes]) => name in routes)?.[0];
