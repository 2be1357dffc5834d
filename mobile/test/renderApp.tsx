import { waitFor } from "@testing-library/react-native";
import { renderRouter, screen } from "expo-router/testing-library";
import path from "node:path";
import type { ReactNode } from "react";
import { ServicesContext } from "../src/services/ServicesContext";
import type { FakePhone } from "./fakePhone";

/** Renders the real routes on `phone` and waits for the splash screen to close. Timers are fake. */
export async function renderApp(phone: FakePhone, initialUrl = "/") {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={phone.services}>{children}</ServicesContext>
  );
  const app = renderRouter(path.join(__dirname, "../src/app"), { initialUrl, wrapper });
  // Asserting on the count keeps a failed poll from formatting the whole element tree.
  await waitFor(() => expect(screen.queryAllByLabelText("Softspoken is opening").length).toBe(0));
  return app;
}
