// What stands above and below the text of each page.
import { formatDay } from "@fixvouch/domain"
import type { ReportContent } from "../input"
import { type Block, sideBySide, space, stack } from "../layout/blocks"
import { oneLine } from "../layout/text"
import { TYPE } from "../layout/theme"
import { REPORT_TITLE } from "../title"
import type { Setting } from "./parts"

const RIGHT_WIDTH = 140

export function runningHead(setting: Setting, { records }: ReportContent): Block {
  const issue = `${REPORT_TITLE} · ${formatDay(setting.today)}`
  return stack([marginLine(setting, records.project.name, issue), space(16)])
}

export function footer(setting: Setting, { branding }: ReportContent, folio: string): Block {
  const maker = branding?.name ?? "Made with FixVouch"
  return stack([space(12), marginLine(setting, maker, folio)])
}

function marginLine({ lines, width }: Setting, left: string, right: string): Block {
  const leftWidth = width - RIGHT_WIDTH
  return stack(
    sideBySide([
      { width: leftWidth, blocks: lines(oneLine(left), TYPE.small, leftWidth) },
      { width: RIGHT_WIDTH, blocks: lines(right, { ...TYPE.small, align: "right" }, RIGHT_WIDTH) },
    ]),
  )
}
