import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOnline } from "@/contexts/account-context";
import { useFormats } from "@/contexts/language-context";
import { useAttempt } from "@/hooks/use-attempt";
import { useKratjeSelector } from "@/store";
import { ActionButton } from "../ActionButton";
import { RowPanel } from "../Panel";
import { Progress } from "../Progress";
import { Row } from "../Row";
import { Section } from "../Section";
import { RejectedRow } from "./RejectedRow";
import { syncHeadline } from "./sync-headline";

export function SyncSection(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { engine } = useOnline();
  // A failure shows in the status.
  const { run } = useAttempt();
  const status = useKratjeSelector((state) => state.sync);
  const lastPulledAt = useKratjeSelector((state) => state.device.lastPulledAt);
  const { waiting, rejected, progress, failure } = status;
  const sending = progress !== null && progress.pushed > 0;

  const details = [
    progress && !sending && progress.pulled > 0
      ? t("sync.received", { count: progress.pulled })
      : null,
    waiting > 0
      ? t("sync.waiting", { count: Math.max(0, waiting - (progress?.pushed ?? 0)) })
      : null,
    failure === "device"
      ? t("common.notSaved")
      : failure && failure !== "unreachable"
        ? t(`errors.${failure}`)
        : null,
    lastPulledAt ? t("sync.last", { moment: formats.moment(lastPulledAt) }) : t("sync.never"),
  ];

  return (
    <Section title={t("sync.title")}>
      <RowPanel>
        <Row {...syncHeadline(status, lastPulledAt !== null, t)} details={details} />
        {sending && <Progress label={t("sync.running")} done={progress.pushed} total={waiting} />}
        {rejected > 0 && <RejectedRow count={rejected} />}
        <ActionButton
          tone="quiet"
          icon="sync"
          label={t("sync.now")}
          busy={progress !== null}
          onPress={() => run(engine.syncAll)}
        />
      </RowPanel>
    </Section>
  );
}
