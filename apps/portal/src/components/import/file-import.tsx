import { hasCode } from "@fixvouch/api"
import { FileSpreadsheet, FileX } from "lucide-react"
import { Button, EmptyState, PageBody, ProgressBar } from "@/components/ui"
import type { ChosenFile } from "@/data/spreadsheets"
import { useImport } from "@/hooks/use-import"
import { messageOf } from "@/lib/messages"
import { ColumnMapping } from "./column-mapping"
import { ImportBar } from "./import-bar"
import { ImportDone } from "./import-done"
import { ImportOptions } from "./import-options"
import { ItemPreview } from "./item-preview"
import { RowProblems } from "./row-problems"

interface FileImportProps {
  file: ChosenFile
  onRestart: () => void
}

export function FileImport({ file, onRestart }: FileImportProps) {
  const { input, correct, preview, save, percentSent } = useImport(file)

  if (save.data) return <ImportDone result={save.data} onRestart={onRestart} />
  if (preview.isError) {
    return (
      <div role="alert" className="m-auto">
        <EmptyState icon={FileX} title="Nothing was imported" message={messageOf(preview.error)}>
          {!hasCode(preview.error, "invalid", "too_large") && (
            <Button variant="primary" onClick={() => preview.refetch()}>
              Try again
            </Button>
          )}
          <Button onClick={onRestart}>Choose another file</Button>
        </EmptyState>
      </div>
    )
  }
  if (!preview.data) {
    return (
      <EmptyState
        icon={FileSpreadsheet}
        title={percentSent < 100 ? "Sending the file…" : "Reading the rows…"}
        message={file.name}
      >
        <ProgressBar label="Sent" percent={percentSent} className="mb-3 w-96" />
        <Button onClick={onRestart}>Cancel</Button>
      </EmptyState>
    )
  }

  const choices = { preview: preview.data, input, onCorrect: correct }
  return (
    <>
      <PageBody className="max-w-7xl">
        <fieldset
          disabled={save.isPending}
          className="grid min-w-0 items-start gap-4 @4xl:grid-cols-[2fr_3fr]"
        >
          <div className="flex min-w-0 flex-col gap-4">
            <ImportOptions {...choices} />
            {preview.data.questions.every(({ about }) => about !== "fields") && (
              <RowProblems problems={preview.data.problems} />
            )}
          </div>
          <ColumnMapping {...choices} />
        </fieldset>
        <ItemPreview preview={preview.data} />
      </PageBody>
      <ImportBar
        preview={preview.data}
        updating={preview.isFetching}
        importing={save.isPending}
        percentSent={percentSent}
        error={save.error}
        onImport={() => save.mutate()}
        onRestart={onRestart}
      />
    </>
  )
}
