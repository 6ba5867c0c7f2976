import { fireEvent, render, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { Sheet, SheetHost } from "./Sheet";
import { Text } from "./Text";

jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));

test("a phone's sheet shows its content, and closes by its button and by the back button", async () => {
  const onClose = jest.fn();
  const listen = jest.spyOn(BackHandler, "addEventListener");
  render(
    <SheetHost>
      <Sheet title="Nuevo" onClose={onClose}>
        <Text>Visita</Text>
      </Sheet>
    </SheetHost>,
  );
  expect(await screen.findByText("Visita")).toBeTruthy();
  fireEvent.press(screen.getByLabelText("Cerrar"));
  expect(listen.mock.lastCall[1]()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(2);
});
