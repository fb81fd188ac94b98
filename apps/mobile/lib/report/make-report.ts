import { dayOf, punchListFileName } from "@fixvouch/domain"
import { brandOf, type ReportOptions, reportPictures } from "@fixvouch/report"
import { createReport } from "@fixvouch/report/pdf"
import type { OpenProject } from "@/hooks/use-project"
import type { Services } from "@/services/services"
import type { Session } from "@/session/device"
import { imageOf, logoOf } from "@/store/photo-folder"
import { fetchImages } from "./fetch-images"
import type { FinishedReport } from "./finished-report"

export interface ReportProgress {
  stage: "Fetching photos" | "Making the report"
  fraction: number
}

export interface Missing {
  photos: number
  logo: boolean
}

interface ReportJob {
  project: OpenProject
  options: ReportOptions
  services: Services
  session: Session | null
  signal: AbortSignal
  onProgress: (progress: ReportProgress) => void
  carryOnWithout: (missing: Missing) => Promise<boolean>
}

/** Null when the user would rather not have a report with something missing. */
export async function makeReport(job: ReportJob): Promise<FinishedReport | null> {
  const { project, options, services, session, signal } = job
  const account = session?.sync.state.getState().account
  const brand = account && brandOf(project.project, account)
  const branding = brand?.subscribed ? brand.branding : null

  const [photos, logo] = await Promise.all([
    countMissingAfterFetching(job),
    session && branding?.logoKey ? loadLogo(session, branding.logoKey) : null,
  ])
  if (signal.aborted) return null
  const missing = { photos, logo: Boolean(branding?.logoKey) && !logo }
  if ((missing.photos > 0 || missing.logo) && !(await job.carryOnWithout(missing))) return null

  const onProgress = (fraction: number) => job.onProgress({ stage: "Making the report", fraction })
  onProgress(0)
  const now = services.now()
  const bytes = await createReport({
    records: project,
    people: project.people,
    options,
    author: account ? (account.displayName ?? account.email) : null,
    now,
    branding: branding && { ...branding, logo },
    fonts: await loadFonts(services),
    loadPicture: (photo, size) => project.store.photos.read(imageOf(project.id, photo), size),
    onProgress,
    signal,
  })
  return { fileName: punchListFileName(project.project, dayOf(now), "pdf"), bytes }
}

async function countMissingAfterFetching(job: ReportJob): Promise<number> {
  const { project, options, session, signal } = job
  async function findMissing() {
    const isHere = await project.store.photos.inventory(project.id)
    return reportPictures(project, options)
      .map(({ photo, size }) => ({ image: imageOf(project.id, photo), size }))
      .filter(({ image, size }) => !isHere(image, size))
  }

  const missing = await findMissing()
  if (missing.length === 0 || !session || !project.store.synced) return missing.length

  const onProgress = (fraction: number) => job.onProgress({ stage: "Fetching photos", fraction })
  onProgress(0)
  await fetchImages(session.sync.downloads, missing, { signal, onProgress })
  return (await findMissing()).length
}

async function loadLogo({ sync, store }: Session, key: string): Promise<Uint8Array | null> {
  await sync.downloads.fetch(logoOf(key), "print").catch(() => false)
  return store.photos.read(logoOf(key), "print")
}

async function loadFonts({ readAsset }: Services) {
  const [regular, bold] = await Promise.all([
    readAsset(require("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf")),
    readAsset(require("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf")),
  ])
  return { regular, bold }
}
