import { useEffect } from "react";
import { useNotify } from "@/contexts/notice-context";

/** A notice from the previous screen would lie over a form's fields. */
export function useClearedNotice(): void {
  const notify = useNotify();
  useEffect(() => notify(null), [notify]);
}
