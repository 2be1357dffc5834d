import type { Auth, DecodedIdToken } from "firebase-admin/auth";
import { logger } from "firebase-functions/logger";
import { describeError, getErrorCode } from "./describeError";
import { HttpError } from "./HttpError";

const REJECTED_TOKEN_CODES = new Set<unknown>([
  "auth/id-token-expired",
  "auth/id-token-revoked",
  "auth/user-disabled",
  "auth/user-not-found",
]);

/** Returns the uid of a current ID token that our custom sign-in issued. */
export async function authenticateReader(
  auth: Auth,
  authorization: string | undefined,
): Promise<string> {
  const idToken = authorization?.match(/^Bearer (\S+)$/)?.[1];
  if (!idToken) throw new HttpError("unauthenticated", "Authorization header has no bearer token");
  const token = await verifyIdToken(auth, idToken);
  if (token.firebase.sign_in_provider !== "custom") {
    throw new HttpError("unauthenticated", "ID token was issued by another sign-in provider");
  }
  return token.uid;
}

/** The app signs the reader out on 401, so an Auth outage must not be reported as one. */
async function verifyIdToken(auth: Auth, idToken: string): Promise<DecodedIdToken> {
  const checkRevoked = true;
  try {
    return await auth.verifyIdToken(idToken, checkRevoked);
  } catch (error) {
    if (isRejectedToken(error)) {
      throw new HttpError("unauthenticated", "ID token is invalid, expired or revoked");
    }
    logger.error("Verifying an ID token failed", describeError(error));
    throw new HttpError("upstream_failed", "Firebase Auth is unavailable");
  }
}

function isRejectedToken(error: unknown): boolean {
  const code = getErrorCode(error);
  // The Admin SDK uses this code both for an invalid token and for a failed download of Google's
  // public keys. Only the message distinguishes them.
  if (code === "auth/argument-error") return String(error).includes("ID token");
  // A SyntaxError comes from a token whose payload is not JSON.
  return REJECTED_TOKEN_CODES.has(code) || error instanceof SyntaxError;
}
