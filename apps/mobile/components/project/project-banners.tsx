import { can, countOf } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import { Banner } from "@/components/ui"
import { Archive, ClipboardCheck, CloudDownload } from "@/components/ui/icons"
import type { ProjectSummary } from "@/store/summary"

interface ProjectBannersProps {
  summary: ProjectSummary
}

/** What the user should know of a project before she reads its list. */
export function ProjectBanners({ summary }: ProjectBannersProps) {
  const navigation = useNavigation()
  const { project, role, counts, removed, arriving, unreadable } = summary
  const projectId = project.id

  return (
    <>
      {(removed || project.deletedAt !== null) && (
        <Banner
          tone="danger"
          title={removed ? "You no longer have access" : "This project has been deleted"}
          message="Any work of yours that had not synced is still on this phone."
          action={{ label: "Open Sync", onPress: () => navigation.navigate("Sync") }}
        />
      )}
      {unreadable > 0 && (
        <Banner
          tone="danger"
          title={`${countOf(unreadable, "record")} could not be read`}
          message="Nothing has been erased, but this list may be incomplete."
        />
      )}
      {arriving && (
        <Banner tone="info" icon={CloudDownload} title="Still downloading this project" />
      )}
      {project.legacy && (
        <Banner
          icon={Archive}
          title="Older device work"
          message="It can be read and reported on. To edit it, copy it to your account."
          action={{
            label: "Copy",
            onPress: () => navigation.navigate("CopyToAccount", { projectId }),
          }}
        />
      )}
      {counts.awaiting_review > 0 && !project.legacy && (
        <Banner
          tone="warning"
          icon={ClipboardCheck}
          title={`${countOf(counts.awaiting_review, "item")} awaiting review`}
          action={{
            label: can(role, "acceptWork") ? "Review" : "View",
            onPress: () => navigation.navigate("Review", { projectId }),
          }}
        />
      )}
    </>
  )
}
