import type { Article, Settings } from "@softspoken/domain";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { createSignedInPhone, type FakePhone } from "../../../test/fakePhone";
import { createArticle } from "../../../test/fixtures";
import { renderApp } from "../../../test/renderApp";
import { ApiError } from "../../services/ApiError";
import { createWeather } from "../weather/test/createWeather";

const HARBOUR = createArticle({ id: "harbour", title: "Harbour reopens" });
const OTTERS = createArticle({ id: "otters", title: "Otters return" });

function serveArticles(phone: FakePhone, articles: Article[], isStale = false) {
  phone.handlers.feed = () => ({ data: { articles, isStale } });
}

async function openFeed(phone: FakePhone) {
  await renderApp(phone);
  fireEvent.press(await screen.findByRole("button", { name: "Not now" }));
}

async function openLoadedFeed(settings: Partial<Settings> = {}) {
  const phone = await createSignedInPhone(settings);
  serveArticles(phone, [HARBOUR]);
  phone.handlers.getWeather = () => ({ data: createWeather() });
  await openFeed(phone);
  await screen.findByText(HARBOUR.title);
  return phone;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole("button", { name }));
}

function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
}

function resumeAfter(phone: FakePhone, minutes: number) {
  act(() => phone.setForeground(false));
  jest.setSystemTime(Date.now() + minutes * 60_000);
  act(() => phone.setForeground(true));
}

describe("a card", () => {
  it("speaks its emotional label in words", async () => {
    await openLoadedFeed();

    expect(
      screen.getByLabelText("Intensity 5 out of 10, serious tone, mental load 3 out of 10"),
    ).toBeOnTheScreen();
  });

  it("is marked as read after its story was opened", async () => {
    await openLoadedFeed();

    fireEvent.press(screen.getByRole("link", { name: /^Harbour reopens/ }));
    fireEvent.press(await screen.findByRole("button", { name: "Back" }));

    expect(await screen.findByRole("link", { name: /^Read\. Harbour reopens/ })).toBeOnTheScreen();
  });
});

describe("the tabs", () => {
  function setHeaderHeight(height: number) {
    fireEvent(screen.getByRole("heading", { name: /^Good/ }), "layout", {
      nativeEvent: { layout: { height } },
    });
  }

  function scrollFeed(offset: number) {
    fireEvent.scroll(screen.getByTestId("feed-list"), {
      nativeEvent: {
        contentOffset: { x: 0, y: offset },
        contentSize: { width: 390, height: 2000 },
        layoutMeasurement: { width: 390, height: 700 },
      },
    });
  }

  beforeEach(async () => {
    await openLoadedFeed();
    setHeaderHeight(160);
  });

  it("are pinned once the header has scrolled away", () => {
    scrollFeed(160);

    expect(screen.getByTestId("pinned-tabs")).toBeOnTheScreen();
  });

  it("are unpinned when the header grows back into view", () => {
    scrollFeed(170);

    setHeaderHeight(220);

    expect(screen.queryByTestId("pinned-tabs")).toBeNull();
  });

  it("are not pinned by the zero height of a hidden screen", () => {
    setHeaderHeight(0);

    scrollFeed(100);

    expect(screen.queryByTestId("pinned-tabs")).toBeNull();
  });
});

describe("refreshing", () => {
  it("loads new stories on a pull", async () => {
    serveArticles(await openLoadedFeed(), [OTTERS]);

    pullToRefresh();

    expect(await screen.findByText(OTTERS.title)).toBeOnTheScreen();
  });

  it("says when a check finds no new stories", async () => {
    await openLoadedFeed();

    pressButton("Check for new stories");

    expect(await screen.findByText("No new stories just now.")).toBeOnTheScreen();
  });

  it("withholds stories that arrive during reading until they are requested", async () => {
    const phone = await openLoadedFeed();
    fireEvent(screen.getByTestId("feed-list"), "touchStart");
    serveArticles(phone, [OTTERS, HARBOUR]);

    resumeAfter(phone, 11);
    await screen.findByRole("button", { name: "Show new stories" });
    expect(screen.queryByText(OTTERS.title)).toBeNull();

    pressButton("Show new stories");
    expect(await screen.findByText(OTTERS.title)).toBeOnTheScreen();
  });

  it("keeps an open article that the new response omits", async () => {
    const phone = await openLoadedFeed();
    fireEvent.press(screen.getByRole("link", { name: /^Harbour reopens/ }));
    await screen.findByRole("tab", { name: "Original" });
    serveArticles(phone, [OTTERS]);

    resumeAfter(phone, 11);
    await screen.findByText(OTTERS.title, { includeHiddenElements: true });

    expect(screen.getByText(HARBOUR.title)).toBeOnTheScreen();
  });
});

describe("failures", () => {
  it("keeps the cached stories under the busy message", async () => {
    const phone = await openLoadedFeed();
    phone.handlers.feed = () => Promise.reject(new ApiError("rate_limited", "busy"));

    pullToRefresh();

    expect(await screen.findByText("Busy, try in a minute.")).toBeOnTheScreen();
    expect(screen.getByText(HARBOUR.title)).toBeOnTheScreen();
  });

  it("loads on retry after the first request failed", async () => {
    const phone = await createSignedInPhone();
    phone.handlers.feed = () => Promise.reject(new ApiError("upstream_failed", "no sources"));
    await openFeed(phone);
    await screen.findByText("Your stories didn’t load");
    serveArticles(phone, [HARBOUR]);

    pressButton("Try again");

    expect(await screen.findByText(HARBOUR.title)).toBeOnTheScreen();
  });

  it("says when the server's stories are stale", async () => {
    serveArticles(await openLoadedFeed(), [HARBOUR], true);

    pullToRefresh();

    expect(await screen.findByText(/stories may be out of date/)).toBeOnTheScreen();
  });
});

describe("muted words", () => {
  it("hides a matching story and counts it", async () => {
    serveArticles(await openLoadedFeed({ mutedWords: ["otters"] }), [OTTERS, HARBOUR]);

    pullToRefresh();

    expect(await screen.findByText("1 story is hidden by your muted words.")).toBeOnTheScreen();
    expect(screen.queryByText(OTTERS.title)).toBeNull();
  });

  it("leads to the editor when every story is muted", async () => {
    const phone = await createSignedInPhone({ mutedWords: ["harbour"] });
    serveArticles(phone, [HARBOUR]);
    await openFeed(phone);

    fireEvent.press(await screen.findByRole("button", { name: "Edit muted words" }));

    expect(await screen.findByRole("heading", { name: "Muted words" })).toBeOnTheScreen();
  });
});

describe("weather", () => {
  it("links to its provider", async () => {
    const phone = await openLoadedFeed({ regionCode: "GB-LDS" });

    fireEvent.press(await screen.findByRole("link", { name: /Weather data by Open-Meteo/ }));

    expect(phone.openedUrls).toEqual(["https://open-meteo.com/"]);
  });

  it("disappears once it is over 3 hours old while offline", async () => {
    const phone = await openLoadedFeed({ regionCode: "GB-LDS" });
    act(() => phone.setOnline(false));
    await screen.findByLabelText(/^9° Partly cloudy, Leeds/);

    resumeAfter(phone, 181);

    expect(screen.queryByText(/Partly cloudy/)).toBeNull();
  });
});
