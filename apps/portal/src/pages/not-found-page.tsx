import { Signpost } from "lucide-react"
import { EmptyState, LinkButton, Page } from "@/components/ui"

export function NotFoundPage() {
  return (
    <Page title="Not found">
      <EmptyState
        icon={Signpost}
        title="There is nothing at this address"
        message="Check it, or start from your projects."
      >
        <LinkButton to="/">All projects</LinkButton>
      </EmptyState>
    </Page>
  )
}
