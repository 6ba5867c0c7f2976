import type { SampleStep, World } from "./world";

export const scheduleChapter = (_world: World): Iterable<SampleStep> => [];
