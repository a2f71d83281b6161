import {
  type CatalogEntry,
  catalogEntrySchema,
  type CatalogMatches,
  catalogMatchesSchema,
  type CatalogSubmission,
  type Profile,
  type ProfileChange,
  profileSchema,
  type Wall,
  wallSchema,
} from "@kratje/schemas";
import type { ServerCall } from "./server";

export const getEntry = (barcode: string): ServerCall<CatalogEntry> => ({
  method: "GET",
  url: `/catalog/${encodeURIComponent(barcode)}`,
  answer: catalogEntrySchema,
});

export const searchCatalog = (q: string): ServerCall<CatalogMatches> => ({
  method: "GET",
  url: "/catalog",
  params: { q },
  answer: catalogMatchesSchema,
});

export const submitEntry = (data: CatalogSubmission): ServerCall<CatalogEntry> => ({
  method: "POST",
  url: "/catalog",
  data,
  answer: catalogEntrySchema,
});

export const getProfile: ServerCall<Profile> = {
  method: "GET",
  url: "/profile",
  answer: profileSchema,
};

export const changeProfile = (data: ProfileChange): ServerCall<Profile> => ({
  ...getProfile,
  method: "PATCH",
  data,
});

export const getWall: ServerCall<Wall> = { method: "GET", url: "/wall", answer: wallSchema };
