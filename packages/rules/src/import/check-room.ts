import { LIMITS } from "@kratje/schemas";
import { FileRefusal } from "./problems";

/** A collection that is over the limit already may still take a file that adds no beers. */
export function checkRoom(before: number, after: number): void {
  if (after > LIMITS.beers && after > before) throw new FileRefusal("too_many_beers");
}
