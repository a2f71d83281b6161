import type { TrayLine } from "@kratje/client/haul/tray";
import { dotted } from "@kratje/rules/display/dotted";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "@/contexts/language-context";
import { BottleBadge } from "../beer/BottleBadge";
import { useCatalogEntry } from "../catalog/use-catalog-entry";
import { Row, type RowProps } from "../Row";

export function TrayRow({
  line,
  ...row
}: { line: TrayLine } & Pick<RowProps, "action" | "onPress">): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { barcode, label, own, size_ml, count } = line;
  // What the server knows goes into the cache, and from there into this line.
  useCatalogEntry(label ? null : barcode);
  const leaves =
    own && own.list !== "stock"
      ? t("haul.leavesList", { list: t(`lists.name.${own.list}`) })
      : null;

  return (
    <Row
      {...row}
      title={label?.name ?? t("haul.unknown")}
      details={[dotted(label ? label.brewery : barcode, formats.size(size_ml)), leaves]}
      tone={label ? undefined : "danger"}
    >
      <BottleBadge count={count} />
    </Row>
  );
}
