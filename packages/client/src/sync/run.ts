import type { Session } from "../account/session";
import type { Cellar } from "../cellar/cellar";

/** What one pull and one push work with. */
export interface SyncRun {
  cellar: Cellar;
  session: Session;
  deviceTime(): number;
  /** Whether the last sync got no answer, perhaps because its page was too much for the signal. */
  afterSilence: boolean;
  onMoved(direction: "pulled" | "pushed", records: number): void;
}
