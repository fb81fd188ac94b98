import { randomUUID } from "node:crypto"
import type { Upload } from "@fixvouch/api"
import { subDays } from "date-fns"
import type { Context } from "../context"
import { removeFiles, writeFiles } from "./files"
import { prepareImage } from "./images"
import { deleteUnnamedMedia, insertMedia, type MediaOwner } from "./queries"

/** How long an upload waits for a record to name it. A phone that comes later uploads it again. */
const UNNAMED_DAYS = 31

/** Nobody learns the key until its files are whole, so no half file can be asked for. */
export async function storeImage(
  { db, mediaDir, now }: Context,
  owner: MediaOwner,
  bytes: Buffer,
): Promise<Upload> {
  const { jpegs, width, height } = await prepareImage(bytes)
  const key = randomUUID()
  await insertMedia(db, { ...owner, key, width, height }, now())
  await writeFiles(mediaDir, key, jpegs)
  return { remoteKey: key, width, height }
}

export function sweepMedia({ db, mediaDir, now }: Context): Promise<void> {
  return db.transaction(async (sql) => {
    for (const key of await deleteUnnamedMedia(sql, subDays(now(), UNNAMED_DAYS), now())) {
      await removeFiles(mediaDir, key)
    }
  })
}
