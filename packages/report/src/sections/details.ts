import type { Item, ItemGroup } from "@fixvouch/domain"
import { space, stack } from "../layout/blocks"
import type { Flow } from "../layout/flow"
import { TYPE } from "../layout/theme"
import { type Entry, itemEntry } from "./item-entry"
import { groupHeading, sectionTitle, type Setting } from "./parts"

/** Every item in full. One that runs on to another page is named again there. */
export async function addDetails(
  flow: Flow,
  setting: Setting,
  groups: ItemGroup<Item>[],
  loadEntry: (item: Item) => Promise<Entry>,
) {
  flow.turnPage()
  flow.add(sectionTitle(setting, "Item details"))

  for (const group of groups) {
    for (const [index, item] of group.items.entries()) {
      const heading = index === 0 ? groupHeading(setting, group) : []
      const blocks = [...heading, ...itemEntry(setting, await loadEntry(item))]
      const reminder = setting.lines(`#${item.number}, continued`, TYPE.strong, setting.width)
      flow.makeRoomFor(blocks)
      flow.carryOver = stack([...reminder, space(4)])
      flow.add(blocks)
      flow.carryOver = null
      flow.skip(16)
    }
  }
}
