import type { Visit } from "@fixvouch/api"
import { countOf } from "@fixvouch/domain"
import mark from "@fixvouch/theme/mark.svg"
import { CircleCheck, ClipboardList, Printer, Undo2 } from "lucide-preact"
import { formatInstant } from "../lib/dates"
import { notice } from "../lib/notice"
import { printList } from "../lib/print"
import { jumpTo } from "../lib/use-jump"
import { PhotoViewer, viewing } from "./photo-viewer"
import { SectionBar, WorkList } from "./work-list"

interface VisitProps {
  visit: Visit
}

export function WorkScreen({ visit }: VisitProps) {
  const isEmpty = visit.items.length === 0
  return (
    <>
      <div inert={viewing.value !== null}>
        <Heading visit={visit} />
        {!isEmpty && <SectionBar counts={visit.counts} />}
        <main>
          {isEmpty ? <NoItems /> : <Summary visit={visit} />}
          <WorkList visit={visit} />
        </main>
      </div>
      <div class="notice" role="status">
        <Notice />
      </div>
      {viewing.value && <PhotoViewer {...viewing.value} />}
    </>
  )
}

function Heading({ visit }: VisitProps) {
  return (
    <header>
      <div class="title-bar">
        <img src={mark} alt="FixVouch" width={32} height={32} />
        <div>
          <h1>{visit.projectName}</h1>
          {visit.siteDescription && <p class="muted">{visit.siteDescription}</p>}
        </div>
        <button class="icon-button" aria-label="Print" onClick={printList}>
          <Printer />
        </button>
      </div>
      <dl class="facts">
        <dt>From</dt>
        <dd>{[visit.senderName, visit.companyName].filter(Boolean).join(", ")}</dd>
        <dt>For</dt>
        <dd>{visit.contractorName}</dd>
        <dt>Open until</dt>
        <dd>{formatInstant(visit.expiresAt)}</dd>
      </dl>
    </header>
  )
}

function Summary({ visit: { counts } }: VisitProps) {
  if (counts.sent + counts.returned === 0) {
    return (
      <p class="summary banner success">
        <CircleCheck />
        {counts.awaiting_review > 0
          ? "Everything is submitted. The answers will show here."
          : "All your work has been accepted."}
      </p>
    )
  }
  // Returned work would otherwise be out of sight, below all that is still to do.
  if (counts.sent === 0 || counts.returned === 0) return null
  return (
    <button class="summary banner danger" onClick={() => jumpTo("returned")}>
      <Undo2 />
      <span>{countOf(counts.returned, "item")} returned</span>
      <u>See why</u>
    </button>
  )
}

function NoItems() {
  return (
    <div class="message">
      <ClipboardList />
      <h2>Nothing on your list</h2>
      <p>Items that are added to this link will show here.</p>
    </div>
  )
}

function Notice() {
  return notice.value ? <p>{notice.value}</p> : null
}
