import { TriangleAlert } from "lucide-react"
import { Button, EmptyState } from "@/components/ui"

export function CrashPage() {
  return (
    <main className="flex h-dvh">
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="What you had saved is safe. Reload the page to carry on."
      >
        <Button variant="primary" onClick={() => location.reload()}>
          Reload
        </Button>
      </EmptyState>
    </main>
  )
}
