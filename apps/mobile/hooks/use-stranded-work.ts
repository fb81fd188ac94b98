import { useMutation } from "@tanstack/react-query"
import { useConfirm } from "@/components/ui"
import { notify } from "@/lib/notify"
import { editProject } from "@/store/project-actions"
import type { ProjectRef } from "@/store/record-store"
import { keepAsGuestProject } from "@/sync/lost-access"
import { useDevice } from "./use-device"

/** The ways out for unsent work in a project that was deleted, or that the user has lost. */
export function useStrandedWork(project: ProjectRef) {
  const { guest } = useDevice()
  const confirm = useConfirm()

  const restore = useMutation({ mutationFn: () => editProject(project, { deletedAt: null }) })

  const keep = useMutation({
    mutationFn: () => keepAsGuestProject(project, guest),
    onSuccess: () => notify.success("Your work is now among the guest projects"),
  })

  const discard = useMutation({
    async mutationFn() {
      const confirmed = await confirm({
        title: "Discard this work?",
        message: "Your unsynced text and photos leave the phone, and cannot be brought back.",
        confirmLabel: "Discard for good",
        destructive: true,
      })
      if (confirmed) await project.store.removeProject(project.id)
    },
  })

  return { restore, keep, discard }
}
