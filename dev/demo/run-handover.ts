import { endpoints } from "@fixvouch/api"
import { groupBy } from "@fixvouch/domain"
import { openLink, sendLink } from "../../apps/backend/tests/support/contractor"
import type { TestUser } from "../../apps/backend/tests/support/users"
import type { DemoClock } from "./demo-clock"
import { FAULTS } from "./handover"
import { readPhoto } from "./photos"
import type { RecordedItem } from "./record-walk"

/** Takes each item to its status the way that users do: by link, submission and decision. */
export async function runHandover(
  { sender, reviewer }: { sender: TestUser; reviewer: TestUser },
  items: RecordedItem[],
  clock: DemoClock,
): Promise<void> {
  const toSend = items.filter((item) => item.status !== "open")
  const links = []
  for (const [contractorId, his] of groupBy(toSend, (item) => item.contractorId)) {
    const ids = { projectId: his[0]?.projectId ?? "", itemIds: his.map((item) => item.id) }
    links.push({ his, shared: await sendLink(sender, { ...ids, contractorId, days: 30 }) })
  }

  const submitted = []
  for (const [index, { his, shared }] of links.entries()) {
    clock.moveOn({ days: 1, toHour: 10.1 + 1.3 * index })
    const browser = await openLink(shared)
    for (const item of his.filter(({ status }) => status !== "sent")) {
      const photoKeys = item.withoutPhoto
        ? []
        : [await browser.upload(item.id, await readPhoto(item.scene, "completion"))]
      const note = FAULTS[item.scene].mended
      submitted.push({ ...item, submissionId: await browser.submit(item.id, { note, photoKeys }) })
    }
  }

  clock.moveOn({ days: 1, toHour: 16.4 })
  for (const { projectId, submissionId, status, returnedFor: reason = "" } of submitted) {
    if (status !== "accepted" && status !== "returned") continue
    const decision = { projectId, submissionId, decision: status, reason }
    await reviewer.api.call(endpoints.decideSubmission, decision)
  }
}
