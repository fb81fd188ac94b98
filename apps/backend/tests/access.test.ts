import { expect, test } from "vitest"
import { createAccessSite } from "./support/access-site"
import { checkpoint } from "./support/checkpoint"
import { ROUTE_NAMES, sampleRequests, send } from "./support/sample-requests"
import { serverForFile } from "./support/vitest"

// What each caller gets from each route, about one company's project and link. The admin's 409 is
// for the project that the company still has. The project that is moved is the manager's own.
const TABLE = `
                                           | ANO STR INV VIE MAN ADM REM DEL LIV LOC EXP REV OTH
POST /sign-in/codes                        | ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok
POST /sessions                             | ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok
POST /sessions/portal                      | ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok
DELETE /sessions/current                   | ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok
GET /overview                              | 401 ok  ok  ok  ok  ok  ok  401 401 401 401 401 401
PATCH /account                             | 401 ok  ok  ok  ok  ok  ok  401 401 401 401 401 401
PUT /account/receipt                       | 401 ok  ok  ok  ok  ok  ok  401 401 401 401 401 401
POST /account/deletion                     | 401 ok  ok  ok  ok  ok  ok  401 401 401 401 401 401
DELETE /account/companies/:id              | 401 ok  ok  ok  ok  ok  ok  401 401 401 401 401 401

                                           | ANO STR INV VIE MAN ADM REM DEL LIV LOC EXP REV OTH
POST /companies                            | 401 ok  ok  ok  ok  ok  ok  401 401 401 401 401 401
GET /companies/:id/members                 | 401 403 403 ok  ok  ok  403 401 401 401 401 401 401
PUT /companies/:id/name                    | 401 403 403 403 403 ok  403 401 401 401 401 401 401
DELETE /companies/:id                      | 401 403 403 403 403 409 403 401 401 401 401 401 401
POST /companies/:id/members                | 401 403 403 403 403 ok  403 401 401 401 401 401 401
PUT /companies/:id/members/:id/role        | 401 403 403 403 403 ok  403 401 401 401 401 401 401
POST /companies/:id/members/:id/removal    | 401 403 403 403 403 ok  403 401 401 401 401 401 401
PUT /branding/:id                          | 401 403 403 403 403 ok  403 401 401 401 401 401 401
POST /media (a logo)                       | 401 403 403 403 403 ok  403 401 401 401 401 401 401
PUT /invitations/:id/answer                | 401 404 ok  404 404 404 404 401 401 401 401 401 401
PUT /projects/:id/company                  | 401 403 403 403 ok  403 403 401 401 401 401 401 401

                                           | ANO STR INV VIE MAN ADM REM DEL LIV LOC EXP REV OTH
GET /projects/:id/absence                  | 401 ok  ok  ok  ok  ok  ok  401 401 401 401 401 401
GET /projects/:id/records                  | 401 403 403 ok  ok  ok  403 401 401 401 401 401 401
POST /projects/:id/exports                 | 401 403 403 ok  ok  ok  403 401 401 401 401 401 401
GET /projects/:id/links                    | 401 403 403 ok  ok  ok  403 401 401 401 401 401 401
POST /projects/:id/changes                 | 401 403 403 403 ok  ok  403 401 401 401 401 401 401
POST /projects/:id/imports/preview         | 401 403 403 403 ok  ok  403 401 401 401 401 401 401
POST /projects/:id/imports                 | 401 403 403 403 ok  ok  403 401 401 401 401 401 401
POST /projects/:id/links                   | 401 403 403 403 ok  ok  403 401 401 401 401 401 401
POST /projects/:id/links/:id/tokens        | 401 403 403 403 ok  ok  403 401 401 401 401 401 401
POST /projects/:id/links/:id/items         | 401 403 403 403 ok  ok  403 401 401 401 401 401 401
PUT /projects/:id/links/:id/expiry         | 401 403 403 403 ok  ok  403 401 401 401 401 401 401
PUT /projects/:id/links/:id/pin            | 401 403 403 403 ok  ok  403 401 401 401 401 401 401
DELETE /projects/:id/links/:id             | 401 403 403 403 ok  ok  403 401 401 401 401 401 401
PUT /projects/:id/submissions/:id/decision | 401 403 403 403 ok  ok  403 401 401 401 401 401 401
POST /media                                | 401 403 403 403 ok  ok  403 401 401 401 401 401 401
GET /media/:key/:size                      | 401 404 404 ok  ok  ok  404 401 ok  401 404 404 404

                                           | ANO STR INV VIE MAN ADM REM DEL LIV LOC EXP REV OTH
POST /visits                               | 401 401 401 401 401 401 401 401 ok  423 410 410 401
POST /visits (with the PIN)                | ok  ok  ok  ok  ok  ok  ok  ok  ok  423 410 410 ok
GET /visits/:id/items                      | 401 401 401 401 401 401 401 401 ok  401 410 410 401
POST /media (by link)                      | 401 401 401 401 401 401 401 401 ok  401 410 410 401
DELETE /visits/:id/uploads/:id             | 401 401 401 401 401 401 401 401 ok  401 410 410 401
POST /visits/:id/submissions               | 401 401 401 401 401 401 401 401 ok  401 410 410 401
`

const purchase = { subscriptionId: "paid", endsAt: new Date("2100-01-01"), renews: true }
const server = await serverForFile({ checkReceipt: async () => purchase })
const site = await createAccessSite(server)
const requests = sampleRequests(site)
const rewind = await checkpoint(server.context.db)

const { people, browser } = site
const CALLERS = {
  anonymous: {},
  stranger: { headers: people.stranger.api.authorization },
  invited: { headers: people.invited.api.authorization },
  viewer: { headers: people.viewer.api.authorization },
  manager: { headers: people.manager.api.authorization },
  admin: { headers: people.admin.api.authorization },
  removedMember: { headers: people.removed.api.authorization },
  deletedAccount: { headers: people.deleted.api.authorization },
  liveLink: { headers: browser.headers },
  // A lock is for browsers that have yet to give the PIN, so this one has no cookie.
  lockedLink: { before: site.lockLink },
  expiredLink: { headers: browser.headers, before: expireLinks },
  revokedLink: { headers: browser.headers, before: site.revokeLink },
  otherLink: { headers: site.otherBrowser.headers },
}

function expireLinks() {
  return server.context.db.query("update contractor_links set expires_at = created_at")
}

const rows = [...TABLE.matchAll(/^(\S.*?) +\| (.*)$/gm)].map(([, route, cells]) => {
  const answers = cells.split(/ +/)
  const byCaller = Object.keys(CALLERS).map((caller, column) => [caller, answers[column]])
  return [route, Object.fromEntries(byCaller)]
})

test("every route has a row", () => {
  const listed = rows.map(([route]) => route)
  expect(ROUTE_NAMES.filter((route) => !listed.includes(route))).toEqual([])
})

test.for(rows)("%s", async ([route, expected]) => {
  const answers = {}
  for (const [caller, { before, headers }] of Object.entries(CALLERS)) {
    await rewind()
    await before?.()
    const { status } = await send(server, requests[route], headers)
    answers[caller] = status === 200 ? "ok" : String(status)
  }
  expect(answers).toEqual(expected)
})
