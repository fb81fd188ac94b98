import { type Parts, startServer } from "./server"
import { readSettings } from "./settings"

/** Runs the server with the environment's settings until the process is told to end. */
export async function serve(parts: Parts): Promise<void> {
  try {
    const settings = readSettings(process.env)
    const server = await startServer(settings, parts)
    // The listeners stay: npm passes on a signal that the terminal has sent, and that must not kill.
    const toldToEnd = new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve))
    parts.log.info({ port: settings.PORT }, "FixVouch is listening")

    await toldToEnd
    parts.log.info("FixVouch is stopping")
    await server.stop()
    parts.log.info("FixVouch has stopped")
  } catch (error) {
    parts.log.fatal(error)
    process.exitCode = 1
  }
}
