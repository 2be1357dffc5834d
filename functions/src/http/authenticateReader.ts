import type { Auth } from "firebase-admin/auth";
import { HttpError } from "./HttpError";

/** Returns the uid of a current ID token that our custom sign-in issued. */
export async function authenticateReader(
  auth: Auth,
  authorization: string | undefined,
): Promise<string> {
  const idToken = authorization?.match(/^Bearer (\S+)$/)?.[1];
  if (!idToken) throw new HttpError("unauthenticated", "Authorization header has no bearer token");
  const token = await auth.verifyIdToken(idToken, true).catch(() => null);
  if (token?.firebase.sign_in_provider !== "custom") {
    throw new HttpError("unauthenticated", "ID token is invalid, expired or revoked");
  }
  return token.uid;
}
