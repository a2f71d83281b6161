import type { CatalogStore } from "./catalog.store";
import type { CodeStore } from "./codes.store";
import type { ContributionStore } from "./contributions.store";
import type { CounterStore } from "./counters.store";
import type { EpochStore } from "./epoch.store";
import type { HoldingStore } from "./holdings.store";
import type { ProfileStore } from "./profiles.store";
import type { RecordStore } from "./records.store";
import type { SessionStore } from "./sessions.store";
import type { TradeStore } from "./trades.store";
import type { UserStore } from "./users.store";
import type { VersionStore } from "./versions.store";

/** Reading and writing, by subject. It decides nothing: that is for the controllers. */
export interface Queries {
  catalog: CatalogStore;
  codes: CodeStore;
  contributions: ContributionStore;
  counters: CounterStore;
  epoch: EpochStore;
  holdings: HoldingStore;
  profiles: ProfileStore;
  records: RecordStore;
  sessions: SessionStore;
  trades: TradeStore;
  users: UserStore;
  versions: VersionStore;
}

export interface Store extends Queries {
  /** All or nothing. The work uses only the queries that it is given. */
  transaction<T>(work: (queries: Queries) => Promise<T>): Promise<T>;
  /** Reads that all see the same moment. */
  snapshot<T>(work: (queries: Queries) => Promise<T>): Promise<T>;
}
