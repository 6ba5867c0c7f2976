import { useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { sectionWithTab } from "@/constants/subsections";
import { useIsWide } from "@/hooks/useIsWide";
import { Screen, type ScreenProps } from "./Screen";
import { SectionScreen } from "./SectionScreen";
import { useSectionLinks } from "./useSectionLinks";

interface SubsectionScreenProps extends Pick<ScreenProps, "title" | "subtitle" | "list" | "children"> {
  /** Beside the tabs on a wide screen, and under the thumb on a phone. */
  action?: ReactNode;
  footer?: ReactNode;
}

/** The frame of a screen in `SUBSECTIONS`. A wide one keeps its section's title and tabs, and a phone has a way back. */
export const SubsectionScreen = ({ title, subtitle, action, footer, ...content }: SubsectionScreenProps) => {
  const { name } = useRoute();
  const links = useSectionLinks(sectionWithTab(name)!, name);
  return useIsWide() ? (
    <SectionScreen {...links} action={action} footer={footer} {...content} />
  ) : (
    <Screen title={title} subtitle={subtitle} footer={action ?? footer} {...content} />
  );
};
