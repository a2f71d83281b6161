import type { Edit } from "@kratje/client/cellar/edit";
import type { Undo } from "@kratje/client/edits/undo";
import { useCellar } from "@/contexts/cellar-context";
import { useNotify } from "@/contexts/notice-context";
import { useAttempt } from "./use-attempt";

/** Makes a change without asking first, and offers Undo once it is on disk. */
export function useUndoable(): (doneText: string, change: (edit: Edit) => Promise<Undo>) => void {
  const cellar = useCellar();
  const notify = useNotify();
  const { run } = useAttempt({ asNotice: true });
  return (text, change) => void run(async () => notify({ text, undo: await cellar.write(change) }));
}
