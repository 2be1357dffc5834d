import { fireEvent, screen } from "@testing-library/react-native";
import { createFakePhone, createSignedInPhone, TEST_ACCOUNT } from "../../../test/fakePhone";
import { renderApp } from "../../../test/renderApp";

it("explains an unknown route", async () => {
  await renderApp(createFakePhone(), "/no-such-page");

  expect(await screen.findByText("There’s nothing here")).toBeOnTheScreen();
});

it("opens the app on retry after storage failed at launch", async () => {
  const phone = await createSignedInPhone();
  jest.spyOn(phone.storage, "getItem").mockRejectedValueOnce(new Error("I/O error"));
  await renderApp(phone, "/settings");

  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(
    await screen.findByLabelText("Patterns", { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it("reports unreadable stored data", async () => {
  const phone = await createSignedInPhone();
  phone.storage.items.set(`reader/${TEST_ACCOUNT.uid}/settings`, "{not JSON");

  await renderApp(phone);

  expect(await screen.findByText("Some saved data couldn’t be read")).toBeOnTheScreen();
});
