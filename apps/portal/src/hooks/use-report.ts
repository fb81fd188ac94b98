import { countOf, dayOf, punchListFileName } from "@fixvouch/domain"
import { brandOf, type ReportOptions, reportPictures } from "@fixvouch/report"
import { useEffect, useRef, useState } from "react"
import { useConfirm } from "@/components/ui"
import { fetchBranding, fetchFonts, fetchPictures } from "@/data/report"
import { download } from "@/lib/download"
import { notify, notifyError } from "@/lib/notices"
import { useProject } from "./use-project"
import { useSession } from "./use-session"

/** Makes the PDF in the browser and downloads it. Leaving the page cancels it. */
export function useReport() {
  const { account } = useSession()
  const { project, records, people } = useProject()
  const confirm = useConfirm()
  const [progress, setProgress] = useState<{ step: string; percent: number }>()
  const running = useRef<AbortController>(null)
  useEffect(() => () => running.current?.abort(), [])

  async function make(options: ReportOptions, signal: AbortSignal) {
    const showStep = (step: string) => (fraction: number) => {
      if (!signal.aborted) setProgress({ step, percent: fraction * 100 })
    }
    showStep("Getting ready")(0)
    const brand = brandOf(project, account)
    const fonts = await fetchFonts(signal)
    const branding = brand.subscribed ? await fetchBranding(brand.branding, signal) : null
    const wanted = reportPictures(records, options)
    const pictures = await fetchPictures(wanted, signal, showStep("Fetching photos"))

    const missing = wanted.length - pictures.size
    if (missing > 0 && !(await confirm(missingPhotosQuestion(missing)))) return

    const { createReport } = await import("@fixvouch/report/pdf")
    const now = new Date()
    const pdf = await createReport({
      records,
      people,
      options,
      author: account.displayName ?? account.email,
      now,
      branding,
      fonts,
      loadPicture: async (photo) => pictures.get(photo.id) ?? null,
      onProgress: showStep("Making the report"),
      signal,
    })
    download(
      new Blob([pdf], { type: "application/pdf" }),
      punchListFileName(project, dayOf(now), "pdf"),
    )
    notify("The report is in your downloads")
  }

  async function start(options: ReportOptions) {
    const controller = new AbortController()
    running.current = controller
    await make(options, controller.signal).catch((error: unknown) => {
      if (!controller.signal.aborted) notifyError(error)
    })
    // After a failure, this drops the fetches that still wait.
    controller.abort()
    setProgress(undefined)
  }

  return { progress, start, cancel: () => running.current?.abort() }
}

function missingPhotosQuestion(count: number) {
  return {
    title: `${countOf(count, "photo")} could not be fetched`,
    message: "A photo may still be on the phone that took it. Each leaves a labelled gap.",
    confirmLabel: "Download anyway",
  }
}
