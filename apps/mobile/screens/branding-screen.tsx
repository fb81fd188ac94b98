import { ProjectGate } from "@/components/project/project-gate"
import { BrandingForm } from "@/components/report/branding-form"
import { EmptyState, Screen } from "@/components/ui"
import { Lock } from "@/components/ui/icons"
import { useBrand } from "@/hooks/use-brand"
import type { OpenProject } from "@/hooks/use-project"
import type { ScreenProps } from "@/navigation/routes"

export function BrandingScreen({ route }: ScreenProps<"Branding">) {
  return (
    <ProjectGate projectId={route.params.projectId} title="Branding">
      {(project) => <ProjectBranding project={project} />}
    </ProjectGate>
  )
}

interface ProjectBrandingProps {
  project: OpenProject
}

function ProjectBranding({ project }: ProjectBrandingProps) {
  const brand = useBrand(project)
  if (brand?.editable) {
    return (
      <BrandingForm
        ownerId={brand.ownerId}
        saved={brand.branding}
        projectName={project.project.name}
      />
    )
  }
  return (
    <Screen title="Branding">
      <EmptyState
        icon={Lock}
        title="You can't change this branding"
        message="Branding needs a subscription. In a company, only an admin can change it."
      />
    </Screen>
  )
}
