// What several sections draw alike.
import {
  countOf,
  formatDay,
  isOverdue,
  type Item,
  type ItemGroup,
  NO_CONTRACTOR,
  PRIORITY_LABELS,
  type Status,
  STATUS_LABELS,
  STATUS_TONES,
} from "@fixvouch/domain"
import { type Block, onGround, sideBySide, space, stack } from "../layout/blocks"
import { oneLine, type Typesetter } from "../layout/text"
import { COLORS, type TextStyle, TONES, TYPE } from "../layout/theme"

/** What every section needs to draw itself. */
export interface Setting extends Typesetter {
  /** Between the margins. */
  width: number
  largePhotoHeight: number
  accent: { ground: string; text: string }
  today: string
  contractorNames: Map<string | null, string>
}

export const STATUS_WIDTH = 70
const PADDING = 6
const COUNT_WIDTH = 70

export function sectionTitle({ lines, width }: Setting, title: string): Block[] {
  return [...lines(title, TYPE.section, width), space(10)]
}

export function groupHeading({ lines, width }: Setting, group: ItemGroup<Item>): Block[] {
  if (!group.title) return []
  const titleWidth = width - COUNT_WIDTH - 2 * PADDING
  const count = countOf(group.items.length, "item")
  const heading = sideBySide([
    { width: PADDING, blocks: [] },
    { width: titleWidth, blocks: lines(oneLine(group.title), TYPE.strong, titleWidth) },
    { width: COUNT_WIDTH, blocks: lines(count, { ...TYPE.quiet, align: "right" }, COUNT_WIDTH) },
  ])
  return [onGround(stack([space(5), ...heading, space(5)]), width, COLORS.panel)]
}

/** A status on its tint, at the right of its column and centred on a line of the given height. */
export function statusPill({ lines, widthOf }: Setting, status: Status, height: number): Block {
  const tone = TONES[STATUS_TONES[status]]
  const style: TextStyle = { ...TYPE.label, color: tone.text, leading: height, align: "centre" }
  const width = widthOf(STATUS_LABELS[status], style) + 2 * PADDING
  const label = stack(lines(STATUS_LABELS[status], style, width))
  return {
    height,
    draw(page, left, y) {
      const x = left + STATUS_WIDTH - width
      page.pill({ x, y: y + (height - 13) / 2, width, height: 13 }, tone.tint)
      label.draw(page, x, y)
    },
  }
}

/** An item's facts as the schedule and the details both word and colour them. */
export function itemFacts({ today, contractorNames }: Setting, item: Item, plain: TextStyle) {
  const alarm: TextStyle = { ...plain, weight: "bold", color: TONES.danger.text }
  const due = item.dueDate ? formatDay(item.dueDate) : "–"
  return {
    location: { text: item.location, style: plain },
    contractor: { text: contractorNames.get(item.contractorId) ?? NO_CONTRACTOR, style: plain },
    priority: {
      text: PRIORITY_LABELS[item.priority],
      style: item.priority === "critical" ? alarm : plain,
    },
    due: isOverdue(item, today)
      ? { text: `${due}\nOverdue`, style: alarm }
      : { text: due, style: plain },
  }
}
