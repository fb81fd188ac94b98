import { once } from "node:events"
import { type Parts, startServer } from "./server"
import { readSettings } from "./settings"

/** Runs the server with the environment's settings until the process is told to end. */
export async function serve(parts: Parts): Promise<void> {
  try {
    const settings = readSettings(process.env)
    const server = await startServer(settings, parts)
    parts.log.info({ port: settings.PORT }, "FixVouch is listening")

    await Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")])
    // npm passes on a signal that the terminal has already sent, and the second must not kill.
    for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {})
    await server.stop()
    parts.log.info("FixVouch has stopped")
  } catch (error) {
    parts.log.fatal(error)
    process.exitCode = 1
  }
}
