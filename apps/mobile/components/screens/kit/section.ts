import { holdersOf } from "@/utils/access";
import { route } from "@/utils/route";
import { section } from "@/utils/section";

export const kitSections = {
  Kit: section(
    ["Botiquín", "Kit"],
    "medical-bag",
    route("kit", async () => (await import("./KitScreen")).KitScreen, holdersOf("kit", "prescribing")),
  ),
};
