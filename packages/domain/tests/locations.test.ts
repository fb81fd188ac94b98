import { describe, expect, test } from "vitest"
import { isInside, locationKey, placesOf } from "../src"

test.each(["Level 2, Café", "level 2>cafe", " LEVEL  2 / Café, "])(
  "%j is one way to write a location",
  (location) => {
    expect(locationKey(location)).toBe("level 2 > cafe")
  },
)

test.each([
  ["Level 2, Bathroom 3", "Level 2", true],
  ["Level 2", "level 2", true],
  ["Level 20", "Level 2", false],
  ["Level 2", "Level 2, Bathroom 3", false],
  ["Flat 1/2", "Flat 1", false],
])("whether %s is inside %s is %s", (location, place, inside) => {
  expect(isInside(location, place)).toBe(inside)
})

describe("the places", () => {
  test("include those that a location is inside, each once", () => {
    expect(placesOf(["Level 2, Hall", "level 2 > hall"])).toEqual([
      { path: "Level 2", name: "Level 2", depth: 0 },
      { path: "Level 2 > Hall", name: "Hall", depth: 1 },
    ])
  })

  test("are each followed at once by those within them", () => {
    const places = placesOf(["Level 10", "Level 2 (east)", "Level 2, Hall"])
    expect(places.map(({ name }) => name)).toEqual([
      "Level 2",
      "Hall",
      "Level 2 (east)",
      "Level 10",
    ])
  })
})
