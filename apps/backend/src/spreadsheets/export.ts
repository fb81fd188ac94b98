import type { endpoints } from "@fixvouch/api"
import { punchListFileName } from "@fixvouch/domain"
import type { z } from "zod"
import type { Caller } from "../context"
import { noSuchProject, requireAccess } from "../projects/access"
import { findProject } from "../projects/project-queries"
import { spend } from "../rate-limits/operations"
import { inTurn, SPREADSHEET_RATE } from "./limits"
import { findRegister } from "./queries"
import { writeInThread } from "./thread"

export async function exportRegister(
  caller: Caller,
  { projectId, format, filter, today }: z.output<typeof endpoints.exportRegister.input>,
) {
  const { db, user } = caller
  await requireAccess(db, projectId, user.id)
  await spend(caller, SPREADSHEET_RATE, user.id)
  const project = await findProject(db, projectId)
  if (!project) throw noSuchProject()

  const bytes = await inTurn(async () =>
    writeInThread({ ...(await findRegister(db, projectId)), format, filter, today }),
  )
  return { name: punchListFileName(project, today, format), bytes }
}
