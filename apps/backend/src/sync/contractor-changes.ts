import { blankContractor, type ChangeOf, contractorInput, mergeEdits } from "@fixvouch/domain"
import { parseInput } from "../http/parse-input"
import { findContractors, saveContractors } from "../projects/contractor-queries"
import { creationOf, type PushWrite, settle } from "./settle"

export async function applyContractorChanges(write: PushWrite, changes: ChangeOf<"contractor">[]) {
  const ids = changes.map((change) => change.id)
  const contractors = settle(
    write,
    changes,
    await findContractors(write, ids),
    (change, stored) => {
      const merged = mergeEdits(stored ?? newContractor(write, change), change.edits, write.push)
      parseInput(contractorInput, merged.record)
      return merged
    },
  )
  await saveContractors(write, contractors)
}

function newContractor({ project, push }: PushWrite, change: ChangeOf<"contractor">) {
  const { createdAt } = creationOf(change, push)
  return { record: blankContractor({ id: change.id, projectId: project.id }, createdAt), log: [] }
}
