import { useRef, useState } from "react";
import { playHaptic } from "../../services/haptics";
import { describeSignInError, type SignInError } from "./signInErrors";

interface SignInRequest<Name> {
  pendingName: Name | null;
  error: SignInError | null;
  clearError: () => void;
  /** Ignores the call while another request is pending. */
  runRequest: (name: Name, request: () => Promise<void>) => void;
}

export function useSignInRequest<Name extends string>(): SignInRequest<Name> {
  const [pendingName, setPendingName] = useState<Name | null>(null);
  const [error, setError] = useState<SignInError | null>(null);
  // State changes at the next render, which is too late for a double tap.
  const isPending = useRef(false);

  function runRequest(name: Name, request: () => Promise<void>): void {
    if (isPending.current) return;
    isPending.current = true;
    setPendingName(name);
    setError(null);
    request()
      .catch((cause: unknown) => {
        playHaptic("failed");
        setError(describeSignInError(cause));
      })
      .finally(() => {
        isPending.current = false;
        setPendingName(null);
      });
  }

  return { pendingName, error, clearError: () => setError(null), runRequest };
}
