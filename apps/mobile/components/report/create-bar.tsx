import { countOf } from "@fixvouch/domain"
import { reportItems, type ReportOptions, reportPictures } from "@fixvouch/report"
import { View } from "react-native"
import { Button, ProgressBar, Text } from "@/components/ui"
import { FileText } from "@/components/ui/icons"
import type { OpenProject } from "@/hooks/use-project"
import { useReportMaker } from "@/hooks/use-report-maker"

interface CreateBarProps {
  project: OpenProject
  options: ReportOptions
}

/** What the report will hold and the button that makes it, or the progress while it is made. */
export function CreateBar({ project, options }: CreateBarProps) {
  const items = reportItems(project, options).length
  const photos = reportPictures(project, options).length
  const { progress, start, cancel } = useReportMaker(project)

  if (progress) {
    return (
      <>
        <View className="flex-row items-center gap-3">
          <Text variant="label">{progress.stage}…</Text>
          <ProgressBar
            label={progress.stage}
            percent={progress.fraction * 100}
            className="flex-1"
          />
        </View>
        <Button label="Cancel" variant="secondary" onPress={cancel} />
      </>
    )
  }
  return (
    <>
      <Text variant="muted" className="text-center">
        {items === 0
          ? "No items to list"
          : `${countOf(items, "item")} · ${countOf(photos, "photo")}`}
      </Text>
      <Button
        label="Create report"
        icon={FileText}
        disabled={options.statuses.length === 0}
        onPress={() => void start(options)}
      />
    </>
  )
}
