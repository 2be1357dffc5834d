import { AxiosError, AxiosHeaders } from "axios";
import { inspect } from "node:util";
import { describe, expect, it } from "vitest";
import { HttpError } from "../http/HttpError";
import { toUpstreamError } from "./toUpstreamError";

function createAxiosError(status: number, headers: Record<string, string> = {}) {
  const config = {
    headers: new AxiosHeaders({ Authorization: "secret key" }),
    data: "secret text",
  };
  const response = { status, statusText: "", headers, config, data: "secret echo" };
  return new AxiosError("secret message", undefined, config, undefined, response);
}

describe("toUpstreamError", () => {
  it.each([429, 503])("maps status %i to rate_limited with its Retry-After", (status) => {
    expect(toUpstreamError(createAxiosError(status, { "retry-after": "7" }))).toMatchObject({
      code: "rate_limited",
      details: { retryAfterSeconds: 7 },
    });
  });

  it.each(["", "-1", "soon"])("uses 60 seconds for the Retry-After value %j", (value) => {
    const { details } = toUpstreamError(createAxiosError(429, { "retry-after": value }));
    expect(details.retryAfterSeconds).toBe(60);
  });

  it.each([400, 401, 402, 500])("maps status %i to upstream_failed", (status) => {
    expect(toUpstreamError(createAxiosError(status)).code).toBe("upstream_failed");
  });

  it("maps an error without a response to upstream_failed", () => {
    expect(toUpstreamError(new AxiosError("socket hang up")).code).toBe("upstream_failed");
  });

  it("names the code of a connection error", () => {
    const error = new AxiosError("getaddrinfo failed", "ENOTFOUND");
    expect(toUpstreamError(error).message).toBe("upstream request failed (ENOTFOUND)");
  });

  it("returns an HttpError unchanged", () => {
    const error = new HttpError("timeout", "deadline exceeded");
    expect(toUpstreamError(error)).toBe(error);
  });

  it.each([createAxiosError(500), new Error("secret text")])("copies no request data", (error) => {
    expect(inspect(toUpstreamError(error), { depth: null })).not.toContain("secret");
  });
});
