import { useNavigation } from "@react-navigation/native"
import { MenuSheet } from "@/components/ui"
import { Camera, Check } from "@/components/ui/icons"
import { useCloseOnSite } from "@/hooks/use-close-on-site"
import type { OpenProject } from "@/hooks/use-project"

interface CloseSheetProps {
  project: OpenProject
  itemId: string
  onClose: () => void
}

export function CloseSheet({ project, itemId, onClose }: CloseSheetProps) {
  const navigation = useNavigation()
  const close = useCloseOnSite(project, itemId)
  return (
    <MenuSheet
      title="Close on site"
      onClose={onClose}
      actions={[
        {
          label: "Take an after photo",
          hint: "It stays with the item and shows in reports.",
          icon: Camera,
          onPress: () =>
            navigation.navigate("Camera", { projectId: project.id, itemId, closing: true }),
        },
        { label: "Close without a photo", icon: Check, onPress: () => close.mutate() },
      ]}
    />
  )
}
