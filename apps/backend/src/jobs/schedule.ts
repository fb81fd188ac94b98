import { addMinutes } from "date-fns"
import type { Context } from "../context"
import { type Job, LANES } from "./jobs"
import { claimJob } from "./queries"

const CHECK_EVERY_MS = 30_000

/**
 * A job's claim is committed only when the job has ended well. Other processes wait for that, and
 * a job that fails, or whose process dies, is still due at the next check.
 */
export async function runDueJobs(context: Context, jobs: Job[]): Promise<void> {
  for (const job of jobs) {
    try {
      await context.db.transaction(async (sql) => {
        const now = context.now()
        const next = addMinutes(now, job.everyMinutes)
        if (await claimJob(sql, job.name, now, next)) await job.run(context)
      })
    } catch (error) {
      context.log.error({ err: error, job: job.name }, "A scheduled job failed")
    }
  }
}

/** Returns a function that stops the schedule and waits for the work under way. */
export function scheduleJobs(context: Context): () => Promise<void> {
  const running = new Map<Job[], Promise<void>>()
  const timer = setInterval(() => {
    for (const lane of LANES) {
      if (running.has(lane)) continue
      const run = runDueJobs(context, lane).finally(() => running.delete(lane))
      running.set(lane, run)
    }
  }, CHECK_EVERY_MS)

  return async () => {
    clearInterval(timer)
    await Promise.all(running.values())
  }
}
