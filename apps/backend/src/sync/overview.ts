import { countByStatus } from "@fixvouch/domain"
import { readAccount } from "../accounts/read-account"
import type { Caller } from "../context"
import { findProjectsOf } from "../projects/project-queries"
import { writeCursor } from "./cursor"

export async function readOverview(caller: Caller) {
  const listed = await findProjectsOf(caller.db, caller.user.id)
  return {
    serverTime: caller.now().toISOString(),
    account: await readAccount(caller),
    projects: listed.map(({ role, tag, counts, people, ...project }) => ({
      project,
      role,
      counts: { ...countByStatus([]), ...counts },
      people: people ?? {},
      cursor: writeCursor(project.version, tag),
    })),
  }
}
