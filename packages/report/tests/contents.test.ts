import { describe, expect, test } from "vitest"
import { at, item, jpeg, numbered, photo, report, submission } from "./fixtures"

const items = [
  item(1, { status: "accepted", contractorId: "ace", location: "Flat 2, Bathroom" }),
  item(2, { status: "sent", contractorId: "bright", priority: "high", dueDate: "2027-03-31" }),
  item(3, { contractorId: "ace", location: "Flat 20, Hall", dueDate: "2027-03-02" }),
  item(4, { deletedAt: at("2027-02-02T10:00") }),
]

describe("the first page", () => {
  test("names the project, its site, the date, the author and what is included", async () => {
    const { pages } = await report({ items })
    expect(pages[0].text).toContain(
      "Punch list report Harbour View 12 Quay Street, Bristol Date 3 Mar 2027 " +
        "Prepared by Maria Nowak Included 3 items, with photos All statuses",
    )
  })

  test("gives the progress", async () => {
    const { pages } = await report({ items })
    expect(pages[0].text).toContain("33% complete 1 of 3 items accepted 2 outstanding 1 overdue")
  })

  test("counts the items by status and by contractor", async () => {
    const { pages } = await report({ items })
    expect(pages[0].text).toContain(
      "By status Open 1 item Sent 1 item Awaiting review 0 items Returned 0 items Accepted 1 item " +
        "By contractor Ace Tiling 1 of 2 accepted Bright Sparks 0 of 1 accepted",
    )
  })

  test("keeps the true progress when the accepted items are left out", async () => {
    const { pages } = await report({ items }, { options: { statuses: ["sent", "open"] } })
    expect(pages[0].text).toContain("2 items, with photos Status: Open, Sent Progress 33%")
  })

  test("of one flat's report names the flat and counts only its items", async () => {
    const { pages } = await report({ items }, { options: { place: "Flat 2" } })
    expect(pages[0].text).toContain("Location: Flat 2 Progress 100%")
  })

  test("is the only one when there are no items, and says so", async () => {
    const { pages } = await report()
    expect(pages).toHaveLength(1)
    expect(pages[0].text).toContain("There are no items to list.")
  })
})

describe("the schedule", () => {
  const HEADER = "No. Description Location Contractor Priority Due date Status"

  test("has a row for each item that is not deleted", async () => {
    const { pages } = await report({ items })
    expect(pages[1].text).toContain(
      `${HEADER} 1 Defect 1 Flat 2, Bathroom Ace Tiling Medium – Accepted ` +
        "2 Defect 2 Flat 1, Kitchen Bright Sparks High 31 Mar 2027 Sent " +
        "3 Defect 3 Flat 20, Hall Ace Tiling Medium 2 Mar 2027 Overdue Open Made with FixVouch",
    )
  })

  test("repeats its header on each of its pages, and on no other", async () => {
    const { pages } = await report({ items: numbered(70, item) })
    const withHeader = pages.flatMap(({ text }, index) => (text.includes(HEADER) ? index + 1 : []))
    expect(withHeader).toEqual([2, 3, 4])
  })

  test.each([
    [
      "contractor",
      /Ace Tiling 2 items 1 Defect 1 .* 3 Defect 3 .* Bright Sparks 1 item 2 Defect 2/,
    ],
    ["location", /Flat 1, Kitchen 1 item 2 .* Flat 2, Bathroom 1 item 1 .* Flat 20, Hall 1 item 3/],
  ])("can be grouped by %s", async (grouping, order) => {
    const { pages } = await report({ items }, { options: { grouping } })
    expect(pages[1].text).toMatch(order)
  })
})

describe("an item's entry", () => {
  const returned = submission("first", 1, {
    note: "Tile replaced.",
    decision: "returned",
    decidedBy: "maria",
    decidedAt: at("2027-02-11T09:30"),
    reason: "The grout is the wrong colour.",
  })
  const closed = { itemId: "item-1", kind: "closed", at: at("2027-02-20T11:00"), actorId: "maria" }

  test("has its notes and its reference", async () => {
    const { text } = await report({ items: [item(1, { notes: "Use spares.", reference: "A-17" })] })
    expect(text).toContain("Reference A-17 Notes Use spares.")
  })

  test("says who returned the work, when and why", async () => {
    const { text } = await report({ items, submissions: [returned] })
    expect(text).toContain(
      "10 Feb 2027, 14:05 Submitted by Ace Tiling Tile replaced. No completion photos " +
        "11 Feb 2027, 09:30 Returned by Maria Nowak The grout is the wrong colour.",
    )
  })

  test("says who closed it on site", async () => {
    const { text } = await report({ items, events: [closed] })
    expect(text).toContain("20 Feb 2027, 11:00 Closed on site by Maria Nowak")
  })

  test("marks the completion photos of work that was returned", async () => {
    const photos = [photo("a", 1, { kind: "completion", submissionId: "first" })]
    const { text } = await report({ items, photos, submissions: [returned] })
    expect(text).toContain("Completion (returned)")
  })

  test("names nobody in a guest's report", async () => {
    const records = { project: { ownerType: "guest" }, items, events: [closed] }
    const { text } = await report(records, { author: null, people: {} })
    expect(text).not.toMatch(/Prepared by|Former member/)
  })
})

describe("branding", () => {
  const branding = { name: "Avon Build", color: "#0f4c5c", logo: null }

  test("puts the company's name on every page, in place of ours", async () => {
    const { pages, text } = await report({ items }, { branding })
    expect(pages.map((page) => page.text.includes("Avon Build"))).toEqual([true, true, true])
    expect(text).not.toContain("FixVouch")
  })

  test("puts the logo on the first page in its own shape", async () => {
    const { pages } = await report({}, { branding: { ...branding, logo: await jpeg(300, 100) } })
    expect(pages[0].images).toMatchObject([{ width: 132, height: 44 }])
  })

  test.each([
    ["#0f4c5c", "#ffffff"],
    ["#fff3b0", "#000000"],
  ])("in %s is a ground under %s text, and never the colour of text", async (color, ink) => {
    const { pages } = await report({ items }, { branding: { name: null, color, logo: null } })
    expect([pages[0].colors[0], pages[0].textColors[0]]).toEqual([color, ink])
    expect(pages.flatMap((page) => page.textColors)).not.toContain(color)
  })
})

test("every page has its number and the count", async () => {
  const { pages } = await report({ items })
  const lastLines = pages.map((page) => page.texts.at(-1).text)
  expect(lastLines).toEqual(["Page 1 of 3", "Page 2 of 3", "Page 3 of 3"])
})

test.each([true, false])("the sign-off block follows its option: %s", async (signOff) => {
  const { text } = await report({ items }, { options: { signOff } })
  expect(text.includes("Handed over by Name Signature Date Received by")).toBe(signOff)
})

test.each([
  ["a4", 595.28, 841.89],
  ["letter", 612, 792],
])("the paper can be %s", async (paper, width, height) => {
  const { pages } = await report({}, { options: { paper } })
  expect(pages[0]).toMatchObject({ width, height })
})
