import { type Block, rule, sideBySide, space, stack } from "../layout/blocks"
import { COLORS, TYPE } from "../layout/theme"
import { sectionTitle, type Setting } from "./parts"

const GUTTER = 32
const STATEMENT =
  "We have inspected the work and agree that this report records its state on the date signed."

/** Lines for both parties to sign at handover. */
export function signOff(setting: Setting): Block {
  const { lines } = setting
  const width = (setting.width - GUTTER) / 2
  const blank = (label: string, room: number) =>
    stack([space(room), rule(width, COLORS.line), space(2), ...lines(label, TYPE.label, width)])
  const party = (title: string) => ({
    width: width + GUTTER,
    blocks: [
      ...lines(title, TYPE.heading, width),
      blank("Name", 26),
      blank("Signature", 38),
      blank("Date", 26),
    ],
  })
  return stack([
    ...sectionTitle(setting, "Handover sign-off"),
    ...lines(STATEMENT, TYPE.body, setting.width),
    space(18),
    ...sideBySide([party("Handed over by"), party("Received by")]),
  ])
}
