import { countOf, roomLeft } from "@fixvouch/domain"
import { Banner, Button, LimitBanner, ProgressBar } from "@/components/ui"
import type { ImportPreview } from "@/data/spreadsheets"
import { useProject } from "@/hooks/use-project"
import { messageOf } from "@/lib/messages"
import { summaryOf } from "./summary"

interface ImportBarProps {
  preview: ImportPreview
  updating: boolean
  importing: boolean
  percentSent: number
  error: Error | null
  onImport: () => void
  onRestart: () => void
}

export function ImportBar({
  preview,
  updating,
  importing,
  percentSent,
  error,
  onImport,
  onRestart,
}: ImportBarProps) {
  const { records, usage } = useProject()
  const { itemCount, newContractors, questions } = preview
  const used = records.items.filter((item) => !item.deletedAt).length
  const room = roomLeft("items", used, usage.unlimited)
  const overLimit = !importing && itemCount > room
  const busy = updating || importing

  function status() {
    if (importing) return "Importing…"
    if (updating) return "Updating the preview…"
    if (overLimit) return `This project has room for ${countOf(room, "more item")}.`
    if (questions.length > 0) return "Answer the question above to carry on."
    return summaryOf({ ...preview, newContractorCount: newContractors.length })
  }

  return (
    <div className="flex shrink-0 flex-col gap-3 border-t px-4 py-3 lg:px-6">
      {overLimit && <LimitBanner limit="items" />}
      {error && <Banner tone="danger">{messageOf(error)}</Banner>}
      <div className="flex flex-wrap items-center justify-end gap-2">
        <div className="flex flex-1 basis-48 items-center gap-3">
          {busy && <ProgressBar label="Sent" percent={percentSent} className="w-24" />}
          <p role="status" className="text-muted-foreground">
            {status()}
          </p>
        </div>
        <Button disabled={importing} onClick={onRestart}>
          Choose another file
        </Button>
        <Button
          variant="primary"
          busy={busy}
          disabled={itemCount === 0 || questions.length > 0 || overLimit}
          onClick={onImport}
        >
          {itemCount > 0 ? `Import ${countOf(itemCount, "item")}` : "Nothing to import"}
        </Button>
      </div>
    </div>
  )
}
