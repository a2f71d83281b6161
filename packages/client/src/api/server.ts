import { errorAnswerSchema, Refusal } from "@kratje/schemas";
import axios, { type AxiosError, type AxiosRequestConfig, isAxiosError } from "axios";
import type { z } from "zod";

export type ServerAddress = Pick<AxiosRequestConfig, "baseURL" | "adapter" | "env" | "timeout">;

export interface ServerCall<Answer> {
  method: "GET" | "POST" | "PATCH" | "DELETE";
  url: string;
  params?: Record<string, string | null>;
  data?: unknown;
  answer: z.ZodType<Answer>;
  /** Open to guests, and made without saying who asks. */
  anonymous?: true;
}

/** Rejects with a `Refusal` for anything but the expected answer. */
export type Server = <Answer>(call: ServerCall<Answer>, token?: string) => Promise<Answer>;

const PATIENCE_MS = 10_000;

function refusalFor({ response }: AxiosError): Refusal {
  if (response?.status === 401) return new Refusal("signed_out");
  // Without our error body, it was a proxy or a hotel's Wi-Fi that answered.
  return new Refusal(errorAnswerSchema.safeParse(response?.data).data?.error.code ?? "unreachable");
}

export function serverAt(address: ServerAddress): Server {
  const http = axios.create({ timeout: PATIENCE_MS, ...address });

  return async ({ answer, anonymous, ...request }, token) => {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const response = await http.request({ ...request, headers }).catch((error: unknown) => {
      throw isAxiosError(error) ? refusalFor(error) : error;
    });
    const parsed = answer.safeParse(response.data);
    if (!parsed.success) throw new Refusal("unreachable");
    return parsed.data;
  };
}
