// Preloaded into a server process. While its media folder holds a file named `full` or `crash`, a
// photo's last file is written only half, and then the volume is full or the process is killed.
import { existsSync } from "node:fs"
import fs from "node:fs/promises"
import { syncBuiltinESMExports } from "node:module"

const { writeFile } = fs
const isSet = (fault: string) => existsSync(`${process.env.MEDIA_DIR}/${fault}`)

fs.writeFile = async (file: string, bytes: Buffer, options) => {
  const isHit = file.endsWith(".thumb.jpg") && (isSet("full") || isSet("crash"))
  if (!isHit) return writeFile(file, bytes, options)

  await writeFile(file, bytes.subarray(0, bytes.length / 2), options)
  if (isSet("crash")) process.kill(process.pid, "SIGKILL")
  throw Object.assign(new Error("ENOSPC: no space left on device, write"), { code: "ENOSPC" })
}
syncBuiltinESMExports()
