import { formatDay, type Item, NO_CONTRACTOR, PRIORITY_LABELS } from "@fixvouch/domain"
import { View } from "react-native"
import { PhotoGrid } from "@/components/photo/photo-grid"
import { ListRow, ListSection, Text } from "@/components/ui"
import type { OpenProject } from "@/hooks/use-project"
import { PHOTO_NAMES, photosOf } from "@/lib/item-photos"

interface ItemFactsProps {
  project: OpenProject
  item: Item
}

export function ItemFacts({ project, item }: ItemFactsProps) {
  const contractor = project.contractors.find(({ id }) => id === item.contractorId)
  const takenOnSite = photosOf(project, item.id, "completion").filter(
    (photo) => !photo.submissionId,
  )

  return (
    <>
      <ListSection title="Details">
        <ListRow title="Priority" value={PRIORITY_LABELS[item.priority]} />
        <ListRow title="Contractor" value={contractor?.name ?? NO_CONTRACTOR} />
        <ListRow title="Due date" value={item.dueDate ? formatDay(item.dueDate) : "None"} />
        {item.reference && <ListRow title="Reference" value={item.reference} />}
        {project.store.synced && item.version === 0 && (
          <ListRow
            title="Provisional number"
            subtitle="It stays unless a colleague has used it."
            value={String(item.number)}
          />
        )}
      </ListSection>
      {item.notes && (
        <ListSection title="Notes">
          <Text selectable className="px-4 pt-1">
            {item.notes}
          </Text>
        </ListSection>
      )}
      {takenOnSite.length > 0 && (
        <ListSection title="After photos">
          <View className="px-4 pt-2">
            <PhotoGrid
              projectId={project.id}
              pictures={takenOnSite}
              name={PHOTO_NAMES.completion}
            />
          </View>
        </ListSection>
      )}
    </>
  )
}
