import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, View } from "react-native";
import { KeyboardAvoider } from "./KeyboardAvoider";

const WINDOW_HEIGHT = 800;
const SYSTEM_BARS_HEIGHT = 72;

async function renderAvoider(bottomInset: number) {
  render(
    <KeyboardAvoider bottomInset={bottomInset}>
      <View />
    </KeyboardAvoider>,
  );
  const layout = { x: 0, y: 0, width: 390, height: WINDOW_HEIGHT };
  await act(async () =>
    fireEvent(screen.getByTestId("keyboard-avoider"), "layout", {
      persist: () => undefined,
      nativeEvent: { layout },
    }),
  );
}

/** KeyboardAvoidingView listens to the "Will" event on iOS and to the "Did" event on Android. */
async function emitKeyboardEvents(change: "Show" | "Hide", screenY: number, height: number) {
  await act(async () => {
    DeviceEventEmitter.emit(`keyboardWill${change}`, { endCoordinates: { screenY, height } });
    DeviceEventEmitter.emit(`keyboardDid${change}`, { endCoordinates: { screenY, height } });
  });
}

it("pads by the keyboard's height less the bottom inset", async () => {
  await renderAvoider(34);

  await emitKeyboardEvents("Show", WINDOW_HEIGHT - 300, 300);

  expect(screen.getByTestId("keyboard-avoider")).toHaveStyle({ paddingBottom: 266 });
});

it("leaves no padding after a hide event that omits the system bars", async () => {
  await renderAvoider(0);
  await emitKeyboardEvents("Show", WINDOW_HEIGHT - 300, 300);

  await emitKeyboardEvents("Hide", WINDOW_HEIGHT - SYSTEM_BARS_HEIGHT, 0);

  expect(screen.getByTestId("keyboard-avoider")).toHaveStyle({ paddingBottom: 0 });
});
