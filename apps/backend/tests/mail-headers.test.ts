import { endpoints } from "@fixvouch/api"
import { expect, test } from "vitest"
import { createCompany } from "./support/companies"
import { newEmail, signIn } from "./support/users"
import { problemOf, serverForFile } from "./support/vitest"

const server = await serverForFile()
const admin = await signIn(server)
const company = await createCompany(server, admin)

test.for([
  ["Keel\r\nBcc: spy@example.com", "Keel Bcc: spy@example.com"],
  ["Keel\r\n.\r\nQUIT", "Keel . QUIT"],
  ['Łódź 建設 😀 <b>"&', 'Łódź 建設 😀 <b>"&'],
  ["=?utf-8?Q?Your_bank?=", "= ?utf-8?Q?Your_bank?="],
  ["Keel\0 \ud83d", "Keel \uFFFD"],
])("the name %j stays text in a subject", async ([name, shown]) => {
  const email = newEmail()
  await admin.api.call(endpoints.renameCompany, { companyId: company.id, name })
  await company.invite(email, "viewer")
  expect(server.inbox.mailsTo(email)).toMatchObject([
    { to: [email], subject: `Join ${shown} on FixVouch` },
  ])
})

test.for([
  "ana@example.com\r\nBcc: spy@example.com",
  "ana@example.com, spy@example.com",
  '"ana@example.com" <spy@example.com>',
])("%j is no address", async (email) => {
  const { message } = await problemOf(company.invite(email, "viewer"))
  expect(message).toBe("Enter an e-mail address such as name@example.com.")
})
