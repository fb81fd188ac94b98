import { once } from "node:events"
import { mkdtemp, rm } from "node:fs/promises"
import { type AddressInfo, createServer } from "node:net"
import { tmpdir } from "node:os"
import path from "node:path"
import { createTestDatabase } from "./database"
import { startInbox } from "./inbox"

export async function freePort(): Promise<number> {
  const probe = createServer()
  await once(probe.listen(0), "listening")
  const { port } = probe.address() as AddressInfo
  await once(probe.close(), "close")
  return port
}

/** All that a server needs, for one test file alone, with the settings that name it. */
export async function createEnvironment() {
  const database = await createTestDatabase()
  const inbox = await startInbox()
  const mediaDir = await mkdtemp(path.join(tmpdir(), "fixvouch-media-"))
  const port = await freePort()
  const url = `http://127.0.0.1:${port}`

  return {
    url,
    database,
    inbox,
    variables: {
      DATABASE_URL: database.url,
      SMTP_URL: inbox.url,
      MAIL_FROM: "FixVouch <no-reply@example.com>",
      PUBLIC_URL: url,
      MEDIA_DIR: mediaDir,
      LISTEN_ADDRESS: "127.0.0.1",
      PORT: String(port),
    },
    async remove() {
      await Promise.all([database.drop(), inbox.stop(), rm(mediaDir, { recursive: true })])
    },
  }
}
