import { BottomSheetModal, BottomSheetView } from "@gorhom/bottom-sheet";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { BackHandler, DeviceEventEmitter, TextInput } from "react-native";
import { useEchoedText } from "@/hooks/useEchoedText";
import { Text } from "../Text";
import { Sheet, SheetHost } from "./Sheet";

const sheetOf = (title, onClose, content = <Text>Visita</Text>) => (
  <SheetHost>
    <Sheet key={title} title={title} onClose={onClose}>
      {content}
    </Sheet>
  </SheetHost>
);

const settle = () => act(() => jest.advanceTimersByTimeAsync(100));

beforeEach(() => jest.useFakeTimers());

test("a phone's sheet shows its content, and closes by its button, the back button and a swipe", async () => {
  const onClose = jest.fn();
  const listen = jest.spyOn(BackHandler, "addEventListener");
  render(sheetOf("Nuevo", onClose));
  await settle();
  expect(screen.getByText("Visita")).toBeTruthy();
  fireEvent.press(screen.getByLabelText("Cerrar"));
  expect(listen.mock.lastCall[1]()).toBe(true);
  screen.UNSAFE_getByType(BottomSheetModal.type).props.onDismiss();
  expect(onClose).toHaveBeenCalledTimes(3);
});

test("a sheet that finishes sliding away does not close the one that took its place", async () => {
  const onClose = jest.fn();
  render(sheetOf("Nuevo", onClose));
  await settle();
  const { onDismiss } = screen.UNSAFE_getByType(BottomSheetModal.type).props;
  screen.rerender(sheetOf("¿Qué caballo?", onClose));
  await settle();
  expect(screen.getByText("¿Qué caballo?")).toBeTruthy();
  onDismiss();
  expect(onClose).not.toHaveBeenCalled();
});

test("a text box in a sheet is never drawn with the text from before a keystroke, and clears the keyboard", async () => {
  const drawn = [];
  const Box = (props) => {
    const typed = useEchoedText(props);
    return <TextInput testID="box" {...typed} ref={() => void drawn.push(typed.value)} />;
  };
  const Form = () => {
    const [text, setText] = useState("");
    return sheetOf("Recuento", jest.fn(), <Box value={text} onChangeText={(typed) => setText(typed.toUpperCase())} />);
  };
  render(<Form />);
  await settle();
  const box = screen.getByTestId("box");
  drawn.length = 0;
  fireEvent.changeText(box, "a");
  expect([...new Set(drawn.slice(1))]).toEqual(["a", "A"]);

  act(() => DeviceEventEmitter.emit("keyboardWillShow", { endCoordinates: { height: 300 } }));
  expect(screen.UNSAFE_getByType(BottomSheetView.type).props.style.paddingBottom).toBe(300);
});
