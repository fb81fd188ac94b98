import { photosByItem } from "@fixvouch/domain"
import { useEffect, useMemo } from "react"
import { useProject } from "@/hooks/use-project"
import type { Selection } from "@/hooks/use-selection"
import { useToday } from "@/hooks/use-today"
import { useVirtualRows } from "@/hooks/use-virtual-rows"
import { contractorNameOf } from "@/lib/choices"
import { isItem, type RegisterRow } from "@/lib/register-rows"
import { isFiltered, type RegisterView, writeView } from "@/lib/register-view"
import { GroupRow } from "./group-row"
import { HeaderRow } from "./header-row"
import { ItemRow } from "./item-row"

const HEIGHTS = { row: 52, header: 36 }

interface RegisterTableProps {
  rows: RegisterRow[]
  view: RegisterView
  onChangeView: (change: Partial<RegisterView>) => void
  /** Left out for a role that cannot change items. */
  selection?: Selection
}

/** Only the rows in sight are in the page. */
export function RegisterTable({ rows, view, onChangeView, selection }: RegisterTableProps) {
  const { photos, contractors } = useProject().records
  const today = useToday()
  const beforePhotos = useMemo(() => photosByItem(photos, "before"), [photos])
  const { scroller, bodyStyle, inSight, scrollToIndex } = useVirtualRows(rows, HEIGHTS)

  const query = writeView({ ...view, itemId: undefined }).toString()
  useEffect(() => scrollToIndex(0), [scrollToIndex, query])

  const openIndex = useMemo(
    () => rows.findIndex((row) => isItem(row) && row.id === view.itemId),
    [rows, view.itemId],
  )
  useEffect(() => {
    if (openIndex >= 0) scrollToIndex(openIndex)
  }, [scrollToIndex, openIndex])

  return (
    <div
      ref={scroller}
      role="table"
      aria-label="Items"
      aria-rowcount={rows.length + 1}
      className="relative flex-1 overflow-y-auto bg-background will-change-scroll contain-strict [overflow-anchor:none]"
    >
      <div
        role="rowgroup"
        className="sticky top-0 z-10 border-b bg-background"
        style={{ height: HEIGHTS.header }}
      >
        <HeaderRow view={view} onChangeView={onChangeView} selection={selection} />
      </div>
      <div role="rowgroup" className="mb-28 *:contain-strict" style={bodyStyle}>
        {inSight.map(({ row, index }) => {
          if (!isItem(row))
            return (
              <GroupRow
                key={`group ${row.key}`}
                group={row}
                rowIndex={index + 2}
                filtered={isFiltered(view.filter)}
              />
            )
          return (
            <ItemRow
              key={row.id}
              rowIndex={index + 2}
              item={row}
              photo={beforePhotos.get(row.id)?.[0]}
              contractorName={contractorNameOf(row, contractors)}
              today={today}
              open={index === openIndex}
              selection={selection}
              onChangeView={onChangeView}
            />
          )
        })}
      </div>
    </div>
  )
}
