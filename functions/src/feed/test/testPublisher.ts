import { Router, type RequestHandler } from "express";
import type { IncomingHttpHeaders } from "node:http";
import { onTestFinished } from "vitest";
import { listenOnLoopback } from "../../../../dev/standIns/listenOnLoopback";
import type { WebClient } from "../../adapters";
import type { FeedOptions } from "../options";
import { createWebClient } from "../webClient";
import { renderPage, renderRss, type ItemElements } from "./sampleMarkup";

/** No timeout fires by accident on a loaded machine. */
export const LONG_TIMEOUT_OPTIONS: Partial<FeedOptions> = {
  sourceTimeoutMs: 60_000,
  pageTimeoutMs: 60_000,
  extractionBudgetMs: 60_000,
  refreshLeaseMs: 180_000,
  refreshWaitTimeoutMs: 180_000,
};

export interface TestPublisher {
  url: string;
  setRoute(path: string, handler: RequestHandler): void;
  setFeed(path: string, items: ItemElements[]): void;
  setPage(path: string, html?: string): void;
  setStatus(path: string, status: number, headers?: Record<string, string>): void;
  /** Returns the headers of each request that `path` received. */
  getRequests(path: string): IncomingHttpHeaders[];
}

export function createLoopbackWebClient(): WebClient {
  return createWebClient({ userAgent: "Softspoken/test", allowedPrivateAddresses: ["127.0.0.1"] });
}

/** Starts a web server for the current test. A path without a route answers 404. */
export async function startTestPublisher(): Promise<TestPublisher> {
  const handlersByPath = new Map<string, RequestHandler>();
  const requests: { path: string; headers: IncomingHttpHeaders }[] = [];
  const router = Router().use((request, response, next) => {
    requests.push({ path: request.path, headers: request.headers });
    const handler = handlersByPath.get(request.path);
    return handler ? handler(request, response, next) : next();
  });
  const server = await listenOnLoopback([router]);
  onTestFinished(() => server.close());

  const setRoute = (path: string, handler: RequestHandler) =>
    void handlersByPath.set(path, handler);
  return {
    url: server.url,
    setRoute,
    setFeed: (path, items) =>
      setRoute(path, (_request, response) => response.type("xml").send(renderRss(items))),
    setPage: (path, html = renderPage()) =>
      setRoute(path, (_request, response) => response.send(html)),
    setStatus: (path, status, headers = {}) =>
      setRoute(path, (_request, response) =>
        response.status(status).set(headers).send("<html><body>Unavailable</body></html>"),
      ),
    getRequests: (path) =>
      requests.filter((request) => request.path === path).map((request) => request.headers),
  };
}
