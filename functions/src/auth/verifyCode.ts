import type { ServerContext } from "../context";
import { runContendedTransaction } from "../firestore/runContendedTransaction";
import { HttpError } from "../http/HttpError";
import {
  countRequest,
  refundRequest,
  type CountedRequest,
  type RateLimit,
} from "../rateLimits/slidingWindow";
import { findOrCreateUid } from "./accounts";
import { getCodeReference, isMatchingCode, readCode, type StoredCode } from "./signInCodes";
import { getSignInLimits } from "./signInLimits";

interface Attempt {
  storedCode: StoredCode;
  attemptsLeft: number;
  request: CountedRequest;
}

/** Exchanges a correct code for a Firebase custom token. */
export async function verifyCode(
  context: ServerContext,
  { email, code }: { email: string; code: string },
  clientIp: string,
): Promise<{ token: string }> {
  const { failures } = getSignInLimits(context, email, clientIp);
  const { storedCode, attemptsLeft, request } = await countAttempt(context, email, failures);
  if (!isMatchingCode(context, storedCode, email, code)) {
    throw attemptsLeft > 0
      ? new HttpError("code_incorrect", "code is incorrect", { attemptsLeft })
      : createExhaustedError();
  }
  await refundRequest(context, failures, request);
  // The token is signed first, so that a signing failure leaves the code valid for a retry.
  const token = await context.getAuth().createCustomToken(await findOrCreateUid(context, email));
  await consumeCode(context, email, storedCode);
  return { token };
}

/**
 * Commits the attempt as a failure before the code is compared. A comparison inside the
 * transaction would also run in aborted transactions, which count nothing.
 */
function countAttempt(
  context: ServerContext,
  email: string,
  failureLimits: RateLimit[],
): Promise<Attempt> {
  return runContendedTransaction(context, async (transaction) => {
    const storedCode = await readCode(context, transaction, email);
    if (!storedCode) throw createExpiredError();
    const attemptCount = storedCode.attemptCount + 1;
    const attemptsLeft = context.options.auth.maxAttemptsPerCode - attemptCount;
    if (attemptsLeft < 0) throw createExhaustedError();
    const request = await countRequest(context, transaction, failureLimits);
    transaction.update(getCodeReference(context, email), { attemptCount });
    return { storedCode, attemptsLeft, request };
  });
}

/** Deletes the code, or throws when a concurrent request has used or replaced it. */
function consumeCode(context: ServerContext, email: string, expected: StoredCode): Promise<void> {
  return runContendedTransaction(context, async (transaction) => {
    const storedCode = await readCode(context, transaction, email);
    if (storedCode?.codeHmac !== expected.codeHmac) throw createExpiredError();
    transaction.delete(getCodeReference(context, email));
  });
}

function createExpiredError(): HttpError {
  return new HttpError("code_expired", "email has no valid code; request a new one");
}

function createExhaustedError(): HttpError {
  return new HttpError("code_exhausted", "code has no attempts left; request a new one");
}
