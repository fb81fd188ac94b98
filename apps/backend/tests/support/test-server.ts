import { type Duration, milliseconds } from "date-fns"
import { pino } from "pino"
import { runDueJobs } from "../../src/jobs/schedule"
import { type Parts, startServer } from "../../src/server"
import { readSettings } from "../../src/settings"
import { createEnvironment } from "./environment"

export type TestServer = Awaited<ReturnType<typeof startTestServer>>

/** The real server in this process, on a database, inbox, folder and clock of its own. */
export async function startTestServer(parts: Partial<Parts> = {}) {
  const environment = await createEnvironment()
  const logLines: string[] = []
  let aheadMs = 0
  const server = await startServer(readSettings(environment.variables), {
    log: pino({}, { write: (line) => logLines.push(line) }),
    now: () => new Date(Date.now() + aheadMs),
    ...parts,
  })
  const { context } = server

  return {
    ...environment,
    context,
    logLines,
    moveClock: (duration: Duration) => void (aheadMs += milliseconds(duration)),
    runJobs: () => runDueJobs(context),
    async makePro(email: string) {
      await context.db.query(
        "update users set pro_renews_at = '2100-01-01', pro_state = 'granted' where email = $1",
        [email],
      )
    },
    async stop() {
      await server.stop()
      await environment.remove()
    },
  }
}
