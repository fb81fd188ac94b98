import { countOf } from "@fixvouch/domain"
import { StackActions, useNavigation } from "@react-navigation/native"
import { useConfirm } from "@/components/ui"
import { notify } from "@/lib/notify"
import { deleteProject } from "@/store/project-actions"
import type { OpenProject } from "./use-project"

const CONSEQUENCES = {
  guest: "They exist only on this phone.",
  user: "Its links stop working, and its history goes too.",
  company: "It goes for the whole company, with its history, and its links stop working.",
}

/** Asks, naming what goes, and then deletes the project and leaves its screen. */
export function useDeleteProject(project: OpenProject) {
  const navigation = useNavigation()
  const confirm = useConfirm()

  async function askAndDelete() {
    const confirmed = await confirm({
      title: `Delete ${project.project.name}?`,
      message: warningFor(project),
      confirmLabel: "Delete project",
      destructive: true,
    })
    if (!confirmed) return
    await deleteProject(project)
    navigation.dispatch(StackActions.popToTop())
    notify.success("Project deleted")
  }

  return () => void askAndDelete().catch(notify.error)
}

function warningFor({ project, items, photos, drafts }: OpenProject): string {
  const count = (records: { deletedAt: string | null }[], noun: string) =>
    countOf(records.filter((record) => !record.deletedAt).length, noun)
  const withDrafts = drafts.length > 0 ? `, ${countOf(drafts.length, "draft")}` : ""
  const contents = `${count(items, "item")}${withDrafts} and ${count(photos, "photo")}`
  return `This deletes ${contents}. ${CONSEQUENCES[project.ownerType]} You cannot undo it.`
}
