import type { OpenAPIHono } from "@hono/zod-openapi";
import { errorAnswerSchema, idField } from "@kratje/schemas";
import { z, type ZodType } from "zod";

/** What the HTTP server knows of a request besides its content. */
export interface Connection {
  peerAddress?: string;
}

export type Api = OpenAPIHono<{ Bindings: Connection }>;

interface Json<T> {
  content: { "application/json": { schema: T } };
}

/** Without `required`, a request that has no body would skip validation. */
export function takes<T extends ZodType>(schema: T): { body: Json<T> & { required: true } } {
  return { body: { required: true, content: { "application/json": { schema } } } };
}

/** For a body of optional fields only. Its route needs `bodyMayBeEmpty`. */
export function mayTake<T extends ZodType>(schema: T): { body: Json<T> & { required: false } } {
  return { body: { ...takes(schema).body, required: false } };
}

export function gives<T extends ZodType>(
  schema: T,
  description: string,
): Json<T> & { description: string } {
  return { description, content: { "application/json": { schema } } };
}

export const BY_ID = { params: z.object({ id: idField }) };
export const OR_AN_ERROR = { default: gives(errorAnswerSchema, "An error, named by its code") };
export const WITH_TOKEN = [{ token: [] }];
