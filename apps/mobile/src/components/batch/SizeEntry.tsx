import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Shortcuts } from "../form/Shortcuts";
import { TextEntry } from "../form/TextEntry";

const USUAL_SIZES = [330, 375, 440, 500, 750];

export function SizeEntry(): ReactNode {
  const { t } = useTranslation();
  return (
    <TextEntry label={t("batch.size")} inputMode="numeric" selectTextOnFocus>
      <Shortcuts values={USUAL_SIZES} />
    </TextEntry>
  );
}
