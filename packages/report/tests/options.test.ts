import { describe, expect, test } from "vitest"
import { brandOf, DEFAULT_REPORT_OPTIONS, reportItems, restoreReportOptions } from "../src"
import { item, recordsOf } from "./fixtures"

const records = recordsOf({
  items: [
    item(3, { contractorId: "ace", location: "Flat 2, Hall" }),
    item(2, { location: "Flat 20, Hall", status: "accepted" }),
    item(1, { contractorId: "ace", location: "Flat 1" }),
  ],
})

test.each([
  [{}, [1, 2, 3]],
  [{ statuses: ["accepted"] }, [2]],
  [{ contractorId: "ace" }, [1, 3]],
  [{ place: "Flat 2" }, [3]],
])("the options %j list the items %j", (options, numbers) => {
  const items = reportItems(records, { ...DEFAULT_REPORT_OPTIONS, ...options })
  expect(items.map(({ number }) => number)).toEqual(numbers)
})

describe("remembered options", () => {
  const stored = {
    ...DEFAULT_REPORT_OPTIONS,
    paper: "letter",
    contractorId: "ace",
    place: "Flat 2",
  }

  test("come back as they were", () => {
    expect(restoreReportOptions(stored, records)).toEqual(stored)
  })

  test("lose a contractor and a place that the project does not have", () => {
    const options = restoreReportOptions(stored, recordsOf({ contractors: [] }))
    expect(options).toMatchObject({ paper: "letter", contractorId: null, place: null })
  })

  test("give way to the defaults when they cannot be read", () => {
    expect(restoreReportOptions({ paper: "a0" }, records)).toEqual(DEFAULT_REPORT_OPTIONS)
  })
})

describe("whose branding a report carries", () => {
  const company = { id: "avon", branding: { name: "Avon Build" }, usage: { unlimited: false } }
  const own = { name: "Maria Nowak Surveys" }
  const account = { id: "maria", branding: own, usage: { unlimited: true }, companies: [company] }

  test("a company's project has the company's, on the company's plan", () => {
    const brand = brandOf({ ownerId: "avon" }, account)
    expect(brand).toEqual({ ownerId: "avon", branding: { name: "Avon Build" }, subscribed: false })
  })

  test("a personal project has the account's", () => {
    const brand = brandOf({ ownerId: "maria" }, account)
    expect(brand).toEqual({ ownerId: "maria", branding: own, subscribed: true })
  })
})
