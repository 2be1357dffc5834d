import { logger } from "firebase-functions/logger";
import type { ServerContext } from "../context";
import { runContendedTransaction } from "../firestore/runContendedTransaction";
import { describeError } from "../http/describeError";
import { HttpError } from "../http/HttpError";
import { checkRateLimits, countRequest, refundRequest } from "../rateLimits/slidingWindow";
import { createCodeEmail } from "./codeEmail";
import { generateCode, storeCode } from "./signInCodes";
import { getSignInLimits } from "./signInLimits";

/** Emails a code. It never reads `accounts`, so no response or timing depends on an account. */
export async function requestCode(
  context: ServerContext,
  { email }: { email: string },
  clientIp: string,
): Promise<object> {
  const mailer = await context.getMailer();
  const limits = getSignInLimits(context, email, clientIp);
  const request = await runContendedTransaction(context, async (transaction) => {
    // During a lockout the code could not be entered, so none is sent.
    await checkRateLimits(context, transaction, limits.failures);
    return countRequest(context, transaction, [...limits.clientSends, ...limits.emailSends]);
  });

  const code = generateCode();
  try {
    await mailer.sendEmail(createCodeEmail(email, code));
  } catch (error) {
    logger.error("Sending a sign-in code failed", describeError(error));
    // The client's limit is not refunded, so that undeliverable addresses remain limited.
    await refundRequest(context, limits.emailSends, request);
    throw new HttpError("upstream_failed", "the mail server did not accept the message");
  }
  // Stored after sending, so that a failed send leaves the previous code valid.
  await storeCode(context, email, code);
  return {};
}
