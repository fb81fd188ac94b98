import { groupBy, historyOf, type Item, type Photo, photosByItem } from "@fixvouch/domain"
import type { PDFContext } from "pdf-lib/cjs/index.js"
import type { ReportInput } from "./input"
import { embedJpeg } from "./pdf/image"
import type { Entry } from "./sections/item-entry"
import { COPY_SIZES } from "./selection"

/** Returns the function that gathers an item's history and puts its photos into the file. */
export function createEntryLoader<P extends Photo>(
  context: PDFContext,
  { records, people, options, loadPicture }: ReportInput<P>,
) {
  const before = photosByItem(records.photos, "before")
  const completion = photosByItem(records.photos, "completion")
  const events = groupBy(records.events, (event) => event.itemId)
  const submissions = groupBy(records.submissions, (submission) => submission.itemId)

  function historyFor(item: Item) {
    if (records.project.ownerType === "guest") return []
    const itemRecords = {
      item,
      events: events.get(item.id) ?? [],
      submissions: submissions.get(item.id) ?? [],
      photos: completion.get(item.id) ?? [],
    }
    return historyOf(itemRecords, people)
  }

  function caption(photo: P, index: number, count: number): string {
    const kind = photo.kind === "before" ? "Before" : "Completion"
    const name = count === 1 ? kind : `${kind} ${index + 1} of ${count}`
    const submission = submissions.get(photo.itemId)?.find(({ id }) => id === photo.submissionId)
    // Work that was turned down must not pass for the finished job.
    return submission?.decision === "returned" ? `${name} (returned)` : name
  }

  async function figuresFor({ id }: Item) {
    const size = options.photoSize
    if (size === "none") return null
    const embed = (photos: P[] = []) =>
      Promise.all(
        photos.map(async (photo, index) => ({
          image: await embedJpeg(context, await loadPicture(photo, COPY_SIZES[size])),
          caption: caption(photo, index, photos.length),
        })),
      )
    return {
      size,
      before: await embed(before.get(id)),
      completion: await embed(completion.get(id)),
    }
  }

  return async (item: Item): Promise<Entry> => ({
    item,
    history: historyFor(item),
    figures: await figuresFor(item),
  })
}
