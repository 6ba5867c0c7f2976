import type { SampleStep, World } from "./world";

export const billingChapter = (_world: World): Iterable<SampleStep> => [];
