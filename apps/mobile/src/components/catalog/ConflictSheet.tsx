import { dropSubmission, queueSubmission } from "@kratje/client/catalog/submissions";
import type { Edit } from "@kratje/client/cellar/edit";
import type { CatalogEntry, CatalogSubmission } from "@kratje/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { useFormats } from "@/contexts/language-context";
import { useAttempt } from "@/hooks/use-attempt";
import { styleAndAbv } from "@/lib/describe";
import { ActionButton } from "../ActionButton";
import { RowPanel } from "../Panel";
import { Problem } from "../Problem";
import { Row } from "../Row";
import { Section } from "../Section";
import { Sheet } from "../Sheet";

interface Props {
  mine: CatalogSubmission;
  theirs: CatalogEntry;
  onClose(): void;
}

export function ConflictSheet({ mine, theirs, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const formats = useFormats();
  const { run, failure } = useAttempt();
  const decide = (change: (edit: Edit) => Promise<void>) => () =>
    run(() => cellar.write(change).then(onClose));
  const versions = [
    { title: t("catalog.theirs"), label: theirs },
    { title: t("catalog.mine"), label: mine },
  ];

  return (
    <Sheet
      title={t("catalog.which")}
      subtitle={t("catalog.ownBeerStays")}
      onClose={onClose}
      footer={
        <>
          <Problem>{failure}</Problem>
          <ActionButton
            tone="side"
            label={t("catalog.keepTheirs")}
            onPress={decide((edit) => dropSubmission(edit, mine.barcode))}
          />
          <ActionButton
            tone="side"
            label={t("catalog.sendMine")}
            onPress={decide((edit) =>
              queueSubmission(edit, { ...mine, base_version: theirs.version }),
            )}
          />
        </>
      }
    >
      {versions.map(({ title, label }) => (
        <Section key={title} title={title}>
          <RowPanel outlined>
            <Row title={label.name} details={[label.brewery, styleAndAbv(label, formats)]} />
          </RowPanel>
        </Section>
      ))}
    </Sheet>
  );
}
