import { expect, test } from "vitest"
import { createAccessSite } from "./support/access-site"
import { checkpoint } from "./support/checkpoint"
import { sampleRequests, send } from "./support/sample-requests"
import { serverForFile } from "./support/vitest"

const server = await serverForFile()
const site = await createAccessSite(server)
const requests = sampleRequests(site)
const rewind = await checkpoint(server.context.db)
const allowed = { ...site.people.admin.api.authorization, ...site.browser.headers }

const ODD_VALUES = [
  ["", "\0", "nul\0 inside", "half \ud83d emoji", "'); drop table items; --", "😀".repeat(80)],
  ["0000-01-01", "9999-12-31", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59.999999999Z"],
  ["00000000-0000-0000-0000-000000000000", "999999999.x", "x".repeat(10_001)],
  [-1, 0, Number.MIN_VALUE, 2 ** 31, Number.MAX_SAFE_INTEGER, Number.MAX_VALUE],
  [null, true, [[]], JSON.parse('{"__proto__": {"length": 1}, "toString": 1}')],
].flat()

/** Copies of the value, each with one of its innermost parts replaced. */
function variantsOf(value, odd) {
  if (Buffer.isBuffer(value)) return []
  if (typeof value !== "object" || Object.keys(value ?? {}).length === 0) return [odd]
  return Object.entries(value).flatMap(([key, part]) =>
    variantsOf(part, odd).map((variant) =>
      Array.isArray(value) ? value.with(Number(key), variant) : { ...value, [key]: variant },
    ),
  )
}

/** A push has so many fields that each of its changes is a case of its own. */
const cases = Object.entries(requests).flatMap(([route, request]) => {
  const { json } = request.input
  const alone = (change) => [
    `${route} (${change.type})`,
    { ...request, input: { ...request.input, json: { ...json, changes: [change] } } },
  ]
  return json?.changes?.map(alone) ?? [[route, request]]
})

test.for(cases)("no odd value in any field breaks %s", { timeout: 180_000 }, async ([, sample]) => {
  await rewind()
  for (const input of ODD_VALUES.flatMap((odd) => variantsOf(sample.input, odd))) {
    const { status, body } = await send(server, { ...sample, input }, allowed)
    expect(status, JSON.stringify(input).slice(0, 1000)).toBeLessThan(500)
    if (status === 200 && !body.includes('"refusals":[{')) await rewind()
  }
})

const ODD_HEADERS = [
  { Authorization: "Bearer \xff\xfe%00" },
  { Authorization: "", Cookie: "fixvouch_session=%00%ED%A0; fixvouch_visitor=%00" },
  {
    Authorization: "",
    Cookie: 'fixvouch_session=j:{"a":1}; fixvouch_visitor=j:[1]; =; __proto__=x',
  },
  { "Content-Type": ";;; charset=\xff" },
  { "Content-Type": "application/gzip" },
  { "Content-Encoding": "br, nonsense" },
  { "Accept-Encoding": "\xff;q=x, *;q=0", Accept: "\xff/;q=" },
  { "X-Forwarded-For": "\xff,,::::" },
  { Range: "bytes=99999999999999999999-" },
  { "If-Match": '"other"' },
  { "If-Unmodified-Since": "Thu, 01 Jan 1970 00:00:00 GMT", "If-None-Match": "\xff" },
]

test.for(ODD_HEADERS)("no route breaks on the headers %j", async (headers) => {
  for (const [route, request] of Object.entries(requests)) {
    await rewind()
    const { status } = await send(server, request, { ...allowed, ...headers })
    expect(status, route).toBeLessThan(500)
  }
})

const records = `/api/projects/${site.params.projectId}/records`

test.for([
  ["/api/projects/%ED%A0%BD/records", 400],
  ["/api/projects/%/records", 400],
  [`${records}?cursor=%ED%A0%BD%`, 409],
  [`${records}?cursor=1&cursor=2`, 400],
  [`/api/media/${site.params.key}/..%2F..%2Fsecret`, 400],
  ["/portal/assets/%00", 404],
  ["/portal/assets/..%2F..%2Fpackage.json", 404],
])("odd address %# is refused", async ([address, status]) => {
  await rewind()
  expect((await fetch(server.url + address, { headers: allowed })).status).toBe(status)
})
