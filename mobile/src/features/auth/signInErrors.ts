import { MESSAGES } from "../../messages";
import { ApiError, getErrorCode } from "../../services/ApiError";

export interface SignInError {
  message: string;
  /** What the reader can do: correct the code, send the same request again, or get a new code. */
  remedy: "edit" | "retry" | "resend";
}

export function describeSignInError(error: unknown): SignInError {
  switch (getErrorCode(error)) {
    case "code_incorrect":
      return { message: `That code isn’t right.${describeAttemptsLeft(error)}`, remedy: "edit" };
    case "code_expired":
      return { message: "That code has expired. Send a new one to carry on.", remedy: "resend" };
    case "code_exhausted":
      return { message: "That code has had too many tries. Send a new one.", remedy: "resend" };
    case "rate_limited":
      return { message: MESSAGES.busy, remedy: "retry" };
    case "upstream_failed":
      return {
        message: "We couldn’t send the email. Check the address and try again.",
        remedy: "retry",
      };
    case "unreachable":
    case "timeout":
      return { message: MESSAGES.unreachable, remedy: "retry" };
    default:
      return { message: "Something went wrong. Please try again.", remedy: "retry" };
  }
}

function describeAttemptsLeft(error: unknown): string {
  const attemptsLeft = error instanceof ApiError ? error.details.attemptsLeft : undefined;
  if (attemptsLeft === undefined) return "";
  return attemptsLeft === 1 ? " 1 try left." : ` ${attemptsLeft} tries left.`;
}
