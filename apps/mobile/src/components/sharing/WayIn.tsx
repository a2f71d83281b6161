import type { GroupKey } from "@kratje/client/api/sharing-calls";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { useNotify } from "@/contexts/notice-context";
import { useServices } from "@/contexts/services-context";
import { useAttempt } from "@/hooks/use-attempt";
import { ActionButton } from "../ActionButton";
import { ButtonRow } from "../ButtonRow";
import { Detail } from "../Detail";
import { Panel } from "../Panel";
import { QuestionSheet } from "../QuestionSheet";
import { Section } from "../Section";
import { SpelledOut } from "../SpelledOut";

interface Props {
  kind: GroupKey["kind"];
  /** The code or the link, or null if there is none. */
  value: string | null;
  /** What goes to the share sheet. */
  message: string;
  onChange(on: boolean): Promise<void>;
}

export function WayIn({ kind, value, message, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { clipboard, shareText } = useServices();
  const notify = useNotify();
  const reporting = { asNotice: true, faultText: t("sharing.failed") };
  const { run, busy } = useAttempt(reporting);
  // On iOS a share never ends if the user picks a target and then cancels it.
  const sharing = useAttempt({ ...reporting, overlapping: true });
  const [revoking, setRevoking] = useState(false);
  const copy = (text: string) =>
    run(() => clipboard.write(text).then(() => notify({ text: t("sharing.copied") })));

  return (
    <Section
      icon={kind === "invite" ? "ticket-outline" : "link-variant"}
      title={t(`sharing.${kind}.title`)}
    >
      <Panel>
        {value &&
          (kind === "invite" ? (
            <SpelledOut>{value}</SpelledOut>
          ) : (
            <Text variant="titleMedium" selectable>
              {value}
            </Text>
          ))}
        <Detail>{t(`sharing.${kind}.who`)}</Detail>
        {value ? (
          <ButtonRow>
            <ActionButton
              grow
              label={t("sharing.share")}
              onPress={() => sharing.run(() => shareText(message))}
            />
            <ActionButton grow tone="side" label={t("sharing.copy")} onPress={() => copy(value)} />
            <ActionButton
              grow
              tone="side"
              label={t("sharing.revoke")}
              onPress={() => setRevoking(true)}
            />
          </ButtonRow>
        ) : (
          <ActionButton
            tone="side"
            label={t(`sharing.${kind}.make`)}
            busy={busy}
            onPress={() => run(() => onChange(true))}
          />
        )}
      </Panel>
      {revoking && (
        <QuestionSheet
          title={t(`sharing.${kind}.revokeQuestion`)}
          text={t("sharing.revokeEffect")}
          yes={t("sharing.revoke")}
          no={t("common.cancel")}
          danger
          onYes={() => onChange(false)}
          onClose={() => setRevoking(false)}
        />
      )}
    </Section>
  );
}
