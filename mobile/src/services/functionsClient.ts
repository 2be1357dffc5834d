import {
  ERROR_STATUSES,
  errorResponseSchema,
  TIME_ZONE_HEADER,
  type ErrorCode,
} from "@softspoken/domain";
import axios, { type AxiosResponse } from "axios";
import { ApiError } from "./ApiError";
import type { FunctionsClient } from "./types";

/** The server's 30-second deadline, plus a cold start and the download of a narration. */
const REQUEST_TIMEOUT_MS = 60_000;

export function createFunctionsClient(
  baseUrl: string,
  getTimeZone: () => string | null,
): FunctionsClient {
  return {
    async callFunction({ name, body, idToken, responseType = "json" }) {
      const response = await axios
        .post<unknown>(name, body, {
          baseURL: baseUrl,
          responseType,
          timeout: REQUEST_TIMEOUT_MS,
          transitional: { clarifyTimeoutError: true },
          validateStatus: null,
          headers: {
            Authorization: idToken && `Bearer ${idToken}`,
            [TIME_ZONE_HEADER]: getTimeZone(),
          },
        })
        .catch((error: unknown) => {
          const hasTimedOut = axios.isAxiosError(error) && error.code === "ETIMEDOUT";
          throw new ApiError(hasTimedOut ? "timeout" : "unreachable", `${name} sent no response`);
        });
      if (response.status !== 200) throw toApiError(name, response);
      return { data: response.data, headers: response.headers };
    },
  };
}

function toApiError(name: string, response: AxiosResponse<unknown>): ApiError {
  const error = errorResponseSchema.safeParse(decodeErrorBody(response.data)).data?.error;
  const retryAfterSeconds = Number(response.headers["retry-after"]) || undefined;
  const code = error && isErrorCode(error.code) ? error.code : getGatewayErrorCode(response.status);
  return new ApiError(code, error?.message ?? `${name} responded with status ${response.status}`, {
    attemptsLeft: error?.attemptsLeft,
    retryAfterSeconds,
  });
}

/** A request for bytes receives its JSON error as bytes too. */
function decodeErrorBody(data: unknown): unknown {
  if (!(data instanceof ArrayBuffer || data instanceof Uint8Array)) return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return null;
  }
}

function isErrorCode(code: string): code is ErrorCode {
  return code in ERROR_STATUSES;
}

/** Classifies a response that the hosting platform sent before our function ran. */
function getGatewayErrorCode(status: number): ErrorCode {
  if (status === 429 || status === 503) return "rate_limited";
  return status === 504 ? "timeout" : "internal";
}
