import { readRejected } from "@kratje/client/queries/rejections";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCellarQuery } from "@/hooks/use-cellar-query";
import { dotted } from "@/lib/dotted";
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
        details={[t("sync.seeWhich")]}
        onPress={() => setOpen(true)}
      />
      {open && (
        <MenuSheet
          title={title}
          subtitle={t("sync.rejectedAdvice")}
          items={changes.map(({ table, code, subject }) => ({
            title: dotted(subject?.name, t(`sync.records.${table}`)),
            details: [t(`errors.${code}`)],
            onPress: () => subject && router.navigate(`/${subject.table}/${subject.id}`),
          }))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
