import type { Routes } from "../http/guards";

export const transferRoutes: Routes = () => undefined;
