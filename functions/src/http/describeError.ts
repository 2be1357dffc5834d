import { ConfigError } from "../config";

interface ErrorDescription {
  errorName: string;
  errorCode?: string | number;
  stackFrames?: string[];
  configProblem?: string;
}

/** Returns the `code` that Firebase, gRPC, axios, nodemailer and Node set on their errors. */
export function getErrorCode(error: unknown): string | number | undefined {
  const code = error instanceof Error && "code" in error ? error.code : undefined;
  return typeof code === "string" || typeof code === "number" ? code : undefined;
}

/**
 * Returns the parts of an error that are safe to log. The message and the other properties are
 * omitted, because libraries put recipients, request bodies and API keys in them.
 */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return { errorName: typeof error };
  if (error instanceof ConfigError) return { errorName: error.name, configProblem: error.message };
  return {
    errorName: error.name,
    errorCode: getErrorCode(error),
    stackFrames: getStackFrames(error),
  };
}

function getStackFrames({ stack = "", message }: Error): string[] {
  // The stack starts with the message, whose own lines may look like frames.
  const lines = stack.replace(message, "").split("\n");
  return lines.filter((line) => line.startsWith("    at ")).map((line) => line.trim());
}
