import { gzipSync } from "node:zlib";
import { beforeEach, expect, test } from "vitest";
import {
  createLoopbackWebClient,
  startTestPublisher,
  type TestPublisher,
} from "./test/testPublisher";
import { createWebClient } from "./webClient";

let publisher: TestPublisher;

beforeEach(async () => {
  publisher = await startTestPublisher();
  publisher.setPage("/page", "Hello");
});

function fetchUrl(url: string, client = createLoopbackWebClient(), timeoutMs = 60_000) {
  return client.fetchResource({ url, maxBytes: 1000, signal: AbortSignal.timeout(timeoutMs) });
}

test("identifies itself in User-Agent", async () => {
  await fetchUrl(`${publisher.url}/page`);
  expect(publisher.getRequests("/page")[0]?.["user-agent"]).toBe("Softspoken/test");
});

test("follows a redirect and reports the final address", async () => {
  publisher.setStatus("/moved", 301, { Location: "/page" });
  expect(await fetchUrl(`${publisher.url}/moved`)).toMatchObject({
    status: 200,
    url: `${publisher.url}/page`,
    bytes: Buffer.from("Hello"),
  });
});

test("stops a redirect loop", async () => {
  publisher.setStatus("/loop", 302, { Location: "/loop" });
  await expect(fetchUrl(`${publisher.url}/loop`)).rejects.toThrow(/redirects/);
});

test.each(["127.0.0.1", "localhost"])("refuses the private host %s by default", async (host) => {
  const url = `${publisher.url.replace("127.0.0.1", host)}/page`;
  await expect(fetchUrl(url, createWebClient({ userAgent: "Softspoken" }))).rejects.toThrow(
    /private/,
  );
  expect(publisher.getRequests("/page")).toEqual([]);
});

test("refuses a redirect to a private address", async () => {
  // The same server, under a form of its address that the client's allow list does not contain.
  const privateUrl = publisher.url.replace("127.0.0.1", "[::ffff:127.0.0.1]");
  publisher.setStatus("/moved", 302, { Location: `${privateUrl}/page` });

  await expect(fetchUrl(`${publisher.url}/moved`)).rejects.toThrow(/private/);
});

test("refuses a link that is not HTTP", async () => {
  await expect(fetchUrl("data:text/plain,Hello")).rejects.toThrow("url must use http or https");
});

test("refuses a redirect to a link that is not HTTP", async () => {
  publisher.setStatus("/moved", 302, { Location: "data:text/plain,Hello" });
  await expect(fetchUrl(`${publisher.url}/moved`)).rejects.toThrow(/protocol/i);
});

test("applies maxBytes to the decompressed size", async () => {
  publisher.setRoute("/large", (_request, response) =>
    response.set("Content-Encoding", "gzip").end(gzipSync("a".repeat(100_000))),
  );
  await expect(fetchUrl(`${publisher.url}/large`)).rejects.toThrow(/maxContentLength/);
});

test("times out when the body never ends", async () => {
  publisher.setRoute("/endless", (_request, response) => response.write("a"));
  await expect(fetchUrl(`${publisher.url}/endless`, undefined, 100)).rejects.toThrow("timed out");
});
