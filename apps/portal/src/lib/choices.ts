import { type Contractor, currentContractors, type Item, NO_CONTRACTOR } from "@fixvouch/domain"

export function contractorChoices(contractors: Contractor[], keptIds?: (string | null)[]) {
  return currentContractors(contractors, keptIds).map(({ id, name }) => ({
    value: id,
    label: name,
  }))
}

export function contractorNameOf(item: Item, contractors: Contractor[]): string {
  return contractors.find(({ id }) => id === item.contractorId)?.name ?? NO_CONTRACTOR
}

export function toggled<T>(chosen: T[], value: T): T[] {
  return chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value]
}
