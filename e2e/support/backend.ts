import type { Page, Route } from "@playwright/test";
import { ERROR_STATUSES, type ErrorCode } from "@softspoken/domain";
import axios from "axios";
import { randomUUID } from "node:crypto";

const STAND_INS_URL = "http://127.0.0.1:4010";

export function createEmailAddress(): string {
  return `sam.${randomUUID().slice(0, 6)}@example.test`;
}

export async function fetchLatestCode(email: string): Promise<string> {
  const { data } = await axios.get<{ code: string }>(`${STAND_INS_URL}/inbox/latest`, {
    params: { email },
  });
  return data.code;
}

export async function setStandInBehavior(
  name: "languageModel" | "speech" | "mail" | "weather",
  behavior: object,
): Promise<void> {
  await axios.post(`${STAND_INS_URL}/behavior/${name}`, behavior);
}

/** Replaces this page's calls to one function. Returns a function that restores them. */
export async function interceptFunction(
  page: Page,
  name: string,
  handleRoute: (route: Route) => unknown,
): Promise<() => Promise<void>> {
  const pattern = `**/us-central1/${name}`;
  await page.route(pattern, handleRoute);
  return () => page.unroute(pattern, handleRoute);
}

export function respondWithJson(json: unknown, status = 200): (route: Route) => Promise<void> {
  return (route) =>
    route.fulfill({ status, json, headers: { "Access-Control-Allow-Origin": "*" } });
}

export function respondWithError(code: ErrorCode): (route: Route) => Promise<void> {
  return respondWithJson({ error: { code, message: code } }, ERROR_STATUSES[code]);
}

export function dropConnection(route: Route): Promise<void> {
  return route.abort();
}

/** Leaves the request pending, to hold a loading state. */
export function holdRequest(): void {}
