import type { Routes } from "../http/guards";

export const sharingRoutes: Routes = () => undefined;
