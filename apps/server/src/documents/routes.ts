import type { Routes } from "../http/guards";

export const documentsRoutes: Routes = () => undefined;
