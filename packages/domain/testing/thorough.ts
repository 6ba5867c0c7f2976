/** `THOROUGH=1`, which `.ci/run` sets, runs the long matrices whole. Without it, each runs a sample of its cases. */
export const THOROUGH = process.env.THOROUGH === "1";
