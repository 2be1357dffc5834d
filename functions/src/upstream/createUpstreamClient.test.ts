import { Router } from "express";
import { expect, it, onTestFinished } from "vitest";
import { listenOnLoopback } from "../../../dev/standIns/listenOnLoopback";
import { createUpstreamClient } from "./createUpstreamClient";

async function createClient() {
  const router = Router()
    .post("/moved", (_request, response) => response.redirect(307, "/large"))
    .post("/large", (_request, response) => response.send("a".repeat(2000)));
  const server = await listenOnLoopback([router]);
  onTestFinished(() => server.close());
  return createUpstreamClient({ baseUrl: server.url, maxResponseBytes: 1000 });
}

it("does not follow a redirect", async () => {
  await expect((await createClient()).post("moved")).rejects.toThrow("status 307");
});

it("rejects a response over maxResponseBytes with upstream_failed", async () => {
  await expect((await createClient()).post("large")).rejects.toMatchObject({
    code: "upstream_failed",
  });
});
