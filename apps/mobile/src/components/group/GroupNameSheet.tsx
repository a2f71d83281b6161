import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { asName } from "@/lib/forms/inputs";
import { NameSheet } from "../form/NameSheet";

export function GroupNameSheet(
  sheet: Omit<ComponentProps<typeof NameSheet>, "label" | "read">,
): ReactNode {
  const { t } = useTranslation();
  return <NameSheet {...sheet} label={t("groups.name")} read={asName(t)} />;
}
