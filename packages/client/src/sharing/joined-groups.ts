import { compareNames } from "@kratje/rules/text";
import type { JoinedGroup } from "../cellar/device-state";
import type { Edit } from "../cellar/edit";

const othersThan = (edit: Edit, key: string): JoinedGroup[] =>
  edit.state.joinedGroups.filter((group) => group.key !== key);

/** Only the name and the key are kept: the beers are fetched each time, so a revocation holds. */
export function rememberJoined(edit: Edit, group: JoinedGroup): Promise<void> {
  const joinedGroups = [...othersThan(edit, group.key), group].sort(compareNames);
  return edit.remember({ joinedGroups });
}

export function forgetJoined(edit: Edit, key: string): Promise<void> {
  return edit.remember({ joinedGroups: othersThan(edit, key) });
}
