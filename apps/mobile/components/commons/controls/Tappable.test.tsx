import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Button } from "./Button";
import { Stepper } from "./Stepper";

let now = 0;
beforeEach(() => (now += 10_000));

/** A finger lifted `after` ms from the last, at height `y`, from a control that is 56 points tall and starts at `top`. */
const touch = (label, after, y = 28, top = 0) =>
  fireEvent.press(screen.getByLabelText(label), {
    nativeEvent: { pageX: 100, pageY: y, timestamp: (now += after) },
    currentTarget: { getBoundingClientRect: () => ({ left: 0, right: 390, top, bottom: top + 56 }) },
  });

/** Each press puts the next label in the same place: on a new button, or on the same one. */
function footer(labels, { remounts }) {
  const pressed = [];
  const Footer = () => {
    const [step, setStep] = useState(0);
    const press = () => (pressed.push(labels[step]), setStep(step + 1));
    return <Button key={remounts ? step : 0} label={labels[step] ?? "Hecho"} onPress={press} />;
  };
  render(<Footer />);
  return pressed;
}

describe.each([true, false])("a button that is replaced (by a new one: %s)", (remounts) => {
  const VISIT = ["Empezar visita", "Terminar visita"];

  test.each([180, 250, 330])("takes a double tap of %i ms as one press", (apart) => {
    const pressed = footer(VISIT, { remounts });
    touch("Empezar visita", 0);
    touch("Terminar visita", apart, 40);
    expect(pressed).toEqual(["Empezar visita"]);
  });

  test("takes a second decision, also just after a dropped tap", () => {
    const pressed = footer(VISIT, { remounts });
    touch("Empezar visita", 0);
    touch("Terminar visita", 300);
    touch("Terminar visita", 200);
    expect(pressed).toEqual(VISIT);
  });

  test("obeys a screen reader at once", () => {
    const pressed = footer(VISIT, { remounts });
    touch("Empezar visita", 0);
    fireEvent.press(screen.getByLabelText("Terminar visita"), { nativeEvent: {}, timeStamp: now + 50 });
    expect(pressed).toEqual(VISIT);
  });
});

test("neighbours take quick taps even at their shared edge, but not a row that has slid under the finger", () => {
  const pressed = [];
  render(
    <>
      {["Faraón", "Zambra", "Duquesa"].map((name) => (
        <Button key={name} label={name} onPress={() => void pressed.push(name)} />
      ))}
    </>,
  );
  touch("Faraón", 0, 50, 0);
  touch("Zambra", 150, 62, 56);
  touch("Duquesa", 150, 54, 20);
  expect(pressed).toEqual(["Faraón", "Zambra"]);
});

test("a stepper counts every tap, except the second half of the one that brought it up", () => {
  const Dose = () => {
    const [dose, setDose] = useState(undefined);
    return dose ? (
      <Stepper label="Dosis" value={dose} onChange={setDose} />
    ) : (
      <Button label="Dar" onPress={() => setDose("1")} />
    );
  };
  render(<Dose />);
  touch("Dar", 0);
  for (const after of [200, 600, 120, 120]) touch("Dosis: más", after);
  expect(screen.getByDisplayValue("4")).toBeTruthy();
});
