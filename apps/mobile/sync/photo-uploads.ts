import { type Api, ApiError } from "@fixvouch/api"
import { withEdit, withMarkupKey } from "../store/edits"
import type { RecordStore } from "../store/record-store"
import type { PhotoRow } from "../store/rows"
import { nextUpload } from "../store/shown"
import { isCutOff, rethrowIfCutOff } from "./cut-off"
import { workThrough } from "./work-through"

const AT_ONCE = 3
const FIRST_WAIT_MS = 5000
const LONGEST_WAIT_MS = 10 * 60_000

interface Due {
  projectId: string
  photoId: string
}

/** Photo files travel after their records. What is left to do is read from the store each time. */
export class PhotoUploads {
  private readonly failures = new Map<string, { count: number; retryAt: number }>()

  constructor(
    private readonly store: RecordStore,
    private readonly api: Api,
    private readonly signal: AbortSignal,
  ) {}

  /** For a manual retry. */
  forgetBackoff(): void {
    this.failures.clear()
  }

  /** Uploads what is due, and returns how many files went. It stops early when cut off. */
  async run(): Promise<number> {
    let sent = 0
    const upload = async ({ projectId, photoId }: Due) => {
      try {
        while (!this.signal.aborted && (await this.sendFile(projectId, photoId))) sent++
      } catch (error) {
        await this.noteFailure(projectId, photoId, error)
        rethrowIfCutOff(error)
      }
    }
    const due = await this.findDue()
    await workThrough(due, upload, { atOnce: AT_ONCE }).catch((error: unknown) => {
      if (!isCutOff(error)) throw error
    })
    return sent
  }

  private async findDue() {
    const now = this.store.now().getTime()
    const due: Due[] = []
    for (const { project, unsent } of this.store.summaries()) {
      if (unsent.waiting + unsent.failed === 0) continue
      for (const { id, type } of await this.store.read(project.id, (rows) => rows.lists().unsent)) {
        const isResting = (this.failures.get(id)?.retryAt ?? 0) > now
        if (type === "photo" && !isResting) due.push({ projectId: project.id, photoId: id })
      }
    }
    return due
  }

  /** False if the photo has no file that can go now. */
  private async sendFile(projectId: string, photoId: string): Promise<boolean> {
    const row = await this.store.read(projectId, (rows) => rows.find("photo", photoId))
    const path = row && row.record.version > 0 && !row.refusal && nextUpload(row)
    if (!path) return false

    const bytes = await this.store.photos.read({ projectId, path, remoteKey: null }, "full")
    if (!bytes) throw new ApiError("file_missing", "The photo's file is no longer on this phone.")

    await this.change(projectId, photoId, (photo) => ({ ...photo, upload: { state: "uploading" } }))
    const { remoteKey } = await this.api.uploadImage({ projectId }, bytes, { signal: this.signal })
    await this.change(projectId, photoId, (photo) => this.withKey(photo, path, remoteKey))
    this.failures.delete(photoId)
    return true
  }

  private withKey(uploading: PhotoRow, path: string, remoteKey: string): PhotoRow {
    const row = { ...uploading, upload: undefined }
    if (path === row.localPath) return withEdit(this.store, row, { remoteKey })
    if (path !== row.markupPath) return row // It was drawn again meanwhile.

    // The waiting edit gets its key and keeps its time, so a slow upload cannot win a merge.
    return { ...row, edits: withMarkupKey(row.edits, remoteKey), markupKey: remoteKey }
  }

  private async noteFailure(projectId: string, photoId: string, error: unknown): Promise<void> {
    const count = this.failures.get(photoId)?.count ?? 0
    const wait = Math.min(FIRST_WAIT_MS * 2 ** count, LONGEST_WAIT_MS)
    this.failures.set(photoId, { count: count + 1, retryAt: this.store.now().getTime() + wait })

    const { problem } =
      error instanceof ApiError
        ? error
        : new ApiError("internal", "The photo could not be uploaded.")
    const upload = this.signal.aborted ? undefined : ({ state: "failed", problem } as const)
    await this.change(projectId, photoId, (photo) => ({ ...photo, upload }))
  }

  private change(projectId: string, photoId: string, change: (row: PhotoRow) => PhotoRow) {
    return this.store.update(projectId, (rows) => {
      const row = rows.find("photo", photoId)
      return { put: row ? [change(row)] : [] }
    })
  }
}
