import { remembering } from "./remembering";
import { sortKey } from "./text";

/** Equal for two spellings of one brewery, style or shelf, and in their alphabetical order. */
export const spellingKey = remembering(sortKey);
