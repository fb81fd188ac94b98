// The fixture is a database as the first release left it, with the answers that it gave then. It is
// never made again: every later release has to migrate it.
import { mkdir, readFile, writeFile } from "node:fs/promises"
import { createApi, endpoints, linkPath } from "@fixvouch/api"
import axios from "axios"
import { expect, test } from "vitest"
import known from "./fixtures/first-release.json"
import { newItem } from "./support/changes"
import { openLink } from "./support/contractor"
import { jpeg } from "./support/images"
import { serverForFile } from "./support/vitest"

const dump = await readFile(new URL("fixtures/first-release.sql", import.meta.url), "utf8")
const server = await serverForFile({ now: () => new Date(known.now) }, dump)
const fresh = await serverForFile()

const http = axios.create({ baseURL: server.url, proxy: false })
const api = createApi({ http, token: known.sessionToken })
const { projectId, companyId, photoKey, answers } = known

test("the fixture has a row in every table", () => {
  const tablesAfter = (words) => dump.match(new RegExp(`(?<=^${words} )\\S+`, "gm"))
  expect(new Set(tablesAfter("INSERT INTO"))).toEqual(new Set(tablesAfter("CREATE TABLE")))
})

test("once migrated, it has the columns and indexes of a new database", async () => {
  const schemaOf = ({ context }) =>
    context.db.query(
      `select concat_ws(' ', table_name, column_name, data_type, is_nullable) as part
       from information_schema.columns where table_schema = 'public'
       union select indexdef from pg_indexes where schemaname = 'public'
       order by part`,
    )
  expect(await schemaOf(server)).toEqual(await schemaOf(fresh))
})

test.for(["getOverview", "listLinks", "listMembers"])("%s answers as it did", async (name) => {
  const answer = await api.call({ ...endpoints }[name], { projectId, companyId })
  expect(answer).toMatchObject(answers[name])
})

test.for(["contractors", "items", "photos", "submissions", "events"])(
  "the project's %s are as they were",
  async (kind) => {
    const { records } = await api.call(endpoints.pull, { projectId })
    const inOrder = records[kind].toSorted((a, b) => (a.id < b.id ? -1 : 1))
    expect(inOrder).toMatchObject(answers.pull.records[kind])
  },
)

test("a photo's file is found where it was stored", async () => {
  const folder = `${server.context.mediaDir}/${photoKey.slice(0, 2)}`
  const stored = await jpeg()
  await mkdir(folder)
  await writeFile(`${folder}/${photoKey}.full.jpg`, stored)
  expect(await api.downloadImage(photoKey, "full")).toEqual(new Uint8Array(stored))
})

test("the link opens with its PIN and shows the same work", async () => {
  const browser = await openLink({ url: server.url + linkPath(known.linkToken) }, known.pin)
  expect(await browser.items()).toMatchObject(known.workList)
})

test("a code that was mailed before signs in, to the waiting invitation", async () => {
  const credentials = { email: "ana@example.com", code: known.signInCode }
  const { account } = await api.call(endpoints.signIn, credentials)
  expect(account.invitations).toMatchObject([{ companyName: "Keel Construction", role: "viewer" }])
})

test("a phone carries on from its cursor", async () => {
  const { cursor } = answers.pull
  const push = { projectId, cursor, deviceId: "phone", sentAt: Date.now(), changes: [newItem(6)] }
  expect((await api.call(endpoints.push, push)).records.items).toMatchObject([{ number: 6 }])
})
