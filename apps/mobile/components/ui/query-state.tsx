import { hasCode } from "@fixvouch/api"
import type { UseQueryResult } from "@tanstack/react-query"
import type { ReactNode } from "react"
import { messageOf } from "@/lib/notify"
import { Banner } from "./banner"
import { EmptyState } from "./empty-state"
import { CircleAlert, WifiOff } from "./icons"
import { SkeletonRows } from "./skeleton"

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>
  children: (data: Data) => ReactNode
}

/** A query's data, or why there is none. Data that could not be refreshed stays, under a banner. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  const { data, error, refetch } = query
  const retry = { label: "Try again", onPress: () => void refetch() }

  if (data !== undefined) {
    return (
      <>
        {error && (
          <Banner tone="warning" title={messageOf(error)} action={retry} className="mx-4 my-2" />
        )}
        {children(data)}
      </>
    )
  }
  if (!error) return <SkeletonRows />

  const offline = hasCode(error, "offline")
  return (
    <EmptyState
      icon={offline ? WifiOff : CircleAlert}
      title={offline ? "No connection" : "That didn't load"}
      message={messageOf(error)}
      action={retry}
    />
  )
}
