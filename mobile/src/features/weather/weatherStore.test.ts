import { expect, it } from "vitest";
import { createSignedInPhone, type FakePhone } from "../../../test/fakePhone";
import { createDeferred } from "../../../test/fixtures";
import { openTestSession } from "../../../test/openTestSession";
import { createWeather } from "./test/createWeather";

async function openWeatherStore(phone: FakePhone) {
  return (await openTestSession(phone)).feed.getState().weather;
}

it("keeps the last weather through a restart and a failed request", async () => {
  const phone = await createSignedInPhone();
  const weather = createWeather();
  phone.handlers.getWeather = () => ({ data: weather });
  await (await openWeatherStore(phone)).getState().loadWeather("GB-LDS");
  phone.setOnline(false);

  const store = await openWeatherStore(phone);
  await store.getState().loadWeather("GB-LDS");

  expect(store.getState().current).toEqual(weather);
});

it("discards a previous region's response that arrives last", async () => {
  const phone = await createSignedInPhone();
  const slowResponse = createDeferred<{ data: unknown }>();
  phone.handlers.getWeather = ({ body }) =>
    JSON.stringify(body).includes("GB-LDS")
      ? slowResponse.promise
      : { data: createWeather({ regionCode: "GB-LND" }) };
  const store = await openWeatherStore(phone);
  const earlierLoad = store.getState().loadWeather("GB-LDS");
  await store.getState().loadWeather("GB-LND");

  slowResponse.resolve({ data: createWeather() });
  await earlierLoad;

  expect(store.getState().current?.regionCode).toBe("GB-LND");
});
