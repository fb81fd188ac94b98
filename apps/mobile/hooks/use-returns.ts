import { groupBy, hearsOfReturns, isLive, type Submission } from "@fixvouch/domain"
import { useLinks } from "./use-links"
import type { OpenProject } from "./use-project"

export interface LinkReturns {
  linkId: string
  contractorName: string
  itemIds: string[]
  /** The server tells the contractor. Otherwise the reviewer has to. */
  mailed: boolean
  ended: boolean
}

/** The returns among some decisions, by the link that the work came through. */
export function useReturns(project: OpenProject, decided: Submission[]): LinkReturns[] {
  const { data: links = [] } = useLinks(project.id)
  const returned = decided.filter(({ decision }) => decision === "returned")

  return [...groupBy(returned, ({ linkId }) => linkId)].map(([linkId, submissions]) => {
    const link = links.find(({ id }) => id === linkId)
    return {
      linkId,
      contractorName: submissions[0]?.contractorName ?? "",
      itemIds: submissions.map(({ itemId }) => itemId),
      mailed: link !== undefined && hearsOfReturns(link, project.contractors),
      ended: link !== undefined && !isLive(link.state),
    }
  })
}
