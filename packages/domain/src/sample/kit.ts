import type { SampleStep, World } from "./world";

export const kitChapter = (_world: World): Iterable<SampleStep> => [];
