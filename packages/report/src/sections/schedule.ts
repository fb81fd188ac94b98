import type { Item, ItemGroup } from "@fixvouch/domain"
import { type Block, rule, sideBySide, space, stack } from "../layout/blocks"
import type { Flow } from "../layout/flow"
import { COLORS, type TextStyle, TYPE } from "../layout/theme"
import {
  groupHeading,
  itemFacts,
  sectionTitle,
  type Setting,
  STATUS_WIDTH,
  statusPill,
} from "./parts"

const GUTTER = 7
const PADDING = 5.5
const NUMBER_STYLE: TextStyle = { ...TYPE.cell, weight: "bold" }
const FIXED_WIDTHS = { location: 92, contractor: 78, priority: 40, due: 60, status: STATUS_WIDTH }

type Widths = ReturnType<typeof columnWidths>

/** The table of every item. Its header is repeated on each page. */
export async function addSchedule(
  flow: Flow,
  setting: Setting,
  groups: ItemGroup<Item>[],
  step: () => Promise<void>,
) {
  const widths = columnWidths(setting, groups)
  const header = headerRow(setting, widths)
  flow.turnPage()
  flow.add([...sectionTitle(setting, "Item schedule"), header])

  flow.carryOver = header
  for (const group of groups) {
    for (const [index, item] of group.items.entries()) {
      const heading = index === 0 ? groupHeading(setting, group) : []
      flow.addTogether([...heading, ...itemRow(setting, widths, item)])
      await step()
    }
  }
  flow.carryOver = null
}

function columnWidths({ width, widthOf }: Setting, groups: ItemGroup<Item>[]) {
  const digits = groups
    .flatMap((group) => group.items)
    .reduce((most, item) => Math.max(most, String(item.number).length), 3)
  // 4 is the widest digit.
  const number = Math.ceil(widthOf("4".repeat(digits), NUMBER_STYLE)) + GUTTER
  const fixed = Object.values(FIXED_WIDTHS).reduce((sum, column) => sum + column)
  return { ...FIXED_WIDTHS, number, description: width - fixed - number }
}

function headerRow({ lines, width }: Setting, widths: Widths): Block {
  const cell = (label: string, column: number, style: TextStyle = TYPE.label) => ({
    width: column,
    blocks: lines(label, style, column),
  })
  const labels = sideBySide([
    cell("No.", widths.number),
    cell("Description", widths.description),
    cell("Location", widths.location),
    cell("Contractor", widths.contractor),
    cell("Priority", widths.priority),
    cell("Due date", widths.due),
    cell("Status", widths.status, { ...TYPE.label, align: "right" }),
  ])
  return stack([...labels, space(4), rule(width, COLORS.ink, 0.75)])
}

function itemRow(setting: Setting, widths: Widths, item: Item): Block[] {
  const cell = ({ text, style }: { text: string; style: TextStyle }, width: number) => ({
    width,
    blocks: setting.lines(text, style, width - GUTTER),
  })
  const facts = itemFacts(setting, item, TYPE.cell)
  const row = sideBySide([
    cell({ text: String(item.number), style: NUMBER_STYLE }, widths.number),
    cell({ text: item.description, style: TYPE.cell }, widths.description),
    cell(facts.location, widths.location),
    cell(facts.contractor, widths.contractor),
    cell(facts.priority, widths.priority),
    cell(facts.due, widths.due),
    { width: widths.status, blocks: [statusPill(setting, item.status, TYPE.cell.leading)] },
  ])
  // The rule travels with the last line, so that it never opens a page alone.
  const foot = stack([...row.slice(-1), space(PADDING), rule(setting.width)])
  return [space(PADDING), ...row.slice(0, -1), foot]
}
