import type { Round, VisitItem } from "@fixvouch/api"
import { isOverdue, NO_COMPLETION_PHOTOS, PRIORITY_LABELS } from "@fixvouch/domain"
import { formatDay, formatInstant, today } from "../lib/dates"
import { draftOf } from "../link/drafts"
import { isToDo } from "../link/visit"
import { Answer } from "./answer"
import { Photos } from "./photos"
import { Refusals } from "./refusals"

const PRIORITY_TONES = { low: "neutral", medium: "neutral", high: "warning", critical: "danger" }

interface ItemRowProps {
  linkId: string
  item: VisitItem
}

export function ItemRow({ linkId, item }: ItemRowProps) {
  const { number, reference, priority, dueDate, notes, returnReason } = item
  // A component that reads a signal is drawn again only when that or its props change.
  const draft = draftOf(item.id)
  const toDo = isToDo(item)

  return (
    <li id={item.id} class={toDo ? "item to-do" : "item"}>
      <h4>
        <span class="muted">#{number}</span> {item.description}
      </h4>
      <p class="details">
        <span class={`badge ${PRIORITY_TONES[priority]}`}>
          {PRIORITY_LABELS[priority]} priority
        </span>
        {toDo && isOverdue(item, today()) && <span class="badge danger">Overdue</span>}
        {dueDate && <span>Due {formatDay(dueDate)}</span>}
        {reference && <span>Ref. {reference}</span>}
      </p>
      {notes && <p class="text">{notes}</p>}
      <Photos photos={item.photos} title={`Item #${number}`} />
      {returnReason && (
        <p class="text callout danger">
          <b>Returned:</b> {returnReason}
        </p>
      )}
      {item.rounds.length > 0 && <Rounds item={item} />}
      {toDo ? <Answer linkId={linkId} item={item} /> : draft && <Refusals draft={draft} />}
    </li>
  )
}

/** The submission that is in review or was accepted stands open. Returned ones fold away. */
function Rounds({ item }: Pick<ItemRowProps, "item">) {
  const returned = item.rounds.filter((round) => round.reason)
  const standing = item.rounds.filter((round) => !round.reason)
  const show = (round: Round) => <SubmittedWork key={round.id} item={item} round={round} />
  return (
    <>
      {standing.map(show)}
      {returned.length > 0 && (
        <details>
          <summary>What you sent before</summary>
          <div class="stack">{returned.map(show)}</div>
        </details>
      )}
    </>
  )
}

interface SubmittedWorkProps {
  item: VisitItem
  round: Round
}

function SubmittedWork({ item, round }: SubmittedWorkProps) {
  const photos = round.photoKeys.map((key) => ({ key, originalKey: null }))
  return (
    <div class="round stack">
      <p class="muted">
        Submitted {formatInstant(round.submittedAt)}
        {photos.length === 0 && ` · ${NO_COMPLETION_PHOTOS}`}
      </p>
      {round.note && <p class="text">{round.note}</p>}
      <Photos photos={photos} title={`Your work on #${item.number}`} />
      {round.reason && round.reason !== item.returnReason && (
        <p class="text error">Returned: {round.reason}</p>
      )}
    </div>
  )
}
