import { type ReactNode, use } from "react";
import { KeyboardAvoidingView, Platform, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SampleBanner } from "@/components/commons/status/SampleBanner";
import { ClinicContext } from "@/context/clinic";
import { PlacementContext } from "@/context/placement";
import { useScrollLock } from "@/context/scrollLock";
import { useIsWide } from "@/hooks/useIsWide";
import { MenuScope } from "../menu/ScreenMenu";
import { Header, type HeaderProps } from "./Header";

const WIDTHS = { entry: "max-w-[480px]", form: "max-w-[552px]", reading: "max-w-[960px]", whole: "" };

export interface ScreenProps extends HeaderProps {
  /** In place of the title and the back arrow. */
  header?: ReactNode;
  /** The main actions, pinned under the thumb. */
  footer?: ReactNode;
  /** The content scrolls by itself, as a `LongList` does. */
  list?: boolean;
  /** How far the content may spread on a wide page. */
  width?: keyof typeof WIDTHS;
  /** A phone's tab bar lies under it, and already clears the home indicator. */
  aboveTabs?: boolean;
  children?: ReactNode;
}

export const Screen = ({ header, footer, list, width = "reading", aboveTabs, children, ...titled }: ScreenProps) => {
  const insets = useSafeAreaInsets();
  const clinic = use(ClinicContext)?.clinic;
  const isInDrawer = use(PlacementContext) === "drawer";
  const isWide = useIsWide();
  const isLocked = useScrollLock();
  const bottom = aboveTabs && !isWide ? 0 : insets.bottom;
  const column = `w-full self-center ${WIDTHS[clinic ? width : "entry"]} ${isWide && width === "whole" ? "px-2" : ""}`;
  return (
    <MenuScope>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 bg-ground" style={{ paddingTop: insets.top, paddingBottom: footer ? 0 : bottom }}>
          {clinic?.sample && !isInDrawer && <SampleBanner />}
          <View className={`flex-1 ${column}`}>
            {header ?? <Header {...titled} />}
            <View testID="content" className="flex-1">
              {list ? (
                children
              ) : (
                <ScrollView
                  // So that a keyboard can scroll a screen with no control in it.
                  tabIndex={Platform.OS === "web" ? 0 : undefined}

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
          </View>
          {footer ? (
            <View className={aboveTabs ? "" : "border-t border-rule bg-white"} style={{ paddingBottom: bottom }}>
              <View className={column}>
                <View className={`gap-2 px-4 ${aboveTabs ? "py-2" : "py-3"}`}>{footer}</View>
              </View>
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </MenuScope>
  );
};
