import { type ReactNode, useContext } from "react";
import { KeyboardAvoidingView, Platform, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SampleBanner } from "@/components/commons/status/SampleBanner";
import { SyncBadge } from "@/components/commons/status/SyncBadge";
import { ClinicContext } from "@/context/clinic";
import { useScrollLock } from "@/context/scrollLock";
import { useIsWide } from "@/hooks/useIsWide";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts } from "@/hooks/useWords";
import { Button } from "../controls/Button";
import { Text } from "../Text";

const TEXTS = { back: ["Volver", "Back"] } as const;

export interface ScreenProps {
  title?: string;
  subtitle?: string;
  /** In place of the title and the back arrow, for a screen with nothing behind it. */
  header?: ReactNode;
  /** At the end of the title. */
  actions?: ReactNode;
  /** The main actions, pinned under the thumb. */
  footer?: ReactNode;
  /** The content is a `LongList`, which scrolls by itself. */
  list?: boolean;
  /** The content and footer run under a tab bar, which already clears the home indicator. */
  aboveTabs?: boolean;
  children?: ReactNode;
}

export const Screen = ({ title, subtitle, header, actions, footer, list, aboveTabs, children }: ScreenProps) => {
  const t = useTexts(TEXTS);
  const { back } = useNavigate();
  const { top, bottom } = useSafeAreaInsets();
  const open = useContext(ClinicContext);
  const isWide = useIsWide();
  const isLocked = useScrollLock();
  const column = `w-full self-center ${open?.clinic ? "max-w-[860px]" : "max-w-[480px]"}`;
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View className="flex-1 bg-ground" style={{ paddingTop: top, paddingBottom: footer || aboveTabs ? 0 : bottom }}>
        {open?.clinic?.sample && (!isWide || aboveTabs) && <SampleBanner />}
        <View className={`flex-1 ${column}`}>
          {header ?? (
            <View className="flex-row items-center gap-1 py-2 pl-1 pr-3">
              <Button iconOnly kind="plain" icon="chevron-left" label={t("back")} onPress={back} />
              <View className="flex-1 py-0.5">
                {title ? (
                  <Text variant="heading" role="heading" numberOfLines={2}>
                    {title}
                  </Text>
                ) : null}
                {subtitle ? (
                  <Text variant="caption" numberOfLines={2}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              {open?.clinic && !isWide && <SyncBadge compact />}
              {actions}
            </View>
          )}
          {list ? (
            children
          ) : (
            <ScrollView
              scrollEnabled={!isLocked}
              // The number pads of iOS have no key that closes them.
              keyboardDismissMode={Platform.OS === "ios" ? "interactive" : "none"}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="grow gap-3 px-4 pb-6"
            >
              {children}
            </ScrollView>
          )}
        </View>
        {footer ? (
          <View className="border-t border-rule bg-white" style={{ paddingBottom: aboveTabs ? 0 : bottom }}>
            <View className={`gap-2 px-4 py-3 ${column}`}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
};
