// The steps that the tests of Send link, Links, Review, Sync and Copy to account share.
import { endpoints } from "@fixvouch/api"
import { Share } from "react-native"
import { launchApp } from "./launch-app"
import { press } from "./user"

/** Starts the app on the screen of a project that is on the server. */
export async function openProject(user) {
  const phone = await launchApp({ user })
  await press(/Harbour View/)
  return phone
}

export async function fromProjectMenu(action) {
  await press("Project menu")
  await press(action)
}

export const linksOf = (user, projectId) => user.api.call(endpoints.listLinks, { projectId })

export async function itemsOnServer(user, projectId) {
  const { records } = await user.pull(projectId)
  return records.items.toSorted((a, b) => a.number - b.number)
}

/** Tells what was last handed to the share sheet. */
export function watchShareSheet() {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" })
  return () => {
    const [{ message }] = share.mock.lastCall
    return { message, url: message.split("\n").at(-1) }
  }
}

/** Lets records through and fails every photo's upload. Returns a function that ends this. */
export function blockUploads({ services: { http } }) {
  const interceptor = http.interceptors.request.use((request) => {
    if (request.url === "/api/media") throw new Error("Network Error")
    return request
  })
  return () => http.interceptors.request.eject(interceptor)
}

/** Services under which no backoff ever ends, so that only the user can retry an upload. */
export function stoppedClock() {
  const moment = new Date()
  return { now: () => moment }
}
