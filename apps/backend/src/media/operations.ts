import { randomUUID } from "node:crypto"
import type { Upload } from "@fixvouch/api"
import { subDays } from "date-fns"
import type { Context } from "../context"
import { unavailable } from "../unavailable"
import { removeFiles, writeFiles } from "./files"
import type { PreparedImage } from "./images"
import * as queries from "./queries"

/** How long an upload waits for a record to name it. A phone that comes later uploads it again. */
const UNNAMED_DAYS = 31

/** Nobody learns the key until its files are whole, so no half file can be asked for. */
export async function storeImage(
  { db, mediaDir, now }: Context,
  owner: queries.MediaOwner,
  { jpegs, width, height }: PreparedImage,
): Promise<Upload> {
  const key = randomUUID()
  await queries.insertMedia(db, { ...owner, key, width, height }, now())
  try {
    await writeFiles(mediaDir, key, jpegs)
  } catch (error) {
    // What was written would keep a full volume full. If this fails too, the sweep gets it.
    await removeFiles(mediaDir, key).catch(() => {})
    throw unavailable("The server could not store the photo. Try again later.", error)
  }
  return { remoteKey: key, width, height }
}

/** Files go only once no record can name them any more, so a sweep may be cut short anywhere. */
export async function sweepMedia({ db, mediaDir, now }: Context): Promise<void> {
  await queries.discardUnnamedMedia(db, subDays(now(), UNNAMED_DAYS), now())

  let keys: string[]
  while ((keys = await queries.findSomeDiscarded(db)).length > 0) {
    for (const key of keys) await removeFiles(mediaDir, key)
    await queries.forgetDiscarded(db, keys)
  }
}
