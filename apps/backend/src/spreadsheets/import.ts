import { randomUUID } from "node:crypto"
import { ApiError, type endpoints } from "@fixvouch/api"
import {
  advance,
  blankContractor,
  blankItem,
  type Contractor,
  type SheetItem,
} from "@fixvouch/domain"
import type { z } from "zod"
import type { Caller } from "../context"
import { isUnlimited } from "../plans/queries"
import { requireRoom } from "../plans/require-room"
import { requireAccess } from "../projects/access"
import { saveContractors } from "../projects/contractor-queries"
import { countItems, findTakenNumbers, saveItems } from "../projects/item-queries"
import { type ProjectWrite, writeProject } from "../projects/write-project"
import { spend } from "../rate-limits/operations"
import { SPREADSHEET_RATE } from "./limits"
import { contractorFinder, findExisting } from "./match"
import { findRegister, type Register } from "./queries"
import { readInThread } from "./thread"

export type ImportInput = z.output<typeof endpoints.importSpreadsheet.input>

const PREVIEW_ITEMS = 50

/** Comes before the file is taken in. */
export async function requireImporter(caller: Caller, projectId: string): Promise<void> {
  await requireAccess(caller.db, projectId, caller.user.id, "edit")
  await spend(caller, SPREADSHEET_RATE, caller.user.id)
}

export async function previewImport({ db }: Caller, input: ImportInput, file: Buffer) {
  const { items, ...reading } = await readInThread({ file, choices: input })
  const { rows, ...plan } = planImport(items, await findRegister(db, input.projectId), input)
  return {
    ...reading,
    ...plan,
    itemCount: rows.length,
    skippedCount: items.length - rows.length,
    firstItems: rows.slice(0, PREVIEW_ITEMS),
  }
}

export async function importSpreadsheet(caller: Caller, input: ImportInput, file: Buffer) {
  const { items, problems, questions } = await readInThread({ file, choices: input })
  if (questions[0]) throw new ApiError("invalid", questions[0].message)

  return writeProject(caller, input.projectId, { permission: "edit" }, async (write) => {
    const { sql, project, now } = write
    const register = await findRegister(sql, project.id)
    const { rows, newContractors } = planImport(items, register, input)
    const unlimited = await isUnlimited(sql, project.ownerId, now)
    requireRoom("items", await countItems(write), unlimited, rows.length)

    const added = await addContractors(write, newContractors)
    await addItems(write, rows, [...register.contractors, ...added])
    return {
      itemCount: rows.length,
      skippedCount: items.length - rows.length,
      newContractorCount: added.length,
      problems,
    }
  })
}

function planImport(items: SheetItem[], register: Register, { skipExisting }: ImportInput) {
  const existing = findExisting(items, register.items)
  const rows = skipExisting ? items.filter((item) => !existing.has(item)) : items
  const findContractor = contractorFinder(register.contractors)
  const names = new Set(rows.flatMap(({ contractor }) => contractor ?? []))
  return {
    rows,
    existingRows: items.filter((item) => existing.has(item)).map(({ row }) => row),
    newContractors: [...names].filter((name) => !findContractor(name)),
  }
}

async function addContractors(write: ProjectWrite, names: string[]): Promise<Contractor[]> {
  const contractors = names.map((name) => ({
    ...blankContractor({ id: randomUUID(), projectId: write.project.id }, write.now.toISOString()),
    name,
  }))
  await saveContractors(write, contractors.map(withEmptyLog))
  return contractors
}

async function addItems(write: ProjectWrite, rows: SheetItem[], contractors: Contractor[]) {
  const findContractor = contractorFinder(contractors)
  const [highest = 0] = await findTakenNumbers(write, [])
  const createdAt = write.now.toISOString()
  const origin = { projectId: write.project.id, createdBy: write.actorId }

  const items = rows.map((row, index) => {
    const fixed = { id: randomUUID(), number: highest + index + 1, reference: row.reference }
    const item = {
      ...blankItem({ ...fixed, ...origin }, createdAt),
      description: row.description,
      location: row.location,
      priority: row.priority,
      contractorId: row.contractor && findContractor(row.contractor),
      dueDate: row.dueDate,
      notes: row.notes,
      imported: true,
    }
    return row.status === "accepted" ? advance(item, "close") : item
  })
  await saveItems(write, items.map(withEmptyLog))
}

function withEmptyLog<T>(record: T) {
  return { record, log: [] }
}
