/** Adds a line to the report. */
export type Report = (finding: string) => void;

/** Throws if anything was lost. It leaves what it starts to `atCleanUp`. */
export type Scenario = (report: Report) => Promise<void>;
