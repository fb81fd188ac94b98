import { randomUUID } from "node:crypto"
import { expect, test } from "vitest"
import { createCompany } from "../../apps/backend/tests/support/companies"
import { signIn } from "../../apps/backend/tests/support/users"
import { serverForFile } from "../../apps/backend/tests/support/vitest"
import { newItemRow } from "../../apps/mobile/store/new-rows"
import { onlyFor, replyLost, requestLost, type Weather } from "./support/signal"
import { phoneOf } from "./support/site"

const server = await serverForFile()

/** A manager's phone with 4,100 unsent items, which make three batches. */
async function largeSite() {
  const admin = await signIn(server)
  await server.makePro(admin.email)
  const company = await createCompany(server, admin)
  const manager = await company.add("manager")
  const projectId = await company.createProject()
  const phone = await phoneOf(server, manager)
  await phone.sync.records()

  const put = Array.from({ length: 4100 }, (_, index) =>
    newItemRow(
      phone.project(projectId),
      { id: randomUUID(), number: index + 1, reference: null },
      { description: "Cracked tile", location: "Flat 2" },
    ),
  )
  await phone.store.update(projectId, () => ({ put }))
  return { company, manager, phone, projectId }
}

function onlyForSecond(part: string, weather: Weather): Weather {
  let count = 0
  return onlyFor(part, (deliver, request) =>
    ++count === 2 ? weather(deliver, request) : deliver(),
  )
}

test("a lost reply to one batch leaves the batch before it sent", async () => {
  const { phone, projectId } = await largeSite()
  phone.faults.weather = onlyForSecond("/changes", replyLost)
  await phone.sync.inBackground()
  expect(phone.store.summary(projectId)?.unsent.waiting).toBe(2100)
})

test("a role lost between batches refuses all that had not gone", async () => {
  const { company, manager, phone, projectId } = await largeSite()
  phone.faults.weather = onlyForSecond("/changes", async (deliver) => {
    await company.setRole(manager, "viewer")
    return deliver()
  })
  await phone.sync.records()
  expect(phone.store.summary(projectId)?.unsent).toMatchObject({ waiting: 0, refused: 2100 })
})

test("a crash with two batches' answers unsaved leaves each item once", async () => {
  const { manager, phone, projectId } = await largeSite()
  phone.faults.weather = onlyForSecond("/changes", (deliver) => {
    phone.faults.writesUntilCrash = 0
    return deliver()
  })
  await expect(phone.sync.records()).rejects.toThrow()
  await phone.restart()
  await phone.sync.records()
  expect(phone.store.summary(projectId)?.unsent.waiting).toBe(0)
  expect((await manager.overview()).projects).toMatchObject([{ counts: { open: 4100 } }])
})

test("a pull that is cut off keeps the page before", async () => {
  const { manager, phone, projectId } = await largeSite()
  await phone.sync.records()
  const tablet = await phoneOf(server, manager)
  tablet.faults.weather = onlyForSecond("/records", requestLost)
  await tablet.sync.inBackground()
  expect((await tablet.lists(projectId)).items).toHaveLength(2000)
})
