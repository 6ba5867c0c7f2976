import type { SampleStep, World } from "./world";

export const documentsChapter = (_world: World): Iterable<SampleStep> => [];
