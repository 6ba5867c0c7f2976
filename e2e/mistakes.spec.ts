import { actMistakes } from "./mistakes/acts";
import { breedingMistakes } from "./mistakes/breeding";
import { coveredScreens } from "./mistakes/covered";
import { doseMistakes } from "./mistakes/doses";
import { doubleTaps, typedInput } from "./mistakes/input";
import { mergesAndColleagues } from "./mistakes/merges";

doubleTaps();
typedInput();
breedingMistakes();
coveredScreens();
doseMistakes();
mergesAndColleagues();
actMistakes();
