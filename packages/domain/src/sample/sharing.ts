import type { SampleStep, World } from "./world";

export const sharingChapter = (_world: World): Iterable<SampleStep> => [];
