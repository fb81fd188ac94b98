import { formatDay, type Item } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import { Banner } from "@/components/ui"
import { Trash2, Undo2 } from "@/components/ui/icons"
import type { Unsent } from "@/store/unsent"

interface ItemNoticesProps {
  item: Item
  /** Its own, and its photos'. */
  unsent: Unsent[]
}

/** What she must know about an item before anything else. */
export function ItemNotices({ item, unsent }: ItemNoticesProps) {
  const navigation = useNavigation()
  const stuck =
    unsent.find(({ state }) => state === "refused") ?? unsent.find(({ problem }) => problem)

  return (
    <>
      {item.deletedAt && (
        <Banner
          icon={Trash2}
          title={`Deleted on ${formatDay(item.deletedAt)}`}
          message="It is left out of counts, links and reports."
        />
      )}
      {item.returnReason && (
        <Banner
          tone={item.status === "returned" ? "danger" : "neutral"}
          icon={Undo2}
          title="Why it was returned"
          message={item.returnReason}
        />
      )}
      {stuck && (
        <Banner
          tone={stuck.state === "refused" ? "danger" : "warning"}
          title={stuck.type === "photo" ? "A photo is not synced" : "Your changes are not synced"}
          message={stuck.problem?.message}
          action={{ label: "Details", onPress: () => navigation.navigate("Sync") }}
        />
      )}
    </>
  )
}
