import { sameLabel } from "@kratje/rules/labels";
import type { Label } from "@kratje/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormats } from "@/contexts/language-context";
import { useSessionId } from "@/hooks/use-session-id";
import { wholeLabel } from "@/lib/describe";
import { Detail } from "../Detail";
import { FullWidth } from "../FullWidth";
import { SwitchRow } from "../SwitchRow";
import type { Contribution } from "./use-contribution";

interface Props {
  catalog: Contribution;
  /** Undefined while the form has a mistake in it. */
  label: Label | undefined;
}

/** Shows for an account holder whose form says something that the catalog doesn't. */
export function SubmitSwitch({ catalog: { barcode, entry, on, setOn }, label }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  if (useSessionId() === null || (entry && label && sameLabel(entry, label))) return null;
  if (!barcode) return <Detail>{t("catalog.needsBarcode")}</Detail>;

  const standing = entry ? t("catalog.says", { label: wholeLabel(entry, formats) }) : null;
  return (
    <View>
      <FullWidth>
        <SwitchRow
          title={t("catalog.submit")}
          details={[t("catalog.submitEffect")]}
          on={on}
          onChange={setOn}
        />
      </FullWidth>
      <Detail>{standing}</Detail>
    </View>
  );
}
