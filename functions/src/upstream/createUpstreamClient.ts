import axios, { type AxiosInstance } from "axios";
import { toUpstreamError } from "./toUpstreamError";

interface UpstreamConfig {
  baseUrl: string;
  bearerToken?: string;
  maxResponseBytes: number;
}

/** Returns a client of a service that the operator configured. It rejects only with an HttpError. */
export function createUpstreamClient({
  baseUrl,
  bearerToken,
  maxResponseBytes,
}: UpstreamConfig): AxiosInstance {
  const client = axios.create({
    baseURL: baseUrl,
    headers: bearerToken ? { Authorization: `Bearer ${bearerToken}` } : {},
    maxContentLength: maxResponseBytes,
    // A redirect would send the reader's text to an address that the operator did not configure.
    maxRedirects: 0,
  });
  client.interceptors.response.use(null, (error) => Promise.reject(toUpstreamError(error)));
  return client;
}
