import { countByStatus, filterItems, type ItemFilter, progressOf } from "@fixvouch/domain"
import { ChartBarBig } from "lucide-react"
import { ProgressCard } from "@/components/overview/progress-card"
import { StatTile } from "@/components/overview/stat-tile"
import { WorkloadChart } from "@/components/overview/workload-chart"
import { ProjectMenu } from "@/components/projects/project-menu"
import { EmptyState, LinkButton, Page, PageBody } from "@/components/ui"
import { useProject } from "@/hooks/use-project"
import { useToday } from "@/hooks/use-today"
import { registerPath } from "@/lib/register-view"
import { OUTSTANDING, workloadByContractor, workloadByLocation } from "@/lib/workload"

export function OverviewPage() {
  const { project, records, role } = useProject()
  const today = useToday()
  const counts = countByStatus(records.items)
  const { total } = progressOf(counts)
  const tileOf = (filter: ItemFilter) => ({
    count: filterItems(records.items, filter, today).length,
    to: registerPath(project.id, { filter }),
  })

  return (
    <Page
      title={project.name}
      subtitle={project.siteDescription}
      actions={<ProjectMenu project={project} role={role} itemCount={total} />}
    >
      {total === 0 ? (
        <EmptyState
          icon={ChartBarBig}
          title="No items yet"
          message="Progress and outstanding work show here once the register has items."
        >
          <LinkButton variant="primary" to="register">
            Open the register
          </LinkButton>
        </EmptyState>
      ) : (
        <PageBody>
          <ProgressCard counts={counts} />
          <div className="grid grid-cols-2 gap-4 @2xl:grid-cols-4">
            <StatTile label="Outstanding" {...tileOf(OUTSTANDING)} />
            <StatTile label="Overdue" className="text-danger-text" {...tileOf({ overdue: true })} />
            <StatTile
              label="To review"
              className="text-warning-text"
              count={counts.awaiting_review}
              to="review"
            />
            <StatTile label="Unassigned" {...tileOf({ ...OUTSTANDING, contractorIds: [null] })} />
          </div>
          <div className="grid gap-4 @2xl:grid-cols-2">
            <WorkloadChart
              title="Outstanding by contractor"
              bars={workloadByContractor(records, today)}
            />
            <WorkloadChart
              title="Outstanding by location"
              bars={workloadByLocation(records.items, today)}
            />
          </div>
        </PageBody>
      )}
    </Page>
  )
}
