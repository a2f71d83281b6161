import {
  type ShareChange,
  type SharedView,
  sharedViewSchema,
  type Sharing,
  sharingSchema,
} from "@kratje/schemas";
import type { ServerCall } from "./server";

/** What opens someone else's group: an invite code, or the slug of a public link. */
export interface GroupKey {
  kind: "invite" | "link";
  key: string;
}

export const changeSharing = (groupId: string, data: ShareChange): ServerCall<Sharing> => ({
  method: "POST",
  url: `/groups/${groupId}/share`,
  data,
  answer: sharingSchema,
});

export const publicPath = (slug: string): string => `/g/${encodeURIComponent(slug)}`;

export const viewGroup = ({ kind, key }: GroupKey): ServerCall<SharedView> =>
  kind === "invite"
    ? { method: "POST", url: "/groups/join", data: { code: key }, answer: sharedViewSchema }
    : { method: "GET", url: publicPath(key), answer: sharedViewSchema, anonymous: true };
