import { spawn } from "node:child_process"
import { once } from "node:events"
import { readdir } from "node:fs/promises"
import { fileURLToPath } from "node:url"
import { afterAll, expect, vi } from "vitest"
import { createEnvironment } from "./environment"

const MAIN = fileURLToPath(new URL("../../src/main.ts", import.meta.url))

const PATIENTLY = { timeout: 150_000 }

/** The production entry as `npm start` runs it. `preload` is a file here that hands a fault in. */
export function spawnServer(variables: Record<string, string>, preload?: string) {
  const faults = preload ? ["--import", new URL(preload, import.meta.url).href] : []
  const child = spawn(process.execPath, ["--import", "tsx", ...faults, MAIN], { env: variables })
  let output = ""
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text))
  const exitCode = once(child, "close").then(([code]) => code)

  return {
    exitCode,
    output: () => output,
    logs: (text: string) => vi.waitFor(() => expect(output).toContain(text), PATIENTLY),
    /** Resolves with the exit code. */
    kill(signal: NodeJS.Signals = "SIGKILL") {
      child.kill(signal)
      return exitCode
    },
  }
}

/** A database, inbox and media folder for one test file, on which it starts server processes. */
export async function hostForFile() {
  vi.setConfig({ testTimeout: PATIENTLY.timeout })
  const environment = await createEnvironment()
  const started: ReturnType<typeof spawnServer>[] = []
  afterAll(async () => {
    await Promise.all(started.map((server) => server.kill()))
    await environment.remove()
  })

  return {
    ...environment,
    async start({ port, preload }: { port?: number; preload?: string } = {}) {
      const PORT = String(port ?? environment.variables.PORT)
      const server = spawnServer({ ...environment.variables, PORT }, preload)
      started.push(server)
      await server.logs("FixVouch is listening")
      return server
    },
    async storedFiles() {
      const names = await readdir(environment.variables.MEDIA_DIR, { recursive: true })
      return names.filter((name) => name.endsWith(".jpg")).sort()
    },
  }
}
