import { dropSubmission } from "@kratje/client/catalog/submissions";
import type { WaitingSubmission } from "@kratje/client/cellar/device-state";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { useAttempt } from "@/hooks/use-attempt";
import { useKratjeSelector } from "@/store";
import { Chevron } from "../Chevron";
import { IconAction } from "../IconAction";
import { RowPanel } from "../Panel";
import { Row } from "../Row";
import { ConflictSheet } from "./ConflictSheet";

function WaitingRow({ mine, theirs, refusal }: WaitingSubmission): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const { run } = useAttempt({ asNotice: true });
  const [comparing, setComparing] = useState(false);

  if (!theirs) {
    const withdraw = () => run(() => cellar.write((edit) => dropSubmission(edit, mine.barcode)));
    return (
      <Row
        icon="cloud-upload-outline"
        title={t("catalog.waiting")}
        details={[mine.name, refusal && t(`errors.${refusal}`)]}
        action={
          <IconAction
            icon="close"
            label={t("catalog.withdraw", { name: mine.name })}
            onPress={withdraw}
          />
        }
      />
    );
  }
  return (
    <>
      <Row
        icon="compare-horizontal"
        tone="danger"
        title={t("catalog.compare")}
        details={[t("catalog.changedFirst", { name: mine.name })]}
        onPress={() => setComparing(true)}
      >
        <Chevron />
      </Row>
      {comparing && (
        <ConflictSheet mine={mine} theirs={theirs} onClose={() => setComparing(false)} />
      )}
    </>
  );
}

/** Submissions that the catalog hasn't taken yet: those for one barcode, or all. */
export function WaitingSubmissions({ barcode }: { barcode?: string | null }): ReactNode {
  const submissions = useKratjeSelector((state) => state.device.submissions);
  const shown = submissions.filter(({ mine }) => barcode === undefined || mine.barcode === barcode);
  if (shown.length === 0) return null;
  return (
    <RowPanel>
      {shown.map((waiting) => (
        <WaitingRow key={waiting.mine.barcode} {...waiting} />
      ))}
    </RowPanel>
  );
}
