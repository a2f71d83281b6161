import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useNotify } from "@/contexts/notice-context";
import { useKratjeSelector } from "@/store";

/** A submission made offline may turn out to conflict long after its form has closed. */
export function useConflictNotice(): void {
  const { t } = useTranslation();
  const notify = useNotify();
  const conflicts = useKratjeSelector(
    ({ device }) => device.submissions.filter(({ theirs }) => theirs).length,
  );
  const known = useRef(conflicts);

  useEffect(() => {
    if (conflicts > known.current) notify({ text: t("catalog.conflictNotice") });
    known.current = conflicts;
  }, [conflicts, notify, t]);
}
