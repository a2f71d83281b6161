import { changeProfile, getProfile, getWall } from "@kratje/client/api/catalog-calls";
import type { ProfileChange } from "@kratje/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOnline } from "@/contexts/account-context";
import { useFormats } from "@/contexts/language-context";
import { useServerQuery } from "@/hooks/use-server-query";
import { WaitingSubmissions } from "../catalog/WaitingSubmissions";
import { Detail } from "../Detail";
import { Figure, Figures } from "../Figure";
import { ScrollBody } from "../ScrollBody";
import { Unanswered } from "../Unanswered";
import { WallOfFame } from "./WallOfFame";
import { WallOptIn } from "./WallOptIn";

export function CapsAndWall(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { account } = useOnline();
  const profile = useServerQuery(getProfile);
  const wall = useServerQuery(getWall);

  async function change(changes: ProfileChange): Promise<void> {
    await account.session().call(changeProfile(changes));
    await Promise.all([profile.refetch(), wall.refetch()]);
  }

  if (!profile.isSuccess || !wall.isSuccess) return <Unanswered queries={[profile, wall]} />;
  return (
    <ScrollBody>
      <Figures>
        <Figure label={t("profile.yourCaps")} value={formats.number(profile.data.caps)} />
        <Figure label={t("profile.pending")} value={formats.number(profile.data.pending)} />
      </Figures>
      <Detail>{t("profile.capRule")}</Detail>
      <WaitingSubmissions />
      <WallOptIn profile={profile.data} onChange={change} />
      <WallOfFame entries={wall.data.entries} ownName={profile.data.display_name} />
    </ScrollBody>
  );
}
