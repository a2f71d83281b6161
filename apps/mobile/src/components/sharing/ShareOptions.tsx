import { publicPath } from "@kratje/client/api/sharing-calls";
import { shareGroup } from "@kratje/client/sharing/share-group";
import { appLink, spellShareCode } from "@kratje/rules/share-codes";
import type { Group, ShareChange } from "@kratje/schemas";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOnline } from "@/contexts/account-context";
import { useServices } from "@/contexts/services-context";
import { useAttempt } from "@/hooks/use-attempt";
import { SERVER_KEY } from "@/lib/query-client";
import { Intro } from "../Intro";
import { RowPanel } from "../Panel";
import { Screen } from "../Screen";
import { ScrollBody } from "../ScrollBody";
import { SwitchRow } from "../SwitchRow";
import { Unanswered } from "../Unanswered";
import { WayIn } from "./WayIn";

export function ShareOptions({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const { baseURL = "" } = useServices().serverAddress;
  const { run } = useAttempt({ asNotice: true });
  // Another device may have shared or revoked, and this screen must show how things really stand.
  const synced = useQuery({
    queryKey: [SERVER_KEY, "sharing", group.id],
    queryFn: () => online.engine.sync().then(() => true),
  });

  const { name, invite_code, public_slug, show_amounts } = group;
  const change = (changes: ShareChange) => shareGroup(online, group.id, changes);
  const code = invite_code && spellShareCode(invite_code);
  const link = public_slug && baseURL.replace(/\/$/, "") + publicPath(public_slug);

  return (
    <Screen title={t("sharing.title")}>
      {synced.isSuccess ? (
        <ScrollBody>
          <Intro icon="eye-outline" text={t("sharing.effect", { name })} />
          <WayIn
            kind="invite"
            value={code}
            message={t("sharing.inviteMessage", {
              name,
              code,
              link: appLink("invite", invite_code ?? ""),
            })}
            onChange={(invite) => change({ invite })}
          />
          <WayIn
            kind="link"
            value={link}
            message={`${name}: ${link}`}
            onChange={(on) => change({ link: on })}
          />
          <RowPanel>
            <SwitchRow
              title={t("sharing.amounts")}
              details={[t("sharing.amountsEffect")]}
              on={show_amounts}
              onChange={(on) => run(() => change({ show_amounts: on }))}
            />
          </RowPanel>
        </ScrollBody>
      ) : (
        <Unanswered queries={[synced]} />
      )}
    </Screen>
  );
}
