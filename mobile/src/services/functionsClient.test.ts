import { Router, type RequestHandler } from "express";
import { expect, it, onTestFinished } from "vitest";
import { listenOnLoopback } from "../../../dev/standIns/listenOnLoopback";
import { createFunctionsClient } from "./functionsClient";

const REQUEST = { name: "rewrite", body: {} };

async function startClient(handleRequest: RequestHandler) {
  const server = await listenOnLoopback([Router().post("/rewrite", handleRequest)]);
  onTestFinished(() => server.close());
  return createFunctionsClient(server.url, () => "Asia/Kolkata");
}

it("sends the ID token and the time zone", async () => {
  const client = await startClient((request, response) => void response.json(request.headers));
  const { data } = await client.callFunction({ ...REQUEST, idToken: "abc" });
  expect(data).toMatchObject({ authorization: "Bearer abc", "x-time-zone": "Asia/Kolkata" });
});

it.each(["json", "arraybuffer"] as const)(
  "reads the error of a %s request",
  async (responseType) => {
    const error = { code: "code_incorrect", message: "code does not match", attemptsLeft: 4 };
    const client = await startClient(
      (_request, response) => void response.status(400).json({ error }),
    );
    await expect(client.callFunction({ ...REQUEST, responseType })).rejects.toMatchObject({
      code: "code_incorrect",
      details: { attemptsLeft: 4 },
    });
  },
);

it.each([
  [429, "rate_limited"],
  [503, "rate_limited"],
  [504, "timeout"],
  [401, "internal"],
  [402, "internal"],
])("maps a gateway's status %i to %s", async (status, code) => {
  const client = await startClient(
    (_request, response) => void response.status(status).send("<html>"),
  );
  await expect(client.callFunction(REQUEST)).rejects.toMatchObject({ code });
});

it("reports a dropped connection as unreachable", async () => {
  const client = await startClient((request) => void request.socket.destroy());
  await expect(client.callFunction(REQUEST)).rejects.toMatchObject({ code: "unreachable" });
});
