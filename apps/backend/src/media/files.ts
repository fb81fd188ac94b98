import { mkdir, open, rm, writeFile } from "node:fs/promises"
import path from "node:path"
import { PHOTO_SIZES, type PhotoSize } from "@fixvouch/domain"
import { unavailable } from "../unavailable"

/** Relative to the media folder, and spread over 256 folders so that none grows huge. */
export function fileName(key: string, size: PhotoSize): string {
  return path.join(key.slice(0, 2), `${key}.${size}.jpg`)
}

/** Returns once the files would survive a power cut. */
export async function writeFiles(mediaDir: string, key: string, jpegs: Record<PhotoSize, Buffer>) {
  const folder = path.dirname(path.join(mediaDir, fileName(key, "full")))
  try {
    if (await mkdir(folder, { recursive: true })) await flushFolder(mediaDir)
    for (const size of PHOTO_SIZES) {
      const file = path.join(mediaDir, fileName(key, size))
      await writeFile(file, jpegs[size], { flag: "wx", flush: true })
    }
    await flushFolder(folder)
  } catch (error) {
    throw unavailable("The server could not store the photo. Try again later.", error)
  }
}

export async function removeFiles(mediaDir: string, key: string): Promise<void> {
  for (const size of PHOTO_SIZES) {
    await rm(path.join(mediaDir, fileName(key, size)), { force: true })
  }
}

async function flushFolder(folder: string): Promise<void> {
  // Windows cannot flush a folder, and its file system does not need it.
  if (process.platform === "win32") return
  const handle = await open(folder)
  await handle.sync().finally(() => handle.close())
}
