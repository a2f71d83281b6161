import { z } from "zod";
import { errorCodeField } from "./errors";
import { stampField } from "./fields";
import { collectionSchema, TABLES } from "./records";

export const pullAnswerSchema = z.object({
  changes: collectionSchema.partial(),
  cursor: z.string(),
  more: z.boolean(),
  /** The cursor was from before a restore: this page starts over, and the device should push all it has. */
  reset: z.boolean(),
  server_time: stampField,
});
export type PullAnswer = z.infer<typeof pullAnswerSchema>;

const rejectionSchema = z.object({
  table: z.enum(TABLES),
  /** For a group member, `group_id:beer_id`. */
  id: z.string(),
  code: errorCodeField,
});
export type Rejection = z.infer<typeof rejectionSchema>;

export const pushAnswerSchema = z.object({
  rejected: z.array(rejectionSchema),
  server_time: stampField,
});
export type PushAnswer = z.infer<typeof pushAnswerSchema>;

export const pullQuerySchema = z.object({ since: z.string().max(200).optional() });

/** The records are left unchecked here: each gets its own verdict, so that a bad one blocks no other. */
export const pushSchema = z.object({
  changes: z.partialRecord(z.enum(TABLES), z.array(z.unknown()).nullish()),
});
export type Push = z.infer<typeof pushSchema>;
