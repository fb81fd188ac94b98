import { type Duration, milliseconds } from "date-fns"
import { pino } from "pino"
import { confirmNoReceipt } from "../../src/billing/check-receipt"
import { grantPro } from "../../src/billing/operations"
import { LANES } from "../../src/jobs/jobs"
import { runDueJobs } from "../../src/jobs/schedule"
import { type Parts, startServer } from "../../src/server"
import { readSettings } from "../../src/settings"
import { administer } from "./database"
import { createEnvironment } from "./environment"

export type TestServer = Awaited<ReturnType<typeof startTestServer>>

/** The real server in this process, on a database, inbox, folder and clock of its own. */
export async function startTestServer(parts: Partial<Parts> = {}, dump?: string) {
  const environment = await createEnvironment()
  if (dump) await administer(dump, environment.database.name)
  const logLines: string[] = []
  let aheadMs = 0
  const server = await startServer(readSettings(environment.variables), {
    log: pino({}, { write: (line) => logLines.push(line) }),
    now: () => new Date(Date.now() + aheadMs),
    checkReceipt: confirmNoReceipt,
    ...parts,
  })
  const { context } = server

  return {
    ...environment,
    context,
    logLines,
    moveClock: (duration: Duration) => void (aheadMs += milliseconds(duration)),
    runJobs: () => runDueJobs(context, LANES.flat()),
    makePro: (email: string) => grantPro(context, email, new Date("2100-01-01")),
    async stop() {
      await server.stop()
      await environment.remove()
    },
  }
}
