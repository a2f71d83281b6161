import { Refusal } from "@kratje/schemas";
import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useNotify } from "@/contexts/notice-context";
import { useServices } from "@/contexts/services-context";

type Work = () => Promise<unknown>;

export interface Attempt {
  /** Never rejects. A call made while another is under way is a double tap, and is ignored. */
  run(work: Work): Promise<void>;
  busy: boolean;
  /** Why the last run failed, in the user's language. */
  failure: string | null;
}

interface Options {
  /** For an action that has no form or sheet to show `failure` in. */
  asNotice?: boolean;
  /** What to say of a fault, if it is not a failed save. */
  faultText?: string;
  /** For scans and ticks, where a second call so soon is another bottle and no double tap. */
  overlapping?: boolean;
}

/** Anything that the user sets off and that can fail, on the device or on the server. */
export function useAttempt({ asNotice, faultText, overlapping }: Options = {}): Attempt {
  const { t } = useTranslation();
  const { crashes } = useServices();
  const notify = useNotify();
  const underWay = useRef(false);
  const { mutateAsync, isPending, error } = useMutation({ mutationFn: (work: Work) => work() });

  const explain = (cause: unknown): string =>
    cause instanceof Refusal ? t(`errors.${cause.code}`) : (faultText ?? t("common.notSaved"));

  async function run(work: Work): Promise<void> {
    if (underWay.current && !overlapping) return;
    underWay.current = true;
    try {
      await mutateAsync(work);
    } catch (cause) {
      if (!(cause instanceof Refusal)) crashes.report(cause);
      if (asNotice) notify({ text: explain(cause) });
    } finally {
      underWay.current = false;
    }
  }

  return { run, busy: isPending, failure: error && explain(error) };
}
