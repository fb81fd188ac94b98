import { can } from "@fixvouch/domain"
import { useMutation } from "@tanstack/react-query"
import { Lock } from "lucide-react"
import { FileChooser } from "@/components/import/file-chooser"
import { FileImport } from "@/components/import/file-import"
import { EmptyState, LinkButton, Page } from "@/components/ui"
import { openFile } from "@/data/spreadsheets"
import { useProject } from "@/hooks/use-project"

export function ImportPage() {
  const { role } = useProject()
  const { data: file, mutate: choose, reset } = useMutation({ mutationFn: openFile, gcTime: 0 })

  if (!can(role, "edit")) {
    return (
      <Page title="Import">
        <EmptyState
          icon={Lock}
          title="Viewers can't import"
          message="Ask an admin of the company to make you a manager."
        >
          <LinkButton to="../register">Back to the register</LinkButton>
        </EmptyState>
      </Page>
    )
  }
  return (
    <Page title="Import" subtitle={file?.name}>
      {file ? <FileImport file={file} onRestart={reset} /> : <FileChooser onChoose={choose} />}
    </Page>
  )
}
