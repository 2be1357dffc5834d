import { z } from "zod";

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const RESEND_COOLDOWN_SECONDS = 30;

/** Accepts one bare address and normalises its case and surrounding whitespace. */
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const requestCodeRequestSchema = z.object({ email: emailSchema });

export const verifyCodeRequestSchema = z.object({
  email: emailSchema,
  code: z.string().regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `code must be ${CODE_LENGTH} digits`),
});
export const verifyCodeResponseSchema = z.object({ token: z.string() });
