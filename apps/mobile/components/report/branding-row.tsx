import { useNavigation } from "@react-navigation/native"
import { Badge, ListRow } from "@/components/ui"
import { Lock, Palette } from "@/components/ui/icons"
import { useBrand } from "@/hooks/use-brand"
import { usePlan } from "@/hooks/use-plan"
import type { OpenProject } from "@/hooks/use-project"

interface BrandingRowProps {
  project: OpenProject
}

export function BrandingRow({ project }: BrandingRowProps) {
  const navigation = useNavigation()
  const plan = usePlan()
  const brand = useBrand(project)
  const payload = { projectId: project.id }

  function open() {
    if (brand) navigation.navigate("Branding", payload)
    else plan.showPaywall("branding", project.project, { type: "Branding", payload })
  }

  if (brand && !brand.editable) {
    return <ListRow icon={Palette} title="Branding" subtitle="Set by your company's admins" />
  }
  return (
    <ListRow
      icon={Palette}
      title="Branding"
      subtitle={brand?.branding.name ?? "Your logo, company name and colour"}
      trailing={brand ? undefined : <Badge label="Pro" icon={Lock} />}
      onPress={open}
    />
  )
}
