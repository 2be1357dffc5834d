import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { expect, test } from "vitest";
import { startTestPublisher } from "../src/feed/test/testPublisher";

const SCRIPT_PATH = fileURLToPath(new URL("checkFeeds.ts", import.meta.url));

function runCheckFeeds(urls: [string, ...string[]]) {
  const args = ["--import", "tsx", SCRIPT_PATH, "--allow-address", "127.0.0.1", ...urls];
  return new Promise<{ exitCode: unknown; lines: string[] }>((resolve) => {
    execFile(process.execPath, args, (error, stdout) =>
      resolve({ exitCode: error?.code ?? 0, lines: stdout.trim().split("\n") }),
    );
  });
}

test("succeeds when every source has a recent item", async () => {
  const publisher = await startTestPublisher();
  publisher.setFeed("/feed", [{ pubDate: new Date().toUTCString() }]);

  expect(await runCheckFeeds([`${publisher.url}/feed`])).toEqual({
    exitCode: 0,
    lines: ["1 of 1 sources are healthy"],
  });
});

test("lists each dead or stale source with its reason and fails", async () => {
  const publisher = await startTestPublisher();
  const { url } = publisher;
  publisher.setFeed("/old", [{ pubDate: "Mon, 02 Mar 2020 08:00:00 GMT" }]);
  publisher.setFeed("/empty", []);

  expect(await runCheckFeeds([`${url}/missing`, `${url}/old`, `${url}/empty`])).toEqual({
    exitCode: 1,
    lines: [
      `dead\t${url}/missing\trequest returned status 404`,
      `stale\t${url}/old\tnewest item is dated 2020-03-02T08:00:00.000Z`,
      `dead\t${url}/empty\tfeed has no items`,
      "0 of 3 sources are healthy",
    ],
  });
});
