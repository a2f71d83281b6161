import type { Undo } from "@kratje/client/edits/undo";
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useState,
} from "react";
import { AccessibilityInfo } from "react-native";
import { useProvided } from "./use-provided";

interface Notice {
  text: string;
  undo?: Undo;
}

/** Shows a notice in place of the last one. Null takes it away. */
type Notify = (notice: Notice | null) => void;

const READING_MS = 4000;
const UNDOING_MS = 10_000;

const NoticeContext = createContext<Notice | null>(null);
const NotifyContext = createContext<Notify | null>(null);

export const useNotice = (): Notice | null => use(NoticeContext);
export const useNotify = (): Notify => useProvided(NotifyContext);

export function NoticeProvider({ children }: PropsWithChildren): ReactNode {
  const [notice, setNotice] = useState<Notice | null>(null);

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(() => setNotice(null), notice.undo ? UNDOING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <NotifyContext value={setNotice}>
      <NoticeContext value={notice}>{children}</NoticeContext>
    </NotifyContext>
  );
}
