import { useVirtualizer } from "@tanstack/react-virtual"
import { useRef } from "react"

interface Heights {
  row: number
  /** A sticky header inside the scrolling element. */
  header?: number
}

/** Of a long list with rows of one height, the few that have to be in the page. */
export function useVirtualRows<Row>(rows: Row[], heights: Heights) {
  const scroller = useRef<HTMLDivElement>(null)
  // oxlint-disable-next-line react/incompatible-library -- the portal does not use React Compiler
  const list = useVirtualizer({
    count: rows.length,
    getScrollElement: () => scroller.current,
    estimateSize: () => heights.row,
    scrollPaddingEnd: heights.header,
    overscan: 8,
  })
  const slots = list.getVirtualItems()
  const first = slots[0]?.index ?? 0

  return {
    scroller,
    /** For the rows' parent. */
    bodyStyle: {
      display: "grid",
      gridTemplateColumns: "100%",
      gridAutoRows: heights.row,
      height: rows.length * heights.row,
      paddingTop: first * heights.row,
    },
    inSight: rows.slice(first, first + slots.length).map((row, at) => ({ row, index: first + at })),
    scrollToIndex: list.scrollToIndex,
  }
}
