import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconAction } from "../IconAction";
import { Row, type RowProps } from "../Row";
import type { ReviewProps } from "./ReviewScreen";

type Props = Omit<ReviewProps, "onStored"> & Pick<RowProps, "details">;

export function FileRow({ fileName, details, onOtherFile }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      icon="file-document-outline"
      title={fileName}
      details={details}
      action={
        <IconAction
          icon="folder-open-outline"
          label={t("importing.chooseAnother")}
          onPress={onOtherFile}
        />
      }
    />
  );
}
