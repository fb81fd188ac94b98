// A location is free text. Commas, ">" and " / " divide it into places, outermost first.
import { compareNaturally, foldText } from "./text"

const DIVIDER = " > "

function partsOf(location: string): string[] {
  return location
    .split(/[,>]|\s\/\s/)
    .map((part) => part.trim().replace(/\s+/g, " "))
    .filter(Boolean)
}

/** The same for every way of writing one location. */
export function locationKey(location: string): string {
  return foldText(partsOf(location).join(DIVIDER))
}

/** "Level 2, Bathroom 3" is inside "Level 2", and "Level 20" is not. */
export function isInside(location: string, place: string): boolean {
  return (locationKey(location) + DIVIDER).startsWith(locationKey(place) + DIVIDER)
}

interface Place {
  /** "Level 2 > Bathroom 3" */
  path: string
  /** "Bathroom 3" */
  name: string
  depth: number
}

/** Every place that the locations name or are inside, each before those within it. */
export function placesOf(locations: Iterable<string>): Place[] {
  const places = new Map<string, Place>()
  for (const location of new Set(locations)) {
    partsOf(location).forEach((name, depth, parts) => {
      const path = parts.slice(0, depth + 1).join(DIVIDER)
      const key = foldText(path)
      if (!places.has(key)) places.set(key, { path, name, depth })
    })
  }
  return [...places]
    .map(([key, place]) => ({ names: key.split(DIVIDER), place }))
    .sort((a, b) => comparePaths(a.names, b.names))
    .map(({ place }) => place)
}

/** Place by place, so that "Level 2 (east)" does not come between "Level 2" and its rooms. */
function comparePaths(a: string[], b: string[]): number {
  const depth = a.findIndex((name, index) => name !== b[index])
  if (depth === -1) return a.length - b.length
  const [first = "", second = ""] = [a[depth], b[depth]]
  return compareNaturally(first, second) || (first < second ? -1 : 1)
}
