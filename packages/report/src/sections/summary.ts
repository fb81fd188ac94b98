import {
  type Contractor,
  countByStatus,
  countOf,
  DONE_FIRST,
  groupByContractor,
  isOverdue,
  type Item,
  progressOf,
  STATUS_LABELS,
  STATUS_TONES,
  type StatusCounts,
  STATUSES,
} from "@fixvouch/domain"
import { type Block, rule, sideBySide, space, stack } from "../layout/blocks"
import type { Flow } from "../layout/flow"
import { oneLine } from "../layout/text"
import { COLORS, TONES, TYPE } from "../layout/theme"
import type { Setting } from "./parts"

const COUNT_WIDTH = 112

/** Progress, and counts by status and by contractor. */
export function addSummary(flow: Flow, setting: Setting, items: Item[], contractors: Contractor[]) {
  const counts = countByStatus(items)
  const addChart = (title: string, rows: Block[]) => {
    const heading = setting.lines(title, TYPE.heading, setting.width)
    flow.skip(18)
    flow.makeRoomFor([space(40), ...rows.slice(0, STATUSES.length)])
    flow.add([rule(setting.width, COLORS.ink, 0.75), space(8), ...heading, space(6), ...rows])
  }

  addChart("Progress", progress(setting, items, counts))
  if (items.length === 0) return
  addChart("By status", byStatus(setting, counts))
  addChart("By contractor", byContractor(setting, items, contractors))
}

function progress({ lines, width, today }: Setting, items: Item[], counts: StatusCounts): Block[] {
  const { total, outstanding, percent } = progressOf(counts)
  const overdue = items.filter((item) => isOverdue(item, today)).length
  const figure = (value: string, label: string, color = COLORS.ink) => ({
    width: width / 4,
    blocks: [
      ...lines(value, { ...TYPE.figure, color }, width / 4),
      ...lines(label, TYPE.quiet, width / 4),
    ],
  })
  const figures = sideBySide([
    figure(`${percent}%`, "complete"),
    figure(String(counts.accepted), `of ${countOf(total, "item")} accepted`),
    figure(String(outstanding), "outstanding"),
    figure(String(overdue), "overdue", overdue > 0 ? TONES.danger.text : COLORS.ink),
  ])
  return [...figures, space(8), bar({ accepted: counts.accepted }, total, width)]
}

function byStatus(setting: Setting, counts: StatusCounts): Block[] {
  const most = Math.max(...Object.values(counts))
  return STATUSES.map((status) =>
    chartRow(setting, {
      label: STATUS_LABELS[status],
      counts: { [status]: counts[status] },
      most,
      value: countOf(counts[status], "item"),
    }),
  )
}

function byContractor(setting: Setting, items: Item[], contractors: Contractor[]): Block[] {
  const groups = groupByContractor(items, contractors)
  const most = Math.max(...groups.map((group) => group.items.length))
  return groups.map((group) => {
    const counts = countByStatus(group.items)
    const value = `${counts.accepted} of ${group.items.length} accepted`
    return chartRow(setting, { label: oneLine(group.title), counts, most, value })
  })
}

interface ChartRow {
  label: string
  counts: Partial<StatusCounts>
  /** The count that fills the bar. */
  most: number
  value: string
}

function chartRow({ lines, width }: Setting, { label, counts, most, value }: ChartRow): Block {
  const labelWidth = width / 4
  const barWidth = width - labelWidth - COUNT_WIDTH
  const row = sideBySide([
    { width: labelWidth, blocks: lines(label, TYPE.body, labelWidth - 8) },
    { width: barWidth, blocks: [bar(counts, most, barWidth)] },
    { width: COUNT_WIDTH, blocks: lines(value, { ...TYPE.quiet, align: "right" }, COUNT_WIDTH) },
  ])
  return stack([space(2), ...row, space(2)])
}

function bar(counts: Partial<StatusCounts>, most: number, width: number): Block {
  return {
    height: TYPE.body.leading,
    draw(page, left, top) {
      const track = { x: left, y: top + 2.5, width, height: 7.5 }
      page.rectangle(track, COLORS.panel)
      let x = left
      for (const status of DONE_FIRST) {
        const count = counts[status]
        if (!count) continue
        const length = (count / most) * width
        page.rectangle({ ...track, x, width: length }, TONES[STATUS_TONES[status]].solid)
        x += length
      }
    },
  }
}
