import { useLayout } from "./useLayout";

/** True on a tablet and at a desk, which have a rail. */
export const useIsWide = (): boolean => useLayout() !== "phone";
