import { randomUUID } from "node:crypto"
import { createApi, endpoints, mediaPath, type Work } from "@fixvouch/api"
import type { ContractorValues } from "@fixvouch/domain"
import axios from "axios"
import type { z } from "zod"
import { newContractor, newItems } from "./changes"
import { jpeg } from "./images"
import type { TestUser } from "./users"

type LinkInput = z.input<typeof endpoints.createLink.input>
type SharedLink = z.output<typeof endpoints.createLink.output>

/** Sends items by link, for 7 days and without a PIN unless told otherwise. */
export function sendLink(
  user: Pick<TestUser, "api">,
  input: Pick<LinkInput, "projectId" | "contractorId" | "itemIds"> & Partial<LinkInput>,
) {
  return user.api.call(endpoints.createLink, { linkId: randomUUID(), days: 7, pin: null, ...input })
}

interface LinkedProject extends Partial<Pick<LinkInput, "pin" | "days">> {
  items?: number
  contractor?: ContractorValues
}

/** A new project whose items, two by default, are all on one link. */
export async function linkedProject(user: TestUser, options: LinkedProject = {}) {
  const { items: itemCount = 2, contractor: values, ...linkOptions } = options
  const contractor = newContractor(values)
  const items = newItems(itemCount)
  const projectId = await user.createProject(contractor)
  await user.push(projectId, ...items)

  const ids = { projectId, contractorId: contractor.id, itemIds: items.map((item) => item.id) }
  const shared = await sendLink(user, { ...ids, ...linkOptions })
  return { ...ids, ...shared, linkId: shared.link.id, items }
}

/** A browser that has been given a link's address. It keeps the cookie that the server sets. */
export function contractorBrowser(shared: Pick<SharedLink, "url">) {
  const { origin } = new URL(shared.url)
  const headers = { Cookie: "" }
  const http = axios.create({ baseURL: origin, proxy: false })
  http.interceptors.request.use((request) => {
    request.headers.set(headers)
    return request
  })
  http.interceptors.response.use((response) => {
    headers.Cookie = response.headers["set-cookie"]?.[0]?.split(";")[0] ?? headers.Cookie
    return response
  })
  const api = createApi({ http })
  let linkId = ""

  return {
    api,
    headers,
    /** Opens the link, or another one in the same browser. The calls below then act on it. */
    async open(pin?: string, { url } = shared) {
      const visit = await api.call(endpoints.openLink, { token: new URL(url).hash.slice(1), pin })
      linkId = visit.linkId
      return visit
    },
    items: () => api.call(endpoints.listVisitItems, { linkId }),
    /** Uploads a completion photo, and returns its key. */
    async upload(itemId: string, bytes?: Uint8Array, uploadId?: string) {
      const target = { linkId, itemId, uploadId }
      return (await api.uploadImage(target, bytes ?? (await jpeg()))).remoteKey
    },
    /** Submits an item's work, and returns the submission's id. */
    async submit(itemId: string, work: Partial<Work> = {}) {
      const { submissionId = randomUUID(), note = null, photoKeys = [] } = work
      await api.call(endpoints.submitWork, { linkId, itemId, submissionId, note, photoKeys })
      return submissionId
    },
    /** The HTTP status that an `<img>` gets. */
    async photoStatus(key: string) {
      return (await http.get(mediaPath(key, "thumb"), { validateStatus: () => true })).status
    },
  }
}

/** A browser that has opened the link. */
export async function openLink(shared: Pick<SharedLink, "url">, pin?: string) {
  const browser = contractorBrowser(shared)
  await browser.open(pin)
  return browser
}
