import { type ReactNode, useState } from "react";
import { BackupReview } from "@/components/import/BackupReview";
import { ImportEnd, type ImportResult } from "@/components/import/ImportEnd";
import { ImportStart } from "@/components/import/ImportStart";
import { TableReview } from "@/components/import/TableReview";
import { useFileChoice } from "@/components/import/use-file-choice";

export default function ImportRoute(): ReactNode {
  const choice = useFileChoice();
  const [result, setResult] = useState<ImportResult | null>(null);
  if (result) return <ImportEnd result={result} />;
  if (!choice.file) return <ImportStart choice={choice} />;

  const { id, name, opened } = choice.file;
  const review = { fileName: name, onOtherFile: choice.choose, onStored: setResult };
  return "backup" in opened ? (
    <BackupReview key={id} backup={opened.backup} {...review} />
  ) : (
    <TableReview key={id} tables={opened.tables} {...review} />
  );
}
