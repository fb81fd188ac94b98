import { allows, DEFAULT_LINK_DAYS, itemsAwaiting, type LinkChoices } from "@fixvouch/domain"
import { useState } from "react"
import type { ProjectLists } from "@/store/project-rows"

/** Until items are ticked by hand, the ticks follow the contractor. */
export function useLinkChoices(project: ProjectLists, initial: Partial<LinkChoices>) {
  const [chosen, setChosen] = useState(() => ({
    ...initial,
    contractorId: initial.contractorId ?? soleContractorOf(project, initial.itemIds),
  }))
  const { contractorId, days = DEFAULT_LINK_DAYS, pin = null } = chosen

  const his = contractorId ? itemsAwaiting(contractorId, project.items) : []
  const ticked = new Set(chosen.itemIds ?? his.map(({ id }) => id))
  const itemIds = project.items
    .filter((item) => ticked.has(item.id) && allows(item, "send"))
    .map(({ id }) => id)

  return {
    choices: { contractorId, itemIds, days, pin },
    /** How many of the selected items cannot be sent. */
    leftOut: ticked.size - itemIds.length,
    choose: (values: Partial<LinkChoices>) => setChosen((before) => ({ ...before, ...values })),
  }
}

/** Whom the items go to, if those that are assigned all have the same contractor. */
function soleContractorOf({ items, contractors }: ProjectLists, itemIds: string[] = []) {
  const selected = new Set(itemIds)
  const assigned = new Set(
    items.filter(({ id }) => selected.has(id)).map((item) => item.contractorId),
  )
  const [first, second] = contractors.filter(({ id, deletedAt }) => assigned.has(id) && !deletedAt)
  return second ? undefined : first?.id
}
