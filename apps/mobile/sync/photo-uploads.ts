import { type Api, ApiError, hasCode } from "@fixvouch/api"
import pLimit from "p-limit"
import { withEdit } from "../store/edits"
import type { RecordStore } from "../store/record-store"
import type { PhotoRow } from "../store/rows"
import { nextUpload } from "../store/shown"

const AT_ONCE = 3
const FIRST_WAIT_MS = 5000
const LONGEST_WAIT_MS = 10 * 60_000

/** Photo files travel after their records. What is left to do is read from the store each time. */
export class PhotoUploads {
  private readonly failures = new Map<string, { count: number; retryAt: number }>()

  constructor(
    private readonly store: RecordStore,
    private readonly api: Api,
    private readonly signal: AbortSignal,
  ) {}

  /** For a manual retry, or when the signal is back. */
  forgetBackoff(): void {
    this.failures.clear()
  }

  /** Uploads what is due, and returns how many files went. It stops early when offline. */
  async run(): Promise<number> {
    const inTurn = pLimit(AT_ONCE)
    let sent = 0
    let offline = false
    const uploads = (await this.findDue()).map(({ projectId, photoId }) =>
      inTurn(async () => {
        try {
          while (!offline && !this.signal.aborted && (await this.sendFile(projectId, photoId)))
            sent++
        } catch (error) {
          offline ||= hasCode(error, "offline", "signed_out", "account_deleted")
          await this.noteFailure(projectId, photoId, error)
        }
      }),
    )
    // No upload may still be under way when the next run starts.
    await Promise.allSettled(uploads)
    await Promise.all(uploads)
    return sent
  }

  private async findDue() {
    const now = this.store.now().getTime()
    const due: { projectId: string; photoId: string }[] = []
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
    const edits = row.edits.map((edit) => {
      const { markup } = edit.values
      return markup ? { ...edit, values: { markup: { ...markup, remoteKey } } } : edit
    })
    return { ...row, edits, markupKey: remoteKey }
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
