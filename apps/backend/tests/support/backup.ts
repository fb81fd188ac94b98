// Backs up and restores with the commands of docs/running.md.
import { execFile } from "node:child_process"
import { cp, mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { promisify } from "node:util"
import type { TestServer } from "./test-server"

const run = promisify(execFile)

/** Returns a function that puts the server back to this moment, once. */
export async function backUp(server: TestServer) {
  const { DATABASE_URL, MEDIA_DIR } = server.variables
  const folder = await mkdtemp(`${tmpdir()}/fixvouch-backup-`)
  await run("pg_dump", ["--format=custom", `--file=${folder}/dump`, DATABASE_URL])
  await cp(MEDIA_DIR, `${folder}/media`, { recursive: true })
  server.moveClock({ hours: 8 })

  return async () => {
    server.moveClock({ hours: 8 })
    await run("pg_restore", [
      "--clean",
      "--if-exists",
      "--single-transaction",
      `--dbname=${DATABASE_URL}`,
      `${folder}/dump`,
    ])
    await rm(MEDIA_DIR, { recursive: true })
    await cp(`${folder}/media`, MEDIA_DIR, { recursive: true })
    await rm(folder, { recursive: true })
  }
}
