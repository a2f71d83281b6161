import { z } from "zod";
import { idField } from "./fields";

export const SIGN_IN_CODE_LENGTH = 8;

export const emailField = z.string().trim().toLowerCase().max(254).regex(z.regexes.email);
export const signInCodeField = z.string().regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`));

export const codeRequestSchema = z.object({
  email: emailField,
  locale: z.string().max(35).nullish(),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const verificationSchema = z.object({
  email: emailField,
  code: signInCodeField,
  sign_up: z.boolean().nullish(),
});
export type Verification = z.infer<typeof verificationSchema>;

export const grantSchema = z.object({ token: z.string(), user_id: idField });
export type Grant = z.infer<typeof grantSchema>;
