import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetView,
  useBottomSheet,
} from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useRef } from "react";
import { BackHandler, Keyboard, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLOURS } from "@/constants/theme";
import { InPortal } from "@/hooks/useEchoedText";
import { useKeyboardHeight } from "@/hooks/useKeyboardHeight";
import { Tappable } from "../controls/Tappable";
import { SheetBody, type SheetProps } from "./SheetBody";

/** The library's own tap would let the double tap that opens a sheet close it again. */
const Backdrop = (props: BottomSheetBackdropProps) => {
  const { close } = useBottomSheet();
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} pressBehavior="none" accessible={false}>
      <Tappable accessible={false} className="flex-1" onPress={() => close()} />
    </BottomSheetBackdrop>
  );
};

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
  const keyboard = useKeyboardHeight();
  const paddingBottom = keyboard || bottom;
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    Keyboard.dismiss();
    sheet.current?.present();
    return () => void (isOpen.current = false);
  }, []);
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => (onClose(), true));
    return () => subscription.remove();
  }, [onClose]);
  const body = (
    <InPortal value>
      <SheetBody {...props} />
    </InPortal>
  );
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
      // It also comes when a removed sheet has slid away, by which time another may have taken its place.
      onDismiss={() => isOpen.current && onClose()}
    >
      {tall ? (
        <View className="flex-1" style={{ paddingBottom }}>
          {body}
        </View>
      ) : (
        <BottomSheetView style={{ paddingBottom, maxHeight: height * 0.85 }}>{body}</BottomSheetView>
      )}
    </BottomSheetModal>
  );
};
