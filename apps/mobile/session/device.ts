import { type Account, type Api, createApi, endpoints } from "@fixvouch/api"
import { emailInput } from "@fixvouch/domain"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { randomUUID } from "expo-crypto"
import { Image } from "expo-image"
import { createStore } from "zustand/vanilla"
import type { Services } from "../services/services"
import { keyValueStorage } from "../store/key-value-storage"
import { RecordStore, type StoreParts } from "../store/record-store"
import { withSecondCopy } from "../store/second-copy"
import { Sync } from "../sync/sync"
import { eraseArea, recallArea, rememberArea } from "./account-areas"
import { forwardReceipts } from "./forward-receipts"
import { forgetAccount, recallAccount, rememberAccount } from "./remembered-account"
import { startSyncTriggers } from "./sync-triggers"

/** The signed-in user's area. The guest's has no API and no sync, so it cannot reach the network. */
export interface Session {
  userId: string
  /** The name of her database and photo folder. */
  area: string
  api: Api
  store: RecordStore
  sync: Sync
}

/** The areas on this phone, and signing in and out. */
export class Device {
  readonly state = createStore<{ session: Session | null }>(() => ({ session: null }))
  private stopWatching = () => {}

  private constructor(
    readonly services: Services,
    readonly guest: RecordStore,
  ) {}

  static async start(services: Services): Promise<Device> {
    if (!services.http.defaults.baseURL) {
      throw new Error("This build has no server. Build it with an https EXPO_PUBLIC_API_URL.")
    }
    const area = "guest"
    const secondCopy = await services.accountStorage.open(area)
    const storage = withSecondCopy(keyValueStorage(AsyncStorage), secondCopy)
    const device = new Device(services, await startStore(services, { area, userId: null, storage }))

    // A token can outlive an uninstall on iOS, so it counts only beside a remembered account. If it
    // cannot be read, her work still opens, and sync asks her to sign in again.
    const account = await recallAccount()
    if (account) await device.enter(account, await services.sessionToken.load().catch(() => null))
    return device
  }

  async requestCode(email: string): Promise<void> {
    await createApi({ http: this.services.http }).call(endpoints.requestCode, { email })
  }

  async signIn(email: string, code: string): Promise<void> {
    const { services } = this
    const former = await recallArea(emailInput.parse(email))
    const { token, account, formerUserDeleted } = await createApi({ http: services.http }).call(
      endpoints.signIn,
      { email, code, formerUserId: former?.userId },
    )
    // In this order, no crash can leave one user's work beside another's token.
    await this.signOut()
    if (former && formerUserDeleted) await eraseArea(services, account.email, former.name)
    const name = former && !formerUserDeleted ? former.name : account.id
    await rememberArea(account.email, { name, userId: account.id })
    await services.sessionToken.save(token)
    await rememberAccount(account)
    await this.enter(account, token)
  }

  /** Her records stay in her own database, unsent work too, for the next time she signs in. */
  async signOut(): Promise<void> {
    const { session } = this.state.getState()
    await this.stop()
    await this.forgetUser()
    // Without a signal the server's row stays, but nobody holds its token any more.
    session?.api.call(endpoints.signOut, {}).catch(() => {})
  }

  /** Removes the account's records and photos from the phone. Guest work stays. */
  async eraseAccount(): Promise<void> {
    const { session } = this.state.getState()
    if (!session) return
    await this.stop()
    await eraseArea(this.services, session.sync.state.getState().account.email, session.area)
    // Last, so that after a crash the server can say once more that the account is gone.
    await this.forgetUser()
  }

  /** Android can start the app again in the same process, and an area must never have two stores. */
  async close(): Promise<void> {
    await Promise.all([this.stop(), this.guest.close()])
  }

  /** Ends sync and closes the account's store. */
  async stop(): Promise<void> {
    const { session } = this.state.getState()
    this.stopWatching()
    this.state.setState({ session: null })
    session?.sync.stop()
    await session?.store.close()
  }

  private async forgetUser(): Promise<void> {
    await forgetAccount()
    await this.services.sessionToken.clear()
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()])
  }

  private async enter(account: Account, token: string | null): Promise<void> {
    const { services } = this
    const userId = account.id
    const api = createApi({ http: services.http, token: token ?? undefined })
    const area = (await recallArea(account.email))?.name ?? userId
    const storage = await services.accountStorage.open(area)
    const store = await startStore(services, { area, userId, storage })
    const sync = new Sync(store, api, account)

    const unsubscribe = sync.state.subscribe((state, previous) => {
      if (state.problem?.code === "account_deleted") void this.eraseAccount()
      else if (state.account !== previous.account) void rememberAccount(state.account)
    })
    const stopReceipts = forwardReceipts(services.billing, { api, sync })
    const stopTriggers = startSyncTriggers(sync, store)
    this.stopWatching = () => {
      unsubscribe()
      stopReceipts()
      stopTriggers()
    }
    this.state.setState({ session: { userId, area, api, store, sync } })
  }
}

function startStore(
  { files, now }: Services,
  parts: Pick<StoreParts, "area" | "userId" | "storage">,
) {
  return RecordStore.start({ ...parts, files, now, newId: randomUUID })
}
