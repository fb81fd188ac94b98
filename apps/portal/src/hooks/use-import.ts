import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query"
import { useState } from "react"
import { type ChosenFile, importFile, type ImportInput, previewImport } from "@/data/spreadsheets"
import { useProject } from "./use-project"

/** One file's way into the project: a preview after each correction, and then the import. */
export function useImport(file: ChosenFile) {
  const projectId = useProject().project.id
  const [input, setInput] = useState<ImportInput>({ projectId, skipExisting: true })
  const [percentSent, setPercentSent] = useState(0)
  const onProgress = ({ progress = 0 }) => setPercentSent(progress * 100)

  const preview = useQuery({
    queryKey: ["import-preview", file.id, input],
    queryFn: ({ signal }) => previewImport(file, input, onProgress, signal),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  })
  // The page shows a failure beside its button, in place of a notice.
  const save = useMutation({ mutationFn: () => importFile(file, input, onProgress), onError() {} })

  function correct(corrections: Partial<ImportInput>) {
    save.reset()
    setInput({ ...input, ...corrections })
  }
  return { input, correct, preview, save, percentSent }
}
