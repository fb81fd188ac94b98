import type { Contractor } from "./records"
import { compareNaturally } from "./text"

/** Those who can be chosen, by name. A removed contractor is among them only if `keptIds` has him. */
export function currentContractors(contractors: Contractor[], keptIds: (string | null)[] = []) {
  return contractors
    .filter(({ id, deletedAt }) => !deletedAt || keptIds.includes(id))
    .sort((a, b) => compareNaturally(a.name, b.name))
}
