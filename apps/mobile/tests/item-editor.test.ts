import { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { act, fireEvent, screen } from "@testing-library/react-native"
import { AppState, Platform } from "react-native"
import { editItems } from "@/store/item-actions"
import { addContractor, editContractor } from "@/store/project-actions"
import { fill, press, see, seedItem, seeNo } from "./support"
import { startInProject } from "./support/site-walk"

const NOVAK = { name: "Novak Tiling", trade: null, contactEmail: null }

async function startEditing(services) {
  const walk = await startInProject({
    services,
    seed: async (project) =>
      seedItem(project, { contractorId: await addContractor(project, NOVAK) }),
  })
  await press(/Cracked tile/)
  await press("Edit")
  return walk
}

async function pickDate(date) {
  if (Platform.OS === "android") {
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, date))
    return press("Pick a date")
  }
  await press("Pick a date")
  fireEvent(await screen.findByTestId("calendar"), "valueChange", {}, date)
  await press("Done")
}

test("a change to an item is saved at once", async () => {
  const { saved } = await startEditing()
  await fill("Description", "Two cracked tiles ")
  await press("High")
  expect((await saved()).items).toMatchObject([
    { description: "Two cracked tiles", priority: "high" },
  ])
})

test("a description that is cleared letter by letter stays as it was", async () => {
  const { saved } = await startEditing()
  await fill("Description", "C")
  await fill("Description", "")
  await see("Description is required.")
  expect((await saved()).items).toMatchObject([{ description: "Cracked tile" }])
})

test("a location that is too long stays in its field, with the limit", async () => {
  await startEditing()
  await fill("Location", "x".repeat(301))
  await press("Done")
  await see("Location can have at most 300 characters.")
  expect(screen.getByLabelText("Location")).toHaveDisplayValue("x".repeat(301))
})

test("an edit that arrives for a field she has not touched is kept", async () => {
  const { project, saved } = await startEditing()
  await fill("Notes", "Behind the door")
  await editItems(project, [(await saved()).items[0].id], { location: "Level 3" })
  await press("Done")
  await see("Item 1 saved")
  expect((await saved()).items).toMatchObject([{ location: "Level 3", notes: "Behind the door" }])
})

test("an item's description gets suggestions only once she changes it", async () => {
  const { project } = await startInProject({ seed: seedItem })
  await seedItem(project, { description: "Door rubs" })
  await press(/Cracked tile/)
  await press("Edit")
  await see("Edit item 1")
  await seeNo("Door rubs")
  await fill("Description", "do")
  await see("Door rubs")
})

test("a picked date is saved as its calendar day, whatever the time of day", async () => {
  const { saved } = await startEditing()
  await press("Due date: None")
  await pickDate(new Date(2027, 2, 31, 23, 50))
  await see("31 Mar 2027")
  expect((await saved()).items).toMatchObject([{ dueDate: "2027-03-31" }])
})

test("Tomorrow moves on for an editor that was left open overnight", async () => {
  let now = new Date(2027, 2, 10, 17)
  await startEditing({ now: () => now })
  now = new Date(2027, 2, 11, 8)
  await act(async () => AppState.addEventListener.mock.lastCall[1]("active"))

  await press("Tomorrow")

  await see("12 Mar 2027")
})

test("a contractor added in place is assigned to the item", async () => {
  const { saved } = await startEditing()
  await press("Contractor: Novak Tiling")
  await press("Add contractor")
  await fill("Contractor name", "Okafor Plumbing")
  await fill("E-mail address (optional)", "Office@Okafor.example")
  await press("Save contractor")
  await screen.findByRole("button", { name: "Contractor: Okafor Plumbing" })

  const { items, contractors } = await saved()
  expect(contractors[1]).toMatchObject({
    id: items[0].contractorId,
    contactEmail: "office@okafor.example",
  })
})

test("a second contractor of the same name is refused", async () => {
  await startEditing()
  await press("Contractor: Novak Tiling")
  await press("Add contractor")
  await fill("Contractor name", "novák tiling ")
  await press("Save contractor")
  await see("This project already has a contractor with that name.")
})

describe("editing a contractor", () => {
  async function openContractor() {
    const walk = await startEditing()
    await press("Contractor: Novak Tiling")
    await press("Edit a contractor")
    await see("Edit which contractor?")
    await press("Novak Tiling")
    return walk
  }

  test("changes his name", async () => {
    const { saved } = await openContractor()
    await fill("Contractor name", "Novak & Sons")
    await press("Save contractor")
    await see("Novak & Sons")
    expect((await saved()).contractors).toMatchObject([{ name: "Novak & Sons" }])
  })

  test("keeps a change to another field that arrives while the form is open", async () => {
    const { project, saved } = await openContractor()
    await fill("Contractor name", "Novak & Sons")
    await editContractor(project, (await saved()).contractors[0].id, { trade: "Tiling" })
    await press("Save contractor")
    await see("Novak & Sons")
    expect((await saved()).contractors).toMatchObject([{ trade: "Tiling" }])
  })

  test("can remove him from the choices, while his items keep his name", async () => {
    await openContractor()
    await press("Remove")
    await see("Remove Novak Tiling?")
    await press("Remove")
    await see("Unassigned")
    await seeNo("Novak Tiling")
    await press("Close")
    await see("Novak Tiling")
  })
})
