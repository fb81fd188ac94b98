import { formatInstant, type HistoryStep, type Item, NO_COMPLETION_PHOTOS } from "@fixvouch/domain"
import { type Block, onGround, rule, sideBySide, space, stack } from "../layout/blocks"
import { COLORS, type TextStyle, TONES, TYPE } from "../layout/theme"
import { itemFacts, type Setting, STATUS_WIDTH, statusPill } from "./parts"
import { type ItemFigures, PHOTO_GUTTER, photoRows } from "./photo-rows"

const GUTTER = 10
const TAG_PADDING = 6
// A longer description is a paragraph, and would shout in a heading's type.
const HEADLINE_LENGTH = 200

/** The steps that a client cares about: the work handed in, and what was decided. */
const STEP_COLORS: Partial<Record<HistoryStep["kind"], string>> = {
  submitted: COLORS.ink,
  returned: TONES.danger.text,
  accepted: TONES.success.text,
  closed: TONES.success.text,
  reopened: COLORS.ink,
}

export interface Entry {
  item: Item
  figures: ItemFigures | null
  history: HistoryStep[]
}

/** One item in full: its facts, notes, photos and decisions. */
export function itemEntry(setting: Setting, { item, figures, history }: Entry): Block[] {
  return [
    rule(setting.width, COLORS.ink, 0.75),
    space(8),
    ...headline(setting, item),
    space(7),
    ...facts(setting, item),
    ...paragraph(setting, "Reference", item.reference),
    ...paragraph(setting, "Notes", item.notes),
    ...(figures ? photoRows(setting, figures) : []),
    ...history.flatMap((step) => historyRow(setting, step)),
  ]
}

function headline(setting: Setting, item: Item): Block[] {
  const { lines, widthOf, accent } = setting
  const number = `#${item.number}`
  const { leading } = TYPE.heading
  const tagStyle: TextStyle = { ...TYPE.strong, leading, color: accent.text, align: "centre" }
  const tagWidth = widthOf(number, tagStyle) + 2 * TAG_PADDING
  const tag = onGround(stack(lines(number, tagStyle, tagWidth)), tagWidth, accent.ground)

  const width = setting.width - tagWidth - GUTTER - STATUS_WIDTH
  const style =
    item.description.length > HEADLINE_LENGTH ? { ...TYPE.strong, leading } : TYPE.heading
  return sideBySide([
    { width: tagWidth + GUTTER, blocks: [tag] },
    { width, blocks: lines(item.description, style, width - GUTTER) },
    { width: STATUS_WIDTH, blocks: [statusPill(setting, item.status, leading)] },
  ])
}

function facts(setting: Setting, item: Item): Block[] {
  const column = (label: string, fact: { text: string; style: TextStyle }, eighths: number) => {
    const width = (eighths * (setting.width + PHOTO_GUTTER)) / 8
    const value = setting.lines(fact.text, fact.style, width - PHOTO_GUTTER)
    return { width, blocks: [...setting.lines(label, TYPE.label, width), ...value] }
  }
  const { location, contractor, priority, due } = itemFacts(setting, item, TYPE.body)
  return sideBySide([
    column("Location", location, 4),
    column("Contractor", contractor, 2),
    column("Priority", priority, 0.9),
    column("Due date", due, 1.1),
  ])
}

function paragraph({ lines, width }: Setting, label: string, text: string | null): Block[] {
  if (!text) return []
  const body = lines(text, TYPE.body, width)
  return [
    stack([space(6), ...lines(label, TYPE.label, width), ...body.slice(0, 1)]),
    ...body.slice(1),
  ]
}

function historyRow({ lines, width }: Setting, step: HistoryStep): Block[] {
  const color = STEP_COLORS[step.kind]
  if (!color) return []
  const whenWidth = (width + PHOTO_GUTTER) / 4
  const whatWidth = width - whenWidth
  const lacksPhotos = step.kind === "submitted" && step.photos.length === 0
  const what = [
    ...lines(`${step.title} by ${step.by}`, { ...TYPE.strong, color }, whatWidth),
    ...(step.text ? lines(step.text, TYPE.body, whatWidth) : []),
    ...(lacksPhotos ? lines(NO_COMPLETION_PHOTOS, TYPE.quiet, whatWidth) : []),
  ]
  return [
    space(5),
    ...sideBySide([
      { width: whenWidth, blocks: lines(formatInstant(step.at), TYPE.quiet, whenWidth) },
      { width: whatWidth, blocks: what },
    ]),
  ]
}
