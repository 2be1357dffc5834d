import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createSignedInPhone, TEST_ACCOUNT, type FakePhone } from "../../../test/fakePhone";
import { createDeferred, createEntitlement } from "../../../test/fixtures";
import { renderApp } from "../../../test/renderApp";
import { ApiError } from "../../services/ApiError";
import { pressButton } from "../history/test/screenSteps";

function hasReaderData(phone: FakePhone): boolean {
  return [...phone.storage.items.keys()].some((key) => key.includes(TEST_ACCOUNT.uid));
}

async function startDeletion(deleteAccount?: FakePhone["handlers"][string]): Promise<FakePhone> {
  const phone = await createSignedInPhone();
  if (deleteAccount) phone.handlers.deleteAccount = deleteAccount;
  await renderApp(phone, "/settings");
  await pressButton("Delete all my data");
  await pressButton("Delete everything");
  return phone;
}

function rejectAsUnreachable(): never {
  throw new ApiError("unreachable", "deleteAccount sent no response");
}

describe("the plan card", () => {
  it("shows today's usage against the premium limit", async () => {
    const phone = await createSignedInPhone();
    phone.handlers.getEntitlement = () => ({
      data: createEntitlement({ tier: "premium", rewritesUsedToday: 12 }),
    });

    await renderApp(phone, "/settings");

    expect(await screen.findByLabelText("Rewrites today: 12 of 100")).toBeOnTheScreen();
  });

  it("shows no count before the server has responded", async () => {
    const phone = await createSignedInPhone();
    phone.setOnline(false);

    await renderApp(phone, "/settings");

    expect(await screen.findByLabelText("Rewrites today: not loaded yet")).toBeOnTheScreen();
  });

  it("refreshes when the tab regains focus", async () => {
    const phone = await createSignedInPhone();
    await renderApp(phone, "/settings");
    await screen.findByLabelText("Narrations: 0 of 3");
    fireEvent.press(screen.getByRole("tab", { name: "Patterns" }));
    phone.handlers.getEntitlement = () => ({ data: createEntitlement({ narrationsUsedToday: 2 }) });

    fireEvent.press(screen.getByRole("tab", { name: "Settings" }));

    expect(await screen.findByLabelText("Narrations: 2 of 3")).toBeOnTheScreen();
  });
});

it("applies the chosen theme to the system", async () => {
  const phone = await createSignedInPhone();
  const setColorScheme = jest.spyOn(phone.services.device, "setColorScheme");
  await renderApp(phone, "/settings");

  fireEvent.press(await screen.findByRole("tab", { name: "Dark" }));

  await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith("dark"));
});

it("turns background audio on", async () => {
  await renderApp(await createSignedInPhone(), "/settings");

  fireEvent.press(await screen.findByRole("switch", { name: "Background audio" }));

  expect(await screen.findByRole("switch", { checked: true })).toBeOnTheScreen();
});

it("links to the support sheet", async () => {
  await renderApp(await createSignedInPhone(), "/settings");

  await pressButton("Someone to talk to");

  expect(await screen.findByRole("button", { name: "Call 116 123" })).toBeOnTheScreen();
});

it("keeps the reader's data on sign-out", async () => {
  const phone = await createSignedInPhone();
  await renderApp(phone, "/settings");

  await pressButton("Sign out");
  await pressButton("Yes, sign out");

  await screen.findByRole("button", { name: "Email me a code" });
  expect(hasReaderData(phone)).toBe(true);
});

describe("Delete all my data", () => {
  it("sends no request before the confirmation", async () => {
    const phone = await createSignedInPhone();
    await renderApp(phone, "/settings");

    await pressButton("Delete all my data");
    await pressButton("Keep my data");

    expect(phone.getRequests("deleteAccount")).toEqual([]);
  });

  it("ignores a tap on the confirm button as the sheet opens", async () => {
    const phone = await createSignedInPhone();
    await renderApp(phone, "/settings");
    await pressButton("Delete all my data");

    await act(async () => fireEvent.press(screen.getByText("Delete everything")));

    expect(phone.getRequests("deleteAccount")).toEqual([]);
  });

  it("erases the phone once the server has confirmed", async () => {
    const phone = await startDeletion();

    await screen.findByText("Your account and data were deleted");
    expect(hasReaderData(phone)).toBe(false);
  });

  it("cannot be dismissed while the request is pending", async () => {
    await startDeletion(() => createDeferred<object>().promise);

    await pressButton("Close");

    expect(await screen.findByRole("button", { name: "Deleting your data" })).toBeOnTheScreen();
  });

  it("erases nothing when the server is unreachable", async () => {
    const phone = await startDeletion(rejectAsUnreachable);

    await screen.findByText("We couldn’t confirm the deletion");
    expect(hasReaderData(phone)).toBe(true);
  });

  it("finishes on a retry", async () => {
    await startDeletion(jest.fn().mockImplementationOnce(rejectAsUnreachable).mockReturnValue({}));

    await pressButton("Try again");

    expect(await screen.findByText("Your account and data were deleted")).toBeOnTheScreen();
  });

  it("erases only the phone on request after a failure", async () => {
    const phone = await startDeletion(rejectAsUnreachable);

    await pressButton("Erase this phone’s data only");

    await screen.findByText("Your data was erased from this phone");
    expect(hasReaderData(phone)).toBe(false);
  });
});
