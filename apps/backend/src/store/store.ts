import type { CodeStore } from "./codes.store";
import type { CounterStore } from "./counters.store";
import type { EpochStore } from "./epoch.store";
import type { RecordStore } from "./records.store";
import type { SessionStore } from "./sessions.store";
import type { UserStore } from "./users.store";

/** Reading and writing, by subject. It decides nothing: that is for the controllers. */
export interface Queries {
  codes: CodeStore;
  counters: CounterStore;
  epoch: EpochStore;
  records: RecordStore;
  sessions: SessionStore;
  users: UserStore;
}

export interface Store extends Queries {
  /** All or nothing. The work uses only the queries that it is given. */
  transaction<T>(work: (queries: Queries) => Promise<T>): Promise<T>;
  /** Reads that all see the same moment. */
  snapshot<T>(work: (queries: Queries) => Promise<T>): Promise<T>;
}
