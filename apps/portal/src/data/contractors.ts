import type { Contractor, ContractorInput, ContractorValues } from "@fixvouch/domain"
import { editOf, pushChanges } from "./changes"

export function createContractor(projectId: string, id: string, input: ContractorInput) {
  return pushChanges(projectId, [{ type: "contractor", create: {}, ...editOf({ id }, input) }])
}

export function updateContractor(contractor: Contractor, values: ContractorValues) {
  return pushChanges(contractor.projectId, [{ type: "contractor", ...editOf(contractor, values) }])
}
