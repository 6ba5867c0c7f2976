import { createContext } from "react";
import type { Placement } from "@/utils/layout";

/** Where the shell draws the screen that asks. */
export const PlacementContext = createContext<Placement>("page");
