import { endpoints } from "@fixvouch/api"
import { expect, test } from "vitest"
import { newItems } from "./support/changes"
import { createCompany } from "./support/companies"
import { openLink } from "./support/contractor"
import { halfSentUpload } from "./support/half-sent"
import { holdLock } from "./support/locks"
import { sendWork } from "./support/sent-work"
import { signIn } from "./support/users"
import { problemOf, serverForFile } from "./support/vitest"

const server = await serverForFile()

test("30 pushes that wait for one project hold up no other project", async () => {
  const user = await signIn(server)
  const busyId = await user.createProject()
  const lock = await holdLock(server, `select from projects where id = '${busyId}' for update`)
  const waiting = Promise.all(newItems(30).map((item) => user.push(busyId, item)))
  await lock.halts(2)

  const otherId = await user.createProject(...newItems(1))
  expect((await user.pull(otherId)).records.items).toHaveLength(1)
  await lock.release()
  await waiting
})

test("20 uploads on a weak signal hold up no other upload", async () => {
  const user = await signIn(server)
  const projectId = await user.createProject()
  const slow = Array.from({ length: 20 }, () => halfSentUpload(server, user, projectId))
  const arriving = await Promise.all(slow)

  await expect(user.upload(projectId)).resolves.toEqual(expect.any(String))
  for (const upload of arriving) upload.finish()
  await Promise.all(arriving.map((upload) => upload.answer))
})

test("two admins can accept each other's invitations at once", async () => {
  const admins = [await signIn(server), await signIn(server)]
  const invitationIds = []
  for (const [inviter, { email }] of [admins.toReversed(), admins]) {
    invitationIds.push(await (await createCompany(server, inviter)).invite(email, "viewer"))
  }

  const lock = await holdLock(server, "select from users for share")
  const accepting = admins.map(({ api }, index) =>
    api.call(endpoints.answerInvitation, { invitationId: invitationIds[index], accept: true }),
  )
  await lock.halts(2)
  await lock.release()
  expect((await Promise.all(accepting)).map(({ companies }) => companies.length)).toEqual([2, 2])
})

test("an address that a member gets while she is being removed ends with her", async () => {
  const admin = await signIn(server)
  const company = await createCompany(server, admin)
  const manager = await company.add("manager")
  const projectId = await company.createProject()
  const { link } = await sendWork(admin, projectId)

  const lock = await holdLock(server, "lock table link_tokens in share mode")
  const sharing = manager.api.call(endpoints.shareLinkAgain, { projectId, linkId: link.id })
  await lock.halts(1)
  const removing = company.remove(manager)
  await lock.halts(2)
  await lock.release()
  await removing

  expect((await problemOf(openLink(await sharing))).code).toBe("link_inactive")
})
