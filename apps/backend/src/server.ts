import { once } from "node:events"
import { mkdir } from "node:fs/promises"
import { createServer } from "node:http"
import { createApp } from "./app"
import type { Context } from "./context"
import { openDatabase } from "./database/database"
import { migrate } from "./database/migrate"
import { scheduleJobs } from "./jobs/schedule"
import { createMailer } from "./mail"
import type { Settings } from "./settings"

/** The parts that an entry point chooses. The rest follow from the settings. */
export type Parts = Omit<Context, "db" | "sendMail" | "mediaDir" | "publicUrl">

interface Server {
  context: Context
  /** Takes no new request, and lets those under way finish. */
  stop(): Promise<void>
}

const STOP_WITHIN_MS = 25_000

/** PostgreSQL's errors quote the values of the row that failed. */
const UNLOGGED = ["err.detail", "err.where"]

export async function startServer(settings: Settings, parts: Parts): Promise<Server> {
  await migrate(settings.DATABASE_URL, parts.log)
  await mkdir(settings.MEDIA_DIR, { recursive: true })

  const context: Context = {
    ...parts,
    log: parts.log.child({}, { redact: UNLOGGED }),
    db: openDatabase(settings.DATABASE_URL, parts.log),
    sendMail: createMailer(settings.SMTP_URL, settings.MAIL_FROM),
    mediaDir: settings.MEDIA_DIR,
    publicUrl: settings.PUBLIC_URL,
  }
  const http = createServer(createApp(context, settings.TRUSTED_PROXIES))
  // Longer than a proxy keeps an idle connection, so that the proxy is always the one to close it.
  http.keepAliveTimeout = 125_000
  await once(http.listen(settings.PORT, settings.LISTEN_ADDRESS), "listening")
  const stopJobs = scheduleJobs(context)

  return {
    context,
    async stop() {
      const closeFinished = setInterval(() => http.closeIdleConnections(), 50)
      const cutStragglers = setTimeout(() => http.closeAllConnections(), STOP_WITHIN_MS)
      await Promise.all([once(http.close(), "close"), stopJobs()])
      clearInterval(closeFinished)
      clearTimeout(cutStragglers)
      await context.db.pool.end()
    },
  }
}
