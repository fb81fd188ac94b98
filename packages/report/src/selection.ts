// Which of a project's records a report shows.
import {
  currentContractors,
  filterItems,
  groupsOf,
  type Item,
  type ItemGroup,
  type Photo,
  photosByItem,
  type PhotoSize,
  placesOf,
  type ProjectRecords,
} from "@fixvouch/domain"
import type { ReportOptions } from "./options"

/** A phone's photos also say where their files are. */
export type ReportRecords<P extends Photo> = Omit<ProjectRecords, "photos"> & { photos: P[] }

/** The ready-made copy that each printed size uses. */
export const COPY_SIZES = { small: "thumb", large: "print" } as const

/** The contractors and the places that a report can be narrowed to. */
export function reportScopes({ contractors, items }: ProjectRecords) {
  const locations = items.filter((item) => !item.deletedAt).map((item) => item.location)
  return {
    contractors: currentContractors(contractors).map(({ id, name }) => ({
      value: id,
      label: name,
    })),
    places: placesOf(locations).map(({ path }) => ({ value: path, label: path })),
  }
}

/** The chosen contractor's or place's items, whatever their status. Progress is counted on these. */
export function itemsInScope({ items }: ProjectRecords, options: ReportOptions): Item[] {
  const { contractorId, place } = options
  const filter = { contractorIds: contractorId ? [contractorId] : [], place: place ?? undefined }
  // The day matters only to a filter on overdue items.
  return filterItems(items, filter, "")
}

/** The items that the report lists, by number. */
export function reportItems(records: ProjectRecords, options: ReportOptions): Item[] {
  return itemsInScope(records, options)
    .filter((item) => options.statuses.includes(item.status))
    .sort((a, b) => a.number - b.number)
}

/** Without a grouping there is one group, which has no title. */
export function reportGroups(records: ProjectRecords, options: ReportOptions): ItemGroup<Item>[] {
  const items = reportItems(records, options)
  return groupsOf(items, records.contractors, options.grouping) ?? [{ key: "", title: "", items }]
}

/** Every picture that the report will ask for. */
export function reportPictures<P extends Photo>(
  records: ReportRecords<P>,
  options: ReportOptions,
): { photo: P; size: PhotoSize }[] {
  if (options.photoSize === "none") return []
  const size = COPY_SIZES[options.photoSize]
  const before = photosByItem(records.photos, "before")
  const completion = photosByItem(records.photos, "completion")
  return reportItems(records, options)
    .flatMap(({ id }) => [...(before.get(id) ?? []), ...(completion.get(id) ?? [])])
    .map((photo) => ({ photo, size }))
}
