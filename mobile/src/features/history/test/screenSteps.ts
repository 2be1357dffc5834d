import { act, fireEvent, screen } from "@testing-library/react-native";

/** Waits until the button is enabled, presses it and flushes the resulting updates. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole("button", { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

export async function selectMood(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole("radio", { name }));
}
