import { fireEvent, screen } from "@testing-library/react-native";
import { createSignedInPhone } from "../../../test/fakePhone";
import { openTestSession } from "../../../test/openTestSession";
import { renderApp } from "../../../test/renderApp";

async function openSetup(initialUrl?: string) {
  const phone = await createSignedInPhone({ onboardedAt: null, interests: [] });
  await renderApp(phone, initialUrl);
  await screen.findByText("What do you want to keep up with?");
  return phone;
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole("button", { name }));
const toggleInterest = (name: string) => fireEvent.press(screen.getByRole("checkbox", { name }));
const showStep = (name: string) => fireEvent.press(screen.getByRole("tab", { name }));

it("opens in place of the tabs, with Next disabled", async () => {
  await openSetup("/patterns");
  expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
});

it("disables Finish while no interest is chosen", async () => {
  await openSetup();
  showStep("Step 3: Narrator");
  expect(screen.getByRole("button", { name: "Finish" })).toBeDisabled();
});

it("refuses a ninth interest", async () => {
  await openSetup();
  [
    "World",
    "Politics",
    "Business",
    "Technology",
    "Science",
    "Health",
    "Culture",
    "Sport",
    "Food",
  ].forEach(toggleInterest);
  expect(screen.getByRole("checkbox", { name: "Food" })).not.toBeChecked();
  expect(screen.getByText("8 of 8 chosen")).toBeOnTheScreen();
});

it("proposes a detected region without choosing it", async () => {
  const phone = await openSetup();
  phone.locale.timeZone = "Africa/Nairobi";
  showStep("Step 2: Region");
  pressButton("Suggest from my phone’s settings");
  expect(screen.getByLabelText("Suggested for your phone")).toHaveTextContent(/Kenya/);
  expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
});

it("saves the choices and opens the check-in", async () => {
  const phone = await openSetup();
  toggleInterest("Science");
  pressButton("Next");
  fireEvent.changeText(screen.getByLabelText("Search regions"), "québec");
  fireEvent.press(screen.getByRole("radio", { name: "Quebec, Canada" }));
  pressButton("Next");
  pressButton("Finish");

  await screen.findByRole("button", { name: "Save and read" });
  const { values } = (await openTestSession(phone)).settings.getState();
  expect(values).toMatchObject({
    interests: ["science"],
    regionCode: "CA-QC",
    onboardedAt: expect.any(String),
  });
});
