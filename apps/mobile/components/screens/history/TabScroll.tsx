import type { ReactNode } from "react";
import { ScrollView } from "react-native";

/** A short section of a horse's record, under the header that scrolls with it. */
export const TabScroll = ({ header, children }: { header: ReactNode; children?: ReactNode }) => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2.5 px-4 pb-6">
    {header}
    {children}
  </ScrollView>
);
