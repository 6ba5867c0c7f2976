import type { Feature } from "@/types/feature";
import { lazyScreen } from "@/utils/route";

export const directoryFeature: Feature = {
  slots: {
    attention: lazyScreen(async () => (await import("./life/DuplicatesAttention")).DuplicatesAttention),
  },
};
