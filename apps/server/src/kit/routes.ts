import type { Routes } from "../http/guards";

export const kitRoutes: Routes = () => undefined;
