import type { Link } from "@fixvouch/api"
import { can, isLive } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import { RefreshControl } from "react-native"
import { LinkRow } from "@/components/links/link-row"
import { LiveLink } from "@/components/links/live-link"
import { SharingGate } from "@/components/links/sharing-gate"
import {
  EmptyState,
  FirstFew,
  IconButton,
  ListSection,
  QueryState,
  ScrollScreen,
} from "@/components/ui"
import { Link2, Plus } from "@/components/ui/icons"
import { useLinks } from "@/hooks/use-links"
import type { OpenProject } from "@/hooks/use-project"
import { useRefreshControl } from "@/hooks/use-pull-to-refresh"
import type { ScreenProps } from "@/navigation/routes"

export function LinksScreen({ route: { params } }: ScreenProps<"Links">) {
  return (
    <SharingGate projectId={params.projectId} title="Links" readOnly>
      {(project) => <Links project={project} />}
    </SharingGate>
  )
}

interface LinksProps {
  project: OpenProject
}

function Links({ project }: LinksProps) {
  const navigation = useNavigation()
  const query = useLinks(project.id)
  const refresh = useRefreshControl(query.refetch)
  const onPress = () => navigation.navigate("SendLink", { projectId: project.id })
  const send = can(project.role, "sendLinks") ? { label: "Send link", onPress } : undefined

  return (
    <ScrollScreen
      title="Links"
      subtitle={project.project.name}
      action={send && <IconButton icon={Plus} {...send} />}
      refreshControl={<RefreshControl {...refresh} />}
    >
      <QueryState query={query}>
        {(links) =>
          links.length > 0 ? (
            <LinkList project={project} links={links} />
          ) : (
            <EmptyState
              icon={Link2}
              title="No links yet"
              message="A contractor opens a link in any browser and answers with photos."
              action={send}
            />
          )
        }
      </QueryState>
    </ScrollScreen>
  )
}

function LinkList({ project, links }: LinksProps & { links: Link[] }) {
  const live = links.filter(({ state }) => isLive(state))
  const ended = links.filter(({ state }) => !isLive(state))
  return (
    <>
      {live.length > 0 && (
        <ListSection>
          {live.map((link) =>
            can(project.role, "sendLinks") ? (
              <LiveLink key={link.id} project={project.project} link={link} />
            ) : (
              <LinkRow key={link.id} link={link} />
            ),
          )}
        </ListSection>
      )}
      {ended.length > 0 && (
        <ListSection title="Ended">
          <FirstFew>
            {ended.map((link) => (
              <LinkRow key={link.id} link={link} />
            ))}
          </FirstFew>
        </ListSection>
      )}
    </>
  )
}
