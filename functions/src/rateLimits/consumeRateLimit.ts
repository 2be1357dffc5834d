import type { ServerContext } from "../context";
import { runContendedTransaction } from "./runContendedTransaction";
import { countRequest, type RateLimit } from "./slidingWindow";

/** Counts one request, or throws `rate_limited` with `retryAfterSeconds` and counts nothing. */
export async function consumeRateLimit(context: ServerContext, limit: RateLimit): Promise<void> {
  await runContendedTransaction(context, (transaction) =>
    countRequest(context, transaction, [limit]),
  );
}
