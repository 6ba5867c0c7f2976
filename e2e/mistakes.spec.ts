import { breedingMistakes } from "./mistakes/breeding";
import { doseMistakes } from "./mistakes/doses";
import { doubleTaps, typedInput } from "./mistakes/input";

doubleTaps();
typedInput();
breedingMistakes();
doseMistakes();
