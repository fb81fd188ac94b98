import type { Item, ItemEvent, Photo, Submission } from "./records"
import { FORMER_MEMBER } from "./vocabulary"

/** The names of those who have worked on a project, by user id. */
export type People = Record<string, string>

export function personName(people: People, userId: string | null): string {
  return (userId && people[userId]) || FORMER_MEMBER
}

const STEP_TITLES = {
  created: "Created",
  imported: "Imported",
  sent: "Sent",
  withdrawn: "Taken off its link",
  submitted: "Submitted",
  returned: "Returned",
  accepted: "Accepted",
  closed: "Closed on site",
  reopened: "Reopened",
}

export interface HistoryStep<P extends Photo = Photo> {
  kind: keyof typeof STEP_TITLES
  title: string
  at: string
  by: string | null
  /** The contractor's note, or the reason for a return. */
  text: string | null
  photos: P[]
}

/** The records of one item. */
interface ItemRecords<P extends Photo> {
  item: Item
  events: ItemEvent[]
  submissions: Submission[]
  photos: P[]
}

/** What happened to an item, oldest first. */
export function historyOf<P extends Photo>(
  { item, events, submissions, photos }: ItemRecords<P>,
  people: People,
): HistoryStep<P>[] {
  const step = (kind: HistoryStep["kind"], at: string, by: string | null): HistoryStep<P> => ({
    kind,
    title: STEP_TITLES[kind],
    at,
    by,
    text: null,
    photos: [],
  })

  const steps = events.map(({ kind, at, actorId, contractorName }) => {
    const expired = kind === "withdrawn" && !actorId
    const plain = step(kind, at, expired ? null : personName(people, actorId))
    return kind === "sent" ? { ...plain, title: `Sent to ${contractorName}` } : plain
  })
  for (const { id, decision, decidedAt, decidedBy, ...submission } of submissions) {
    steps.push({
      ...step("submitted", submission.submittedAt, submission.contractorName),
      text: submission.note,
      photos: photos.filter((photo) => photo.submissionId === id),
    })
    if (decision === "pending" || !decidedAt) continue
    const decider = personName(people, decidedBy)
    steps.push({ ...step(decision, decidedAt, decider), text: submission.reason })
  }
  steps.sort((a, b) => Date.parse(a.at) - Date.parse(b.at))

  const origin = item.imported ? "imported" : "created"
  return [step(origin, item.createdAt, personName(people, item.createdBy)), ...steps]
}
