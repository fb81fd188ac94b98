import { readFileSync } from "node:fs"
import { expect, test } from "vitest"
import { readSpreadsheet } from "../src"
import expected from "./fixtures/expected.json"

const readSample = (name) =>
  readSpreadsheet(readFileSync(new URL(`fixtures/${name}`, import.meta.url)))

test.each(Object.entries(expected).filter(([, answer]) => answer.items))(
  "%s is read with no correction",
  async (name, answer) => {
    expect(await readSample(name)).toMatchObject({
      items: answer.items,
      problems: answer.problemRows.map((row) => ({ row })),
      questions: [],
    })
  },
)

test("ambiguous-dates.csv asks about the order of its dates", async () => {
  const { questions } = await readSample("ambiguous-dates.csv")

  expect(questions).toEqual([
    { about: "dateOrder", message: expect.stringContaining(expected["ambiguous-dates.csv"].asks) },
  ])
})
