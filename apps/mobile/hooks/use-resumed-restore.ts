import { useEffect, useEffectEvent } from "react"
import type { ScreenProps } from "@/navigation/routes"
import { useBulkActions } from "./use-bulk-actions"
import type { OpenProject } from "./use-project"

/** Restores the items that the user had selected when the paywall stopped her. */
export function useResumedRestore(
  project: OpenProject,
  { navigation, route }: ScreenProps<"Project">,
) {
  const { restoreIds } = route.params
  const ids = new Set(restoreIds)
  const { restore } = useBulkActions(
    project,
    project.items.filter(({ id }) => ids.has(id)),
  )

  const resume = useEffectEvent(() => {
    navigation.setParams({ restoreIds: undefined })
    restore()
  })
  useEffect(() => {
    if (restoreIds) resume()
  }, [restoreIds])
}
