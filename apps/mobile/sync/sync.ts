import { type Account, type Api, ApiError, endpoints, type Problem } from "@fixvouch/api"
import { OFFLINE_MESSAGE } from "@fixvouch/domain"
import pLimit from "p-limit"
import { createStore, type StoreApi } from "zustand/vanilla"
import type { RecordStore } from "../store/record-store"
import { rethrowIfCutOff } from "./cut-off"
import { oneAtATime } from "./one-at-a-time"
import { PhotoDownloads } from "./photo-downloads"
import { PhotoUploads } from "./photo-uploads"
import { pushPlainEdits } from "./plain-edits"
import { syncProject } from "./sync-project"
import { workThrough } from "./work-through"

export interface SyncState {
  /** As the server last described it. */
  account: Account
  /** Why the last round failed: `offline`, `signed_out`, or something else. */
  problem: Problem | null
  lastSyncedAt: string | null
}

/** Keeps an account's store and the server in agreement. It has no timers: others say when. */
export class Sync {
  readonly state: StoreApi<SyncState>
  readonly downloads: PhotoDownloads
  private readonly uploads: PhotoUploads
  private readonly stopper = new AbortController()
  private readonly inTurn = pLimit(1)
  /** For each project, the circumstances under which its refused records were last pushed. */
  private readonly lastTried = new Map<string, string>()

  /** One round: pushes and pulls every project's records and reads the account. It can reject. */
  readonly records = oneAtATime(() => this.inTurn(() => this.round(() => this.syncProjects())))
  /** A round that only pushes, as long as the server simply takes what waits. It can reject. */
  readonly edits = oneAtATime(() => this.inTurn(() => this.round(() => this.pushEdits())))
  /** Fetches the photos that projects are set to keep. It can reject. */
  readonly download = oneAtATime(() => this.downloads.run())
  private readonly upload = oneAtATime(() => this.uploads.run())

  constructor(
    private readonly store: RecordStore,
    private readonly api: Api,
    account: Account,
  ) {
    this.state = createStore<SyncState>(() => ({
      account,
      problem: null,
      lastSyncedAt: null,
    }))
    this.uploads = new PhotoUploads(store, api, this.stopper.signal)
    this.downloads = new PhotoDownloads(store, api, this.stopper.signal)
  }

  /** Sends everything now, failed and refused work too. What still cannot go stays marked. */
  async sendAll(): Promise<void> {
    this.uploads.forgetBackoff()
    this.lastTried.clear()
    await this.records().catch(rethrowIfCutOff)
    await this.upload()
    // Even if this run sent no file, one that was under way may have.
    await this.records()
  }

  /** Sends what is due and fetches the photos to keep. A failure shows in `state` only. */
  async inBackground(firstRound = this.records): Promise<void> {
    try {
      await firstRound().catch(rethrowIfCutOff)
      // The second round tells the server which record each uploaded file belongs to.
      if ((await this.upload()) > 0) await this.records().catch(rethrowIfCutOff)
      await this.downloads.fetchLogos(this.state.getState().account).catch(rethrowIfCutOff)
      await this.download()
    } catch (error) {
      this.state.setState({ problem: problemOf(error) })
    }
  }

  /** Takes the account from a call that answered with it. */
  setAccount(account: Account): void {
    const isSame = JSON.stringify(account) === JSON.stringify(this.state.getState().account)
    if (!isSame) this.state.setState({ account })
  }

  /** Nothing more is started. */
  stop(): void {
    this.stopper.abort()
  }

  private async round(work: () => Promise<void>): Promise<void> {
    if (this.stopper.signal.aborted) throw new ApiError("offline", OFFLINE_MESSAGE)
    try {
      await work()
      this.state.setState({ problem: null, lastSyncedAt: this.store.now().toISOString() })
    } catch (error) {
      this.state.setState({ problem: problemOf(error) })
      throw error
    }
  }

  private async pushEdits(): Promise<void> {
    // Only a round that went well shows that there is a signal, and that the session is this user's.
    const { lastSyncedAt, problem } = this.state.getState()
    const isDone = lastSyncedAt && !problem && (await pushPlainEdits(this.api, this.store))
    if (!isDone) await this.syncProjects()
  }

  private async syncProjects(): Promise<void> {
    const { store, api } = this
    const { account, projects, serverTime } = await this.readOverview()
    const clockAheadMs = store.now().getTime() - Date.parse(serverTime)
    const listings = new Map(projects.map((listing) => [listing.project.id, listing]))
    const local = store.summaries().map(({ project }) => project)

    const ids = new Set([...local.map((project) => project.id), ...listings.keys()])
    await workThrough([...ids], async (id) => {
      const listing = listings.get(id)
      const circumstances = JSON.stringify([listing?.cursor, listing?.role, account])
      const retryRefused = this.lastTried.get(id) !== circumstances
      await syncProject({ store, id }, { api, account, listing, retryRefused, clockAheadMs })
      this.lastTried.set(id, circumstances)
      await store.release(id)
    })

    // A project that was created or deleted in this round changes what the plan has room for.
    const usageHasChanged = local.some(({ id, version, deletedAt }) => {
      const now = store.summary(id)?.project
      return deletedAt ? !now : version === 0 && now?.version !== 0
    })
    if (usageHasChanged) await this.readOverview()
  }

  /** Brings the account up to date, without waiting for a round. */
  async readOverview() {
    const known = this.state.getState().account
    const overview = await this.api.call(endpoints.getOverview, {})
    // A phone restored from its own backup can have an earlier user's work beside today's token.
    if (overview.account.id !== known.id) throw new ApiError("signed_out", "Sign in to carry on.")
    // An account that was set meanwhile, as after a purchase, may be the newer of the two.
    if (this.state.getState().account === known) this.setAccount(overview.account)
    return overview
  }
}

function problemOf(error: unknown): Problem {
  if (error instanceof ApiError) return error.problem
  return { code: "internal", message: error instanceof Error ? error.message : String(error) }
}
