import { type Account, type Api, hasCode } from "@fixvouch/api"
import { PHOTO_SIZES, type PhotoSize } from "@fixvouch/domain"
import { createStore } from "zustand/vanilla"
import { type ImageRef, imageOf, logoOf, LOGOS, picturesOf } from "../store/photo-folder"
import type { RecordStore } from "../store/record-store"
import type { ProjectSummary } from "../store/summary"
import { workThrough } from "./work-through"

const AT_ONCE = 3

interface Wanted {
  image: ImageRef
  size: PhotoSize
}

/** Fetches photos into the area's folder, so that they show without a signal. */
export class PhotoDownloads {
  readonly progress = createStore<{ projectId: string; done: number; total: number } | null>(
    () => null,
  )
  private readonly underWay = new Map<string, Promise<boolean>>()
  /** For each project, the state of it whose photos are all here. */
  private readonly complete = new Map<string, string>()

  constructor(
    private readonly store: RecordStore,
    private readonly api: Api,
    private readonly signal: AbortSignal,
  ) {}

  /** Gets an image onto the phone. False if the server has none; it throws when offline. */
  async fetch(image: ImageRef, size: PhotoSize): Promise<boolean> {
    if (this.store.photos.pathOf(image, size)) return true
    if (!image.remoteKey) return false

    const name = image.remoteKey + size
    const download =
      this.underWay.get(name) ??
      this.download(image.projectId, image.remoteKey, size).finally(() =>
        this.underWay.delete(name),
      )
    this.underWay.set(name, download)
    return download
  }

  /** So that a report made without a signal still has its logo. */
  async fetchLogos(account: Account): Promise<void> {
    for (const { branding } of [account, ...account.companies]) {
      if (branding.logoKey) await this.fetch(logoOf(branding.logoKey), "print")
    }
  }

  /** Fetches what each project is set to keep. */
  run(): Promise<void> {
    for (const id of this.complete.keys()) if (!this.store.summary(id)) this.complete.delete(id)
    return workThrough(this.store.summaries(), async (summary) => {
      const { project, keep, cursor } = summary
      const state = `${keep} ${cursor}`
      if (keep && this.complete.get(project.id) !== state) {
        await this.fetchAll(project.id, await this.findMissing(summary))
      }
      this.complete.set(project.id, state)
    })
  }

  private async download(projectId: string, remoteKey: string, size: PhotoSize) {
    try {
      const bytes = await this.api.downloadImage(remoteKey, size)
      const isGone = projectId !== LOGOS && !this.store.summary(projectId)
      if (this.signal.aborted || isGone) return false
      await this.store.photos.keepFetched(projectId, remoteKey, size, bytes)
      return true
    } catch (error) {
      if (hasCode(error, "not_found")) return false
      throw error
    }
  }

  private async findMissing({ project, keep }: ProjectSummary): Promise<Wanted[]> {
    const pictures = await this.store.read(project.id, (rows) => {
      const lists = rows.lists()
      return picturesOf({ ...lists, photos: lists.photos.filter((photo) => !photo.deletedAt) })
    })
    await this.store.release(project.id)

    const sizes = keep === "all" ? PHOTO_SIZES : (["thumb"] as const)
    const marked = keep === "all" ? pictures.filter((picture) => picture.markup) : []
    const isHere = await this.store.photos.inventory(project.id)
    return [
      ...pictures.map((picture) => imageOf(project.id, picture)),
      ...marked.map((picture) => imageOf(project.id, picture, true)),
    ]
      .flatMap((image) => sizes.map((size) => ({ image, size })))
      .filter(({ image, size }) => image.remoteKey && !isHere(image, size))
  }

  private async fetchAll(projectId: string, wanted: Wanted[]): Promise<void> {
    let done = 0
    const fetchOne = async ({ image, size }: Wanted) => {
      if (this.signal.aborted) return
      await this.fetch(image, size)
      this.progress.setState({ projectId, done: ++done, total: wanted.length })
    }
    // Only a fault of the server's can be one photo's alone. A full disk would fail them all.
    const hopeless = (error: unknown): boolean => !hasCode(error, "internal")
    try {
      await workThrough(wanted, fetchOne, { atOnce: AT_ONCE, hopeless })
    } finally {
      this.progress.setState(null)
    }
  }
}
