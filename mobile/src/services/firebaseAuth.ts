import { FirebaseError } from "firebase/app";
import {
  AuthErrorCodes,
  onAuthStateChanged,
  signInWithCustomToken,
  type Auth,
} from "firebase/auth";
import { ApiError } from "./ApiError";
import type { AuthService } from "./types";

const REVOKED_CODES: string[] = [
  AuthErrorCodes.TOKEN_EXPIRED,
  AuthErrorCodes.USER_DISABLED,
  AuthErrorCodes.USER_DELETED,
  "auth/invalid-refresh-token",
];

export function createAuthService(auth: Auth): AuthService {
  return {
    observeUid: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),

    async signInWithToken(customToken) {
      try {
        return (await signInWithCustomToken(auth, customToken)).user.uid;
      } catch (error) {
        throw toApiError(error);
      }
    },

    async getIdToken(uid, forceRefresh) {
      await auth.authStateReady();
      if (auth.currentUser?.uid !== uid) return null;
      try {
        return await auth.currentUser.getIdToken(forceRefresh);
      } catch (error) {
        if (error instanceof FirebaseError && REVOKED_CODES.includes(error.code)) return null;
        throw toApiError(error);
      }
    },

    signOut: () => auth.signOut(),
  };
}

function toApiError(error: unknown): ApiError {
  const code = error instanceof FirebaseError ? error.code : "unknown";
  const message = `Firebase Auth failed with ${code}`;
  if (code === AuthErrorCodes.NETWORK_REQUEST_FAILED) return new ApiError("unreachable", message);
  if (code === AuthErrorCodes.TOO_MANY_ATTEMPTS_TRY_LATER)
    return new ApiError("rate_limited", message);
  return new ApiError("internal", message);
}
