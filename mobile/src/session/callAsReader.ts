import { ApiError, getErrorCode } from "../services/ApiError";
import type { CallAsReader, Services } from "../services/types";

/** Retries once with a refreshed ID token, and calls `onRevoked` when the sign-in is no longer valid. */
export function createCallAsReader(
  { auth, functions }: Services,
  uid: string,
  onRevoked: () => void,
): CallAsReader {
  async function getIdToken(forceRefresh: boolean): Promise<string> {
    const idToken = await auth.getIdToken(uid, forceRefresh);
    if (idToken === null)
      throw new ApiError("unauthenticated", "The reader is no longer signed in");
    return idToken;
  }

  const callWithRefresh: CallAsReader = async (request) => {
    try {
      return await functions.callFunction({ ...request, idToken: await getIdToken(false) });
    } catch (error) {
      if (getErrorCode(error) !== "unauthenticated") throw error;
      return functions.callFunction({ ...request, idToken: await getIdToken(true) });
    }
  };

  return async (request) => {
    try {
      return await callWithRefresh(request);
    } catch (error) {
      if (getErrorCode(error) === "unauthenticated") onRevoked();
      throw error;
    }
  };
}
