import { endpoints } from "@fixvouch/api"
import { screen, waitFor } from "@testing-library/react-native"
import { logoOf } from "@/store/photo-folder"
import { backend, fill, press, see, seedProject, server, storeAnswering } from "./support"
import { createdPdf, launchWithFonts, openReport } from "./support/report-steps"

async function subscriber() {
  const user = await backend.signIn(server)
  await server.makePro(user.email)
  return user
}

async function openOwnReport(user, services = {}) {
  const phone = await launchWithFonts({ user, services })
  await seedProject(phone.store())
  await openReport("My projects")
  return phone
}

async function saveBranding(user, ownerId) {
  const { remoteKey } = await user.api.uploadImage({ brandOwnerId: ownerId }, await backend.jpeg())
  const branding = { name: "Avon Build", color: "#0f766e", logoKey: remoteKey }
  await user.api.call(endpoints.saveBranding, { ownerId, ...branding })
  return branding
}

async function printedBranding() {
  const [{ texts, colors, images }] = (await createdPdf()).pages
  return { firstLine: texts[0].text, color: colors.includes("#0f766e"), logos: images.length }
}

const BRANDED = { firstLine: "Avon Build", color: true, logos: 1 }

test("a subscriber's logo, name and colour are printed", async () => {
  await openOwnReport(await subscriber())
  await press(/Branding/)
  await press("Choose logo")
  await see("Change logo")
  await fill("Company name", "Avon Build")
  await press("Teal")
  await press("Save")

  expect(await printedBranding()).toEqual(BRANDED)
})

test("for a free user, branding leads to the paywall and on to its form", async () => {
  await openOwnReport(await backend.signIn(server), { billing: storeAnswering("Pay") })

  await press(/Branding/)
  await press("Subscribe")

  expect(await screen.findByLabelText("Company name")).toBeOnTheScreen()
})

test("a colour code that is no colour is refused", async () => {
  await openOwnReport(await subscriber())
  await press(/Branding/)
  await fill("Colour code", "greenish")
  await press("Save")

  await see("Colour must be a hex value such as #1d4ed8.")
})

test("a save without a connection keeps what was typed", async () => {
  const phone = await openOwnReport(await subscriber())
  await press(/Branding/)
  await fill("Company name", "Avon Build")
  phone.goOffline()
  await press("Save")

  await see("You're offline – try again when connected")
  expect(screen.getByLabelText("Company name")).toHaveDisplayValue("Avon Build")
})

test("a viewer who is offline gets the company's branding, and cannot change it", async () => {
  const admin = await subscriber()
  const company = await backend.createCompany(server, admin)
  const project = backend.newProject({ name: "Harbour View" }, company.id)
  await admin.push(project.id, project)
  const { logoKey } = await saveBranding(admin, company.id)
  const phone = await launchWithFonts({ user: await company.add("viewer") })
  await waitFor(() => expect(phone.store().photos.pathOf(logoOf(logoKey), "print")).toBeDefined())

  phone.goOffline()
  await phone.restart()
  await openReport("Company projects")

  await see("Set by your company's admins")
  expect(await printedBranding()).toEqual(BRANDED)
})

test("saved branding is not printed once the subscription has ended", async () => {
  const user = await subscriber()
  await saveBranding(user, user.id)
  await backend.grantPro(server.context, user.email, new Date("2000-01-01"))
  await openOwnReport(user)

  expect(await printedBranding()).toEqual({
    firstLine: "Punch list report",
    color: false,
    logos: 0,
  })
})
