import { mkdir, open, rm, writeFile } from "node:fs/promises"
import path from "node:path"
import { PHOTO_SIZES, type PhotoSize } from "@fixvouch/domain"

/** Relative to the media folder, and spread over 256 folders so that none grows huge. */
export function fileName(key: string, size: PhotoSize): string {
  return path.join(key.slice(0, 2), `${key}.${size}.jpg`)
}

/** Returns once the files would survive a power cut. */
export async function writeFiles(mediaDir: string, key: string, jpegs: Record<PhotoSize, Buffer>) {
  const folder = path.dirname(path.join(mediaDir, fileName(key, "full")))
  if (await mkdir(folder, { recursive: true })) await flushFolder(mediaDir)
  for (const size of PHOTO_SIZES) {
    const file = path.join(mediaDir, fileName(key, size))
    await writeFile(file, jpegs[size], { flag: "wx", flush: true })
  }
  await flushFolder(folder)
}

export async function removeFiles(mediaDir: string, key: string): Promise<void> {
  const files = PHOTO_SIZES.map((size) => path.join(mediaDir, fileName(key, size)))
  await Promise.all(files.map((file) => rm(file, { force: true })))
}

async function flushFolder(folder: string): Promise<void> {
  // Windows cannot flush a folder, and its file system does not need it.
  if (process.platform === "win32") return
  const handle = await open(folder)
  await handle.sync().finally(() => handle.close())
}
