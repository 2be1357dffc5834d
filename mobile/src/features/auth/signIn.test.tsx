import { act, fireEvent, screen } from "@testing-library/react-native";
import { createFakePhone, createSignedInPhone, type FakePhone } from "../../../test/fakePhone";
import { renderApp } from "../../../test/renderApp";
import { ApiError } from "../../services/ApiError";

function submitEmail(email: string) {
  fireEvent.changeText(screen.getByLabelText("Email address"), email);
  fireEvent.press(screen.getByRole("button", { name: "Email me a code" }));
}

async function openCodeScreen(phone: FakePhone) {
  await renderApp(phone);
  submitEmail("sam@example.test");
  await screen.findByLabelText("Sign-in code");
}

function enterCode(text: string) {
  fireEvent.changeText(screen.getByLabelText("Sign-in code"), text);
}

it("explains an invalid address without calling the server", async () => {
  const phone = createFakePhone();
  await renderApp(phone);
  submitEmail("sam@example");
  expect(screen.getByText("Enter an email address like name@example.com.")).toBeOnTheScreen();
  expect(phone.getRequests("requestCode")).toEqual([]);
});

it("keeps the address for a retry when the server is unreachable", async () => {
  const phone = createFakePhone();
  phone.setOnline(false);
  await renderApp(phone);
  submitEmail(" Sam@Example.test ");
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  phone.setOnline(true);
  fireEvent.press(retryButton);
  expect(await screen.findByText("sam@example.test")).toBeOnTheScreen();
});

it("submits a pasted code and opens Setup", async () => {
  const phone = createFakePhone();
  await openCodeScreen(phone);
  enterCode("481-907");
  expect(await screen.findByText("What do you want to keep up with?")).toBeOnTheScreen();
  expect(phone.getRequests("verifyCode").map((request) => request.body)).toEqual([
    { email: "sam@example.test", code: "481907" },
  ]);
});

it("offers the code field to one-time-code autofill", async () => {
  await openCodeScreen(createFakePhone());
  expect(screen.getByLabelText("Sign-in code")).toHaveProp("textContentType", "oneTimeCode");
});

it.each([
  [new ApiError("code_incorrect", "", { attemptsLeft: 1 }), "That code isn’t right. 1 try left."],
  [new ApiError("code_expired", ""), "That code has expired. Send a new one to carry on."],
  [new ApiError("code_exhausted", ""), "That code has had too many tries. Send a new one."],
  [new ApiError("rate_limited", ""), "Busy, try in a minute."],
])("shows error %# beside the code", async (error, expectedMessage) => {
  const phone = createFakePhone();
  phone.handlers.verifyCode = () => Promise.reject(error);
  await openCodeScreen(phone);
  enterCode("481907");
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it("keeps the code for a retry when the server is unreachable", async () => {
  const phone = createFakePhone();
  await openCodeScreen(phone);
  phone.setOnline(false);
  enterCode("481907");
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  phone.setOnline(true);
  fireEvent.press(retryButton);
  expect(await screen.findByText("What do you want to keep up with?")).toBeOnTheScreen();
});

it("sends a new code after the countdown", async () => {
  const phone = createFakePhone();
  await openCodeScreen(phone);
  expect(screen.getByText(/Send a new code in 0:(29|30)/)).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(31_000));
  fireEvent.press(screen.getByRole("button", { name: "Send a new code" }));
  await screen.findByText(/Send a new code in/);
  expect(phone.getRequests("requestCode")).toHaveLength(2);
});

it("returns to the typed address to change it", async () => {
  await openCodeScreen(createFakePhone());
  fireEvent.press(screen.getByRole("button", { name: "Change address" }));
  expect(await screen.findByLabelText("Email address")).toHaveDisplayValue("sam@example.test");
});

it("sends a signed-out deep link to Welcome", async () => {
  await renderApp(createFakePhone(), "/patterns");
  expect(await screen.findByLabelText("Email address")).toBeOnTheScreen();
});

it("returns to Welcome when the sign-in is revoked", async () => {
  const phone = await createSignedInPhone();
  await renderApp(phone);
  act(() => phone.setSignedInUid(null));
  expect(await screen.findByText("Your history is still on this phone.")).toBeOnTheScreen();
});
