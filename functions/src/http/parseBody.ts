import type { Request } from "firebase-functions/https";
import type { z } from "zod";
import { HttpError } from "./HttpError";

export function parseBody<Body>(
  request: Request,
  schema: z.ZodType<Body>,
  maxBodyBytes: number,
): Body {
  if ((request.rawBody?.length ?? 0) > maxBodyBytes) {
    throw new HttpError("payload_too_large", `request body exceeds ${maxBodyBytes} bytes`);
  }
  const result = schema.safeParse(request.body);
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    (issue) => `${issue.path.join(".") || "body"}: ${issue.message}`,
  );
  throw new HttpError("invalid_request", problems.join("; "));
}
