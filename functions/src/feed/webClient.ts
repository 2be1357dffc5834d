import axios from "axios";
import type { IncomingMessage } from "node:http";
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from "request-filtering-agent";
import type { WebClient } from "../adapters";

interface WebClientConfig {
  /** Starts with "Softspoken", the product token that robots.txt rules are matched against. */
  userAgent: string;
  /** IP addresses or CIDR ranges that are exempt from the refusal of private addresses. */
  allowedPrivateAddresses?: string[];
}

const MAX_REDIRECTS = 5;

export function createWebClient({
  userAgent,
  allowedPrivateAddresses = [],
}: WebClientConfig): WebClient {
  // The agents check the resolved address of each connection, which covers redirects and DNS names.
  const agentOptions = { allowIPAddressList: allowedPrivateAddresses };
  const client = axios.create({
    httpAgent: new RequestFilteringHttpAgent(agentOptions),
    httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
    // Through a proxy, the agents would see the proxy's address instead of the target's.
    proxy: false,
    maxRedirects: MAX_REDIRECTS,
    responseType: "arraybuffer",
    validateStatus: null,
    headers: { "User-Agent": userAgent, Accept: "*/*" },
  });

  return {
    fetchResource: async ({ url, maxBytes, signal, headers }) => {
      const { protocol } = new URL(url);
      if (protocol !== "http:" && protocol !== "https:") {
        throw new Error(`url must use http or https, received ${protocol}`);
      }
      const response = await client
        .get<Buffer>(url, { headers, signal, maxContentLength: maxBytes })
        .catch((error: Error) => {
          throw new Error(signal.aborted ? "request timed out" : error.message);
        });
      const { res } = response.request as { res: IncomingMessage & { responseUrl: string } };
      return {
        status: response.status,
        url: res.responseUrl,
        headers: Object.fromEntries(
          Object.entries(response.headers).map(([name, value]) => [name, String(value)]),
        ),
        bytes: response.data,
      };
    },
  };
}
