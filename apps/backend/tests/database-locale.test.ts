// An installer sets PostgreSQL's time zone, and an operator may set its date style.
import { expect, test } from "vitest"
import { newItem } from "./support/changes"
import { linkedProject, openLink } from "./support/contractor"
import { signIn } from "./support/users"
import { serverForFile } from "./support/vitest"

const server = await serverForFile(
  {},
  `do $$ begin
     execute format('alter database %I set timezone = "Asia/Kolkata"', current_database());
     execute format('alter database %I set datestyle = German', current_database());
   end $$`,
)
const user = await signIn(server)

test("a due date comes back as it was sent", async () => {
  const projectId = await user.createProject(newItem(1, { dueDate: "2027-03-04" }))
  expect((await user.pull(projectId)).records.items).toMatchObject([{ dueDate: "2027-03-04" }])
})

test("the contractor and the manager get the same instant for a submission", async () => {
  const sent = await linkedProject(user, { items: 1 })
  const browser = await openLink(sent)
  await browser.submit(sent.itemIds[0])

  const [{ submittedAt }] = (await user.pull(sent.projectId)).records.submissions
  expect(await browser.items()).toMatchObject([{ rounds: [{ submittedAt }] }])
})
