// format-1/ is what release 1.0.0 wrote on a phone. Every later release has to open it unchanged.
import { screen } from "@testing-library/react-native"
import { Uniwind } from "uniwind"
import { imageOf } from "@/store/photo-folder"
import { press, see } from "../support"
import { openReport } from "../support/report-steps"
import { launchStoredPhone, openProject } from "./stored-phone"

// A pending action is taken up only by the version that stored it.
jest.mock("@/lib/app-version", () => ({ APP_VERSION: "1.0.0" }))

const AN_HOUR_LATER = "2027-01-08T03:00:00Z"
const A_MONTH_LATER = "2027-02-08T09:00:00Z"

const launch = (now = A_MONTH_LATER) => launchStoredPhone("format-1", now)
const guestProject = async (name) => openProject((await launch()).device.guest, name)
const accountProject = async () => openProject((await launch()).store(), "Harbour View")

const photoOf = ({ photos }, { id }, kind = "before") =>
  photos.find((photo) => photo.itemId === id && photo.kind === kind)

const fileOf = ({ store, id }, photo, size, { original } = {}) =>
  store.photos.uriOf(imageOf(id, photo, original), size)

describe("a guest's project", () => {
  let project
  beforeEach(async () => (project = await guestProject("Orchard Close")))

  test("has its summary", () => {
    expect(project.summary).toMatchObject({
      project: { siteDescription: "7 Orchard Close" },
      counts: { open: 1, accepted: 1 },
      unreadable: 0,
    })
  })

  test("has its open, closed and deleted items", () => {
    expect(project.items).toMatchObject([
      {
        description: "Door binds",
        location: "Hall",
        priority: "high",
        dueDate: "2027-03-31",
        notes: "Top edge\nAbout 2 mm",
        status: "open",
      },
      { description: "Scuffed wall", status: "accepted" },
      { description: "Chipped sill", deletedAt: expect.any(String) },
    ])
  })

  test("has its contractor", () => {
    expect(project.contractors).toMatchObject([
      {
        id: project.items[0].contractorId,
        name: "Łukasz Joinery",
        trade: "Joinery",
        contactEmail: "lukasz@example.com",
      },
    ])
  })

  test("has its marks", () => {
    expect(photoOf(project, project.items[0]).markup.marks).toEqual([
      { tool: "arrow", color: "red", from: [0.1, 0.1], to: [0.5, 0.4] },
      { tool: "circle", color: "yellow", from: [0.4, 0.3], to: [0.7, 0.6] },
      {
        tool: "freehand",
        color: "blue",
        points: [
          [0.2, 0.8],
          [0.4, 0.85],
        ],
      },
      { tool: "text", color: "white", at: [0.5, 0.9], label: "Plane here" },
    ])
  })

  test("has the marked copy beside the original", () => {
    const photo = photoOf(project, project.items[0])
    const files = [true, false].map((original) => fileOf(project, photo, "full", { original }))

    expect([...new Set(files)]).toEqual([expect.any(String), expect.any(String)])
  })

  test("has its draft, with the photo", () => {
    expect(project.drafts).toMatchObject([{ description: "Gap under the skir" }])
    expect(fileOf(project, photoOf(project, project.drafts[0]), "full")).not.toBeNull()
  })
})

test("older device work opens read-only", async () => {
  const { summary, items } = await guestProject("Mill Lane cottage")

  expect(summary).toMatchObject({ project: { legacy: true }, role: "viewer" })
  expect(items.map((item) => item.location)).toEqual(["Landing", "Bedroom 2", "Kitchen"])
})

describe("an account's project", () => {
  let project
  beforeEach(async () => (project = await accountProject()))

  test("has sync's place", () => {
    expect(project.summary).toMatchObject({ cursor: "8.2b1336ca", deviceId: "dc4d44c078d5" })
  })

  test("shows its unsent edits", () => {
    expect(project.items).toMatchObject([
      { description: "Cracked tile", priority: "critical", status: "awaiting_review" },
      { description: "Loose socket", notes: "Behind the fridge" },
      { description: "Leaking trap", location: "Level 1, Utility", version: 0 },
    ])
  })

  test("knows what waits, and what was refused and why", () => {
    const unsent = project.items.map((item) => project.unsent.find(({ id }) => id === item.id))

    expect(unsent).toMatchObject([
      { state: "waiting" },
      { state: "refused", problem: { code: "deleted" } },
      { state: "waiting" },
    ])
  })

  test("has the photo that is still to be uploaded", () => {
    const photo = photoOf(project, project.items[2])

    expect(photo).toMatchObject({ uploadState: "local", markup: { marks: [{ tool: "circle" }] } })
    expect(fileOf(project, photo, "full", { original: true })).not.toBeNull()
  })

  test("has the thumbnail that it fetched of the contractor's photo", () => {
    const photo = photoOf(project, project.items[0], "completion")

    expect(fileOf(project, photo, "thumb")).not.toBeNull()
  })

  test("has its submissions", () => {
    const rounds = project.submissions.toSorted((a, b) =>
      a.submittedAt.localeCompare(b.submittedAt),
    )

    expect(rounds).toMatchObject([
      { note: "Tile replaced", decision: "returned", reason: "Grout is missing" },
      { note: "Grouted", decision: "pending", snapshot: { description: "Cracked tile" } },
    ])
  })

  test("has its history", async () => {
    await press(/Harbour View/)
    await press(/Cracked tile/)

    const steps = await screen.findAllByText(/^(Created|Sent to .*|Submitted|Returned)$/)
    expect(steps.map(({ props }) => props.children)).toEqual([
      "Created",
      "Sent to Novak Tiling",
      "Submitted",
      "Returned",
      "Submitted",
    ])
  })
})

test("the remembered account is signed in", async () => {
  const phone = await launch()

  expect(phone.session().sync.state.getState().account).toMatchObject({
    email: "helene@example.com",
    displayName: "Hélène Marsh",
  })
})

test("the pending action's paywall opens again", async () => {
  await launch(AN_HOUR_LATER)

  await see("Free plan: no report branding")
})

test("the appearance is the chosen one", async () => {
  Uniwind.setTheme("system")

  await launch()

  expect(Uniwind.currentTheme).toBe("dark")
})

test("the report options are the chosen ones", async () => {
  await launch()

  await openReport("My projects")

  expect(await screen.findByRole("tab", { name: "Letter" })).toBeSelected()
  expect(screen.getByRole("tab", { name: "Small" })).toBeSelected()
})
