import { fireEvent, screen } from "@testing-library/react-native"
import { saveDraft } from "@/store/item-actions"
import { newItemRow } from "@/store/new-rows"
import {
  backend,
  fill,
  launchApp,
  longPress,
  press,
  see,
  seedItem,
  seedProject,
  seeNo,
  server,
} from "./support"
import { inListOrder, openWalkedProject, seeNumbers } from "./support/item-list"

test("the header counts items by status and gives the percentage", async () => {
  await openWalkedProject()

  await see("25% complete")
  expect(screen.getByLabelText("Open: 3")).toBeOnTheScreen()
  expect(screen.getByLabelText("Accepted: 1")).toBeOnTheScreen()
})

test.each([
  ["status", ["Status filter", "Accepted", "Done"], [1]],
  ["priority", ["Priority filter", "Critical", "Done"], [2]],
  ["contractor", ["Contractor filter", "Novak Tiling", "Done"], [4, 1]],
  ["having no contractor", ["Contractor filter", "Unassigned", "Done"], [3, 2]],
  ["a place, however its rooms were written", ["Location filter", "Flat 2"], [4, 3, 1]],
  ["overdue, without what is accepted or due today", ["Overdue items"], [2]],
])("the list filters by %s", async (_, presses, numbers) => {
  await openWalkedProject()

  for (const name of presses) await press(name)

  await seeNumbers(numbers)
  await see(`${numbers.length} of 4 items`)
})

test("search ignores case and accents", async () => {
  await openWalkedProject()

  await fill("Search items", "FACADE")

  await seeNumbers([3])
})

test("a search that finds nothing offers the whole list again", async () => {
  await openWalkedProject()
  await fill("Search items", "chimney")
  await see("No items found")

  await press("Clear filters")

  await seeNumbers([4, 3, 2, 1])
})

const groupHeadings = async () =>
  inListOrder(await screen.findAllByLabelText(/ accepted$/)).map(
    ({ props }) => props.accessibilityLabel,
  )

test("groups by location sort naturally and show their progress", async () => {
  await openWalkedProject()

  await press("Group items")
  await press("By location")

  expect(await groupHeadings()).toEqual([
    "Flat 2 > Balcony, 0 of 1 accepted",
    "Flat 2, Bathroom, 1 of 2 accepted",
    "Flat 10, Hall, 0 of 1 accepted",
  ])
})

test("a group's progress counts the items that a search hides", async () => {
  await openWalkedProject()
  await press("Group items")
  await press("By contractor")

  await fill("Search items", "grout")

  await seeNumbers([4])
  expect(await groupHeadings()).toEqual(["Novak Tiling, 1 of 2 accepted"])
})

test("a draft stands above the items, uncounted", async () => {
  const { project } = await openWalkedProject()

  await saveDraft(project, project.store.newId(), { description: "Dented door" })

  await see("Dented door")
  const [first] = inListOrder(screen.getAllByText(/Dented door|Missing grout/))
  expect(first).toHaveTextContent("Dented door")
  await see("25% complete")
})

test("an item made offline is marked and provisionally numbered until it has synced", async () => {
  const phone = await launchApp({ user: await backend.signIn(server) })
  phone.goOffline()
  await seedItem(await seedProject(phone.store()))
  await press(/Harbour View/)
  await see("#1 (provisional) · Level 2, Bathroom 3")
  await see("Not synced")

  phone.goOnline()

  await see("#1 · Level 2, Bathroom 3")
  await seeNo("Not synced")
})

test("pulling the list down keeps the spinner turning from the first moment", async () => {
  const user = await backend.signIn(server)
  await user.createProject(backend.newItem(1))
  await launchApp({ user })
  await press(/Harbour View/)

  fireEvent(await screen.findByTestId("item-list"), "refresh")

  expect(screen.getByTestId("item-list").props.refreshControl.props.refreshing).toBe(true)
})

test("pulling the list down without a signal says so", async () => {
  const user = await backend.signIn(server)
  await user.createProject(backend.newItem(1))
  const phone = await launchApp({ user })
  await press(/Harbour View/)
  phone.goOffline()

  fireEvent(await screen.findByTestId("item-list"), "refresh")

  await see("You're offline – try again when connected")
})

test("pulling the list down brings submitted work, with a banner that opens Review", async () => {
  const user = await backend.signIn(server)
  const { url, itemIds } = await backend.linkedProject(user)
  await launchApp({ user })
  await press(/Harbour View/)
  await (await backend.openLink({ url })).submit(itemIds[0])

  fireEvent(await screen.findByTestId("item-list"), "refresh")
  await see("1 item awaiting review")
  await press("Review")

  await see("No completion photos")
})

describe("a viewer", () => {
  beforeEach(async () => {
    const company = await backend.createCompany(server, await backend.signIn(server))
    await company.createProject(backend.newItem(1))
    await launchApp({ user: await company.add("viewer") })
    await press(/Harbour View/)
    await seeNumbers([1])
  })

  test("can neither add nor select items", async () => {
    expect(screen.queryByRole("button", { name: /New item|Select items/ })).toBeNull()

    await longPress(/Cracked tile/)

    expect(screen.queryByText("1 selected")).toBeNull()
  })

  test("has only reading and exporting in the project menu", async () => {
    await press("Project menu")

    await see("Export report")
    expect(screen.getAllByRole("button").map(({ props }) => props.accessibilityLabel)).toEqual([
      "Close",
      "Export report",
      "Links",
      "Open web portal",
      "Keep photos offline",
    ])
  })
})

test("a list of 5,000 items draws only what fits the screen", async () => {
  const project = await seedProject((await launchApp()).store())
  const input = { description: "Cracked tile", location: "Hall", priority: "medium" }
  const put = Array.from({ length: 5000 }, (_, index) =>
    newItemRow(project, { id: project.store.newId(), number: index + 1, reference: null }, input),
  )
  await project.store.update(project.id, () => ({ put }))

  await press(/Harbour View/)

  await see("#5000")
  expect(screen.getAllByText("Cracked tile").length).toBeLessThan(30)
})
