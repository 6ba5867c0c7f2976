import { writersOf } from "@/utils/access";
import { route } from "@/utils/route";

export const startRoutes = {
  CreateClinic: route("new-clinic", async () => (await import("./CreateClinicScreen")).CreateClinicScreen),
};

export const waitingRoutes = {
  Waiting: route("waiting", async () => (await import("./WaitingScreen")).WaitingScreen),
};

export const clinicSettingsRoutes = {
  ClinicDetails: route(
    "clinic",
    async () => (await import("./ClinicDetailsScreen")).ClinicDetailsScreen,
    writersOf("clinic"),
  ),
};
