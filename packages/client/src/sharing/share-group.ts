import type { ShareChange } from "@kratje/schemas";
import type { Online } from "../account/online";
import { changeSharing } from "../api/sharing-calls";
import { readOrRefuse } from "../queries/records";

export async function shareGroup(
  { account, engine }: Online,
  groupId: string,
  change: ShareChange,
): Promise<void> {
  // Nobody may be let in to a beer that was taken out of the group here. A revocation waits for nothing.
  if (Object.values(change).includes(true)) await engine.sync();
  const session = account.session();
  const sharing = await session.call(changeSharing(groupId, change));
  await session.write(async (edit) => {
    await edit.store("groups", [
      { ...(await readOrRefuse(edit.db, "groups", groupId)), ...sharing },
    ]);
    // A pull that was under way may still bring the old codes. The next one mends that.
    edit.wantsSync = true;
  });
}
