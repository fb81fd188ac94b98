import { screen, waitFor } from "@testing-library/react-native"
import { backend, fill, press, see, server } from "./support"
import { fromProjectMenu, linksOf, openProject, watchShareSheet } from "./support/link-steps"

async function sendTwoItems(options) {
  const user = await backend.signIn(server)
  return { user, ...(await backend.linkedProject(user, options)) }
}

async function chooseForLink(user, action) {
  const phone = await openProject(user)
  await fromProjectMenu("Links")
  await press("Novak Tiling")
  await press(action)
  return phone
}

test("a link shows its contractor, progress, state, expiry and last opening", async () => {
  const sent = await sendTwoItems()
  await (await backend.openLink(sent)).submit(sent.itemIds[0])
  await openProject(sent.user)
  await fromProjectMenu("Links")
  await see("1 of 2 items done")
  for (const text of ["Novak Tiling", "Active", /^Expires \d/, /^Last opened \d/]) await see(text)
})

test("Acceptance 9: revoking ends the link and returns its unsubmitted items to open", async () => {
  const sent = await sendTwoItems()
  const browser = await backend.openLink(sent)
  await browser.submit(sent.itemIds[0])
  const phone = await chooseForLink(sent.user, "Revoke")
  await press("Revoke link")
  await see("Revoked")

  await expect(browser.open()).rejects.toThrow("This link is no longer active.")
  const counts = () => phone.store().summary(sent.projectId).counts
  await waitFor(() => expect(counts()).toMatchObject({ open: 1, sent: 0, awaiting_review: 1 }))
})

test("Share again gives a further address for the same link", async () => {
  const lastShared = watchShareSheet()
  const { user, linkId, url } = await sendTwoItems()
  await chooseForLink(user, "Share again")
  await press("Share")
  expect(lastShared().url).not.toBe(url)
  expect(await backend.contractorBrowser(lastShared()).open()).toMatchObject({ linkId })
})

test("Add items starts with the contractor's open items ticked", async () => {
  const { user, projectId, contractorId } = await sendTwoItems()
  await user.push(projectId, backend.newItem(3, { contractorId }), backend.newItem(4))
  await chooseForLink(user, "Add items")
  await press("Add to link")
  await see("0 of 3 items done")
})

test("Extend offers only later days, and moves the expiry", async () => {
  const { user, projectId } = await sendTwoItems({ days: 14 })
  await chooseForLink(user, "Extend")
  await see("30 days from now")
  expect(screen.queryByText("7 days from now")).toBeNull()
  await press("30 days from now")
  await see(/^Extended to /)

  const [{ createdAt, expiresAt }] = await linksOf(user, projectId)
  expect(Math.round((Date.parse(expiresAt) - Date.parse(createdAt)) / 86_400_000)).toBe(30)
})

test("after Change PIN, only the new PIN opens the link", async () => {
  const sent = await sendTwoItems({ pin: "1234" })
  await chooseForLink(sent.user, "Change PIN")
  await fill("PIN, 4 to 6 digits", "5678")
  await press("Set PIN")
  await see("The PIN is now 5678")

  const browser = backend.contractorBrowser(sent)
  await expect(browser.open("1234")).rejects.toMatchObject({ problem: { code: "wrong_pin" } })
  expect(await browser.open("5678")).toMatchObject({ linkId: sent.linkId })
})

test("a viewer sees the links and can do nothing to them", async () => {
  const admin = await backend.signIn(server)
  const company = await backend.createCompany(server, admin)
  await backend.sendWork(admin, await company.createProject())
  await openProject(await company.add("viewer"))
  await fromProjectMenu("Links")
  await see("Not opened yet")
  expect(screen.queryByRole("button", { name: /Novak Tiling|Send link/ })).toBeNull()
})

test("offline, Links says so and loads on the next try", async () => {
  const { user } = await sendTwoItems()
  const phone = await openProject(user)
  phone.goOffline()
  await fromProjectMenu("Links")
  await see("You're offline – try again when connected")
  phone.goOnline()
  await press("Try again")
  await see("0 of 2 items done")
})
