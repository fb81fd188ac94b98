import type { UseQueryResult } from "@tanstack/react-query"
import { CloudOff } from "lucide-react"
import { messageOf } from "@/lib/messages"
import { Button } from "./button"
import { EmptyState } from "./empty-state"

/** What stands in for a query that has no data yet: the shape of rows, or why it failed. */
export function QueryState({ query }: { query: UseQueryResult }) {
  if (query.isError) {
    return (
      <EmptyState icon={CloudOff} title="This could not be loaded" message={messageOf(query.error)}>
        <Button onClick={() => query.refetch()}>Try again</Button>
      </EmptyState>
    )
  }
  return (
    <div
      role="status"
      aria-label="Loading"
      className="flex-1 overflow-hidden motion-safe:animate-pulse"
    >
      {Array.from({ length: 8 }, (_, row) => (
        <div
          key={row}
          className="flex h-14 items-center gap-4 border-b px-6 *:rounded-md *:bg-muted"
        >
          <div className="size-8" />
          <div className="h-3 w-2/5" />
          <div className="ml-auto h-3 w-1/6" />
        </div>
      ))}
    </div>
  )
}
