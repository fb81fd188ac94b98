import { countOf, formatDay, STATUS_LABELS, STATUSES } from "@fixvouch/domain"
import type { ReportContent } from "../input"
import { type Block, onGround, sideBySide, space, stack } from "../layout/blocks"
import { oneLine } from "../layout/text"
import { MARGIN, TYPE } from "../layout/theme"
import { fitInside, type Image } from "../pdf/image"
import { REPORT_TITLE } from "../title"
import type { Setting } from "./parts"

const LOGO_FRAME = { width: 170, height: 44 }
const GUTTER = 16

/** The top of the first page: who made the report, for which project, and what is in it. */
export function cover(
  setting: Setting,
  content: ReportContent,
  { logo, itemCount }: { logo: Image | null; itemCount: number },
): Block[] {
  return [
    ...letterhead(setting, oneLine(content.branding?.name ?? ""), logo),
    titleBand(setting, content),
    space(20),
    ...particulars(setting, content, itemCount),
  ]
}

function letterhead({ lines, width }: Setting, name: string, logo: Image | null): Block[] {
  if (!name && !logo) return []
  if (!logo) return [space(30), ...lines(name, TYPE.section, width), space(22)]

  const nameWidth = width - LOGO_FRAME.width - GUTTER
  const caption = stack(lines(name, { ...TYPE.heading, align: "right" }, nameWidth))
  const size = fitInside(logo, LOGO_FRAME.width, LOGO_FRAME.height)
  const height = Math.max(LOGO_FRAME.height, caption.height)
  const row: Block = {
    height,
    draw(page, x, y) {
      page.image(logo, { x, y: y + (height - size.height) / 2, ...size })
      caption.draw(page, x + width - nameWidth, y + (height - caption.height) / 2)
    },
  }
  return [space(24), row, space(18)]
}

function titleBand({ lines, width, accent }: Setting, { records }: ReportContent): Block {
  const { name, siteDescription: site } = records.project
  const color = accent.text
  const band = stack([
    space(38),
    ...lines(REPORT_TITLE, { ...TYPE.heading, color }, width),
    space(14),
    ...lines(oneLine(name), { ...TYPE.title, color }, width),
    ...(site ? [space(4), ...lines(oneLine(site), { ...TYPE.lead, color }, width)] : []),
    space(30),
  ])
  return onGround(band, width, accent.ground, MARGIN.side)
}

function particulars(setting: Setting, content: ReportContent, itemCount: number): Block[] {
  const quarter = setting.width / 4
  const column = (label: string, text: string, width: number) => ({
    width,
    blocks: [
      ...setting.lines(label, TYPE.label, width),
      ...setting.lines(text, TYPE.body, width - GUTTER),
    ],
  })
  return sideBySide([
    column("Date", formatDay(setting.today), quarter),
    ...(content.author ? [column("Prepared by", content.author, quarter)] : []),
    column("Included", included(setting, content, itemCount), 2 * quarter),
  ])
}

function included({ contractorNames }: Setting, { options }: ReportContent, count: number): string {
  const statuses = STATUSES.filter((status) => options.statuses.includes(status))
  const statusNames = statuses.map((status) => STATUS_LABELS[status]).join(", ")
  const photos = options.photoSize === "none" ? "without photos" : "with photos"
  return [
    count === 0 ? "No items" : `${countOf(count, "item")}, ${photos}`,
    statuses.length === STATUSES.length ? "All statuses" : `Status: ${statusNames}`,
    options.contractorId && `Contractor: ${contractorNames.get(options.contractorId)}`,
    options.place && `Location: ${options.place}`,
  ]
    .filter(Boolean)
    .join("\n")
}
