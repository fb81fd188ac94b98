import { screen } from "@testing-library/react-native"
import { deleteItems } from "@/store/item-actions"
import { backend, fill, launchApp, longPress, press, see, server } from "./support"
import { openWalkedProject, seeNumbers } from "./support/item-list"

/** One field of each item, from the first to the last. */
function valuesOf({ store, id }, field) {
  return store.read(id, (rows) => rows.lists().items.map((item) => item[field]))
}

async function selectSecondAndThird() {
  const opened = await openWalkedProject()
  await longPress(/Loose socket/)
  await press(/Stained façade/)
  await see("2 selected")
  return opened
}

test("selected items get a priority", async () => {
  const { project } = await selectSecondAndThird()

  await press("Set priority")
  await press("High")

  await see("2 items updated")
  expect(await valuesOf(project, "priority")).toEqual(["medium", "high", "high", "medium"])
})

test("selected items get a due date", async () => {
  const { project } = await selectSecondAndThird()

  await press("Set due date")
  await press(/In a week/)

  await see("2 items updated")
  expect(await valuesOf(project, "dueDate")).toEqual([
    "2027-03-01",
    "2027-03-17",
    "2027-03-17",
    null,
  ])
})

test("selected items get a contractor", async () => {
  await selectSecondAndThird()

  await press("Assign")
  await press("Novak Tiling")

  await see("2 items updated")
  expect(screen.getAllByText(/Novak Tiling/)).toHaveLength(4)
})

test("closing selected items on site moves the progress", async () => {
  await selectSecondAndThird()

  await press("Close")
  await press("Close on site")

  await see("75% complete")
})

test("accepted items are reopened", async () => {
  await openWalkedProject()
  await longPress(/Cracked tile/)

  await press("Reopen")

  await see("0% complete")
})

test("deleting can be undone from its notice", async () => {
  await selectSecondAndThird()
  await press("Delete")
  await seeNumbers([4, 1])

  await press("Undo")

  await seeNumbers([4, 3, 2, 1])
})

test("deleted items are restored from the Deleted filter", async () => {
  const { project, ids } = await openWalkedProject()
  await deleteItems(project, [ids[1], ids[2]])
  await press("Deleted items")
  await seeNumbers([3, 2])

  await longPress(/Loose socket/)
  await press("Restore")
  await seeNumbers([3])
  await press("Clear filters")

  await seeNumbers([4, 2, 1])
})

test("an action leaves alone a selected item that a search has hidden", async () => {
  await selectSecondAndThird()
  await fill("Search items", "socket")
  await see("1 selected")

  await press("Delete")
  await press("Clear search")

  await seeNumbers([4, 3, 1])
})

test("a group's heading selects its items", async () => {
  await openWalkedProject()
  await press("Group items")
  await press("By location")
  await press("Select items")

  await press("Flat 2, Bathroom, 1 of 2 accepted")

  await see("2 selected")
})

describe("with two items on a link, of which one awaits review", () => {
  beforeEach(async () => {
    const user = await backend.signIn(server)
    const { url, itemIds } = await backend.linkedProject(user)
    await (await backend.openLink({ url })).submit(itemIds[0])
    await launchApp({ user })
    await press(/1 to review/)
    await press("Select items")
    await press("Select all")
  })

  test("closing all leaves the one that awaits review", async () => {
    await press("Close")
    await see(/1 item awaiting review can be closed only in Review/)
    await press("Close on site")

    await see("50% complete")
    expect(screen.getByLabelText("Awaiting review: 1")).toBeOnTheScreen()
  })

  test("changing the contractor asks before it takes an item off the link", async () => {
    await press("Assign")
    await press("Unassigned")

    await see("1 item will leave another contractor's link and be open again.")
  })

  test("Send carries the item that can be sent to Send link", async () => {
    await press("Send")

    await see("Send link")
    expect(await screen.findAllByRole("checkbox", { checked: true })).toHaveLength(1)
  })
})

test("restoring past the free limit goes by the paywall, and carries on after a purchase", async () => {
  const user = await backend.signIn(server)
  const deleted = backend.newItem(51, {
    description: "Dented door",
    deletedAt: new Date().toISOString(),
  })
  const projectId = await user.createProject(deleted)
  await user.push(projectId, ...backend.newItems(50))
  await launchApp({ user })
  await press(/Harbour View/)
  await press("Deleted items")
  await longPress(/Dented door/)

  await press("Restore")
  await see("Free plan: 50 items per project")
  await press(/^Subscribe/)

  expect(await screen.findByLabelText("Open: 51")).toBeOnTheScreen()
})
