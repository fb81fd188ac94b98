import { isInside } from "./locations"
import { isOverdue } from "./progress"
import type { Item } from "./records"
import { foldText } from "./text"
import type { Priority, Status } from "./vocabulary"

/** A part that is left out or empty lets every item through. */
export interface ItemFilter {
  statuses?: Status[]
  priorities?: Priority[]
  /** `null` stands for the items without a contractor. */
  contractorIds?: (string | null)[]
  /** A location, with everything inside it. */
  place?: string
  overdue?: boolean
  /** The deleted items in place of the others. */
  deleted?: boolean
  search?: string
}

export function filterItems<T extends Item>(items: T[], filter: ItemFilter, today: string): T[] {
  const words = foldText(filter.search ?? "")
    .split(/\s+/)
    .filter(Boolean)
  const locations = filter.place ? locationsInside(items, filter.place) : undefined
  return items.filter(
    (item) =>
      Boolean(item.deletedAt) === Boolean(filter.deleted) &&
      isChosen(filter.statuses, item.status) &&
      isChosen(filter.priorities, item.priority) &&
      isChosen(filter.contractorIds, item.contractorId) &&
      (!filter.overdue || isOverdue(item, today)) &&
      (!locations || locations.has(item.location)) &&
      words.every((word) => searchTextOf(item).includes(word)),
  )
}

function isChosen<T>(choices: T[] | undefined, value: T): boolean {
  return !choices?.length || choices.includes(value)
}

function locationsInside(items: Item[], place: string): Set<string> {
  const locations = new Set(items.map((item) => item.location))
  return new Set([...locations].filter((location) => isInside(location, place)))
}

// An edit makes a new item object, so each version's text is folded once, not on every keystroke.
const searchTexts = new WeakMap<Item, string>()

function searchTextOf(item: Item): string {
  let text = searchTexts.get(item)
  if (text === undefined) {
    const { number, reference, description, location, notes } = item
    text = foldText(`#${number} #${reference ?? ""} ${description} ${location} ${notes ?? ""}`)
    searchTexts.set(item, text)
  }
  return text
}
