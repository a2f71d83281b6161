import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../ActionButton";
import { Intro } from "../Intro";
import { RowPanel } from "../Panel";
import { Problem } from "../Problem";
import { Row } from "../Row";
import { Screen } from "../Screen";
import { ScrollBody } from "../ScrollBody";
import { Section } from "../Section";
import { Signpost } from "../Signpost";
import { Waiting } from "../Waiting";
import type { FileChoice } from "./use-file-choice";
import { refusalText } from "./wording";

const KINDS = [
  ["sheet", "table"],
  ["untappd", "glass-mug-variant"],
  ["cellarhq", "archive-outline"],
  ["kratje", "backup-restore"],
] as const;

function Welcome(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <Intro icon="file-import-outline" text={t("importing.intro")} />
      <Section title={t("importing.whatWorks")}>
        <RowPanel>
          {KINDS.map(([kind, icon]) => (
            <Row
              key={kind}
              icon={icon}
              title={t(`importing.kinds.${kind}.title`)}
              details={[t(`importing.kinds.${kind}.how`)]}
            />
          ))}
        </RowPanel>
      </Section>
    </ScrollBody>
  );
}

/** Until there is a file to review. */
export function ImportStart({ choice }: { choice: FileChoice }): ReactNode {
  const { t } = useTranslation();
  const refusal = choice.refusal && refusalText(choice.refusal, t);
  const footer = !choice.reading && (
    <>
      <Problem>{choice.failure}</Problem>
      <ActionButton
        icon="folder-open-outline"
        label={t(refusal ? "importing.chooseAnother" : "importing.choose")}
        onPress={choice.choose}
      />
    </>
  );

  return (
    <Screen title={t("importing.title")} footer={footer}>
      {choice.reading && <Waiting />}
      {refusal && (
        <Signpost alarming icon="file-alert-outline" title={refusal.title} text={refusal.advice} />
      )}
      {!choice.reading && !refusal && <Welcome />}
    </Screen>
  );
}
