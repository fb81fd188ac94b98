import { ApiError, endpoints } from "@fixvouch/api"
import {
  dayOf,
  type ExportFormat,
  IMPORT_TOO_LARGE_MESSAGE,
  type ItemFilter,
  MAX_IMPORT_BYTES,
  type Project,
  punchListFileName,
} from "@fixvouch/domain"
import type { AxiosProgressEvent } from "axios"
import { v4 as uuid } from "uuid"
import type { z } from "zod"
import { api } from "@/lib/api"
import { download } from "@/lib/download"
import { refreshProject } from "./records"

export type ImportInput = z.output<typeof endpoints.previewImport.input>
export type ImportPreview = z.output<typeof endpoints.previewImport.output>
export type ImportResult = z.output<typeof endpoints.importSpreadsheet.output>

export interface ChosenFile {
  id: string
  name: string
  bytes: Uint8Array
}

type OnProgress = (event: AxiosProgressEvent) => void

/** The file is read once, so that what is imported is what was previewed, even if it is saved again. */
export async function openFile(file: File): Promise<ChosenFile> {
  if (file.size > MAX_IMPORT_BYTES) throw new ApiError("too_large", IMPORT_TOO_LARGE_MESSAGE)
  return { id: uuid(), name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) }
}

export function previewImport(
  file: ChosenFile,
  input: ImportInput,
  onUploadProgress: OnProgress,
  signal: AbortSignal,
) {
  return api.sendFile(endpoints.previewImport, input, file.bytes, { onUploadProgress, signal })
}

export async function importFile(
  file: ChosenFile,
  input: ImportInput,
  onUploadProgress: OnProgress,
) {
  const result = await api.sendFile(endpoints.importSpreadsheet, input, file.bytes, {
    onUploadProgress,
  })
  await refreshProject(input.projectId)
  return result
}

export async function exportRegister(project: Project, filter: ItemFilter, format: ExportFormat) {
  const today = dayOf(new Date())
  const input = { projectId: project.id, filter, format, today }
  const bytes = await api.fetchFile(endpoints.exportRegister, input)
  download(new Blob([bytes]), punchListFileName(project, today, format))
}
