import { endpoints } from "@fixvouch/api"
import { screen } from "@testing-library/react-native"
import { backend, fill, press, see, server } from "./support"
import { itemsOnServer, openProject, watchShareSheet } from "./support/link-steps"

/** A contractor has submitted each of these many items, without a photo. */
async function submittedWork(options) {
  const user = await backend.signIn(server)
  const sent = await backend.linkedProject(user, { items: 1, ...options })
  const browser = await backend.openLink(sent)
  for (const itemId of sent.itemIds) await browser.submit(itemId)
  return { user, browser, ...sent }
}

async function submittedInCompany() {
  const admin = await backend.signIn(server)
  await admin.api.call(endpoints.updateAccount, { displayName: "Ann Keel" })
  const company = await backend.createCompany(server, admin)
  const projectId = await company.createProject()
  const sent = await backend.sendWork(admin, projectId)
  const submissionId = await (await backend.openLink(sent)).submit(sent.itemId)
  const decide = (decision) =>
    admin.api.call(endpoints.decideSubmission, { projectId, submissionId, ...decision })
  return { company, decide }
}

async function openReview(user) {
  const phone = await openProject(user)
  await press("Review")
  await see("Before")
  await phone.sync()
  return phone
}

async function returnWork(reason) {
  await press("Return")
  await fill("Reason", reason)
  await press("Return work")
}

const button = (name) => screen.queryByRole("button", { name })

test("Acceptance 6: work submitted with a photo awaits review in the app after sync", async () => {
  const user = await backend.signIn(server)
  const sent = await backend.linkedProject(user, { items: 1 })
  const [itemId] = sent.itemIds
  const phone = await openProject(user)
  const browser = await backend.openLink(sent)
  await browser.submit(itemId, { note: "Replaced", photoKeys: [await browser.upload(itemId)] })

  await phone.sync()
  await see("1 item awaiting review")
  await press("Review")
  await see("Replaced")
  expect(screen.queryByText("No completion photos")).toBeNull()
  await press("Zoom into the after photo")
  await see("Compare")
})

test("Acceptance 7: a submission without photos shows the banner before Accept", async () => {
  await openReview((await submittedWork()).user)
  const texts = screen.getAllByText(/^(No completion photos|Accept)$/)
  expect(texts.map(({ props }) => props.children)).toEqual(["No completion photos", "Accept"])
})

test("Acceptance 8: a return needs a reason, which the returned item then shows", async () => {
  const { user, projectId } = await submittedWork()
  await openReview(user)
  await returnWork("  ")
  await see("Give a reason of at least 3 characters.")
  expect(await itemsOnServer(user, projectId)).toMatchObject([{ status: "awaiting_review" }])

  await fill("Reason", "Grout is missing")
  await press("Return work")
  await press("Done")
  await press(/Cracked tile/)
  await see("Grout is missing")
  expect(await itemsOnServer(user, projectId)).toMatchObject([{ status: "returned" }])
})

test("Acceptance 10: a viewer sees the work, and neither Accept nor Return", async () => {
  const { company } = await submittedInCompany()
  await openProject(await company.add("viewer"))
  await press("View")
  await see("#1 Cracked tile")
  expect(button(/Accept|Return/)).toBeNull()
})

test("each decision moves on to the next item, and progress follows", async () => {
  await openReview((await submittedWork({ items: 2 })).user)
  await see("1 of 2 waiting")
  await press("Accept")
  await see("#2 Cracked tile")
  await press("Accept")
  await see("2 accepted, 0 returned")
  await press("Done")
  await see(/100%/)
})

test("Review shows the item as it stood when the work was submitted", async () => {
  const { user, projectId, items } = await submittedWork()
  await user.push(projectId, backend.editOf(items[0], { description: "Retile the wall" }))
  await openReview(user)
  await see("#1 Cracked tile")
  await see("The item has been edited since")
})

test("a second round shows why the first was returned", async () => {
  const { user, browser, itemIds } = await submittedWork()
  const phone = await openReview(user)
  await returnWork("Grout is missing")
  await see("All reviewed")
  await browser.submit(itemIds[0], { note: "Grouted" })
  await phone.sync()
  await see("Grouted")
  await see("Grout is missing")
})

test("offline, a decision is refused with the offline message and the reason is kept", async () => {
  const { user, projectId } = await submittedWork()
  const phone = await openReview(user)
  phone.goOffline()
  await returnWork("Grout is missing")
  await see("You're offline – try again when connected")

  phone.goOnline()
  await press("Return work")
  await see("All reviewed")
  expect(await itemsOnServer(user, projectId)).toMatchObject([{ returnReason: "Grout is missing" }])
})

test("whoever decides second is told who decided what", async () => {
  const { company, decide } = await submittedInCompany()
  const phone = await openReview(await company.add("manager"))
  phone.services.http.interceptors.request.use(async (request) => {
    if (request.url.endsWith("/decision")) await decide({ decision: "returned", reason: "Uneven" })
    return request
  })
  await press("Accept")
  await see("Ann Keel already returned this work: “Uneven”")
})

test("a colleague's decision that arrives by sync leaves her on the same item", async () => {
  const { company, decide } = await submittedInCompany()
  const phone = await openReview(await company.add("manager"))
  await decide({ decision: "accepted" })
  await phone.sync()
  await see("Ann Keel already accepted this work.")
  await see("#1 Cracked tile")
  await press("Next")
  await see("Nothing to review")
})

test("for a contractor without an address, Review ends by offering Share again", async () => {
  const lastShared = watchShareSheet()
  await openReview((await submittedWork()).user)
  await returnWork("Grout is missing")
  await press("Share again")
  await press("Share")
  expect(lastShared().message).toMatch(/^Harbour View: 1 item returned to you/)
})

test("leaving early offers Share again too", async () => {
  await openReview((await submittedWork({ items: 2 })).user)
  await returnWork("Grout is missing")
  await see("#2 Cracked tile")
  await press("Back")
  await see("1 still waiting")
  await see("Share again")
  await press("Done")
  await see("1 item awaiting review")
})

test("a contractor with an address needs no sharing", async () => {
  const contractor = { contactEmail: "novak@example.com" }
  await openReview((await submittedWork({ contractor })).user)
  await returnWork("Grout is missing")
  await see("They get the reasons by e-mail.")
  expect(button("Share again")).toBeNull()
})

test("work returned on a link that has ended is offered a new link", async () => {
  const { user, projectId, linkId } = await submittedWork()
  await user.api.call(endpoints.revokeLink, { projectId, linkId })
  await openReview(user)
  await returnWork("Grout is missing")
  await press("Send a new link")
  await see("1 item selected")
})
