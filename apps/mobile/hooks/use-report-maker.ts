import { countOf } from "@fixvouch/domain"
import type { ReportOptions } from "@fixvouch/report"
import { useNavigation } from "@react-navigation/native"
import { useEffect, useRef, useState } from "react"
import { useConfirm } from "@/components/ui"
import { notify } from "@/lib/notify"
import { finishedReport } from "@/lib/report/finished-report"
import { makeReport, type Missing, type ReportProgress } from "@/lib/report/make-report"
import { useServices } from "./use-device"
import type { OpenProject } from "./use-project"
import { useSession } from "./use-session"

/** Makes a report and opens its preview. Leaving the screen cancels the work. */
export function useReportMaker(project: OpenProject) {
  const navigation = useNavigation()
  const services = useServices()
  const session = useSession()
  const confirm = useConfirm()
  const [progress, setProgress] = useState<ReportProgress | null>(null)
  const work = useRef<AbortController>(null)

  useEffect(
    () => () => {
      work.current?.abort()
      finishedReport.setState(null)
    },
    [],
  )

  function stop() {
    work.current?.abort()
    setProgress(null)
  }

  async function start(options: ReportOptions) {
    work.current?.abort()
    work.current = new AbortController()
    const { signal } = work.current
    finishedReport.setState(null)
    setProgress({ stage: "Making the report", fraction: 0 })

    const report = await makeReport({
      project,
      options,
      services,
      session,
      signal,
      onProgress(next) {
        if (!signal.aborted) setProgress(next)
      },
      carryOnWithout: (missing) => confirm(questionAbout(missing)),
    }).catch((error: unknown) => {
      if (!signal.aborted) notify.error(error)
    })
    if (signal.aborted) return

    stop()
    if (!report || !navigation.isFocused()) return
    finishedReport.setState(report)
    navigation.navigate("ReportPreview")
  }

  return { progress, start, cancel: stop }
}

function questionAbout({ photos, logo }: Missing) {
  const names = [photos > 0 && countOf(photos, "photo"), logo && "the logo"].filter(Boolean)
  return {
    title: `Couldn't get ${names.join(" and ")}`,
    message:
      photos > 0
        ? "You may be offline, or a photo may not be uploaded yet. Each missing photo leaves a labelled gap in the report."
        : "You may be offline. The report can be made without it.",
    confirmLabel: "Create anyway",
  }
}
