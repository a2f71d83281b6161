import { readRejected } from "@kratje/client/queries/rejections";
import { dotted } from "@kratje/rules/display/dotted";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCellarQuery } from "@/hooks/use-cellar-query";
import { Chevron } from "../Chevron";
import { MenuSheet } from "../MenuSheet";
import { Row } from "../Row";

const MOST_SHOWN = 30;

export function RejectedRow({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const changes =
    useCellarQuery(["rejected", count], (db) => readRejected(db, MOST_SHOWN)).data ?? [];
  const title = t("sync.rejected", { count });

  return (
    <>
      <Row
        icon="alert-circle-outline"
        tone="danger"
        title={title}
        details={[t("sync.seeWhy")]}
        onPress={() => setOpen(true)}
      >
        <Chevron />
      </Row>
      {open && (
        <MenuSheet
          title={title}
          subtitle={t("sync.rejectedAdvice", { count })}
          items={changes.map(({ table, code, subject }) => ({
            title: dotted(subject?.name, t(`sync.records.${table}`)),
            details: [t(`errors.${code}`)],
            children: subject && <Chevron />,
            onPress: () => subject && router.navigate(`/${subject.table}/${subject.id}`),
          }))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
