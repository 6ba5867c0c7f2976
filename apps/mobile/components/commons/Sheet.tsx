import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetView,
} from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useRef } from "react";
import { BackHandler, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLOURS } from "@/constants/theme";
import { SheetBody, type SheetProps } from "./SheetBody";

const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
);

/** Sheets are drawn here, so it goes inside every context that their content uses. */
export const SheetHost = ({ children }: { children: ReactNode }) => (
  <GestureHandlerRootView>
    <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
  </GestureHandlerRootView>
);

/** Open for as long as it is rendered. */
export const Sheet = (props: SheetProps) => {
  const { tall, onClose } = props;
  const sheet = useRef<BottomSheetModal>(null);
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  useEffect(() => sheet.current?.present(), []);
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => (onClose(), true));
    return () => subscription.remove();
  }, [onClose]);
  return (
    <BottomSheetModal
      ref={sheet}
      stackBehavior="push"
      topInset={top}
      snapPoints={tall ? ["92%"] : undefined}
      enableDynamicSizing={!tall}
      // Dragging the content would fight with its list.
      enableContentPanningGesture={false}
      accessible={false}
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: COLOURS.ground }}
      onDismiss={onClose}
    >
      {tall ? (
        <View className="flex-1" style={{ paddingBottom: bottom }}>
          <SheetBody {...props} />
        </View>
      ) : (
        <BottomSheetView style={{ paddingBottom: bottom, maxHeight: height * 0.85 }}>
          <SheetBody {...props} />
        </BottomSheetView>
      )}
    </BottomSheetModal>
  );
};
