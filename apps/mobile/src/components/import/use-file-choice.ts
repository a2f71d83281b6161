import { type OpenedFile, openFile } from "@kratje/rules/import/open-file";
import { FileRefusal } from "@kratje/rules/import/problems";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/contexts/services-context";
import { useAttempt } from "@/hooks/use-attempt";

interface Stage {
  reading?: boolean;
  refusal?: FileRefusal;
  file?: { id: string; name: string; opened: OpenedFile };
}

export interface FileChoice extends Stage {
  /** Why the device could not hand the file over. */
  failure: string | null;
  choose(): void;
}

export function useFileChoice(): FileChoice {
  const { t } = useTranslation();
  const { pickFile, newId } = useServices();
  const { run, failure } = useAttempt({ faultText: t("importing.unopened") });
  const [stage, setStage] = useState<Stage>({});

  async function pickAndOpen(): Promise<void> {
    try {
      const picked = await pickFile();
      if (!picked) return;
      setStage({ reading: true });
      setStage({ file: { id: newId(), name: picked.name, opened: await openFile(picked) } });
    } catch (error) {
      if (error instanceof FileRefusal) return setStage({ refusal: error });
      setStage({});
      throw error;
    }
  }

  return { ...stage, failure, choose: () => void run(pickAndOpen) };
}
