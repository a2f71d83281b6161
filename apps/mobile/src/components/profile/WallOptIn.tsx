import { displayNameField, LIMITS, type Profile, type ProfileChange } from "@kratje/schemas";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "react-native-paper";
import { useAttempt } from "@/hooks/use-attempt";
import { checked } from "@/lib/forms/inputs";
import { NameSheet } from "../form/NameSheet";
import { RowPanel } from "../Panel";
import { Row } from "../Row";
import { SwitchRow } from "../SwitchRow";

interface Props {
  profile: Profile;
  onChange(change: ProfileChange): Promise<void>;
}

export function WallOptIn({ profile: { display_name, on_wall }, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { run } = useAttempt({ asNotice: true });
  const [naming, setNaming] = useState<ProfileChange | null>(null);
  const toggle = (on: boolean) =>
    on && !display_name ? setNaming({ on_wall: true }) : run(() => onChange({ on_wall: on }));

  return (
    <>
      <RowPanel>
        <SwitchRow
          title={t("profile.optIn")}
          details={[t("profile.optInEffect")]}
          on={on_wall}
          onChange={toggle}
        />
        <Row
          title={t("profile.displayName")}
          details={[display_name ?? t("profile.noName")]}
          onPress={() => setNaming({})}
        >
          <Icon source="pencil-outline" size={20} />
        </Row>
      </RowPanel>
      {naming && (
        <NameSheet
          title={t("profile.chooseName")}
          label={t("profile.displayName")}
          name={display_name ?? ""}
          read={(text) => checked(text, displayNameField, t("profile.badName", LIMITS.displayName))}
          save={(name) => onChange({ ...naming, display_name: name })}
          onClose={() => setNaming(null)}
        />
      )}
    </>
  );
}
