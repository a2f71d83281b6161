import { applyStockTake, readDifferences } from "@kratje/client/stock-take/stock-take";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { useCellar } from "@/contexts/cellar-context";
import { useFormats } from "@/contexts/language-context";
import { useNotify } from "@/contexts/notice-context";
import { useAttempt } from "@/hooks/use-attempt";
import { useCellarQuery } from "@/hooks/use-cellar-query";
import { sizeAndYear } from "@/lib/describe";
import { goBack } from "@/lib/go-back";
import { ActionButton } from "../ActionButton";
import { Detail } from "../Detail";
import { FullWidth } from "../FullWidth";
import { Problem } from "../Problem";
import { Row } from "../Row";
import { Sheet } from "../Sheet";
import { Unread } from "../Unread";

export function DifferencesSheet({
  skipped,
  onClose,
}: {
  skipped: number;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const formats = useFormats();
  const notify = useNotify();
  const { run, busy, failure } = useAttempt();
  const differences = useCellarQuery(["differences"], readDifferences);

  async function apply(): Promise<void> {
    await cellar.write(applyStockTake);
    notify({ text: t("stockTake.applied") });
    goBack();
  }

  return (
    <Sheet
      title={t("stockTake.differences")}
      onClose={onClose}
      footer={
        <>
          {skipped > 0 && <Detail>{t("stockTake.skipped", { count: skipped })}</Detail>}
          <Problem>{failure}</Problem>
          <ActionButton label={t("stockTake.apply")} busy={busy} onPress={() => run(apply)} />
        </>
      }
    >
      {!differences.isSuccess && <Unread query={differences} />}
      <FullWidth>
        {differences.data?.length === 0 && (
          <Row icon="check-circle-outline" title={t("stockTake.allRight")} />
        )}
        {differences.data?.map(({ item: { expected, counted }, beer, batch }) => (
          <Row
            key={batch.id}
            title={beer.name}
            details={[
              sizeAndYear(batch, formats),
              t("stockTake.difference", { expected, counted }),
            ]}
          >
            <Text variant="titleMedium">
              {(counted > expected ? "+" : "−") + formats.number(Math.abs(counted - expected))}
            </Text>
          </Row>
        ))}
      </FullWidth>
    </Sheet>
  );
}
