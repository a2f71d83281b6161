import { addToGroup, removeFromGroup } from "@kratje/client/edits/groups";
import { useCellar } from "@/contexts/cellar-context";

/** Puts beers in a group or takes them out of it. */
export function useMembership(): (
  groupId: string,
  beerIds: string[],
  member: boolean,
) => Promise<unknown> {
  const cellar = useCellar();
  return (groupId, beerIds, member) =>
    cellar.write<unknown>((edit) =>
      (member ? addToGroup : removeFromGroup)(edit, groupId, beerIds),
    );
}
