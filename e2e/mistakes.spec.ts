import { actMistakes } from "./mistakes/acts";
import { breedingMistakes } from "./mistakes/breeding";
import { doseMistakes } from "./mistakes/doses";
import { doubleTaps, typedInput } from "./mistakes/input";
import { mergesAndColleagues } from "./mistakes/merges";

doubleTaps();
typedInput();
breedingMistakes();
doseMistakes();
mergesAndColleagues();
actMistakes();
