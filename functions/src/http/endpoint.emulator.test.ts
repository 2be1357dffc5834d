import axios, { type AxiosRequestConfig } from "axios";
import { json, Router } from "express";
import type { Request } from "firebase-functions/https";
import { beforeEach, describe, expect, it, onTestFinished, vi } from "vitest";
import { z } from "zod";
import { listenOnLoopback } from "../../../dev/standIns/listenOnLoopback";
import { captureLogs } from "../../test/captureLogs";
import { createTestContext, createTestReader, type TestReader } from "../../test/testServer";
import { createReaderEndpoint } from "./endpoint";
import { HttpError } from "./HttpError";
import { BinaryResponse } from "./types";

const context = createTestContext();
const handle = vi.fn<() => Promise<object>>();
let reader: TestReader;
let url: string;

beforeEach(async () => {
  handle.mockReset().mockResolvedValue({ isDone: true });
  reader = await createTestReader();
  const schema = z.object({ mood: z.string().trim() });
  const handleRequest = createReaderEndpoint(context, { schema, maxBodyBytes: 100, handle });
  const router = Router()
    .use(json({ verify: (request, _response, rawBody) => Object.assign(request, { rawBody }) }))
    .use((request, response) => handleRequest(request as Request, response));
  const server = await listenOnLoopback([router]);
  onTestFinished(() => server.close());
  url = server.url;
});

function sendRequest(config: AxiosRequestConfig = {}) {
  return axios.request({
    url,
    method: "POST",
    data: { mood: " scattered " },
    validateStatus: null,
    ...config,
    headers: { Authorization: `Bearer ${reader.idToken}`, ...config.headers },
  });
}

describe("requests", () => {
  it("passes the parsed body, the uid and the time zone to the handler", async () => {
    await sendRequest({ headers: { "X-Time-Zone": "GMT+1" } });
    expect(handle).toHaveBeenCalledWith(
      context,
      { mood: "scattered" },
      { uid: reader.uid, timeZone: "Etc/GMT-1" },
    );
  });

  it.each<[string, AxiosRequestConfig, number]>([
    ["a GET request", { method: "GET" }, 405],
    ["a missing token", { headers: { Authorization: null } }, 401],
    ["a missing body", { data: undefined }, 400],
    ["a body above maxBodyBytes", { data: { mood: "é".repeat(50) } }, 413],
  ])("refuses %s before the handler runs", async (_description, config, expectedStatus) => {
    expect((await sendRequest(config)).status).toBe(expectedStatus);
    expect(handle).not.toHaveBeenCalled();
  });

  it("names the invalid field", async () => {
    expect((await sendRequest({ data: { mood: 5 } })).data).toEqual({
      error: { code: "invalid_request", message: expect.stringMatching(/^mood: /) },
    });
  });

  it("returns 502 when Firebase Auth is unreachable", async () => {
    captureLogs();
    const error = Object.assign(new Error("socket hang up"), { code: "app/network-error" });
    vi.spyOn(context.getAuth(), "verifyIdToken").mockRejectedValueOnce(error);
    expect((await sendRequest()).status).toBe(502);
  });
});

describe("results", () => {
  const largeResult = { text: "news ".repeat(500) };

  it("sends uncacheable JSON", async () => {
    const { data, headers } = await sendRequest();
    expect([data, headers["cache-control"]]).toEqual([{ isDone: true }, "no-store"]);
  });

  it.each([
    ["gzip", "gzip"],
    ["identity", undefined],
  ])("encodes a large result for Accept-Encoding %s", async (encoding, expectedEncoding) => {
    handle.mockResolvedValue(largeResult);
    const response = await sendRequest({
      decompress: false,
      headers: { "Accept-Encoding": encoding },
    });
    expect(response.headers["content-encoding"]).toBe(expectedEncoding);
  });

  it("sends a compressed result that decodes to the original", async () => {
    handle.mockResolvedValue(largeResult);
    expect((await sendRequest()).data).toEqual(largeResult);
  });

  it("sends a BinaryResponse as bytes with its headers", async () => {
    const bytes = Buffer.from([0xff, 0xfb, 0x00]);
    handle.mockResolvedValue(new BinaryResponse(bytes, "audio/mpeg", { "X-Duration-Sec": "2" }));
    expect(await sendRequest({ responseType: "arraybuffer" })).toMatchObject({
      data: bytes,
      headers: { "content-type": "audio/mpeg", "x-duration-sec": "2" },
    });
  });
});

describe("errors", () => {
  it("sends an HttpError with its status and Retry-After", async () => {
    handle.mockRejectedValue(new HttpError("rate_limited", "busy", { retryAfterSeconds: 7 }));
    expect(await sendRequest()).toMatchObject({
      status: 429,
      headers: { "retry-after": "7" },
      data: { error: { code: "rate_limited", message: "busy" } },
    });
  });

  it("hides an unhandled error from the client", async () => {
    captureLogs();
    handle.mockRejectedValue(new Error("connection string"));
    expect(await sendRequest()).toMatchObject({
      status: 500,
      data: { error: { code: "internal", message: "Internal server error" } },
    });
  });

  it("logs an unhandled error without the request's data", async () => {
    const getLogText = captureLogs();
    const config = { headers: { Authorization: reader.idToken }, data: "scattered" };
    handle.mockRejectedValue(Object.assign(new RangeError("mood scattered failed"), { config }));
    await sendRequest();
    expect(getLogText()).toContain("RangeError");
    expect(getLogText()).not.toContain("scattered");
    expect(getLogText()).not.toContain(reader.idToken);
  });
});
