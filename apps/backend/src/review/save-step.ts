import { advance, type Item, type Logged, logServerEdit } from "@fixvouch/domain"
import { saveItems } from "../projects/item-queries"
import type { ProjectWrite } from "../projects/write-project"

/** Moves an item on by a submission or a decision, which no older offline edit can then undo. */
export function saveStep(
  write: ProjectWrite,
  { record, log }: Logged<Item>,
  step: "submit" | "accept" | "return",
): Promise<void> {
  const { version, now } = write
  return saveItems(write, [
    {
      record: { ...advance(record, step), updatedAt: now.toISOString() },
      log: logServerEdit(log, "closed", { version, now: now.getTime() }),
    },
  ])
}
