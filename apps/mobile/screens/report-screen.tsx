import { ProjectGate } from "@/components/project/project-gate"
import { BrandingRow } from "@/components/report/branding-row"
import { CreateBar } from "@/components/report/create-bar"
import { OptionFields } from "@/components/report/option-fields"
import { ScrollScreen, Separator, SkeletonRows } from "@/components/ui"
import type { OpenProject } from "@/hooks/use-project"
import { useReportOptions } from "@/hooks/use-report-options"
import type { ScreenProps } from "@/navigation/routes"

export function ReportScreen({ route }: ScreenProps<"Report">) {
  return (
    <ProjectGate projectId={route.params.projectId} title="Report">
      {(project) => <ReportSetup project={project} />}
    </ProjectGate>
  )
}

interface ReportSetupProps {
  project: OpenProject
}

function ReportSetup({ project }: ReportSetupProps) {
  const [options, setOptions] = useReportOptions(project)
  return (
    <ScrollScreen
      title="Report"
      subtitle={project.project.name}
      footer={options && <CreateBar project={project} options={options} />}
    >
      {options ? (
        <>
          <OptionFields records={project} options={options} onChange={setOptions} />
          <Separator />
          <BrandingRow project={project} />
        </>
      ) : (
        <SkeletonRows />
      )}
    </ScrollScreen>
  )
}
