import { FileSpreadsheet, Upload } from "lucide-react"
import { useRef } from "react"
import { Button, EmptyState, PageBody } from "@/components/ui"
import { useFileDrop } from "@/hooks/use-file-drop"
import { cn } from "@/lib/cn"

const STEPS = [
  ["Bring it as it is", "A list from Excel, Procore, Fieldwire or Bluebeam needs no template."],
  ["Check the columns", "See what each one becomes, and correct it. Only a description is needed."],
  ["Import", "Nothing is saved until you say so. Rows that are already here can be skipped."],
]

export function FileChooser({ onChoose }: { onChoose: (file: File) => void }) {
  const picker = useRef<HTMLInputElement>(null)
  const chooseFirst = ([file]: File[]) => file && onChoose(file)
  const { over, dropProps } = useFileDrop(chooseFirst)

  return (
    <div className="flex min-h-0 flex-1 flex-col" {...dropProps}>
      <PageBody className="max-w-4xl gap-6">
        <div
          className={cn(
            "rounded-lg border-2 border-dashed transition-colors",
            over && "border-primary bg-muted",
          )}
        >
          <EmptyState
            icon={FileSpreadsheet}
            title="Drop a spreadsheet here"
            message="XLSX, CSV or TSV, up to 20,000 rows and 20 MB."
          >
            <Button variant="primary" icon={Upload} onClick={() => picker.current?.click()}>
              Choose a file
            </Button>
          </EmptyState>
          <input
            ref={picker}
            hidden
            type="file"
            accept=".xlsx,.xlsm,.csv,.tsv,.txt"
            onChange={({ target }) => {
              chooseFirst([...(target.files ?? [])])
              target.value = ""
            }}
          />
        </div>
        <ol className="grid gap-6 @xl:grid-cols-3">
          {STEPS.map(([title, text], index) => (
            <li key={title}>
              <p className="font-medium">
                {index + 1}. {title}
              </p>
              <p className="mt-1 text-muted-foreground">{text}</p>
            </li>
          ))}
        </ol>
      </PageBody>
    </div>
  )
}
