// A record before its first edit. The device and the server both lay the edits over these.
// Spreads come last: V8 gives an object that adds fields after one a hidden class of its own.
import type { ItemInput } from "./inputs"
import type { Contractor, Item, Photo, Project } from "./records"

/** What the form for a new item starts with. */
export const EMPTY_ITEM: ItemInput = {
  description: "",
  location: "",
  priority: "medium",
  contractorId: null,
  dueDate: null,
  notes: null,
}

function blank(createdAt: string) {
  return { version: 0, createdAt, updatedAt: createdAt, deletedAt: null }
}

export function blankProject(
  fixed: Pick<Project, "id" | "ownerType" | "ownerId">,
  createdAt: string,
): Project {
  return { name: "", siteDescription: null, legacy: false, ...fixed, ...blank(createdAt) }
}

export function blankContractor(
  fixed: Pick<Contractor, "id" | "projectId">,
  createdAt: string,
): Contractor {
  return { name: "", trade: null, contactEmail: null, ...fixed, ...blank(createdAt) }
}

export function blankItem(
  fixed: Pick<Item, "id" | "projectId" | "number" | "reference" | "createdBy">,
  createdAt: string,
): Item {
  return {
    status: "open",
    returnReason: null,
    imported: false,
    ...EMPTY_ITEM,
    ...fixed,
    ...blank(createdAt),
  }
}

export function blankPhoto(
  fixed: Pick<Photo, "id" | "itemId" | "kind" | "width" | "height">,
  createdAt: string,
): Photo {
  return { remoteKey: null, markup: null, submissionId: null, ...fixed, ...blank(createdAt) }
}
