import { act, fireEvent, screen } from "@testing-library/react-native";
import type { FakePhone } from "../../../../test/fakePhone";
import { renderApp } from "../../../../test/renderApp";
import { GALE } from "./narrationFixture";

/** Also lets the store updates that the press starts finish. */
export async function pressControl(role: "button" | "radio" | "switch", name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl("button", name);
}

/** Opens GALE on the Article screen. */
export async function openArticle(phone: FakePhone) {
  const app = await renderApp(phone);
  await pressButton("Not now");
  fireEvent.press(await screen.findByRole("link", { name: new RegExp(GALE.title) }));
  await screen.findByRole("tab", { name: "Original" });
  return app;
}

/** Starts the narration of GALE and opens the sheet. */
export async function openPlayerSheet(phone: FakePhone): Promise<void> {
  await openArticle(phone);
  await pressButton("Listen");
  await pressButton(/^Open player/);
  await screen.findByRole("tab", { name: "1×" });
}
