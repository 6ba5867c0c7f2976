import type { SampleStep, World } from "./world";

export const reproductionChapter = (_world: World): Iterable<SampleStep> => [];
