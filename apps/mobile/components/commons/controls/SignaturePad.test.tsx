import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { useScrollLock } from "@/context/scrollLock";
import { SignaturePad } from "./SignaturePad";

// The real library runs, down to its web view.
const mockInjected = [];
jest.mock("react-native-webview", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  return {
    WebView: function WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ injectJavaScript: (script) => mockInjected.push(script) }));
      return <View testID="page" {...props} />;
    },
  };
});

const post = (data) => act(() => screen.getByTestId("page").props.onMessage({ nativeEvent: { data } }));

test("a finished stroke is fetched from the page and reported as plain numbers, and can be cleared", () => {
  const reported = [];
  const Form = () => {
    const [value, setValue] = useState([]);
    reported.push(value);
    return <SignaturePad value={value} onChange={setValue} />;
  };
  render(<Form />);
  fireEvent(screen.getByTestId("page"), "touchStart");
  expect(useScrollLock.getState()).toBe(true);
  fireEvent(screen.getByTestId("page"), "touchEnd");
  expect(useScrollLock.getState()).toBe(false);
  post("END");
  expect(mockInjected.at(-1)).toBe("getData();true;");
  post(
    JSON.stringify([
      {
        color: "#000",
        points: [
          { x: 10.4, y: 20, time: 1 },
          { x: 200, y: 90.6, time: 2 },
        ],
      },
    ]),
  );
  expect(reported.at(-1)).toEqual([[10, 20, 200, 91]]);
  fireEvent.press(screen.getByRole("button"));
  expect(reported.at(-1)).toEqual([]);
});
