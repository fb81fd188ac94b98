import AsyncStorage from "@react-native-async-storage/async-storage"
import { render, screen } from "@testing-library/react-native"
import { addNetworkStateListener } from "expo-network"
import { App } from "@/app"
import { phoneFiles } from "@/services/phone-files"
import { Device } from "@/session/device"
import { rememberAccount } from "@/session/remembered-account"
import { testServices } from "./test-services"

beforeEach(() => {
  // Sync and storage change the screen in their own time, as on a phone, and tests wait for that.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
})

/**
 * Installs the whole app on a new phone and starts it, against the real server.
 * - `user`, from `backend.signIn(server)`, starts it signed in and synced.
 * - `services` replace some of the phone's.
 * - `prepare(services)` runs before the first start.
 */
export async function launchApp({ user, services: replaced, prepare } = {}) {
  const services = { ...testServices(), ...replaced }
  const phone = {
    services,
    ...connectionOf(services.http),
    device: undefined,
    /** The account's store, or the guest's while nobody is signed in. */
    store: () => phone.session()?.store ?? phone.device.guest,
    session: () => phone.device.state.getState().session,
    /** Sends and fetches everything now. */
    sync: () => phone.session().sync.sendAll(),
    /** Closes the app and starts it again on the same storage. */
    async restart() {
      screen.unmount()
      await phone.device.stop()
      phone.device = await start(services)
    },
  }

  await AsyncStorage.clear()
  await phoneFiles.remove("photos")
  if (user) {
    await services.sessionToken.save(user.token)
    await rememberAccount((await user.overview()).account)
  }
  await prepare?.(services)
  phone.device = await start(services)
  if (user) await phone.sync()
  return phone
}

async function start(services) {
  const starting = jest.spyOn(Device, "start")
  render(<App services={services} />)
  await screen.findAllByRole("heading")
  return starting.mock.results.at(-1).value
}

function connectionOf(http) {
  const requests = []
  let online = true
  http.interceptors.request.use((request) => {
    requests.push(`${request.method} ${request.url}`)
    if (!online) throw new Error("Network Error")
    return request
  })

  return {
    /** Every call that the app has tried, as "post /api/sessions". */
    requests,
    goOffline() {
      online = false
    },
    goOnline() {
      online = true
      const [listener] = addNetworkStateListener.mock.lastCall ?? []
      listener?.({ isConnected: true })
    },
  }
}
