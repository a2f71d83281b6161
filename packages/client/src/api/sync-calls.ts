import {
  type Collection,
  type PullAnswer,
  pullAnswerSchema,
  type PushAnswer,
  pushAnswerSchema,
} from "@kratje/schemas";
import type { ServerCall } from "./server";

export const pullChanges = (since: string | null): ServerCall<PullAnswer> => ({
  method: "GET",
  url: "/sync",
  params: { since },
  answer: pullAnswerSchema,
});

export const pushChanges = (changes: Partial<Collection>): ServerCall<PushAnswer> => ({
  method: "POST",
  url: "/sync",
  data: { changes },
  answer: pushAnswerSchema,
});
