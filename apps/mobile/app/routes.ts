import { kitRoutes } from "@/components/screens/kit/routes";
import { documentsRoutes } from "@/components/screens/documents/routes";
import { reproductionRoutes } from "@/components/screens/reproduction/routes";
import { sharingRoutes } from "@/components/screens/sharing/routes";
import { transferRoutes } from "@/components/screens/transfer/routes";
import { accountRoutes, entryRoutes, openRoutes } from "@/components/screens/account/routes";
import { billingRoutes } from "@/components/screens/billing/routes";
import { clinicSettingsRoutes, startRoutes, waitingRoutes } from "@/components/screens/clinic/routes";
import { recordsRoutes } from "@/components/screens/records/routes";
import { scheduleRoutes } from "@/components/screens/schedule/routes";
import { syncRoutes } from "@/components/screens/sync/routes";
import { teamRoutes } from "@/components/screens/team/routes";

/** The screens that need an open clinic. */
const clinicRoutes = {
  ...clinicSettingsRoutes,
  ...teamRoutes,
  ...syncRoutes,
  ...recordsRoutes,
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
