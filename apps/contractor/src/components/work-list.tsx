import type { Visit } from "@fixvouch/api"
import {
  STATUS_LABELS,
  STATUS_TONES,
  type StatusCounts,
  WORK_STATUSES,
  type WorkSection,
  workSections,
} from "@fixvouch/domain"
import { useEffect, useMemo, useState } from "preact/hooks"
import { jumpTo, useJump } from "../lib/use-jump"
import { ItemRow } from "./item-row"
import { Skeleton } from "./skeleton"

const TITLES = { ...STATUS_LABELS, sent: "To do" }

/** A long list is drawn in steps, so that the page answers a touch all the while. */
const ROWS_A_STEP = 50

interface WorkListProps {
  visit: Visit
}

export function WorkList({ visit: { linkId, items, counts, more } }: WorkListProps) {
  const sections = useMemo(() => workSections(items), [items])
  const [rowLimit, setRowLimit] = useState(ROWS_A_STEP)
  const isDrawn = rowLimit >= items.length
  useEffect(() => {
    if (!isDrawn) setRowLimit(rowLimit + ROWS_A_STEP)
  }, [isDrawn, rowLimit])
  useJump(isDrawn && !more)

  const drawn = firstRows(sections, rowLimit)
  return WORK_STATUSES.filter((status) => counts[status] > 0).map((status) => {
    const groups = drawn.find((section) => section.status === status)?.groups ?? []
    const rowCount = groups.reduce((sum, group) => sum + group.items.length, 0)
    return (
      <section key={status} id={status}>
        <h2>
          {TITLES[status]} <span class="muted">{counts[status]}</span>
        </h2>
        {groups.map((group) => (
          <div key={group.key} class="place" style={{ "--rows": group.items.length }}>
            <h3>{group.title}</h3>
            <ul>
              {group.items.map((item) => (
                <ItemRow key={item.id} linkId={linkId} item={item} />
              ))}
            </ul>
          </div>
        ))}
        {rowCount < counts[status] && <Skeleton rows={1} />}
      </section>
    )
  })
}

function firstRows<T>(sections: WorkSection<T>[], limit: number): WorkSection<T>[] {
  let left = limit
  return sections.map(({ status, groups }) => ({
    status,
    groups: groups.flatMap((group) => {
      const items = group.items.slice(0, left)
      left -= items.length
      return items.length > 0 ? { ...group, items } : []
    }),
  }))
}

interface SectionBarProps {
  counts: StatusCounts
}

export function SectionBar({ counts }: SectionBarProps) {
  return (
    <nav class="section-bar" aria-label="Sections">
      <div>
        {WORK_STATUSES.map((status) => (
          <button key={status} disabled={counts[status] === 0} onClick={() => jumpTo(status)}>
            <b class={STATUS_TONES[status]}>{counts[status]}</b> {TITLES[status]}
          </button>
        ))}
      </div>
    </nav>
  )
}
