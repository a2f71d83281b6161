import { accountOn } from "@kratje/client/account/account";
import type { Online } from "@kratje/client/account/online";
import { serverAt } from "@kratje/client/api/server";
import { syncEngine } from "@kratje/client/sync/engine";
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { useAutomaticSync } from "@/hooks/use-automatic-sync";
import { useConflictNotice } from "@/hooks/use-conflict-notice";
import { useSignOutNotice } from "@/hooks/use-sign-out-notice";
import { useKratjeSelector, useKratjeStore } from "@/store";
import { syncStatusChanged } from "@/store/sync";
import { useCellar } from "./cellar-context";
import { useServices } from "./services-context";
import { useProvided } from "./use-provided";

const AccountContext = createContext<Online | null>(null);

export const useOnline = (): Online => useProvided(AccountContext);

export function AccountProvider({ children }: PropsWithChildren): ReactNode {
  const { serverAddress, vault, now, crashes, clearCachedFiles } = useServices();
  const cellar = useCellar();
  const { dispatch } = useKratjeStore();

  const [online] = useState((): Online => {
    const server = serverAt(serverAddress);
    const account = accountOn({ cellar, server, vault });
    const engine = syncEngine({
      cellar,
      account,
      deviceTime: now,
      onStatus: (change) => dispatch(syncStatusChanged(change)),
    });
    return { cellar, server, account, engine };
  });

  useEffect(() => void online.account.dropStrayToken().catch(crashes.report), [crashes, online]);
  // At launch, and whenever the collection changes hands or is erased.
  const ownerId = useKratjeSelector(({ device }) => device.owner?.userId);
  useEffect(
    () => void clearCachedFiles().catch(crashes.report),
    [clearCachedFiles, crashes, ownerId],
  );
  useAutomaticSync(online.engine);
  useSignOutNotice();
  useConflictNotice();

  return <AccountContext value={online}>{children}</AccountContext>;
}
