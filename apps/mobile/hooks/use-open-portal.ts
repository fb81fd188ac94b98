import { portalPath } from "@fixvouch/api"
import type { Project } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import { openURL } from "expo-linking"
import { useConfirm } from "@/components/ui"
import { notify } from "@/lib/notify"
import { useServices } from "./use-device"

/** Opens the web portal in the browser, at the project if one is given. No token goes with it. */
export function useOpenPortal() {
  const { http } = useServices()
  const navigation = useNavigation()
  const confirm = useConfirm()

  async function offerCopy(projectId: string) {
    const copy = await confirm({
      title: "This project is only on this phone",
      message: "Copy it to an account, and you can open it in the web portal.",
      confirmLabel: "Copy to account",
    })
    if (copy) navigation.navigate("CopyToAccount", { projectId })
  }

  return (project?: Pick<Project, "id" | "ownerType">) => {
    if (project?.ownerType === "guest") void offerCopy(project.id)
    else openURL(http.getUri({ url: portalPath(project?.id) })).catch(notify.error)
  }
}
