import { say } from "@equine/domain/language/phrases";
import { SUBSECTIONS, type TabbedSection } from "@/constants/subsections";
import { useIsWide } from "@/hooks/useIsWide";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useLanguage } from "@/hooks/useWords";
import { Tabs } from "../controls/Tabs";

/** A section's title and its other screens, as props for its frame. `shown` is the screen or the section in view. */
export function useSectionLinks(section: TabbedSection, shown: string = section) {
  const language = useLanguage();
  const { open, openAlone, openSection } = useNavigate();
  const mayOpen = useMayOpen();
  const title = say(SUBSECTIONS[section].title, language);
  const links = SUBSECTIONS[section].links
    .filter(({ to }) => mayOpen(to[0]))
    .map(({ label, icon, to }) => ({ label: say(label, language), icon, to }));
  if (!useIsWide()) return { title, menu: links.map(({ to, ...look }) => ({ ...look, onPress: () => open(...to) })) };

  const options = [
    { label: say(SUBSECTIONS[section].own, language), value: section },
    ...links.map(({ label, to }) => ({ label, value: to[0] })),
  ];
  const show = (name: string) => {
    const link = links.find(({ to }) => to[0] === name);
    if (!link) openSection(section);
    else if (name !== shown) openAlone(...link.to);
  };
  return { title, tabs: <Tabs<string> label={title} options={options} value={shown} onChange={show} /> };
}
