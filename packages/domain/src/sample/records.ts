import type { SampleStep, World } from "./world";

export const recordsChapter = (_world: World): Iterable<SampleStep> => [];
