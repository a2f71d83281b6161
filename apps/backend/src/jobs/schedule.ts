import { Cron } from "croner";
import { awardAllCaps } from "../controllers/caps.controller";
import { removeExpired } from "../controllers/upkeep.controller";
import { describeFault } from "../describe-fault";
import type { Services } from "../services";

interface Job {
  name: string;
  pattern: string;
  run(services: Services): Promise<void>;
}

/** Every process runs every job, so each must be safe to run twice at once. */
const JOBS: Job[] = [
  { name: "remove expired", pattern: "*/10 * * * *", run: removeExpired },
  { name: "award Caps", pattern: "* * * * *", run: awardAllCaps },
];

/** Returns the function that ends the schedule. */
export function scheduleJobs(services: Services): () => void {
  const crons = JOBS.map(({ name, pattern, run }) => {
    const report = (error: unknown): void =>
      services.logger.error({ job: name, fault: describeFault(error) }, "job failed");
    return new Cron(pattern, { protect: true, catch: report }, () => run(services));
  });
  return () => crons.forEach((cron) => cron.stop());
}
