import pLimit from "p-limit"
import { createStore } from "zustand/vanilla"
import type { Files } from "../services/files"
import { PhotoFolder } from "./photo-folder"
import { type ProjectLists, ProjectRows } from "./project-rows"
import { readRows, readSummaries } from "./read-stored"
import type { Entry, RecordStorage } from "./record-storage"
import { isEditable, type Row } from "./rows"
import { explainSaveFailure } from "./save-failure"
import { withEditsApplied } from "./shown"
import { emptySummary, type ProjectSummary, recount } from "./summary"

export interface StoreParts {
  /** Names its photo folder. */
  area: string
  /** Null for the guest area. */
  userId: string | null
  storage: RecordStorage
  files: Files
  now: () => Date
  newId: () => string
}

interface StoreState {
  summaries: Record<string, ProjectSummary>
  /** The records of the projects that have been opened. */
  opened: Record<string, ProjectLists>
  /** Goes up with each write that gives sync something to do. */
  workAdded: number
}

/** What one write does to a project. Putting its `project` row makes a new one. */
interface Update {
  put?: Row[]
  remove?: string[]
  summary?: Partial<ProjectSummary>
}

/** Where a project is. Every action on its records takes this. */
export interface ProjectRef {
  store: RecordStore
  id: string
}

/**
 * The records of one area: the guest's or an account's. Reads and writes take turns in one queue,
 * and screens see a change only once it is saved.
 */
export class RecordStore {
  readonly state = createStore<StoreState>(() => ({ summaries: {}, opened: {}, workAdded: 0 }))
  readonly userId: string | null
  readonly synced: boolean
  readonly storage: RecordStorage
  readonly photos: PhotoFolder
  readonly now: () => Date
  readonly newId: () => string
  private readonly queue = pLimit(1)
  private closed = false
  private readonly loaded = new Map<string, ProjectRows>()

  private constructor(parts: StoreParts) {
    this.userId = parts.userId
    this.synced = parts.userId !== null
    this.storage = parts.storage
    this.photos = new PhotoFolder(parts.files, parts.area, parts.newId)
    this.now = parts.now
    this.newId = parts.newId
  }

  static async start(parts: StoreParts): Promise<RecordStore> {
    const store = new RecordStore(parts)
    const summaries = await readSummaries(store)
    const byId = Object.fromEntries(summaries.map((summary) => [summary.project.id, summary]))
    store.state.setState({ summaries: byId })
    await store.photos.keepOnlyProjects(Object.keys(byId))
    return store
  }

  summaries(): ProjectSummary[] {
    return Object.values(this.state.getState().summaries)
  }

  summary(projectId: string): ProjectSummary | undefined {
    return this.state.getState().summaries[projectId]
  }

  /** Puts the project's records into `state.opened`, where they are kept up to date. */
  open(projectId: string): Promise<void> {
    return this.read(projectId, async (rows) => {
      const summary = this.summary(projectId)
      if (!summary || this.isOpen(projectId)) return
      if (summary.unreadable === 0) await this.photos.keepOnlyNamed(projectId, rows.lists())
      this.state.setState(({ opened }) => ({ opened: { ...opened, [projectId]: rows.lists() } }))
    })
  }

  /** Frees the memory of a project that only sync has loaded. */
  release(projectId: string): Promise<void> {
    return this.inTurn(() => {
      if (!this.isOpen(projectId)) this.loaded.delete(projectId)
    })
  }

  read<T>(projectId: string, reader: (rows: ProjectRows) => T | Promise<T>): Promise<T> {
    return this.inTurn(async () => reader(await this.load(projectId)))
  }

  /** `decide` moves in the files that the new rows name, so that no clean-up comes between. */
  update(
    projectId: string,
    decide: (rows: ProjectRows) => Update | Promise<Update>,
  ): Promise<void> {
    return this.read(projectId, async (rows) => this.write(projectId, rows, await decide(rows)))
  }

  /** `unless` is asked in the queue, so it sees every edit made before. False if it said no. */
  removeProject(
    projectId: string,
    { unless }: { unless?: (summary: ProjectSummary) => boolean } = {},
  ) {
    return this.inTurn(async () => {
      const summary = this.summary(projectId)
      if (summary && unless?.(summary)) return false

      await this.storage.removeProject(projectId)
      this.loaded.delete(projectId)
      const { summaries, opened } = this.state.getState()
      this.state.setState({
        summaries: without(summaries, projectId),
        opened: without(opened, projectId),
      })
      await this.photos.removeProject(projectId)
      return true
    })
  }

  /** Waits for the writes under way and takes no more, so that the storage can be opened again. */
  close(): Promise<void> {
    return this.inTurn(() => {
      this.closed = true
    })
  }

  private inTurn<T>(work: () => T | Promise<T>): Promise<T> {
    return this.queue(() => {
      if (this.closed) throw new Error("You have signed out.")
      return work()
    })
  }

  private isOpen(projectId: string): boolean {
    return projectId in this.state.getState().opened
  }

  private async load(projectId: string): Promise<ProjectRows> {
    const loaded = this.loaded.get(projectId)
    if (loaded) return loaded

    const rows = new ProjectRows(this.synced)
    const summary = this.summary(projectId)
    if (summary) {
      const stored = await readRows(this, summary)
      for (const row of stored.rows) rows.put(row)
      if (stored.summary !== summary) this.publish(stored.summary, rows)
    }
    this.loaded.set(projectId, rows)
    return rows
  }

  private async write(projectId: string, rows: ProjectRows, update: Update): Promise<void> {
    const { put = [], remove = [] } = update
    if (put.length + remove.length === 0 && !update.summary) return

    const created = put.find((row) => row.type === "project")
    const current = this.summary(projectId) ?? (created && emptySummary(created.record))
    if (!current) throw new Error("This project is no longer on the phone.")

    const now = this.now().toISOString()
    const added = this.synced ? put : put.map((row) => withEditsApplied(row, now))
    const touched = new Set([...remove, ...added.map((row) => row.record.id)])
    const replaced = [...touched].flatMap((id) => rows.get(id) ?? [])
    const summary = { ...recount(current, replaced, added, this.synced), ...update.summary }

    const entries = added.map((row): Entry => [row.record.id, JSON.stringify(row)])
    await this.storage
      .save(projectId, JSON.stringify(summary), entries, remove)
      .catch(explainSaveFailure)

    const addsWork = update.summary?.keep || added.some((row) => hasNewEdit(row, rows))
    for (const id of remove) rows.remove(id)
    for (const row of added) rows.put(row)
    this.publish(summary, rows)
    if (addsWork) this.state.setState(({ workAdded }) => ({ workAdded: workAdded + 1 }))
  }

  private publish(summary: ProjectSummary, rows: ProjectRows): void {
    const { id } = summary.project
    this.state.setState(({ summaries, opened }) => ({
      summaries: { ...summaries, [id]: summary },
      opened: this.isOpen(id) ? { ...opened, [id]: rows.lists() } : opened,
    }))
  }
}

function hasNewEdit(row: Row, rows: ProjectRows): boolean {
  const latestEdit = (of?: Row) => (isEditable(of) ? of.edits.at(-1)?.id : undefined)
  return latestEdit(row) !== undefined && latestEdit(row) !== latestEdit(rows.get(row.record.id))
}

function without<T>(byId: Record<string, T>, id: string): Record<string, T> {
  return Object.fromEntries(Object.entries(byId).filter(([key]) => key !== id))
}
