import { can } from "@fixvouch/domain"
import { useQuery } from "@tanstack/react-query"
import { Link2, Send } from "lucide-react"
import { useState } from "react"
import { LinksTable } from "@/components/links/links-table"
import { SendDialog } from "@/components/links/send-dialog"
import { Button, EmptyState, Page, PageBody, QueryState } from "@/components/ui"
import { linksQuery } from "@/data/links"
import { useProject } from "@/hooks/use-project"

export function LinksPage() {
  const { project, role } = useProject()
  const query = useQuery(linksQuery(project.id))
  const [sending, setSending] = useState(false)
  const links = query.data ?? []
  const send = can(role, "sendLinks") && (
    <Button variant="primary" icon={Send} onClick={() => setSending(true)}>
      Send link
    </Button>
  )

  return (
    <Page title="Links" actions={links.length > 0 && send}>
      {!query.data && <QueryState query={query} />}
      {query.data?.length === 0 && (
        <EmptyState
          icon={Link2}
          title="No links yet"
          message="A contractor opens a link in any browser, sees the items and sends back photos of the finished work."
        >
          {send}
        </EmptyState>
      )}
      {links.length > 0 && (
        <PageBody>
          <LinksTable links={links} />
        </PageBody>
      )}
      {sending && <SendDialog onClose={() => setSending(false)} />}
    </Page>
  )
}
