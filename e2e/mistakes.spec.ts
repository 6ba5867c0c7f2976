import { breedingMistakes } from "./mistakes/breeding";
import { doubleTaps, typedInput } from "./mistakes/input";

doubleTaps();
typedInput();
breedingMistakes();
