import { doubleTaps } from "./mistakes/input";

doubleTaps();
