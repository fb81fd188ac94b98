import {
  compareNaturally,
  type Contractor,
  type Item,
  NO_CONTRACTOR,
  PRIORITIES,
  PRIORITY_LABELS,
  STATUS_LABELS,
  STATUSES,
} from "@fixvouch/domain"

export const PRIORITY_CHOICES = PRIORITIES.map((value) => ({
  value,
  label: PRIORITY_LABELS[value],
}))
export const STATUS_CHOICES = STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] }))

/** A removed contractor is offered only where he is the one chosen already. */
export function contractorChoices(contractors: Contractor[], chosenIds: (string | null)[] = []) {
  return contractors
    .filter(({ id, deletedAt }) => !deletedAt || chosenIds.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((a, b) => compareNaturally(a.label, b.label))
}

export function toggled<T>(chosen: T[], value: T): T[] {
  return chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value]
}

export function contractorNameOf(item: Item, contractors: Contractor[]): string {
  return contractors.find(({ id }) => id === item.contractorId)?.name ?? NO_CONTRACTOR
}
