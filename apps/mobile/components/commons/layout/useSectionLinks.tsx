import { useIsWide } from "@/hooks/useIsWide";
import { type Destination, useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { Tabs } from "../controls/Tabs";
import type { IconName } from "../Icon";

interface SectionLink {
  label: string;
  icon: IconName;
  to: Destination;
}

/** A section's other screens, as props for its frame: tabs after its `own` on a wide screen, and its ⋮ on a phone. */
export function useSectionLinks(own: string, links: readonly SectionLink[]) {
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const items = links
    .filter(({ to }) => mayOpen(to[0]))
    .map(({ to, ...look }) => ({ ...look, onPress: () => open(...to) }));
  const options = [own, ...items.map(({ label }) => label)].map((label, value) => ({ label, value }));
  return useIsWide()
    ? { tabs: <Tabs label={own} options={options} value={0} onChange={(at) => items[at - 1]?.onPress()} /> }
    : { menu: items };
}
