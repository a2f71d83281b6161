import { Refusal } from "@kratje/schemas";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useNotify } from "@/contexts/notice-context";
import { useServices } from "@/contexts/services-context";

export interface Attempt {
  /** Never rejects. A call made while another is under way is a double tap, and is ignored. */
  run(work: () => Promise<unknown>): Promise<void>;
  busy: boolean;
  /** Why the last run failed, in the user's language. */
  failure: string | null;
}

interface Options {
  /** For an action that has no form or sheet to show `failure` in. */
  asNotice?: boolean;
  /** What to say of a fault, if it is not a failed save. */
  faultText?: string;
}

export function useAttempt({ asNotice, faultText }: Options = {}): Attempt {
  const { t } = useTranslation();
  const { crashes } = useServices();
  const notify = useNotify();
  const underWay = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  function explain(error: unknown): string {
    if (error instanceof Refusal) return t(`errors.${error.code}`);
    crashes.report(error);
    return faultText ?? t("common.notSaved");
  }

  async function run(work: () => Promise<unknown>): Promise<void> {
    if (underWay.current) return;
    underWay.current = true;
    setBusy(true);
    setFailure(null);
    try {
      await work();
    } catch (error) {
      if (asNotice) notify({ text: explain(error) });
      else setFailure(explain(error));
    } finally {
      underWay.current = false;
      setBusy(false);
    }
  }

  return { run, busy, failure };
}
