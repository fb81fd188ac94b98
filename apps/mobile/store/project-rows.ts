import type { Contractor, Item, ItemEvent, ProjectRecords, Submission } from "@fixvouch/domain"
import { type Draft, type EditableRow, isEditable, isRowOf, type Row, type RowOf } from "./rows"
import { type DevicePhoto, shownItem, shownPhoto, shownRecord } from "./shown"
import { type Unsent, unsentOf } from "./unsent"

/** A project's records as screens show them, deleted ones too, in no particular order. */
export interface ProjectLists extends Omit<ProjectRecords, "project"> {
  photos: DevicePhoto[]
  drafts: Draft[]
  unsent: Unsent[]
}

/** Values by id. Its array stays the same one until a value changes, so React can skip work. */
class List<T> {
  private readonly byId = new Map<string, T>()
  private array: T[] | undefined

  set(id: string, value: T | undefined): void {
    if (value) this.byId.set(id, value)
    else if (!this.byId.delete(id)) return
    this.array = undefined
  }

  all(): T[] {
    return (this.array ??= Array.from(this.byId.values()))
  }
}

/** One project's rows in memory. A change costs the same however many there are. */
export class ProjectRows {
  highestNumber = 0
  private readonly rows = new Map<string, Row>()
  private readonly contractors = new List<Contractor>()
  private readonly items = new List<Item>()
  private readonly photos = new List<DevicePhoto>()
  private readonly submissions = new List<Submission>()
  private readonly events = new List<ItemEvent>()
  private readonly drafts = new List<Draft>()
  private readonly unsent = new List<Unsent>()

  constructor(private readonly synced: boolean) {}

  all(): Row[] {
    return Array.from(this.rows.values())
  }

  unsentRows(): EditableRow[] {
    return this.unsent
      .all()
      .map(({ id }) => this.get(id))
      .filter(isEditable)
  }

  get(id: string): Row | undefined {
    return this.rows.get(id)
  }

  find<Type extends Row["type"]>(type: Type, id: string): RowOf<Type> | undefined {
    const row = this.rows.get(id)
    return isRowOf(type, row) ? row : undefined
  }

  require<Type extends Row["type"]>(type: Type, id: string): RowOf<Type> {
    const row = this.find(type, id)
    if (!row) throw new Error(`This ${type} is no longer on the phone.`)
    return row
  }

  put(row: Row): void {
    const { id } = row.record
    if (this.rows.get(id)?.type === "draft") this.drafts.set(id, undefined)
    this.rows.set(id, row)
    if (this.synced) this.unsent.set(id, unsentOf(row))

    switch (row.type) {
      case "photo":
        return this.photos.set(id, shownPhoto(row))
      case "item":
        this.highestNumber = Math.max(this.highestNumber, row.record.number)
        return this.items.set(id, shownItem(row))
      case "contractor":
        return this.contractors.set(id, shownRecord(row))
      case "submission":
        return this.submissions.set(id, row.record)
      case "event":
        return this.events.set(id, row.record)
      case "draft":
        return this.drafts.set(id, row.record)
    }
  }

  remove(id: string): void {
    this.rows.delete(id)
    const { contractors, items, photos, submissions, events, drafts, unsent } = this
    for (const list of [contractors, items, photos, submissions, events, drafts, unsent]) {
      list.set(id, undefined)
    }
  }

  lists(): ProjectLists {
    return {
      contractors: this.contractors.all(),
      items: this.items.all(),
      photos: this.photos.all(),
      submissions: this.submissions.all(),
      events: this.events.all(),
      drafts: this.drafts.all(),
      unsent: this.unsent.all(),
    }
  }
}
