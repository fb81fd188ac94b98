import { endpoints } from "@fixvouch/api"
import { beforeEach, expect, test } from "vitest"
import { createCompany } from "./support/companies"
import { jpeg } from "./support/images"
import { signIn } from "./support/users"
import { problemOf, serverForFile } from "./support/vitest"

const server = await serverForFile()
let user

beforeEach(async () => {
  user = await signIn(server)
})

const update = (changes) => user.api.call(endpoints.updateAccount, changes)
const brand = ({ api }, ownerId, logoKey = null) =>
  api.call(endpoints.saveBranding, { ownerId, name: "Keel", color: "#1D4ED8", logoKey })
const uploadLogo = async ({ api, id }) =>
  (await api.uploadImage({ brandOwnerId: id }, await jpeg())).remoteKey

test("a project names its people by their display names", async () => {
  await user.createProject()
  await update({ displayName: " Maya Okafor " })
  expect((await user.overview()).projects[0].people).toEqual({ [user.id]: "Maya Okafor" })
})

test("turning submission e-mails off keeps the display name", async () => {
  await update({ displayName: "Maya" })
  const account = await update({ submissionEmails: false })
  expect(account).toMatchObject({ displayName: "Maya", submissionEmails: false })
})

test("an empty display name clears it", async () => {
  await update({ displayName: "Maya" })
  expect((await update({ displayName: " " })).displayName).toBeNull()
})

test("a free user cannot save branding", async () => {
  expect(await problemOf(brand(user, user.id))).toEqual({
    code: "plan_limit",
    message: "Report branding is part of FixVouch Pro.",
  })
})

test("a subscriber's branding is saved with her account", async () => {
  await server.makePro(user.email)
  const logoKey = await uploadLogo(user)
  const { branding } = await brand(user, user.id, logoKey)
  expect(branding).toEqual({ name: "Keel", color: "#1d4ed8", logoKey })
})

test("a company's branding reaches its viewers", async () => {
  await server.makePro(user.email)
  const company = await createCompany(server, user)
  const viewer = await company.add("viewer")
  await brand(user, company.id)
  expect((await viewer.overview()).account.companies[0].branding.name).toBe("Keel")
})

test("a manager cannot change the company's branding", async () => {
  await server.makePro(user.email)
  const company = await createCompany(server, user)
  const problem = await problemOf(brand(await company.add("manager"), company.id))
  expect(problem.code).toBe("forbidden")
})

test("branding cannot name someone else's image", async () => {
  await server.makePro(user.email)
  const foreignKey = await uploadLogo(await signIn(server))
  expect(await problemOf(brand(user, user.id, foreignKey))).toMatchObject({ code: "file_missing" })
})
