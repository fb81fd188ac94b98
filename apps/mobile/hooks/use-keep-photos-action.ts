import { hasCode } from "@fixvouch/api"
import type { MenuAction } from "@/components/ui"
import { CloudDownload, CloudOff } from "@/components/ui/icons"
import { notify } from "@/lib/notify"
import { keepPhotos } from "@/store/project-actions"
import type { OpenProject } from "./use-project"
import { requireSession, useSession } from "./use-session"

/** For a project's menu. A guest's photos are on the phone anyway. */
export function useKeepPhotosAction(project: OpenProject): MenuAction | false {
  const session = useSession()
  if (!project.store.synced) return false

  if (project.summary.keep === "all") {
    return {
      label: "Stop keeping photos offline",
      hint: "Those already on this phone stay",
      icon: CloudOff,
      onPress: () => void keepPhotos(project, "thumbnails").catch(notify.error),
    }
  }

  const keepAll = async () => {
    await keepPhotos(project, "all")
    await requireSession(session).sync.download()
    notify.success("The project's photos are on this phone")
  }
  return {
    label: "Keep photos offline",
    icon: CloudDownload,
    onPress: () => void keepAll().catch(explainFailure),
  }
}

function explainFailure(error: unknown): void {
  if (hasCode(error, "offline")) notify.info("The photos will be saved when you are connected")
  else notify.error(error)
}
