import { screen } from "@testing-library/react-native"
import { billingWithoutStore } from "@/services/billing"
import {
  backend,
  launchApp,
  press,
  see,
  seedProject,
  seeNo,
  server,
  signInAs,
  storeAnswering,
} from "./support"

const LIMIT = "Free plan: 3 projects"
const threeTimes = (make) => Promise.all([make(), make(), make()])
const seeNewProjectForm = async () =>
  expect(await screen.findByLabelText("Project name")).toBeOnTheScreen()

/** A free user with three projects asks for a fourth. */
async function reachPaywall(billing) {
  const user = await backend.signIn(server)
  await threeTimes(() => user.createProject())
  const phone = await launchApp({ user, services: { billing } })
  await press("My projects")
  await press("New project")
  await see(LIMIT)
  return { phone, user }
}

test("Acceptance 2: the paywall names the 3-project limit, and a purchase opens the form", async () => {
  const { user } = await reachPaywall(storeAnswering("Pay"))
  expect(screen.queryByLabelText("Project name", { includeHiddenElements: true })).toBeNull()

  await press("Subscribe")

  await seeNewProjectForm()
  expect((await user.overview()).account.isPro).toBe(true)
})

test("a cancelled and a declined purchase leave the action waiting", async () => {
  await reachPaywall(storeAnswering("Cancel", "Decline the card", "Pay"))
  await press("Subscribe")
  await press("Subscribe")
  await see("The store declined the payment.")
  await press("Subscribe")
  await seeNewProjectForm()
})

test("a purchase that ends while the app is closed resumes the action at the next start", async () => {
  const billing = storeAnswering("Pay")
  const { phone } = await reachPaywall(billing)
  await billing.purchase("pro-monthly")
  await phone.restart()
  await seeNewProjectForm()
})

test("a paywall that she has left does not come back", async () => {
  const { phone } = await reachPaywall(storeAnswering())
  await press("Back")
  await phone.restart()
  await phone.sync()
  await seeNo(LIMIT)
})

test("nobody is charged while the server is out of reach", async () => {
  const billing = storeAnswering("Pay")
  const { phone } = await reachPaywall(billing)
  phone.goOffline()
  await press("Subscribe")
  await see("You're offline – try again when connected")
  expect(await billing.getStatus()).toBeNull()
})

test("a purchase that loses the signal is confirmed when it returns", async () => {
  const store = storeAnswering("Pay")
  const { phone } = await reachPaywall({
    ...store,
    purchase: (planId) => store.purchase(planId).finally(() => phone.goOffline()),
  })
  await press("Subscribe")
  await see("You have paid, but Pro has not started yet")
  phone.goOnline()
  await seeNewProjectForm()
})

test("Restore finds a purchase that the phone never heard of", async () => {
  await reachPaywall(storeAnswering("Pay, then lose the reply"))
  await press("Subscribe")
  await see("The store did not answer. Try Restore purchases.")
  await press("Restore purchases")
  await seeNewProjectForm()
})

test("a guest signs in, buys and carries on", async () => {
  const phone = await launchApp()
  await threeTimes(() => seedProject(phone.store()))
  await press("New project")
  await press("Sign in to subscribe")
  await signInAs(backend.newEmail())
  await press("Subscribe")
  await seeNewProjectForm()
})

test("a guest who signs in as a subscriber carries on without buying", async () => {
  const email = backend.newEmail()
  await server.makePro(email)
  const phone = await launchApp()
  await threeTimes(() => seedProject(phone.store()))
  await press("New project")
  await press("Sign in to subscribe")
  await signInAs(email)
  await seeNewProjectForm()
})

test("projects made offline count towards the limit", async () => {
  const user = await backend.signIn(server)
  await user.createProject()
  const phone = await launchApp({ user })
  phone.goOffline()
  await seedProject(phone.store())
  await seedProject(phone.store(), { name: "Mill Lane" })
  await press("My projects")
  await see("Mill Lane")
  await press("New project")
  await see(LIMIT)
})

test("a company's manager is sent to an admin, since her own purchase would not help", async () => {
  const company = await backend.createCompany(server, await backend.signIn(server))
  await threeTimes(() => company.createProject())
  await launchApp({ user: await company.add("manager") })
  await press("Company projects")
  await press("New project")
  await see(/Ask an admin of Keel Construction to subscribe/)
  await seeNo("Subscribe")
})

test("a build without a store says that nothing can be bought", async () => {
  await reachPaywall(billingWithoutStore)
  await see("Purchases are not available in this build.")
  await seeNo("Subscribe")
})
