import { countByStatus, countOf } from "@fixvouch/domain"
import {
  reportItems,
  type ReportOptions,
  reportOptionsSchema,
  reportPictures,
} from "@fixvouch/report"
import { Download } from "lucide-react"
import { StatusBar } from "@/components/overview/status-bar"
import { Banner, Button, Card, ProgressBar } from "@/components/ui"
import { useProject } from "@/hooks/use-project"
import { useReport } from "@/hooks/use-report"

export function DownloadCard({ options }: { options: ReportOptions }) {
  const { project, records } = useProject()
  const items = reportItems(records, options)
  const problem = reportOptionsSchema.safeParse(options).error?.issues[0]?.message

  return (
    <Card title="PDF report">
      <div className="wrap-anywhere">
        <p className="text-lg/snug font-semibold">{project.name}</p>
        <p className="mt-1 text-muted-foreground">
          {countOf(items.length, "item")} ·{" "}
          {countOf(reportPictures(records, options).length, "photo")}
        </p>
      </div>
      <StatusBar counts={countByStatus(items)} />
      <p className="text-muted-foreground">
        A summary page, the item schedule, and each item with its notes, evidence and decisions.
      </p>
      {problem && <Banner tone="warning">{problem}</Banner>}
      <DownloadButton options={options} disabled={Boolean(problem)} />
    </Card>
  )
}

function DownloadButton({ options, disabled }: { options: ReportOptions; disabled: boolean }) {
  const { progress, start, cancel } = useReport()
  if (!progress) {
    return (
      <Button
        variant="primary"
        icon={Download}
        disabled={disabled}
        className="h-11"
        onClick={() => start(options)}
      >
        Download PDF
      </Button>
    )
  }
  return (
    <div className="flex h-11 items-center gap-4">
      <div className="flex-1">
        <p className="mb-1.5 text-xs">{progress.step}…</p>
        <ProgressBar key={progress.step} label={progress.step} percent={progress.percent} />
      </div>
      <Button onClick={cancel}>Cancel</Button>
    </div>
  )
}
