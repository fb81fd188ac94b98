import { endpoints } from "@fixvouch/api"
import { waitFor } from "@testing-library/react-native"
import { Linking } from "react-native"
import {
  backend,
  fill,
  launchApp,
  openFromDrawer,
  press,
  see,
  seedProject,
  server,
  storeAnswering,
} from "./support"

let user

beforeEach(async () => {
  user = await backend.signIn(server)
})

async function openSettings(billing = storeAnswering()) {
  const phone = await launchApp({ user, services: { billing } })
  await openFromDrawer("Settings")
  return phone
}

const accountOnServer = async () => (await user.overview()).account

test("a display name is saved with the account", async () => {
  await openSettings()
  await press(/Display name/)
  await fill("Display name", "Maya Okafor")
  await press("Save")
  await see("Maya Okafor")
  expect((await accountOnServer()).displayName).toBe("Maya Okafor")
})

test("submission e-mails can be turned off", async () => {
  await openSettings()
  await press(/Submission e-mails/)
  await waitFor(async () => expect((await accountOnServer()).submissionEmails).toBe(false))
})

test("the portal opens with no token in its address", async () => {
  await openSettings()
  await press("Open web portal")
  expect(jest.spyOn(Linking, "openURL")).toHaveBeenLastCalledWith(`${server.url}/portal/`)
})

describe("the subscription", () => {
  async function subscribe(...laterCommands) {
    await openSettings(storeAnswering("Pay", ...laterCommands))
    await press(/Upgrade to Pro/)
    await press(/Monthly/)
    await press("Subscribe")
  }

  test("shows its plan and its renewal", async () => {
    await subscribe()
    await see("FixVouch Pro · Monthly")
    await see(/^Renews on \d+ \w+ \d{4}$/)
  })

  test("says until when it runs once it is cancelled", async () => {
    await subscribe("Cancel subscription")
    await press(/Manage subscription/)
    await see(/^Cancelled: Pro until \d+ \w+ \d{4}$/)
  })

  test("gives way to the free plan once it has expired", async () => {
    await subscribe("Expire now")
    await press(/Manage subscription/)
    await see("Free plan")
    await see(/^Pro ended on /)
  })

  test("cannot be restored if there is none", async () => {
    await openSettings()
    await press("Restore purchases")
    await see("The store has no purchase to restore.")
  })
})

describe("deleting the account", () => {
  async function confirmWith(word) {
    await press("Delete account")
    await see("This does not cancel a subscription")
    await fill("Type DELETE", word)
    await press("Delete my account")
  }

  test("needs the typed word", async () => {
    const phone = await openSettings()
    await confirmWith("yes")
    await see("Type DELETE to confirm.")
    expect(phone.requests).not.toContain("post /api/account/deletion")
  })

  test("takes its projects off the phone and leaves the guest's", async () => {
    const phone = await openSettings()
    const erase = jest.spyOn(phone.services.accountStorage, "erase")
    await seedProject(phone.device.guest, { name: "Mill Lane" })

    await confirmWith("delete")

    await see("Your account has been deleted")
    expect(erase).toHaveBeenCalledWith(user.id)
    await press("Guest")
    await see("Mill Lane")
  })

  test("on another phone takes it off this one when that next connects", async () => {
    const phone = await openSettings()
    const erase = jest.spyOn(phone.services.accountStorage, "erase")
    phone.goOffline()
    const otherPhone = await backend.signIn(server, user.email)
    await otherPhone.api.call(endpoints.deleteAccount, { confirmation: "DELETE" })

    phone.goOnline()

    await see("You are a guest")
    await waitFor(() => expect(erase).toHaveBeenCalledWith(user.id))
  })

  test("sends a company's last admin to hand over first", async () => {
    await (await backend.createCompany(server, user)).add("viewer")
    await openSettings()
    await confirmWith("DELETE")
    await see("You are the only admin of Keel Construction. Make someone else an admin first.")
    await press("Open Company")
    await see("Your companies")
  })
})
