import type { Session } from "../account/session";
import type { Cellar } from "../cellar/cellar";

/** What one pull and one push work with. */
export interface SyncRun {
  cellar: Cellar;
  session: Session;
  deviceTime(): number;
  onMoved(direction: "pulled" | "pushed", records: number): void;
}
