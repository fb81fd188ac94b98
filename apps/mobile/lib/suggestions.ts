import { foldText, groupBy, type Item, locationKey } from "@fixvouch/domain"

const MOST_OFFERED = 8

/** Something already written in the project. Its key is the same however it is spelt. */
export interface Phrase {
  key: string
  text: string
  uses: number
}

function latestFirst(items: Item[], field: "description" | "location", keyOf: typeof foldText) {
  const texts = items
    .filter((item) => !item.deletedAt)
    .sort((a, b) => b.number - a.number)
    .map((item) => item[field])
  return Array.from(groupBy(texts, keyOf), ([key, spellings]): Phrase => {
    return { key, text: spellings[0] ?? key, uses: spellings.length }
  })
}

/** The commonest defects come first. */
export function usedDescriptions(items: Item[]): Phrase[] {
  return latestFirst(items, "description", foldText).sort((a, b) => b.uses - a.uses)
}

/** The rooms that she has just been in come first. */
export function usedLocations(items: Item[]): Phrase[] {
  return latestFirst(items, "location", locationKey)
}

/** The phrases that hold every typed word. Once one is chosen, the others are offered again. */
export function suggest(phrases: Phrase[], typed: string): string[] {
  const words = foldText(typed).split(/[\s,>/]+/)
  const matches = phrases.filter(({ key }) => words.every((word) => key.includes(word)))
  const isChosen = matches.some(({ text }) => text === typed)
  const offered = new Set([...matches, ...(isChosen ? phrases : [])].map(({ text }) => text))
  offered.delete(typed)
  return [...offered].slice(0, MOST_OFFERED)
}
