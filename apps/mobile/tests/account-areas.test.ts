// What a phone that knows an address does when that address comes back with a new user id.
import { endpoints } from "@fixvouch/api"
import { backend, launchApp, server } from "./support"
import { seedItem, seedPhoto, seedProject } from "./support/records"

let email
beforeEach(() => (email = backend.newEmail()))

async function signIn({ device }, address = email) {
  await device.requestCode(address)
  await device.signIn(address, server.inbox.codeFor(address))
}

async function phoneWithWork() {
  const phone = await launchApp()
  await signIn(phone)
  const project = await seedProject(phone.store())
  await seedPhoto(project, await seedItem(project))
  await phone.sync()
  return phone
}

async function phoneOfLostUser() {
  const restore = await backend.backUp(server)
  const phone = await phoneWithWork()
  await restore()
  return phone
}

async function deleteAccountElsewhere() {
  const { api } = await backend.signIn(server, email)
  await api.call(endpoints.deleteAccount, { confirmation: "DELETE" })
}

async function purge() {
  server.moveClock({ days: 2 })
  await server.runJobs()
}

async function projectsOnServer(address = email) {
  const user = await backend.signIn(server, address)
  const { projects } = await user.overview()
  return Promise.all(projects.map(async ({ project }) => (await user.pull(project.id)).records))
}

describe("a user who signed up after the backup", () => {
  const HER_WORK = [
    { items: [{ description: "Cracked tile" }], photos: [{ remoteKey: expect.any(String) }] },
  ]

  test("signs in again, and her work goes back to the server", async () => {
    const phone = await phoneOfLostUser()

    await signIn(phone)
    await phone.sync()

    expect(await projectsOnServer()).toMatchObject(HER_WORK)
  })

  test("finds her work after a restart, before any of it is sent", async () => {
    const phone = await phoneOfLostUser()
    jest.spyOn(phone.services.sessionToken, "save").mockImplementation(() => phone.goOffline())
    await signIn(phone)

    await phone.restart()

    expect(phone.store().summaries()).toMatchObject([{ project: { name: "Harbour View" } }])
  })

  test("loses nothing to a sign-in that is cut short", async () => {
    const phone = await phoneOfLostUser()
    jest.spyOn(phone.services.sessionToken, "save").mockRejectedValueOnce(new Error("Killed"))
    await expect(signIn(phone)).rejects.toThrow("Killed")
    await phone.restart()

    await signIn(phone)
    await phone.sync()

    expect(await projectsOnServer()).toMatchObject(HER_WORK)
  })

  test("leaves nothing to the next person on her phone", async () => {
    const phone = await phoneOfLostUser()
    const colleague = backend.newEmail()

    await signIn(phone, colleague)
    await phone.sync()

    expect([phone.store().summaries(), await projectsOnServer(colleague)]).toEqual([[], []])
  })

  test("does not bring back a project that has since gone with her account", async () => {
    const phone = await phoneOfLostUser()
    const [{ project }] = phone.store().summaries()
    const tablet = await backend.signIn(server, email)
    await tablet.push(project.id, { ...backend.newProject(), id: project.id })
    await deleteAccountElsewhere()
    await purge()

    await signIn(phone)
    await phone.sync()

    expect([phone.store().summaries(), await projectsOnServer()]).toEqual([[], []])
  })
})

describe("an account that was deleted while the phone was signed out", () => {
  async function phoneOfDeletedUser() {
    const phone = await phoneWithWork()
    phone.goOffline()
    await seedProject(phone.store(), { name: "Never sent" })
    await phone.device.signOut()
    phone.goOnline()
    await deleteAccountElsewhere()
    return phone
  }

  const leftOn = async (phone) => [
    phone.store().summaries(),
    await phone.services.files.list("photos"),
  ]

  test("leaves it at the address's next sign-in", async () => {
    const phone = await phoneOfDeletedUser()
    await signIn(phone)
    expect(await leftOn(phone)).toEqual([[], []])
  })

  test("leaves it even after the server's purge", async () => {
    const phone = await phoneOfDeletedUser()
    await purge()
    await signIn(phone)
    expect(await leftOn(phone)).toEqual([[], []])
  })

  test("leaves it though the first erasure is cut short", async () => {
    const phone = await phoneOfDeletedUser()
    jest.spyOn(phone.services.accountStorage, "erase").mockRejectedValueOnce(new Error("Killed"))
    await expect(signIn(phone)).rejects.toThrow("Killed")
    await signIn(phone)
    expect(await leftOn(phone)).toEqual([[], []])
  })
})
