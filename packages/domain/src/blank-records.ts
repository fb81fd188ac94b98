// A record before its first edit. The device and the server both lay the edits over these.
import type { Contractor, Item, Photo, Project } from "./records"

function blank(createdAt: string) {
  return { version: 0, createdAt, updatedAt: createdAt, deletedAt: null }
}

export function blankProject(
  fixed: Pick<Project, "id" | "ownerType" | "ownerId">,
  createdAt: string,
): Project {
  return { ...fixed, ...blank(createdAt), name: "", siteDescription: null, legacy: false }
}

export function blankContractor(
  fixed: Pick<Contractor, "id" | "projectId">,
  createdAt: string,
): Contractor {
  return { ...fixed, ...blank(createdAt), name: "", trade: null, contactEmail: null }
}

export function blankItem(
  fixed: Pick<Item, "id" | "projectId" | "number" | "reference" | "createdBy">,
  createdAt: string,
): Item {
  return {
    ...fixed,
    ...blank(createdAt),
    description: "",
    location: "",
    priority: "medium",
    contractorId: null,
    dueDate: null,
    notes: null,
    status: "open",
    returnReason: null,
    imported: false,
  }
}

export function blankPhoto(
  fixed: Pick<Photo, "id" | "itemId" | "kind" | "width" | "height">,
  createdAt: string,
): Photo {
  return { ...fixed, ...blank(createdAt), remoteKey: null, markup: null, submissionId: null }
}
