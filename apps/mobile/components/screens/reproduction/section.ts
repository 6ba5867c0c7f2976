import { holdersOf } from "@/utils/access";
import { route } from "@/utils/route";
import { section } from "@/utils/section";

export const reproductionSections = {
  Breeding: section(
    ["Cría", "Breeding"],
    "horse",
    route("breeding", async () => (await import("./board/BoardScreen")).BoardScreen, holdersOf("breeding")),
  ),
};
