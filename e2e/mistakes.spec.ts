import { breedingMistakes } from "./mistakes/breeding";
import { doubleTaps } from "./mistakes/input";

doubleTaps();
breedingMistakes();
