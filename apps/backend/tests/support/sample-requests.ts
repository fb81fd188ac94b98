// For each route, a request about an access site that succeeds if its caller is allowed to make it.
import { randomUUID } from "node:crypto"
import { ROUTES } from "../../src/routes"
import { type AccessSite, PIN } from "./access-site"
import { editOf, newContractor, newItem, newPhoto } from "./changes"
import { jpeg } from "./images"

const PHOTO = await jpeg(64, 48)
const LIST = Buffer.from("Description,Location\nLoose handrail,Stair 2")

const nameOf = ({ method, path }) => `${method.toUpperCase()} ${path.replace(/:\w+Id/g, ":id")}`

export const ROUTE_NAMES = ROUTES.map(nameOf)

export function sampleRequests(site: AccessSite) {
  const { params, itemId, contractorId, newcomer } = site
  const { projectId, companyId, linkId } = params
  const sending = { itemIds: [site.openItemId], confirmed: false }
  const choices = { sheet: 0, headerRow: 1, fields: { A: "description" }, dateOrder: "day-first" }
  const importing = { file: LIST, query: { input: choices } }
  const filter = { statuses: ["open"], contractorIds: [contractorId], place: "L2", search: "tile" }

  const inputs = {
    "POST /sign-in/codes": { json: { email: newcomer.email } },
    "POST /sessions": { json: { ...newcomer, formerUserId: randomUUID() } },
    "POST /sessions/portal": { json: newcomer },
    "PATCH /account": { json: { displayName: "Maya", submissionEmails: true } },
    "PUT /account/receipt": { json: { receipt: "paid" } },
    "POST /account/deletion": { json: { confirmation: "DELETE" } },
    "PUT /branding/:id": { json: { name: "Keel", color: "#1d4ed8", logoKey: null } },
    "POST /companies": { json: { name: "Mast Homes" } },
    "PUT /companies/:id/name": { json: { name: "Keel Ltd" } },
    "POST /companies/:id/members": { json: { email: newcomer.email, role: "viewer" } },
    "PUT /companies/:id/members/:id/role": { json: { role: "viewer" } },
    "POST /companies/:id/members/:id/removal": { json: { revokeLinks: true } },
    "PUT /invitations/:id/answer": { json: { accept: true } },
    "PUT /projects/:id/company": {
      params: { projectId: site.personalProjectId },
      json: { companyId },
    },
    "GET /projects/:id/absence": { query: { companyId, cursor: "" } },
    "GET /projects/:id/records": { query: { cursor: "" } },
    "POST /projects/:id/changes": {
      json: { cursor: "", deviceId: "phone", sentAt: Date.now(), changes: everyChange(site) },
    },
    "POST /projects/:id/imports/preview": importing,
    "POST /projects/:id/imports": importing,
    "POST /projects/:id/exports": { json: { format: "csv", filter, today: "2027-03-03" } },
    "POST /projects/:id/links": {
      json: { ...sending, linkId: randomUUID(), contractorId, days: 7, pin: null },
    },
    "POST /projects/:id/links/:id/items": { json: sending },
    "PUT /projects/:id/links/:id/expiry": { json: { days: 30 } },
    "PUT /projects/:id/links/:id/pin": { json: { pin: null } },
    "PUT /projects/:id/submissions/:id/decision": {
      json: { decision: "returned", reason: "Not finished" },
    },
    "POST /media": { file: PHOTO, query: { projectId } },
    "POST /media (a logo)": { file: PHOTO, query: { brandOwnerId: companyId } },
    "POST /media (by link)": { file: PHOTO, query: { linkId, itemId, uploadId: randomUUID() } },
    "POST /visits": { json: { token: site.token } },
    "POST /visits (with the PIN)": { json: { token: site.token, pin: PIN } },
    "POST /visits/:id/submissions": {
      json: { itemId, submissionId: randomUUID(), note: "Done", photoKeys: [] },
    },
  }

  const names = new Set([...ROUTE_NAMES, ...Object.keys(inputs)])
  return Object.fromEntries(
    [...names].map((name) => {
      const { method, path } = ROUTES[ROUTE_NAMES.indexOf(name.split(" (")[0])]
      const inPath = Object.entries(params).filter(([param]) => path.includes(`:${param}`))
      return [
        name,
        { method, path, input: { params: Object.fromEntries(inPath), ...inputs[name] } },
      ]
    }),
  )
}

/** Between them, they hold every field that a push can. */
function everyChange({ params: { projectId, key }, itemId, contractorId }: AccessSite) {
  const marks = [
    { tool: "arrow", color: "red", from: [0, 0], to: [1, 1] },
    { tool: "freehand", color: "red", points: [[0, 0]] },
    { tool: "text", color: "red", at: [0, 0], label: "Here" },
  ]
  const details = { priority: "high", dueDate: "2027-03-31", notes: "By the door" } as const
  return [
    editOf({ type: "project", id: projectId }, { name: "Quay", siteDescription: "1 Quay Road" }),
    newContractor({ trade: "Tiler", contactEmail: "novak@example.com" }),
    newItem(4, { ...details, contractorId, closed: true, deletedAt: null }),
    newPhoto(itemId, { remoteKey: key, markup: { marks, remoteKey: key } }),
  ]
}

/** Sends it as it stands, without the API client's care. */
export async function send({ url }: { url: string }, { method, path, input }, headers = {}) {
  const { params, query = {}, json, file } = input
  const search = Object.entries(query).map(([name, value]) => `${name}=${inAddress(value)}`)
  const filled = path.replace(/:(\w+)/g, (_, name) => inAddress(params[name]))
  const response = await fetch(`${url}/api${filled}?${search.join("&")}`, {
    method: method.toUpperCase(),
    headers: { "Content-Type": "application/json", ...headers },
    body: file ?? JSON.stringify(json),
  })
  return { status: response.status, body: await response.text() }
}

function inAddress(value: unknown): string {
  const text = typeof value === "string" ? value : JSON.stringify(value)
  return encodeURIComponent(text.toWellFormed())
}
