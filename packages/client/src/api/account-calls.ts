import { type Grant, grantSchema, type Language, type Verification } from "@kratje/schemas";
import { z } from "zod";
import type { ServerCall } from "./server";

const noContent = z.literal("");

export const requestCode = (email: string, locale: Language): ServerCall<unknown> => ({
  method: "POST",
  url: "/auth/request-code",
  data: { email, locale },
  answer: noContent,
});

export const verifyCode = (data: Verification): ServerCall<Grant> => ({
  method: "POST",
  url: "/auth/verify",
  data,
  answer: grantSchema,
});

export const revokeToken: ServerCall<unknown> = {
  method: "POST",
  url: "/auth/sign-out",
  answer: noContent,
};

export const removeAccount: ServerCall<unknown> = {
  method: "DELETE",
  url: "/account",
  answer: noContent,
};

export const checkHealth: ServerCall<unknown> = {
  method: "GET",
  url: "/health",
  answer: z.object({}),
};
