import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { SheetHost } from "../layout/Sheet";
import { MenuAction, MenuScope, ScreenMenu } from "./ScreenMenu";

const screenOf = (content, items = []) => (
  <SheetHost>
    <MenuScope>
      <ScreenMenu items={items} />
      {content}
    </MenuScope>
  </SheetHost>
);

async function tap(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

beforeEach(() => jest.useFakeTimers());

test("the ⋮ lists a screen's actions with the destructive one last, and runs the newest handler", async () => {
  const [stale, fresh] = [jest.fn(), jest.fn()];
  const items = [{ label: "Borrar", danger: true, onPress: stale }, false];
  render(screenOf(<MenuAction label="Mover" onPress={stale} />, items));
  screen.rerender(screenOf(<MenuAction label="Mover" onPress={fresh} />, items));
  await tap("button", "Más opciones");
  expect(screen.getAllByRole("menuitem").map(({ props }) => props.accessibilityLabel)).toEqual(["Mover", "Borrar"]);
  await tap("menuitem", "Mover");
  expect([stale.mock.calls.length, fresh.mock.calls.length]).toEqual([0, 1]);
});

test("what cannot be undone says so first, and the ⋮ goes with its last action", async () => {
  const remove = jest.fn();
  render(screenOf(<MenuAction danger label="Borrar" consequence="No se puede deshacer." onPress={remove} />));
  await tap("button", "Más opciones");
  await tap("menuitem", "Borrar");
  expect(screen.getByText("No se puede deshacer.")).toBeTruthy();
  expect(remove).not.toHaveBeenCalled();
  await tap("button", "Borrar");
  expect(remove).toHaveBeenCalledTimes(1);
  screen.rerender(screenOf(null));
  expect(screen.queryByRole("button", { name: "Más opciones" })).toBeNull();
});
