import { suggest, usedDescriptions, usedLocations } from "@/lib/suggestions"

const itemsWith = (field, texts) =>
  texts.map((text, index) => ({ number: index + 1, [field]: text, deletedAt: null }))
const descriptions = (...texts) => usedDescriptions(itemsWith("description", texts))
const locations = (...texts) => usedLocations(itemsWith("location", texts))

test("descriptions are offered commonest first, then latest first", () => {
  const used = descriptions("Paint scuffed", "Door rubs", "Paint scuffed", "Tap drips")
  expect(suggest(used, "")).toEqual(["Paint scuffed", "Tap drips", "Door rubs"])
})

test("locations are offered latest first, once however they were written", () => {
  const used = locations("Level 2, Hall", "level 2 > hall", "Kitchen", "Level 2, Hall", "Roof")
  expect(suggest(used, "")).toEqual(["Roof", "Level 2, Hall", "Kitchen"])
})

test("typed words narrow the offer, in any order and without case or accents", () => {
  const used = descriptions("Façade panel dented", "Panel missing", "Door rubs")
  expect(suggest(used, "PAN facade")).toEqual(["Façade panel dented"])
})

test("once a location is chosen, the others are offered, those inside it first", () => {
  const used = locations("Level 2, Hall", "Kitchen", "Level 2")
  expect(suggest(used, "Level 2")).toEqual(["Level 2, Hall", "Kitchen"])
})

test("a deleted item's words are not offered", () => {
  const deleted = { number: 1, description: "Typo", deletedAt: "2027-03-01T09:00:00.000Z" }
  expect(suggest(usedDescriptions([deleted]), "")).toEqual([])
})
